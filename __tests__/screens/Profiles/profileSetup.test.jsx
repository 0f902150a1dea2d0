import { screen } from '@testing-library/react-native';
import { findBirthDateError } from '../../../src/screens/Profiles/profileRules';
import {
  buildAccount,
  buildReport,
  PROFILE,
  SECOND_PROFILE,
} from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

it.each([
  ['2026-06-15', null],
  ['2026-06-16', 'common:validation.futureDate'],
  ['1905-06-16', null],
  ['1905-06-15', 'profiles:form.tooOld'],
])(
  'on 15 June 2026, the birth date %s has the problem %p',
  (birthDate, expected) => {
    expect(findBirthDateError(birthDate, '2026-06-15')).toBe(expected);
  },
);

it('shows an error beside each missing field', async () => {
  const { user } = await renderApp({ account: buildAccount({ profiles: [] }) });

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

it('shows the chosen profile’s reports', async () => {
  const { user } = await renderApp({
    route: 'ReportsTab',
    account: buildAccount({ profiles: [PROFILE, SECOND_PROFILE] }),
    records: {
      reports: [
        buildReport(),
        buildReport({ profileId: SECOND_PROFILE.id, labName: 'City Clinic' }),
      ],
    },
  });

  await user.press(
    screen.getByRole('button', { name: 'Switch profile, now Anna' }),
  );
  await user.press(await screen.findByRole('radio', { name: 'Ivan' }));
  await settleApp();

  expect(screen.getByText('City Clinic')).toBeOnTheScreen();
  expect(screen.queryByText('Northside Laboratory')).toBeNull();
});

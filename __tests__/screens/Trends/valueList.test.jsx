import { screen } from '@testing-library/react-native';
import { buildReport, buildValue } from '../../support/fixtures';
import { buildFerritinReports } from '../../support/history';
import { renderApp } from '../../support/renderApp';

const REPORTS = [
  ...buildFerritinReports(),
  buildReport({
    values: [
      buildValue({ displayName: 'Haemoglobin', printedName: 'Hämoglobin' }),
    ],
  }),
];

async function openValueList(reports) {
  const { user } = await renderApp({
    route: 'ReportsTab',
    records: { reports },
  });
  await user.press(screen.getByRole('radio', { name: 'By value' }));
  return user;
}

it('lists each test once, with its latest result', async () => {
  await openValueList(REPORTS);
  expect(
    screen.getByRole('button', { name: /^Ferritin/ }),
  ).toHaveAccessibleName('Ferritin, 11 ng/mL, 9 Jun 2026, Low');
});

it('finds a test by its printed name, ignoring accents', async () => {
  const user = await openValueList(REPORTS);
  await user.type(screen.getByLabelText('Search values'), 'hamo');
  expect(
    screen.getByRole('button', { name: /^Haemoglobin/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Ferritin/ })).toBeNull();
});

it('offers to clear a search that finds nothing', async () => {
  const user = await openValueList(REPORTS);
  await user.type(screen.getByLabelText('Search values'), 'xyz');
  await user.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(screen.getByRole('button', { name: /^Ferritin/ })).toBeOnTheScreen();
});

it('explains the empty list', async () => {
  await openValueList([]);
  expect(screen.getByText('No values yet')).toBeOnTheScreen();
});

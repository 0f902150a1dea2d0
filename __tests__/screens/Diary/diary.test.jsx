import { screen } from '@testing-library/react-native';
import {
  buildIllnessEntry,
  buildTrackerEntry,
  CYCLE_ANALYSIS,
  EPISODE,
  getButton,
  pressButton,
  setClockToToday,
} from '../../support/diary';
import { buildAccount, PROFILE, SECOND_PROFILE } from '../../support/fixtures';
import { renderApp } from '../../support/renderApp';

beforeEach(setClockToToday);

it('sums up the cycle, the illness and the latest measurement', async () => {
  await renderApp({
    route: 'DiaryTab',
    records: {
      cycleSummaries: [{ id: PROFILE.id, analysis: CYCLE_ANALYSIS }],
      illnessEpisodes: [EPISODE],
      illnessEntries: [buildIllnessEntry()],
      trackerEntries: [
        buildTrackerEntry(),
        buildTrackerEntry({ v1: 66, at: '2027-01-02T08:00:00Z' }),
      ],
    },
  });

  expect(getButton(/Cycle · day 9/)).toHaveTextContent(
    /Next period around 30 January/,
  );
  expect(getButton(/Illness diary/)).toHaveTextContent(
    /Cold · day 3 · 37.6 °C/,
  );
  expect(getButton(/Weight/)).toHaveTextContent(/64.3 kg/);
});

it('offers no cycle to a male profile', async () => {
  await renderApp({
    route: 'DiaryTab',
    account: buildAccount({ profiles: [SECOND_PROFILE] }),
  });

  expect(getButton(/Illness diary/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cycle/ })).toBeNull();
});

it('shows entries in the unit that is chosen under More', async () => {
  const { user } = await renderApp({
    route: 'MoreTab',
    records: { trackerEntries: [buildTrackerEntry()] },
  });

  await pressButton(user, /Units/);
  await user.press(screen.getByRole('radio', { name: 'lb' }));
  await pressButton(user, 'Done');
  await user.press(screen.getByText('Diary'));

  expect(getButton(/Weight/)).toHaveTextContent(/141.8 lb/);
});

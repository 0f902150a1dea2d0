import { act, screen } from '@testing-library/react-native';
import { getButton, pressButton, setClockToToday } from '../../support/diary';
import { PROFILE } from '../../support/fixtures';
import { renderApp } from '../../support/renderApp';

const HABIT = { id: 'walk', profileId: PROFILE.id, name: 'Walk' };

const buildHabitDay = date => ({
  id: `walk_${date}`,
  profileId: PROFILE.id,
  habitId: HABIT.id,
  date,
});

beforeEach(setClockToToday);

async function renderOfflineDiary() {
  const app = await renderApp({
    route: 'DiaryTab',
    records: {
      habits: [HABIT],
      habitDays: ['2027-01-08', '2027-01-09'].map(buildHabitDay),
    },
  });
  act(() => app.services.network.setOnline(false));
  return app;
}

it('extends the streak when today is ticked', async () => {
  const { user } = await renderOfflineDiary();

  await user.press(
    screen.getByRole('checkbox', { name: /Walk, Sunday,? 10 January/ }),
  );

  expect(getButton('Walk, Current streak: 3 days')).toBeOnTheScreen();
});

it('unticks a day in the calendar', async () => {
  const { user } = await renderOfflineDiary();

  await pressButton(user, /^Walk/);
  await pressButton(user, '8 January 2027, Done');

  expect(screen.getByText('Longest: 1 day')).toBeOnTheScreen();
});

it('adds a habit from a suggestion', async () => {
  const { user } = await renderOfflineDiary();

  await pressButton(user, 'Add');
  await pressButton(user, 'Stretching');
  await pressButton(user, 'Save');

  expect(getButton(/^Stretching, Current streak/)).toBeOnTheScreen();
});

it('keeps the history of a renamed habit', async () => {
  const { user } = await renderOfflineDiary();

  await pressButton(user, /^Walk/);
  await pressButton(user, 'Edit habit');
  await user.type(screen.getByLabelText('Name'), ' the dog');
  await pressButton(user, 'Save');

  expect(
    screen.getByRole('heading', { name: 'Walk the dog' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Longest: 2 days')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiError } from '../../support/createTestServer';
import {
  buildTrackerEntry,
  confirmDeletion,
  getButton,
  listBodies,
  pickDate,
  pressButton,
  serveCollection,
  setClockToToday,
} from '../../support/diary';
import { buildAccount } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

const DECEMBER_ENTRY = buildTrackerEntry({
  v1: 66.3,
  at: '2026-12-30T08:00:00+01:00',
});

beforeEach(setClockToToday);

async function renderTracker({
  entries = [buildTrackerEntry()],
  account,
} = {}) {
  const app = await renderApp({
    route: 'Tracker',
    params: { kind: 'weight' },
    account,
    records: { trackerEntries: entries },
  });
  return {
    ...app,
    ...serveCollection(app.server, 'trackerEntries', 'tracker-entries'),
  };
}

async function enterWeight(user, text) {
  await pressButton(user, 'Add entry');
  await user.type(screen.getByLabelText('Weight'), text);
}

it('lists a new entry while offline', async () => {
  const { user, services } = await renderTracker({ entries: [] });
  act(() => services.network.setOnline(false));

  await enterWeight(user, '63,8');
  await pressButton(user, 'Save');

  expect(getButton(/63.8 kg/)).toBeOnTheScreen();
});

it('averages the selected span', async () => {
  const { user } = await renderTracker({
    entries: [buildTrackerEntry(), DECEMBER_ENTRY],
  });

  await user.press(screen.getByRole('radio', { name: 'Month' }));

  expect(
    screen.getByRole('img', { name: /Average: 65.3 kg/ }),
  ).toBeOnTheScreen();
});

it('pages back to earlier entries', async () => {
  const { user } = await renderTracker({
    entries: [buildTrackerEntry(), DECEMBER_ENTRY],
  });

  await pressButton(user, 'Earlier');

  expect(getButton(/66.3 kg/)).toBeOnTheScreen();
});

it('edits an entry in its own unit and at its own offset', async () => {
  const entry = buildTrackerEntry({ at: '2027-01-09T08:30:00+13:00' });
  const { user, save } = await renderTracker({
    entries: [entry],
    account: buildAccount({ user: { weightUnit: 'lb' } }),
  });

  await pressButton(user, /141.8 lb/);
  await user.type(screen.getByLabelText('Note'), 'New scales');
  await pressButton(user, 'Save');

  expect(listBodies(save)).toMatchObject([
    { v1: 64.3, unit: 'kg', at: entry.at, note: 'New scales' },
  ]);
});

it('deletes an entry after confirmation', async () => {
  const { user, remove } = await renderTracker();

  await pressButton(user, /64.3 kg/);
  await confirmDeletion(user);

  expect(remove).toHaveBeenCalledTimes(1);
  expect(
    screen.getByRole('heading', { name: 'No entries yet' }),
  ).toBeOnTheScreen();
});

it.each([
  ['Date', '2027-01-11', 'The date can’t be in the future.'],
  ['Time', '2027-01-10T18:00', 'The time can’t be in the future.'],
])('refuses a future %s', async (label, dateTime, expectedError) => {
  const { user } = await renderTracker();
  await enterWeight(user, '64');

  await pickDate(user, label, dateTime);
  await pressButton(user, 'Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('asks before discarding a typed entry', async () => {
  const { user } = await renderTracker();
  await enterWeight(user, '64');

  await pressButton(user, 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('opens on a span that holds the latest entry', async () => {
  await renderTracker({ entries: [DECEMBER_ENTRY] });

  expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
});

it('names the diary of a rejected entry', async () => {
  const { user, save } = await renderTracker();
  save.mockImplementation(() => {
    throw apiError(422, 'invalid_request');
  });
  await enterWeight(user, '64');
  await pressButton(user, 'Save');

  await pressButton(user, 'See why');

  expect(screen.getByText(/^Tracker entry · /)).toBeOnTheScreen();
});

it('lists an entry with the two decimals that were typed', async () => {
  await renderTracker({ entries: [buildTrackerEntry({ v1: 3.45 })] });

  expect(getButton(/3.45 kg/)).toBeOnTheScreen();
});

it('saves one entry when Save is pressed twice before the next render', async () => {
  const { user, save } = await renderTracker();
  await enterWeight(user, '64');

  fireEvent.press(getButton('Save'));
  fireEvent.press(getButton('Save'));
  await settleApp();

  expect(save).toHaveBeenCalledTimes(1);
});

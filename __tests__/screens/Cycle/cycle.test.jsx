import { act, screen } from '@testing-library/react-native';
import { foregroundChanged } from '../../../src/store/device';
import { selectCycleDay } from '../../../src/store/diary/cycle';
import {
  buildRange,
  CYCLE_ANALYSIS,
  getButton,
  listBodies,
  pickDate,
  pressButton,
  serveCollection,
  setClockToToday,
  TODAY,
} from '../../support/diary';
import { PROFILE } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';

const SAVE_MS = 2000;
const PERIOD_DAY = {
  id: '2027-01-03',
  date: '2027-01-03',
  flow: 'heavy',
  symptoms: [],
  note: '',
};

beforeEach(setClockToToday);

async function renderCycle({
  route = 'Cycle',
  params,
  analysis = CYCLE_ANALYSIS,
} = {}) {
  const app = await renderApp({
    route,
    params,
    records: {
      cycleSummaries: [{ id: PROFILE.id, analysis }],
      cycleDays: [PERIOD_DAY],
    },
  });
  return { ...app, ...serveCollection(app.server, 'cycleDays', 'cycle-days') };
}

const listSavedDates = save =>
  save.mock.calls.map(([request]) => request.params.id);

it('names the day, the phase and the next period', async () => {
  await renderCycle();

  expect(screen.getByRole('heading', { name: 'Day 9' })).toBeOnTheScreen();
  expect(
    screen.getByText('Follicular phase · next period in about 20 days'),
  ).toBeOnTheScreen();
});

it('describes the marked days to a screen reader', async () => {
  await renderCycle();

  expect(getButton('3 January 2027, Period')).toBeOnTheScreen();
  expect(getButton('14 January 2027, Fertile window')).toBeOnTheScreen();
  expect(getButton('30 January 2027, Predicted')).toBeOnTheScreen();
});

it('does not let a future day be logged', async () => {
  await renderCycle();

  expect(getButton('11 January 2027')).toBeDisabled();
});

it('logs the flow and symptoms of a past day', async () => {
  const { user, save } = await renderCycle();

  await pressButton(user, '7 January 2027');
  await user.press(screen.getByRole('radio', { name: 'Light' }));
  await user.press(screen.getByRole('checkbox', { name: 'Cramps' }));
  await settleApp(SAVE_MS);

  expect(listBodies(save).pop()).toMatchObject({
    date: '2027-01-07',
    flow: 'light',
    symptoms: ['cramps'],
  });
});

it('keeps a note when another day is selected straight after typing', async () => {
  const { user, save } = await renderCycle();

  await user.type(screen.getByLabelText('Note'), 'Slept badly');
  await pressButton(user, '7 January 2027');

  expect(listBodies(save)).toMatchObject([
    { date: TODAY, note: 'Slept badly' },
  ]);
});

it('saves a typed note at once when the app leaves the foreground', async () => {
  const { user, store } = await renderCycle();
  await user.type(screen.getByLabelText('Note'), 'Slept badly');

  await act(async () => {
    store.dispatch(foregroundChanged(false));
  });

  expect(selectCycleDay(store.getState(), TODAY).note).toBe('Slept badly');
});

it('deletes a day that has nothing left in it', async () => {
  const { user, remove } = await renderCycle();

  await pressButton(user, /^3 January/);
  await user.press(screen.getByRole('radio', { name: 'None' }));
  await settleApp(SAVE_MS);

  expect(listSavedDates(remove)).toEqual(['2027-01-03']);
});

it('says after an offline edit that predictions will update', async () => {
  const { user, services } = await renderCycle();
  act(() => services.network.setOnline(false));

  await user.press(screen.getByRole('radio', { name: 'Medium' }));
  await settleApp(SAVE_MS);

  expect(
    screen.getByText('Predictions update when you’re back online.'),
  ).toBeOnTheScreen();
});

it('asks about a missed period in a logging gap', async () => {
  const gap = {
    kind: 'gap',
    period: buildRange('2026-09-07', '2026-09-10'),
    lengthDays: 117,
    fertileWindow: null,
    phases: [],
  };

  await renderCycle({
    analysis: { ...CYCLE_ANALYSIS, cycles: [gap, ...CYCLE_ANALYSIS.cycles] },
  });

  expect(screen.getByText(/Did you miss logging a period/)).toBeOnTheScreen();
});

it('logs a whole period without overwriting a logged flow', async () => {
  const { user, save } = await renderCycle({ route: 'LogPeriod' });

  await pickDate(user, 'First day', '2027-01-02');
  await pressButton(user, 'Save');

  expect(listSavedDates(save)).toEqual([
    '2027-01-02',
    '2027-01-04',
    '2027-01-05',
    '2027-01-06',
  ]);
});

it('logs an ongoing period only up to today', async () => {
  const { user, save } = await renderCycle({ route: 'LogPeriod' });

  await pressButton(user, 'Save');

  expect(listSavedDates(save)).toEqual([TODAY]);
});

it('shows a recorded state in place of the cycle day', async () => {
  const { user, server } = await renderCycle();
  serveCollection(server, 'reproductiveStates', 'reproductive-states');

  await pressButton(user, /Pregnancy, contraception/);
  await user.press(screen.getByRole('radio', { name: 'Pregnancy' }));
  await pickDate(user, 'Start', '2027-01-08');
  await pressButton(user, 'Save');

  expect(screen.getByRole('heading', { name: 'Pregnancy' })).toBeOnTheScreen();
});

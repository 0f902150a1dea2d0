import { screen } from '@testing-library/react-native';
import { selectHasModal } from '../../../src/store/device';
import {
  buildIllnessEntry,
  confirmDeletion,
  EPISODE,
  listBodies,
  pickDate,
  pressButton,
  serveCollection,
  setClockToToday,
  TODAY,
} from '../../support/diary';
import { buildAccount, buildReport } from '../../support/fixtures';
import { renderApp } from '../../support/renderApp';

beforeEach(setClockToToday);

async function renderEpisode({ entries = [], account } = {}) {
  const app = await renderApp({
    route: 'Episode',
    params: { episodeId: EPISODE.id },
    account,
    records: { illnessEpisodes: [EPISODE], illnessEntries: entries },
  });
  return {
    ...app,
    episodeHandlers: serveCollection(
      app.server,
      'illnessEpisodes',
      'illness-episodes',
    ),
    entryHandlers: serveCollection(
      app.server,
      'illnessEntries',
      'illness-entries',
    ),
  };
}

async function openEntryForm(user) {
  await pressButton(user, 'Add entry');
  await user.press(screen.getByRole('radio', { name: 'Bad' }));
}

it('opens a new episode once it is saved', async () => {
  const { user, server } = await renderApp({ route: 'Illness' });
  serveCollection(server, 'illnessEpisodes', 'illness-episodes');

  await pressButton(user, 'Add illness');
  await user.type(screen.getByLabelText('Name'), 'Flu');
  await pressButton(user, 'Save');

  expect(screen.getByRole('heading', { name: 'Flu' })).toBeOnTheScreen();
});

it('saves a medication that was typed but not confirmed', async () => {
  const { user, entryHandlers } = await renderEpisode();
  await openEntryForm(user);

  await pressButton(user, 'Add medication');
  await user.type(screen.getByLabelText('Add medication'), 'Ibuprofen 400 mg');
  await pressButton(user, 'Save');

  expect(listBodies(entryHandlers.save)).toMatchObject([
    { medications: ['Ibuprofen 400 mg'], wellbeing: 2 },
  ]);
});

it('sends a Fahrenheit reading in Celsius', async () => {
  const { user, entryHandlers } = await renderEpisode({
    account: buildAccount({ user: { temperatureUnit: '°F' } }),
  });
  await openEntryForm(user);

  await user.type(screen.getByLabelText('Temperature'), '100.4');
  await pressButton(user, 'Save');

  expect(listBodies(entryHandlers.save)).toMatchObject([{ temperatureC: 38 }]);
});

it('refuses an entry dated before its episode', async () => {
  const { user } = await renderEpisode();
  await openEntryForm(user);

  await pickDate(user, 'Date', '2027-01-07');
  await pressButton(user, 'Save');

  expect(screen.getByText(/Choose a day of this illness/)).toBeOnTheScreen();
});

it('refuses a start that would leave an entry out', async () => {
  const { user } = await renderEpisode({ entries: [buildIllnessEntry()] });

  await pressButton(user, 'Edit illness');
  await pickDate(user, 'Start', TODAY);
  await pressButton(user, 'Save');

  expect(
    screen.getByText('This would leave out your entry of 9 January.'),
  ).toBeOnTheScreen();
});

it('ends the episode today on recovery', async () => {
  const { user, episodeHandlers } = await renderEpisode();

  await pressButton(user, 'Mark as recovered');

  expect(listBodies(episodeHandlers.save)).toMatchObject([{ endDate: TODAY }]);
});

it('leaves the screens of a deleted episode', async () => {
  const { user, episodeHandlers } = await renderEpisode();

  await pressButton(user, 'Edit illness');
  await confirmDeletion(user);

  expect(episodeHandlers.remove).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Diary')).toBeOnTheScreen();
});

it('exports the entries as text, oldest first', async () => {
  const firstEntry = buildIllnessEntry({
    at: '2027-01-08T21:00:00+01:00',
    temperatureC: 38.4,
    wellbeing: 2,
    symptoms: ['sore_throat', 'Earache'],
    medications: ['Paracetamol'],
  });
  const { user, services } = await renderEpisode({
    entries: [
      buildIllnessEntry({ temperatureC: null, note: 'Slept well' }),
      firstEntry,
    ],
  });

  await pressButton(user, 'Export as text');

  expect(services.share.shareText.mock.calls[0][0].split('\n')).toEqual([
    'Cold · Anna',
    'Since 8 Jan 2027',
    'Highest: 38.4\u00A0°C',
    '',
    'Day 1 · 8 January',
    '21:00 · 38.4\u00A0°C · Wellbeing 2/5 (Bad)',
    '  Symptoms: Sore throat, Earache',
    '  Medication taken: Paracetamol',
    '',
    'Day 2 · 9 January',
    '08:30 · Wellbeing 3/5 (So-so)',
    '  Note: Slept well',
  ]);
});

it('says that a report is dated inside an episode', async () => {
  const report = buildReport({ illnessEpisodeId: EPISODE.id });

  await renderApp({
    route: 'ReportDetail',
    params: { reportId: report.id },
    records: { reports: [report], illnessEpisodes: [EPISODE] },
  });

  expect(screen.getByText('Taken during an illness: Cold')).toBeOnTheScreen();
});

it('keeps the temperature when only the note is edited', async () => {
  const { user, entryHandlers } = await renderEpisode({
    entries: [buildIllnessEntry({ temperatureC: 38.056 })],
  });

  await pressButton(user, /So-so/);
  await user.type(screen.getByLabelText('Note'), 'After a bath');
  await pressButton(user, 'Save');

  expect(listBodies(entryHandlers.save)).toMatchObject([
    { temperatureC: 38.056 },
  ]);
});

it('lists a temperature with the two decimals that were typed', async () => {
  await renderEpisode({
    entries: [buildIllnessEntry({ temperatureC: 36.65 })],
  });

  expect(screen.getByRole('button', { name: /36.65/ })).toBeOnTheScreen();
});

it('counts the share sheet as a modal', async () => {
  const { user, services, store } = await renderEpisode({
    entries: [buildIllnessEntry()],
  });
  services.share.shareText.mockReturnValue(new Promise(() => {}));

  await pressButton(user, 'Export as text');

  expect(selectHasModal(store.getState())).toBe(true);
});

import { profileSelected, selectUser } from '../../../src/store/account';
import { setReportPhase } from '../../../src/store/diary/cycle';
import { saveHabit } from '../../../src/store/diary/habits';
import {
  deleteTrackerEntry,
  saveTrackerEntry,
  selectTrackerEntries,
} from '../../../src/store/diary/trackers';
import { saveUnit, selectUnit } from '../../../src/store/diary/units';
import { selectRejectedEdits } from '../../../src/store/outbox/slice';
import { selectReport } from '../../../src/store/reports/selectors';
import { apiError } from '../../support/createTestServer';
import { buildTrackerEntry, serveCollection } from '../../support/diary';
import { buildAccount, buildReport, PROFILE } from '../../support/fixtures';
import { settle, startStore } from '../../support/startStore';

const { id: _id, ...NEW_ENTRY } = buildTrackerEntry();

async function startOffline(options) {
  const app = await startStore(options);
  app.services.network.setOnline(false);
  return {
    ...app,
    ...serveCollection(app.server, 'trackerEntries', 'tracker-entries'),
  };
}

async function restartApp({ stop, services, server }) {
  await settle(1000);
  stop();
  const { store, stop: stopRestarted } = await startStore({ services, server });
  services.network.setOnline(true);
  await settle(1000);
  return { store, services, server, stop: stopRestarted };
}

const listWeights = store =>
  selectTrackerEntries(store.getState(), 'weight').map(entry => entry.v1);

it('sends an offline edit exactly once across two restarts', async () => {
  const app = await startOffline();
  app.store.dispatch(saveTrackerEntry(NEW_ENTRY));

  const { store } = await restartApp(await restartApp(app));

  expect(app.save).toHaveBeenCalledTimes(1);
  expect(listWeights(store)).toEqual([64.3]);
});

it('replays a creation and its deletion in order', async () => {
  const app = await startOffline();
  app.store.dispatch(
    deleteTrackerEntry(app.store.dispatch(saveTrackerEntry(NEW_ENTRY))),
  );

  const { store } = await restartApp(app);

  expect(app.remove).toHaveBeenCalledTimes(1);
  expect(listWeights(store)).toEqual([]);
});

it('sends the edits that follow a rejected one', async () => {
  const app = await startOffline();
  app.server.on('PUT /profiles/:profileId/habits/:id', () => {
    throw apiError(422, 'invalid_request');
  });
  app.store.dispatch(saveHabit({ name: 'Walk' }));
  app.store.dispatch(saveTrackerEntry(NEW_ENTRY));

  const { store } = await restartApp(app);

  expect(app.save).toHaveBeenCalledTimes(1);
  expect(selectRejectedEdits(store.getState())).toMatchObject([
    { collection: 'habits' },
  ]);
});

it('saves a unit that was chosen offline to the account', async () => {
  const app = await startOffline();
  app.store.dispatch(saveUnit('weightUnit', 'lb'));

  const { store } = await restartApp(app);

  expect(selectUser(store.getState()).weightUnit).toBe('lb');
});

it('shows the unit that was chosen last, whichever profile was active', async () => {
  const relative = { ...PROFILE, id: 'relative' };
  const { store } = await startOffline({
    account: buildAccount({ profiles: [PROFILE, relative] }),
  });
  store.dispatch(saveUnit('weightUnit', 'lb'));
  store.dispatch(profileSelected(relative.id));

  store.dispatch(saveUnit('weightUnit', 'kg'));

  expect(selectUnit(store.getState(), 'weightUnit')).toBe('kg');
});

describe('a phase set offline on a report that another device deleted', () => {
  const report = buildReport();
  let store;

  beforeEach(async () => {
    const app = await startOffline({ records: { reports: [report] } });
    app.store.dispatch(setReportPhase(report, 'luteal'));
    app.server.deleteRecord('reports', report.id);
    ({ store } = await restartApp(app));
  });

  it('does not bring the report back', () => {
    expect(selectReport(store.getState(), report.id)).toBeUndefined();
  });

  it('is not reported as rejected', () => {
    expect(selectRejectedEdits(store.getState())).toEqual([]);
  });
});

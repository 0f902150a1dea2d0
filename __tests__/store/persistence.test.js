import { randomUUID } from 'node:crypto';
import { selectHasStorageError } from '../../src/store/device';
import { themeSelected } from '../../src/store/preferences';
import { createCollectionSelectors } from '../../src/store/records';
import { selectReports } from '../../src/store/reports/selectors';
import { syncAccount } from '../../src/store/sync/thunks';
import {
  buildAccount,
  buildReport,
  buildValue,
  PROFILE,
  SECOND_PROFILE,
} from '../support/fixtures';
import { settle, startStore } from '../support/startStore';

const { selectAll: selectNotes } = createCollectionSelectors('notes');

async function restartOffline({ services, server, stop }) {
  stop();
  server.isReachable = false;
  return startStore({ services, server });
}

async function syncAndSave(store) {
  store.dispatch(syncAccount());
  await settle();
}

const listRecordKeys = async ({ storage }) =>
  (await storage.getAllKeys()).filter(key => key.includes('/records/'));

it('restores every profile’s records without a connection', async () => {
  const reports = [
    buildReport(),
    buildReport({ profileId: SECOND_PROFILE.id }),
  ];
  const launch = await startStore({
    account: buildAccount({ profiles: [PROFILE, SECOND_PROFILE] }),
    records: { reports },
  });

  const { store } = await restartOffline(launch);

  expect(selectReports(store.getState(), PROFILE.id)).toEqual([reports[0]]);
  expect(selectReports(store.getState(), SECOND_PROFILE.id)).toEqual([
    reports[1],
  ]);
});

it('restores the theme', async () => {
  const launch = await startStore();
  launch.store.dispatch(themeSelected('dark'));
  await settle();

  const { store } = await restartOffline(launch);

  expect(store.getState().preferences.theme).toBe('dark');
});

it('writes only the changed shard, and then the cursor', async () => {
  const notes = ['aa', 'bb', 'cc'].map(id => ({ id }));
  const { store, services, server } = await startStore({ records: { notes } });
  const setMany = jest.spyOn(services.storage, 'setMany');

  server.putRecord('notes', { id: 'bb', text: 'edited' });
  await syncAndSave(store);

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['account/user-anna/records/profile-anna/notes/bb'],
    ['account/user-anna/sync'],
  ]);
});

it('writes nothing for a sync without changes', async () => {
  const { store, services } = await startStore({
    records: { reports: [buildReport()] },
  });
  const setMany = jest.spyOn(services.storage, 'setMany');

  await syncAndSave(store);

  expect(setMany).not.toHaveBeenCalled();
});

it('downloads records again when their write failed before a restart', async () => {
  const { store, services, server, stop } = await startStore();
  const { setMany } = services.storage;
  services.storage.setMany = entries =>
    Object.keys(entries).some(key => key.includes('/records/'))
      ? Promise.reject(new Error('disk full'))
      : setMany(entries);
  const report = server.putRecord('reports', buildReport());
  await syncAndSave(store);
  stop();

  const restarted = await startStore({
    services: { ...services, storage: { ...services.storage, setMany } },
    server,
  });

  expect(selectReports(restarted.store.getState())).toEqual([report]);
});

it('reports a failing storage', async () => {
  const { store, services } = await startStore();
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  store.dispatch(themeSelected('dark'));
  await settle();

  expect(selectHasStorageError(store.getState())).toBe(true);
});

it('downloads records again when a stored shard is damaged', async () => {
  const report = buildReport();
  const { services, server, stop } = await startStore({
    records: { reports: [report] },
  });
  stop();
  const [key] = await listRecordKeys(services);
  await services.storage.setMany({ [key]: '[{"id":' });

  const { store } = await startStore({ services, server });

  expect(selectReports(store.getState())).toEqual([report]);
});

it('removes a deleted record from storage', async () => {
  const report = buildReport();
  const { store, services, server } = await startStore({
    records: { reports: [report] },
  });

  server.deleteRecord('reports', report.id);
  await syncAndSave(store);

  expect(await listRecordKeys(services)).toEqual([]);
});

it('removes a deleted profile’s records from storage', async () => {
  const { store, services, server } = await startStore({
    account: buildAccount({ profiles: [PROFILE, SECOND_PROFILE] }),
    records: { reports: [buildReport({ profileId: SECOND_PROFILE.id })] },
  });

  server.account = buildAccount();
  await syncAndSave(store);

  expect(await listRecordKeys(services)).toEqual([]);
});

describe('with 200 reports of 40 values and 10,000 diary entries', () => {
  const values = Array.from({ length: 40 }, () =>
    buildValue({ fullExplanation: 'ї'.repeat(600) }),
  );
  const records = {
    reports: Array.from({ length: 200 }, () =>
      buildReport({ id: randomUUID(), values }),
    ),
    notes: Array.from({ length: 10_000 }, () => ({
      id: randomUUID(),
      text: 'x'.repeat(250),
    })),
  };

  it('keeps every stored value below 1 MB', async () => {
    const { services } = await startStore({ records });

    const texts = Object.values(
      await services.storage.getMany(await listRecordKeys(services)),
    );

    expect(
      Math.max(...texts.map(text => Buffer.byteLength(text))),
    ).toBeLessThan(1_000_000);
  });

  it('restores all of them', async () => {
    const { store } = await restartOffline(await startStore({ records }));

    expect(selectReports(store.getState())).toHaveLength(200);
    expect(selectNotes(store.getState())).toHaveLength(10_000);
  });
});

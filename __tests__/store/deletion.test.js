import { api } from '../../src/api/generated/endpoints';
import { selectUnsentCount } from '../../src/store/unsent';
import { syncAccount } from '../../src/store/sync/thunks';
import { queueUploads } from '../../src/store/uploads/importUploads';
import { apiError, NETWORK_FAILURE } from '../support/createTestServer';
import { buildReport, PROFILE } from '../support/fixtures';
import { putNote } from '../support/notes';
import { settle, startStore } from '../support/startStore';
import { buildPdf, respondNever } from '../support/uploads';

const PERSISTENCE_DELAY_MS = 1000;
const REMINDER = {
  id: 'reminder',
  profileId: PROFILE.id,
  analyteCode: 'ferritin',
  dueDate: '2099-01-01',
  done: false,
};

let app;
let report;

async function dispatchAndSettle(action) {
  app.store.dispatch(action);
  await settle(PERSISTENCE_DELAY_MS);
}

async function readStorage() {
  const { storage } = app.services;
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}

function removeProfiles() {
  app.server.account = { ...app.server.account, profiles: [] };
  return app.server.account;
}

// The phone holds a report, a scheduled reminder, an unsent upload and an unsent edit.
beforeEach(async () => {
  report = buildReport();
  app = await startStore({
    records: { reports: [report], reminders: [REMINDER] },
  });
  app.server.on('POST /reports', respondNever);
  app.server.on('PUT /notes/:id', respondNever);
  app.store.dispatch(putNote('note', 'Dizzy'));
  await dispatchAndSettle(
    queueUploads({ source: 'pdf', reports: [[buildPdf('a.pdf')]] }),
  );
});

describe.each([
  [
    'deleting all data',
    () => {
      app.server.on('DELETE /me/data', removeProfiles);
      return api.endpoints.deleteAllData.initiate();
    },
  ],
  [
    'a deletion of the profile on another device',
    () => {
      removeProfiles();
      return syncAccount();
    },
  ],
])('%s', (_name, arrangeDeletion) => {
  beforeEach(() => dispatchAndSettle(arrangeDeletion()));

  it('removes the profile and its records from storage', async () => {
    expect(await readStorage()).not.toContain(PROFILE.id);
  });

  it('empties both queues and deletes the queued files', () => {
    expect(selectUnsentCount(app.store.getState())).toBe(0);
    expect(app.services.files.uploads.size).toBe(0);
  });

  it('deletes the cached files', () => {
    expect(app.services.files.clearDownloads).toHaveBeenCalled();
  });

  it('cancels the scheduled notifications', () => {
    const [entries] = app.services.notifications.replaceScheduled.mock.lastCall;

    expect(entries).toEqual([]);
  });
});

it.each([
  [
    'deleting the account',
    () => {
      app.server.on('DELETE /me');
      return api.endpoints.deleteAccount.initiate();
    },
  ],
  [
    'a deletion of the account on another device',
    () => {
      app.server.on('GET /me', () =>
        Promise.reject(apiError(401, 'account_deleted')),
      );
      return syncAccount();
    },
  ],
])('%s clears the device', async (_name, arrangeDeletion) => {
  await dispatchAndSettle(arrangeDeletion());

  expect(await readStorage()).not.toContain('account/');
  expect(await app.services.tokenStore.getToken()).toBeNull();
  expect(app.services.files.clear).toHaveBeenCalled();
  expect(app.services.notifications.cancelAll).toHaveBeenCalled();
});

it('keeps everything when the deletion does not reach the server', async () => {
  app.server.on('DELETE /me', () => Promise.reject(NETWORK_FAILURE));

  await dispatchAndSettle(api.endpoints.deleteAccount.initiate());

  expect(await readStorage()).toContain(report.id);
  expect(selectUnsentCount(app.store.getState())).toBe(2);
});

it('deletes the cached files when another device deletes a report', async () => {
  app.server.deleteRecord('reports', report.id);

  await dispatchAndSettle(syncAccount());

  expect(app.services.files.clearDownloads).toHaveBeenCalled();
});

import { profileSelected } from '../../src/store/account';
import { foregroundChanged } from '../../src/store/device';
import { selectReports } from '../../src/store/reports/selectors';
import { selectIsSignedIn } from '../../src/store/session/slice';
import { signOut, startSession } from '../../src/store/session/thunks';
import { syncAccount } from '../../src/store/sync/thunks';
import { queueUploads } from '../../src/store/uploads/importUploads';
import { MAX_FILE_BYTES } from '../../src/store/uploads/limits';
import { selectUploads } from '../../src/store/uploads/selectors';
import { uploadRetried } from '../../src/store/uploads/slice';
import {
  cancelUpload,
  dismissFinishedUploads,
} from '../../src/store/uploads/thunks';
import { apiError, NETWORK_FAILURE } from '../support/createTestServer';
import { buildAccount, PROFILE, SECOND_PROFILE } from '../support/fixtures';
import { settle, startStore } from '../support/startStore';
import { buildPdf, respondNever, serveUploads } from '../support/uploads';

const MINUTE_MS = 60_000;

let app;
let uploads;

const getUploads = () => selectUploads(app.store.getState());
const getStatuses = () => getUploads().map(upload => upload.status);
const getReceivedNames = () =>
  uploads.reports.map(report => report.fileName).sort();
const createNames = count =>
  Array.from({ length: count }, (_, index) => `${10 + index}.pdf`);

async function addPdfs(...names) {
  app.store.dispatch(
    queueUploads({
      source: 'pdf',
      reports: names.map(name => [buildPdf(name)]),
    }),
  );
  await settle();
}

async function restartApp() {
  app.stop();
  app = await startStore({ services: app.services, server: app.server });
}

async function dispatchAndSettle(action) {
  app.store.dispatch(action);
  await settle();
}

function dropResponse(request) {
  uploads.accept(request);
  throw NETWORK_FAILURE;
}

function acceptWithoutResponding(request) {
  uploads.accept(request);
  return respondNever();
}

beforeEach(async () => {
  app = await startStore({
    account: buildAccount({ profiles: [PROFILE, SECOND_PROFILE] }),
  });
  uploads = serveUploads(app.server);
});

describe('sending', () => {
  it('stores the created report', async () => {
    await addPdfs('a.pdf');
    expect(selectReports(app.store.getState())).toMatchObject([
      { fileName: 'a.pdf' },
    ]);
  });

  it('deletes the local copy afterwards', async () => {
    await addPdfs('a.pdf');
    expect(app.services.files.uploads.size).toBe(0);
  });

  it('sends at most two uploads at once', async () => {
    uploads.handler.mockImplementation(respondNever);
    await addPdfs('a.pdf', 'b.pdf', 'c.pdf');
    expect(getStatuses()).toEqual(['uploading', 'uploading', 'queued']);
  });

  it('keeps the profile that was active when the file was picked', async () => {
    app.services.network.setOnline(false);
    await addPdfs('a.pdf');
    app.store.dispatch(profileSelected(SECOND_PROFILE.id));
    app.services.network.setOnline(true);
    await settle();
    expect(uploads.reports).toMatchObject([{ profileId: PROFILE.id }]);
  });

  it('links a duplicate to the existing report', async () => {
    await addPdfs('a.pdf');
    await addPdfs('a.pdf');
    expect(getUploads()[1]).toMatchObject({
      status: 'duplicate',
      reportId: uploads.reports[0].id,
    });
  });
});

describe('bad input', () => {
  it('fails an oversized file without sending it', async () => {
    app.services.files.importUpload.mockResolvedValueOnce({
      size: MAX_FILE_BYTES + 1,
      hash: 'hash',
    });
    await addPdfs('large.pdf');
    expect(getUploads()).toMatchObject([
      { status: 'failed', errorCode: 'file_too_large', attemptCount: 0 },
    ]);
  });

  it('queues the rest of a batch when one file cannot be copied', async () => {
    app.services.files.importUpload.mockRejectedValueOnce(
      new Error('No space'),
    );
    await addPdfs('a.pdf', 'b.pdf');
    expect(getUploads()).toMatchObject([
      { status: 'failed', errorCode: 'import_failed' },
      { status: 'accepted' },
    ]);
  });

  it('fails an upload whose local copy is gone', async () => {
    app.services.network.setOnline(false);
    await addPdfs('a.pdf');
    app.services.files.uploads.clear();
    app.services.network.setOnline(true);
    await settle();
    expect(getUploads()).toMatchObject([
      { status: 'failed', errorCode: 'file_missing' },
    ]);
  });

  it('keeps a refused upload for a retry', async () => {
    uploads.handler.mockRejectedValueOnce(apiError(422, 'hash_mismatch'));
    await addPdfs('a.pdf');
    await dispatchAndSettle(uploadRetried(getUploads()[0].id));
    expect(getStatuses()).toEqual(['accepted']);
  });

  it("names a proxy's refusal of a large body", async () => {
    uploads.handler.mockRejectedValueOnce({
      response: { status: 413, data: '<html>' },
    });
    await addPdfs('a.pdf');
    expect(getUploads()[0].errorCode).toBe('report_too_large');
  });
});

describe('faults', () => {
  it('resumes a batch when the app was killed while copying its files', async () => {
    app.services.files.importUpload.mockImplementationOnce(respondNever);
    await addPdfs('a.pdf', 'b.pdf');
    await restartApp();
    expect(getReceivedNames()).toEqual(['a.pdf', 'b.pdf']);
  });

  it('sends an upload again after the app was killed before the server had it', async () => {
    uploads.handler.mockImplementationOnce(respondNever);
    await addPdfs('a.pdf');
    await restartApp();
    expect(getReceivedNames()).toEqual(['a.pdf']);
  });

  it('creates one report when the app was killed after the server had it', async () => {
    uploads.handler.mockImplementationOnce(acceptWithoutResponding);
    await addPdfs('a.pdf');
    await restartApp();
    expect([getStatuses(), getReceivedNames()]).toEqual([
      ['accepted'],
      ['a.pdf'],
    ]);
  });

  it('treats a dropped response as success on the next attempt', async () => {
    uploads.handler.mockImplementationOnce(dropResponse);
    await addPdfs('a.pdf');
    await settle(MINUTE_MS);
    expect([getStatuses(), getReceivedNames()]).toEqual([
      ['accepted'],
      ['a.pdf'],
    ]);
  });

  it('accepts an upload that a sync confirms while its response hangs', async () => {
    uploads.handler.mockImplementationOnce(acceptWithoutResponding);
    await addPdfs('a.pdf');
    await dispatchAndSettle(syncAccount());
    expect(getStatuses()).toEqual(['accepted']);
  });

  it('sends each of 40 files once across an outage in mid-import', async () => {
    const names = createNames(40);
    uploads.handler.mockImplementation(request => {
      if (uploads.reports.length === 15) {
        app.server.isReachable = false;
        return dropResponse(request);
      }
      return uploads.accept(request);
    });
    await addPdfs(...names);
    await settle(10 * MINUTE_MS);
    expect(uploads.reports).toHaveLength(16);

    app.server.isReachable = true;
    await settle(MINUTE_MS);
    expect([getReceivedNames(), getStatuses()]).toEqual([
      names,
      names.map(() => 'accepted'),
    ]);
  });

  it('backs off while the server is down', async () => {
    uploads.handler.mockRejectedValue(apiError(503, 'service_unavailable'));
    await addPdfs(...createNames(40));
    await settle(5 * MINUTE_MS);
    expect(uploads.handler.mock.calls.length).toBeLessThan(40);
  });

  it('ends the backoff when the app returns to the foreground', async () => {
    uploads.handler.mockRejectedValue(NETWORK_FAILURE);
    await addPdfs('a.pdf');
    await settle(5 * MINUTE_MS);
    uploads.handler.mockImplementation(uploads.accept);
    await dispatchAndSettle(foregroundChanged(true));
    expect(getStatuses()).toEqual(['accepted']);
  });

  it('sends the other files when two keep timing out', async () => {
    uploads.handler.mockImplementation(request =>
      request.body.get('fileName') === 'small.pdf'
        ? uploads.accept(request)
        : Promise.reject(NETWORK_FAILURE),
    );
    await addPdfs('large-1.pdf', 'large-2.pdf', 'small.pdf');
    await settle(MINUTE_MS);
    expect(getReceivedNames()).toEqual(['small.pdf']);
  });

  it('requeues a request that was running when the connection was lost', async () => {
    uploads.handler.mockImplementationOnce(respondNever);
    await addPdfs('a.pdf');
    app.services.network.setOnline(false);
    expect(getStatuses()).toEqual(['queued']);
  });

  it('deletes a copy that no upload refers to at launch', async () => {
    app.services.files.uploads.set('orphan', 'content');
    await restartApp();
    expect(app.services.files.uploads.size).toBe(0);
  });
});

describe('after the session expired', () => {
  beforeEach(async () => {
    uploads.handler.mockRejectedValue(apiError(401, 'session_expired'));
    await addPdfs('a.pdf');
    expect(selectIsSignedIn(app.store.getState())).toBe(false);
    uploads.handler.mockImplementation(uploads.accept);
  });

  it('sends the queue once the same account signs in', async () => {
    await dispatchAndSettle(
      startSession({ token: 'new-token', account: app.server.account }),
    );
    expect(getReceivedNames()).toEqual(['a.pdf']);
  });

  it('deletes the queue when another account signs in', async () => {
    app.server.account = buildAccount({ user: { id: 'user-other' } });
    await dispatchAndSettle(
      startSession({ token: 'new-token', account: app.server.account }),
    );
    expect([getReceivedNames(), app.services.files.uploads.size]).toEqual([
      [],
      0,
    ]);
  });
});

describe('cancelling', () => {
  it('removes a waiting upload and its copy', async () => {
    app.services.network.setOnline(false);
    await addPdfs('a.pdf');
    await dispatchAndSettle(cancelUpload(getUploads()[0].id));
    expect([getUploads(), app.services.files.uploads.size]).toEqual([[], 0]);
  });

  describe('an upload that reached the server', () => {
    let deleteReport;

    beforeEach(async () => {
      deleteReport = app.server.on('DELETE /reports/:id', ({ params }) =>
        app.server.deleteRecord('reports', params.id),
      );
      uploads.handler.mockImplementationOnce(acceptWithoutResponding);
      await addPdfs('a.pdf');
      await dispatchAndSettle(cancelUpload(getUploads()[0].id));
    });

    it('deletes its report', async () => {
      await dispatchAndSettle(syncAccount());
      expect(deleteReport.mock.lastCall[0].params.id).toBe(
        uploads.reports[0].id,
      );
    });

    it('keeps its report if the same file was added again', async () => {
      await addPdfs('a.pdf');
      await dispatchAndSettle(syncAccount());
      expect(deleteReport).not.toHaveBeenCalled();
    });
  });
});

it('dismisses ready uploads and keeps unsent ones', async () => {
  await addPdfs('a.pdf');
  app.services.network.setOnline(false);
  await addPdfs('b.pdf');
  app.store.dispatch(dismissFinishedUploads());
  expect(getUploads()).toMatchObject([{ name: 'b.pdf' }]);
});

it('sign-out deletes queued uploads and their copies', async () => {
  app.services.network.setOnline(false);
  await addPdfs('a.pdf');
  await dispatchAndSettle(signOut());
  await restartApp();
  expect([getUploads(), app.services.files.uploads.size]).toEqual([[], 0]);
});

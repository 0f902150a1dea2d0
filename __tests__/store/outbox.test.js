import {
  editsRemoved,
  rejectedEditsRetried,
  selectEdits,
  selectRejectedEdits,
} from '../../src/store/outbox/slice';
import { createCollectionSelectors } from '../../src/store/records';
import { startSession } from '../../src/store/session/thunks';
import { syncAccount } from '../../src/store/sync/thunks';
import { apiError, NETWORK_FAILURE } from '../support/createTestServer';
import { deleteNote, putNote, serveNotes } from '../support/notes';
import { settle, startStore } from '../support/startStore';
import { respondNever } from '../support/uploads';

const MAX_BACKOFF_MS = 60_000;
const { selectAll: selectNotes } = createCollectionSelectors('notes');

let app;
let handlers;

const getTexts = () => selectNotes(app.store.getState()).map(note => note.text);
const getEdits = () => selectEdits(app.store.getState());
const getSentRoutes = () =>
  app.server.requests
    .map(({ route }) => route)
    .filter(route => route.includes('/notes/'));

async function dispatchAll(...actions) {
  actions.forEach(action => app.store.dispatch(action));
  await settle();
}

async function setOnline(isOnline) {
  app.services.network.setOnline(isOnline);
  await settle();
}

beforeEach(async () => {
  app = await startStore({ records: { notes: [{ id: 'a', text: 'synced' }] } });
  handlers = serveNotes(app.server);
});

describe('offline', () => {
  beforeEach(() => setOnline(false));

  it('applies an edit at once', () => {
    app.store.dispatch(putNote('a', 'edited'));
    expect(getTexts()).toEqual(['edited']);
  });

  it('applies a deletion at once', () => {
    app.store.dispatch(deleteNote('a'));
    expect(getTexts()).toEqual([]);
  });

  it('keeps an edit across a restart', async () => {
    await dispatchAll(putNote('a', 'edited'));
    app.stop();
    app = await startStore({ services: app.services, server: app.server });
    expect(getTexts()).toEqual(['edited']);
  });

  it('sends edits in order after reconnecting', async () => {
    await dispatchAll(
      putNote('b', 'new'),
      deleteNote('a'),
      putNote('b', 'newer'),
    );
    await setOnline(true);
    expect(getSentRoutes()).toEqual([
      'PUT /notes/b',
      'DELETE /notes/a',
      'PUT /notes/b',
    ]);
  });
});

it('keeps a pending edit over a synced change of the same record', async () => {
  handlers.put.mockImplementation(respondNever);
  await dispatchAll(putNote('a', 'edited'));
  app.server.putRecord('notes', { id: 'a', text: 'from another device' });
  await dispatchAll(syncAccount());
  expect(getTexts()).toEqual(['edited']);
});

it("replaces a sent edit with the server's version", async () => {
  handlers.put.mockImplementation(({ body }) =>
    app.server.putRecord('notes', { ...body, text: 'normalized' }),
  );
  await dispatchAll(putNote('a', 'edited'));
  expect([getTexts(), getEdits()]).toEqual([['normalized'], []]);
});

it('keeps showing a sent edit while the sync fails', async () => {
  app.server.on('GET /me').mockRejectedValue(NETWORK_FAILURE);
  await dispatchAll(putNote('a', 'edited'));
  expect(getTexts()).toEqual(['edited']);
});

it('repeats an edit that failed transiently before sending the next', async () => {
  handlers.put.mockRejectedValueOnce(NETWORK_FAILURE);
  await dispatchAll(putNote('b', 'first'), putNote('c', 'second'));
  await settle(MAX_BACKOFF_MS);
  expect(getSentRoutes()).toEqual([
    'PUT /notes/b',
    'PUT /notes/b',
    'PUT /notes/c',
  ]);
});

it('treats the deletion of a missing record as success', async () => {
  handlers.remove.mockRejectedValue(apiError(404, 'not_found'));
  await dispatchAll(deleteNote('b'));
  expect(getEdits()).toEqual([]);
});

it('sends an edit after an expired session is renewed', async () => {
  handlers.put.mockRejectedValueOnce(apiError(401, 'session_expired'));
  await dispatchAll(putNote('a', 'edited'));
  await dispatchAll(
    startSession({ token: 'new-token', account: app.server.account }),
  );
  expect([getTexts(), getEdits()]).toEqual([['edited'], []]);
});

describe('a rejected edit', () => {
  beforeEach(() =>
    handlers.put.mockRejectedValueOnce(apiError(422, 'invalid_request')),
  );

  it('does not block the edits after it', async () => {
    await dispatchAll(putNote('a', 'invalid'), putNote('b', 'valid'));
    expect(getEdits()).toMatchObject([
      { recordId: 'a', status: 'rejected', errorCode: 'invalid_request' },
    ]);
  });

  it('stays visible', async () => {
    await dispatchAll(putNote('a', 'invalid'));
    expect(getTexts()).toEqual(['invalid']);
  });

  it('is replaced by a correction', async () => {
    await dispatchAll(putNote('a', 'invalid'));
    await dispatchAll(putNote('a', 'corrected'));
    expect([getTexts(), getEdits()]).toEqual([['corrected'], []]);
  });

  it('is dropped when a later edit of the record is already queued', async () => {
    await dispatchAll(putNote('a', 'invalid'), putNote('a', 'corrected'));
    expect([getTexts(), getEdits()]).toEqual([['corrected'], []]);
  });

  it('can be sent again', async () => {
    await dispatchAll(putNote('a', 'edited'));
    await dispatchAll(rejectedEditsRetried());
    expect([getTexts(), getEdits()]).toEqual([['edited'], []]);
  });

  it("gives way to the server's version when discarded", async () => {
    await dispatchAll(putNote('a', 'invalid'));
    await dispatchAll(
      editsRemoved(
        selectRejectedEdits(app.store.getState()).map(edit => edit.id),
      ),
    );
    expect(getTexts()).toEqual(['synced']);
  });
});

import { api } from '../../src/api/generated/endpoints';
import { putRecord } from '../../src/store/outbox/thunks';
import { selectReports } from '../../src/store/reports/selectors';
import { selectSession } from '../../src/store/session/slice';
import { signOut, startSession } from '../../src/store/session/thunks';
import { syncAccount } from '../../src/store/sync/thunks';
import { apiError, NETWORK_FAILURE } from '../support/createTestServer';
import { buildAccount, buildReport } from '../support/fixtures';
import { settle, startStore, TOKEN } from '../support/startStore';

const listAccountKeys = async ({ storage }) =>
  (await storage.getAllKeys()).filter(key => key.startsWith('account/'));

async function dispatchAndSettle(store, action) {
  store.dispatch(action);
  await settle();
}

function rejectSession({ store, server }, code) {
  server
    .on('GET /me', () => server.account)
    .mockImplementationOnce(() => {
      throw apiError(401, code);
    });
  return dispatchAndSettle(store, syncAccount());
}

/** Starts with one synced report and one edit that the server never received. */
async function startWithUnsentEdit() {
  const context = await startStore({ records: { reports: [buildReport()] } });
  context.server.on('PATCH /reports/:id', () => {
    throw NETWORK_FAILURE;
  });
  const args = { reportId: 'unsent', reportUpdate: {} };
  await dispatchAndSettle(
    context.store,
    putRecord({
      collection: 'notes',
      record: { id: 'unsent' },
      endpoint: api.endpoints.updateReport,
      args,
    }),
  );
  return context;
}

const getOutboxText = store => JSON.stringify(store.getState().outbox);

it('sends the token with each request', async () => {
  const { server } = await startStore();

  expect(
    new Set(server.requests.map(request => request.headers.Authorization)),
  ).toEqual(new Set([`Bearer ${TOKEN}`]));
});

it('clears the device on sign-out, also without a connection', async () => {
  const { store, services, server } = await startWithUnsentEdit();
  server.isReachable = false;

  await dispatchAndSettle(store, signOut());

  expect(await listAccountKeys(services)).toEqual([]);
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(services.files.clear).toHaveBeenCalled();
});

it('revokes the session on sign-out', async () => {
  const { store, server } = await startStore();
  const revokeSession = server.on('DELETE /auth/session');

  await dispatchAndSettle(store, signOut());

  expect(revokeSession.mock.calls[0][0].headers.Authorization).toBe(
    `Bearer ${TOKEN}`,
  );
});

it('drops a sync response that arrives after sign-out', async () => {
  const { store, server } = await startStore();
  server.on('GET /profiles/:id/sync', async () => {
    await store.dispatch(signOut());
    return {
      cursor: 1,
      hasMore: false,
      changed: { reports: [buildReport()] },
      deleted: {},
    };
  });

  await dispatchAndSettle(store, syncAccount());

  expect(store.getState().records).toEqual({});
});

it('keeps only unsent data when the session expires', async () => {
  const context = await startWithUnsentEdit();

  await rejectSession(context, 'session_expired');

  expect(selectSession(context.store.getState())).toMatchObject({
    status: 'signedOut',
    hasExpired: true,
  });
  expect(await listAccountKeys(context.services)).toEqual([
    'account/user-anna/outbox',
  ]);
});

it('returns unsent data and records to the same account', async () => {
  const context = await startWithUnsentEdit();
  await rejectSession(context, 'session_expired');

  await dispatchAndSettle(
    context.store,
    startSession({ token: 'next', account: buildAccount() }),
  );

  expect(getOutboxText(context.store)).toContain('unsent');
  expect(selectReports(context.store.getState())).toHaveLength(1);
});

it('discards unsent data when another account signs in', async () => {
  const context = await startWithUnsentEdit();
  await rejectSession(context, 'session_expired');
  context.server.account = buildAccount({
    user: { id: 'user-other' },
    profiles: [],
  });

  await dispatchAndSettle(
    context.store,
    startSession({ token: 'next', account: context.server.account }),
  );

  expect(getOutboxText(context.store)).not.toContain('unsent');
  expect(String(await listAccountKeys(context.services))).not.toContain(
    'user-anna',
  );
});

it('clears the device when the account was deleted elsewhere', async () => {
  const context = await startWithUnsentEdit();

  await rejectSession(context, 'account_deleted');

  expect(await listAccountKeys(context.services)).toEqual([]);
});

it('removes the records at launch if the app was killed during sign-out', async () => {
  const { services, server, stop } = await startStore({
    records: { reports: [buildReport()] },
  });
  stop();
  await services.tokenStore.clearToken();

  await startStore({ services, server, isSignedIn: false });

  expect(await listAccountKeys(services)).toEqual([]);
});

import { foregroundChanged } from '../../src/store/device';
import { selectReports } from '../../src/store/reports/selectors';
import { selectIsSignedIn } from '../../src/store/session/slice';
import { signOut } from '../../src/store/session/thunks';
import { apiError } from '../support/createTestServer';
import { buildReport } from '../support/fixtures';
import { settle, startStore, TOKEN } from '../support/startStore';

const FIRST_BACKOFF_MS = 1000;

let app;

const getSocket = () => app.services.openSocket.mock.results.at(-1).value;

beforeEach(async () => {
  app = await startStore();
});

it('connects without the token in the URL', () => {
  expect(app.services.openSocket.mock.calls).toEqual([
    ['wss://api.plainlab.test/events'],
  ]);
});

it('sends the token as the first frame', () => {
  getSocket().onopen();
  expect(getSocket().send).toHaveBeenCalledWith(
    JSON.stringify({ token: TOKEN }),
  );
});

it('syncs on an event', async () => {
  const report = app.server.putRecord('reports', buildReport());
  getSocket().onmessage({ data: '{"type":"changed"}' });
  await settle();
  expect(selectReports(app.store.getState())).toEqual([report]);
});

it('reconnects after the connection drops', async () => {
  getSocket().onclose({ code: 1006 });
  await settle(FIRST_BACKOFF_MS);
  expect(app.services.openSocket).toHaveBeenCalledTimes(2);
});

it('ends the session when the server revokes it', async () => {
  app.server.on('GET /me').mockRejectedValue(apiError(401, 'session_expired'));
  getSocket().onclose({ code: 4401 });
  await settle();
  expect(selectIsSignedIn(app.store.getState())).toBe(false);
});

it.each([
  ['in the background', () => foregroundChanged(false)],
  ['at sign-out', signOut],
])('closes the socket %s', async (_name, createAction) => {
  app.store.dispatch(createAction());
  await settle();
  expect(getSocket().close).toHaveBeenCalled();
});

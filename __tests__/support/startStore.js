import { createStore } from '../../src/store/createStore';
import { createTestServer } from './createTestServer';
import { createTestServices } from './createTestServices';

export const TOKEN = 'test-token';

const SETTLE_MS = 50;

const stopFunctions = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

/** Runs pending promises and the timers of the next `durationMs`. */
export function settle(durationMs = SETTLE_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/**
 * Launches the real store on in-memory services and an in-memory server, under fake timers.
 * Pass an earlier launch's `services` and `server` to restart the app.
 */
export async function startStore({
  account,
  records,
  isSignedIn = true,
  services = createTestServices(),
  server = createTestServer({ account, records }),
} = {}) {
  if (isSignedIn) {
    await services.tokenStore.setToken(TOKEN);
  }
  const { store, start } = createStore(services, server.httpClient);
  const stop = start();
  stopFunctions.push(stop);
  await settle();
  return { store, services, server, stop };
}

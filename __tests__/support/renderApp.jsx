import { act, render, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../../src/context/AppProviders';
import RootNavigator from '../../src/navigation/RootNavigator';
import { settle, startStore } from './startStore';

const SHEET_ANIMATION_MS = 600;

/** Lets requests finish and sheets open or close. */
export function settleApp(durationMs = SHEET_ANIMATION_MS) {
  return act(() => settle(durationMs));
}

function buildNavigationState(route, params) {
  if (!route) {
    return undefined;
  }
  return route.endsWith('Tab')
    ? { routes: [{ name: 'Tabs', state: { routes: [{ name: route }] } }] }
    : { routes: [{ name: 'Tabs' }, { name: route, params }] };
}

/**
 * Renders the whole app, signed in and synced, at `route` (such as 'DiaryTab' or 'ReportDetail').
 * The other options are those of `startStore`. Returns `{ user, server, services, store }`.
 */
export async function renderApp({ route, params, ...storeOptions } = {}) {
  const context = await startStore(storeOptions);
  render(
    <AppProviders services={context.services} store={context.store}>
      <RootNavigator initialState={buildNavigationState(route, params)} />
    </AppProviders>,
  );
  await settleApp();
  return {
    ...context,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
  };
}

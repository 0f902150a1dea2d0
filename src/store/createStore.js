import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import { createHttpClient } from '../api/httpClient';
import { createCoalescingRunner } from '../utils/coalesce';
import {
  connectivityChanged,
  foregroundChanged,
  screenReaderChanged,
} from './device';
import { LISTENER_REGISTRATIONS } from './listeners';
import { createPersistor } from './persistence/createPersistor';
import { rootReducer } from './rootReducer';
import { restoreSession } from './session/thunks';

/** Returns the store and `start()`, which connects it to the device and returns a function that stops it. */
export function createStore(
  services,
  httpClient = createHttpClient(services.apiUrl),
) {
  const extra = { services, httpClient, runSyncTask: createCoalescingRunner() };
  const listeners = createListenerMiddleware({ extra });

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two development checks walk the whole state on every action, which years of records make slow.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  extra.persistor = createPersistor(store, services.storage);

  function start() {
    LISTENER_REGISTRATIONS.forEach(register =>
      register(listeners.startListening),
    );
    const unsubscribeFromNetwork = services.network.subscribe(isOnline => {
      if (isOnline !== store.getState().device.isOnline) {
        store.dispatch(connectivityChanged(isOnline));
      }
    });
    const unsubscribeFromScreenReader = services.screenReader.subscribe(
      isEnabled => store.dispatch(screenReaderChanged(isEnabled)),
    );
    const appStateSubscription = AppState.addEventListener('change', appState =>
      store.dispatch(foregroundChanged(appState === 'active')),
    );
    store.dispatch(restoreSession());

    return () => {
      listeners.clearListeners();
      unsubscribeFromNetwork();
      unsubscribeFromScreenReader();
      appStateSubscription.remove();
    };
  }

  return { store, start };
}

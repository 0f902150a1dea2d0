import { createAction } from '@reduxjs/toolkit';
import { computeBackoffMs } from '../utils/backoff';
import { selectIsForeground, selectIsOnline } from './device';
import { selectIsSignedIn, selectToken } from './session/slice';
import { syncAccount } from './sync/thunks';

/** The server accepted the event socket, so it is reachable again. */
export const socketConnected = createAction('events/socketConnected');

const UNAUTHORIZED_CLOSE_CODE = 4401;

const selectShouldConnect = state =>
  selectIsSignedIn(state) && selectIsOnline(state) && selectIsForeground(state);

/** Resolves, once the socket has closed, with whether the server had accepted it. */
function listenForEvents({ dispatch, getState, signal, extra: { services } }) {
  const socket = services.openSocket(
    `${services.apiUrl.replace(/^http/, 'ws')}/events`,
  );
  const closeSocket = () => socket.close();
  signal.addEventListener('abort', closeSocket);
  let wasAccepted = false;

  // The token travels in a frame, because proxies log URLs.
  socket.onopen = () =>
    socket.send(JSON.stringify({ token: selectToken(getState()) }));
  socket.onmessage = () => {
    if (!wasAccepted) {
      wasAccepted = true;
      dispatch(socketConnected());
    }
    // The first message is the acceptance; that sync fetches what happened while disconnected.
    dispatch(syncAccount());
  };

  return new Promise(resolve => {
    socket.onclose = ({ code }) => {
      signal.removeEventListener('abort', closeSocket);
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        // An HTTP response says why: an expired session or a deleted account.
        dispatch(syncAccount());
      }
      resolve(wasAccepted);
    };
  });
}

/** Keeps a WebSocket open while the app is in use, and syncs on each of its events. */
export function addEventListeners(startListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldConnect(state) !== selectShouldConnect(previousState),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      let failureCount = 0;
      while (selectShouldConnect(listenerApi.getState())) {
        const wasAccepted = await listenerApi.pause(
          listenForEvents(listenerApi),
        );
        failureCount = wasAccepted ? 1 : failureCount + 1;
        await listenerApi.delay(computeBackoffMs(failureCount));
      }
    },
  });
}

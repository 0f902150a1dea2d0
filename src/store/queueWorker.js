import { isAnyOf } from '@reduxjs/toolkit';
import { computeBackoffMs } from '../utils/backoff';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsOnline,
} from './device';
import { socketConnected } from './events';
import { selectIsSignedIn, sessionStarted } from './session/slice';

const isWorthRetrying = isAnyOf(
  connectivityChanged,
  foregroundChanged,
  sessionStarted,
  socketConnected,
);

/**
 * Sends a queue's items one at a time, while signed in and online.
 *
 * @param {Function} startListening
 * @param {object} queue
 * @param {(state: object) => boolean} queue.selectHasWork
 * @param {() => Function} queue.sendNext A thunk that resolves with false after a transient failure.
 */
export function addQueueWorker(startListening, { selectHasWork, sendNext }) {
  const selectShouldSend = state =>
    selectIsSignedIn(state) && selectIsOnline(state) && selectHasWork(state);
  let isRunning = false;

  startListening({
    predicate: (_action, state) => !isRunning && selectShouldSend(state),
    effect: async (_action, { condition, dispatch, getState, pause }) => {
      isRunning = true;
      try {
        let failureCount = 0;
        while (selectShouldSend(getState())) {
          failureCount = (await pause(dispatch(sendNext())))
            ? 0
            : failureCount + 1;
          if (failureCount > 0) {
            await condition(isWorthRetrying, computeBackoffMs(failureCount));
          }
        }
      } finally {
        isRunning = false;
      }
    },
  });
}

import { sessionRejected } from '../../api/baseApi';
import { captureEnded, selectIsCapturing } from '../device';
import { selectIsSignedIn } from './slice';
import { clearSession, expireSession } from './thunks';

export function addSessionListeners(startListening) {
  startListening({
    actionCreator: sessionRejected,
    effect: async ({ payload: code }, { condition, dispatch, getState }) => {
      const isDeleted = code === 'account_deleted';
      // Only queued files outlast a session, so its expiry waits for a capture to end.
      while (!isDeleted && selectIsCapturing(getState())) {
        await condition(captureEnded.match);
      }
      if (selectIsSignedIn(getState())) {
        await dispatch(isDeleted ? clearSession() : expireSession());
      }
    },
  });
}

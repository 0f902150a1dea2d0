import { sessionRejected } from '../../api/baseApi';
import { selectIsSignedIn } from './slice';
import { clearSession, expireSession } from './thunks';

export function addSessionListeners(startListening) {
  startListening({
    actionCreator: sessionRejected,
    effect: async ({ payload: code }, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) {
        await dispatch(
          code === 'account_deleted' ? clearSession() : expireSession(),
        );
      }
    },
  });
}

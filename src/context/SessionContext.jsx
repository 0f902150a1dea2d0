import { createContext, useContext, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSession } from '../store/session/slice';
import { signOut, startSession } from '../store/session/thunks';

const SessionContext = createContext(null);

/** Renders its children once the stored session and preferences have been read. */
export function SessionProvider({ children }) {
  const dispatch = useDispatch();
  const { status, hasExpired } = useSelector(selectSession);

  const session = useMemo(
    () => ({
      isSignedIn: status === 'signedIn',
      hasExpired,
      signIn: signInResponse => dispatch(startSession(signInResponse)),
      signOut: () => dispatch(signOut()),
    }),
    [dispatch, status, hasExpired],
  );

  return (
    <SessionContext value={session}>
      {status !== 'restoring' && children}
    </SessionContext>
  );
}

/** Returns `{ isSignedIn, hasExpired, signIn({ token, account }), signOut() }`. */
export function useSession() {
  return useContext(SessionContext);
}

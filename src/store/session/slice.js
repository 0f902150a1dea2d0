import { createAction, createSlice } from '@reduxjs/toolkit';

/** Carries the persisted slices of an account; the root reducer merges them. */
export const accountStateRestored = createAction(
  'session/accountStateRestored',
);

/** Not persisted: the token's durable copy is in the keychain. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', token: null, hasExpired: false },
  reducers: {
    tokenRestored(state, { payload: token }) {
      state.token = token;
    },
    sessionStarted: (_state, { payload: token }) => ({
      status: 'signedIn',
      token,
      hasExpired: false,
    }),
    sessionEnded: (_state, { payload: { hasExpired } }) => ({
      status: 'signedOut',
      token: null,
      hasExpired,
    }),
  },
  selectors: {
    selectSession: state => state,
    selectToken: state => state.token,
    selectIsSignedIn: state => state.status === 'signedIn',
  },
});

export const { tokenRestored, sessionStarted, sessionEnded } =
  sessionSlice.actions;
export const { selectSession, selectToken, selectIsSignedIn } =
  sessionSlice.selectors;

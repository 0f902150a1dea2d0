import { baseApi, fetchQuery } from '../../api/baseApi';
import { api } from '../../api/generated/endpoints';
import { createAuthHeaders } from '../../api/httpClient';
import { accountReceived } from '../account';
import {
  findStoredAccountId,
  readAccountState,
  readPreferences,
  removeAccountState,
  removeSyncedState,
} from '../persistence/storedState';
import { preferencesRestored } from '../preferences';
import {
  accountStateRestored,
  selectIsSignedIn,
  selectToken,
  sessionEnded,
  sessionStarted,
  tokenRestored,
} from './slice';

async function clearDevice({ storage, files, notifications }) {
  await Promise.all([
    removeAccountState(storage),
    files.clear(),
    notifications.cancelAll(),
  ]);
}

async function clearSyncedData({ storage, files }) {
  await Promise.all([removeSyncedState(storage), files.clearDownloads()]);
}

const loadAccountState =
  accountId =>
  async (dispatch, _getState, { services, persistor }) => {
    dispatch(
      accountStateRestored(await readAccountState(services.storage, accountId)),
    );
    persistor.startAccount(accountId);
  };

/** Starts the session of a sign-in response. Unsent data survives only for the same account. */
export const startSession =
  ({ token, account }) =>
  async (dispatch, _getState, { services }) => {
    const storedAccountId = await findStoredAccountId(services.storage);
    if (storedAccountId && storedAccountId !== account.user.id) {
      await clearDevice(services);
    }
    await services.tokenStore.setToken(token);
    await dispatch(loadAccountState(account.user.id));
    dispatch(accountReceived(account));
    dispatch(sessionStarted(token));
  };

const resumeSession =
  () =>
  async (dispatch, getState, { services }) => {
    const token = await services.tokenStore.getToken();
    if (!token) {
      // The app may have been killed while it was ending the last session.
      await clearSyncedData(services);
      return;
    }
    const accountId = await findStoredAccountId(services.storage);
    if (accountId) {
      await dispatch(loadAccountState(accountId));
    }
    if (getState().account.user) {
      dispatch(sessionStarted(token));
      return;
    }
    // The iOS keychain outlasts a reinstall, which leaves a token without stored data.
    dispatch(tokenRestored(token));
    const account = await dispatch(fetchQuery(api.endpoints.getAccount));
    await dispatch(startSession({ token, account }));
  };

/** Runs once at launch. If the stored session cannot be resumed, the user signs in again. */
export const restoreSession =
  () =>
  async (dispatch, getState, { services, persistor }) => {
    try {
      dispatch(preferencesRestored(await readPreferences(services.storage)));
      await dispatch(resumeSession());
    } catch {
      await persistor.stopAccount();
    }
    if (!selectIsSignedIn(getState())) {
      dispatch(sessionEnded({ hasExpired: false }));
    }
  };

const closeSession =
  ({ hasExpired }) =>
  async (dispatch, _getState, { services, persistor }) => {
    const lastWrite = persistor.stopAccount();
    dispatch(sessionEnded({ hasExpired }));
    dispatch(baseApi.util.resetApiState());
    await lastWrite;
    await services.tokenStore.clearToken();
  };

/** Ends the session and deletes everything of the account from this device. */
export const clearSession =
  () =>
  async (dispatch, _getState, { services }) => {
    await dispatch(closeSession({ hasExpired: false }));
    await clearDevice(services);
  };

/** Ends a session that the server refused, keeping only what has not been sent. */
export const expireSession =
  () =>
  async (dispatch, _getState, { services }) => {
    await dispatch(closeSession({ hasExpired: true }));
    await clearSyncedData(services);
  };

/** Works offline too: the device is cleared without waiting for the revocation. */
export const signOut =
  () =>
  (dispatch, getState, { httpClient }) => {
    const headers = createAuthHeaders(selectToken(getState()));
    httpClient.delete('/auth/session', { headers }).catch(() => {});
    return dispatch(clearSession());
  };

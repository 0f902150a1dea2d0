import { fetchQuery, runMutation } from '../../api/baseApi';
import { api } from '../../api/generated/endpoints';
import {
  accountReceived,
  selectActiveProfileId,
  selectProfiles,
} from '../account';
import { selectIsLanguageUnsent, selectLanguage } from '../preferences';
import { selectIsSignedIn, selectToken } from '../session/slice';
import {
  changesReceived,
  selectCursor,
  syncFailed,
  syncStarted,
} from './slice';

/** A language chosen on this device is sent first; the server applies it to the profiles. */
const fetchAccount = () => (dispatch, getState) => {
  if (!selectIsLanguageUnsent(getState())) {
    return dispatch(fetchQuery(api.endpoints.getAccount));
  }
  const accountUpdate = { language: selectLanguage(getState()) };
  return dispatch(runMutation(api.endpoints.updateAccount, { accountUpdate }));
};

/** Returns the profile ids with the active one first, so that the visible screen fills first. */
function selectSyncOrder(state) {
  const activeId = selectActiveProfileId(state);
  return selectProfiles(state)
    .map(({ id }) => id)
    .sort((left, right) => (right === activeId) - (left === activeId));
}

async function runSync(dispatch, getState) {
  if (!selectIsSignedIn(getState())) {
    return {};
  }
  const token = selectToken(getState());
  const isSameSession = () => selectToken(getState()) === token;

  async function syncProfile(profileId) {
    let hasMore = true;
    while (hasMore && isSameSession()) {
      const cursor = selectCursor(getState(), profileId);
      const page = await dispatch(
        fetchQuery(api.endpoints.syncProfile, { profileId, cursor }),
      );
      if (isSameSession()) {
        dispatch(changesReceived({ profileId, ...page }));
        hasMore = page.hasMore;
      }
    }
  }

  dispatch(syncStarted());
  try {
    const profiles = selectProfiles(getState());
    const account = await dispatch(fetchAccount());
    // A profile saved during the request is newer than the response; its own sync follows.
    if (isSameSession() && selectProfiles(getState()) === profiles) {
      dispatch(accountReceived(account));
    }
    for (const profileId of selectSyncOrder(getState())) {
      await syncProfile(profileId);
    }
    return {};
  } catch (error) {
    if (isSameSession()) {
      dispatch(syncFailed({ code: error.code }));
    }
    return { error };
  }
}

/**
 * Fetches the account and every profile's changes. Resolves with `{ error }`, never rejects,
 * and includes everything that the server had when it was dispatched.
 */
export const syncAccount =
  () =>
  (dispatch, getState, { runSyncTask }) =>
    runSyncTask(() => runSync(dispatch, getState));

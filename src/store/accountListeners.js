import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api/generated/endpoints';
import { accountReceived, selectProfiles, selectUser } from './account';
import { clearSession } from './session/thunks';
import { removeOrphanedFiles } from './uploads/thunks';

const ACCOUNT_ENDPOINTS = [
  api.endpoints.deleteAllData,
  api.endpoints.deletePasskey,
  api.endpoints.deleteProfile,
  api.endpoints.registerPasskey,
  api.endpoints.verifyReceipt,
];

const isProfileRemoved = (action, state, previousState) =>
  accountReceived.match(action) &&
  selectProfiles(previousState).some(
    ({ id }) => !selectProfiles(state).some(profile => profile.id === id),
  );

export function addAccountListeners(startListening) {
  // These commands answer with the account, which shows their result before the next sync.
  startListening({
    matcher: isAnyOf(
      ...ACCOUNT_ENDPOINTS.map(endpoint => endpoint.matchFulfilled),
    ),
    effect: ({ payload: account }, { dispatch, getState }) => {
      if (selectUser(getState())?.id === account.user.id) {
        dispatch(accountReceived(account));
      }
    },
  });

  // The slices drop a deleted profile's records, uploads and edits; its files go here.
  startListening({
    predicate: isProfileRemoved,
    effect: (_action, { dispatch, extra }) =>
      Promise.all([
        dispatch(removeOrphanedFiles()),
        extra.services.files.clearDownloads(),
      ]),
  });

  startListening({
    matcher: isAnyOf(
      api.endpoints.deleteAccount.matchFulfilled,
      api.endpoints.revokeSessions.matchFulfilled,
    ),
    effect: (_action, { dispatch }) => dispatch(clearSession()),
  });
}

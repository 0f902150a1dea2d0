import { createSlice } from '@reduxjs/toolkit';
import { accountReceived, selectActiveProfileId } from '../account';

/** Deletes the entries of profiles that the account no longer has. */
export function pruneProfiles(entriesByProfile, profiles) {
  for (const profileId of Object.keys(entriesByProfile)) {
    if (!profiles.some(({ id }) => id === profileId)) {
      delete entriesByProfile[profileId];
    }
  }
}

export const syncSlice = createSlice({
  name: 'sync',
  // profiles: { [profileId]: { cursor, hasSynced } }
  initialState: { profiles: {}, error: null },
  reducers: {
    syncStarted(state) {
      state.error = null;
    },
    syncFailed(state, { payload: error }) {
      state.error = error;
    },
    /** Also handled by the records slice, so records and cursor change in one step. */
    changesReceived(state, { payload: { profileId, cursor, hasMore } }) {
      state.profiles[profileId] ??= { hasSynced: false };
      state.profiles[profileId].cursor = cursor;
      state.profiles[profileId].hasSynced ||= !hasMore;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountReceived, (state, { payload }) =>
      pruneProfiles(state.profiles, payload.profiles),
    );
  },
});

export const { syncStarted, syncFailed, changesReceived } = syncSlice.actions;

export const selectSyncError = state => state.sync.error;

export const selectCursor = (state, profileId) =>
  state.sync.profiles[profileId]?.cursor;

/** Whether the active profile's records have been downloaded completely at least once. */
export const selectHasSynced = state =>
  Boolean(state.sync.profiles[selectActiveProfileId(state)]?.hasSynced);

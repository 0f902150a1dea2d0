import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api/generated/endpoints';
import { limits } from '../api/generated/limits';

export const FREE_REPORT_LIMIT =
  limits.AccountResponse.remainingReportCount.maximum;

/** Holds the response of `GET /me` and the selected profile. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    user: null,
    profiles: [],
    passkeys: [],
    activeProfileId: null,
  },
  reducers: {
    accountReceived(state, { payload: account }) {
      for (const [name, value] of Object.entries(account)) {
        // Every sync fetches the account; unchanged references avoid re-renders and writes.
        if (JSON.stringify(state[name]) !== JSON.stringify(value)) {
          state[name] = value;
        }
      }
      if (!state.profiles.some(({ id }) => id === state.activeProfileId)) {
        state.activeProfileId = state.profiles[0]?.id ?? null;
      }
    },
    profileSelected(state, { payload: profileId }) {
      state.activeProfileId = profileId;
    },
  },
  extraReducers: builder => {
    const { createProfile, updateProfile } = api.endpoints;
    builder
      .addMatcher(
        isAnyOf(createProfile.matchFulfilled, updateProfile.matchFulfilled),
        (state, { payload: profile }) => {
          const index = state.profiles.findIndex(({ id }) => id === profile.id);
          state.profiles[index === -1 ? state.profiles.length : index] =
            profile;
        },
      )
      .addMatcher(
        createProfile.matchFulfilled,
        (state, { payload: profile }) => {
          state.activeProfileId = profile.id;
        },
      );
  },
  selectors: {
    selectUser: state => state.user,
    selectIsLifetime: state => state.user?.entitlement === 'lifetime',
    selectRemainingReportCount: state => state.remainingReportCount,
    selectPasskeys: state => state.passkeys,
    selectProfiles: state => state.profiles,
    selectActiveProfileId: state => state.activeProfileId,
    selectActiveProfile: state =>
      state.profiles.find(({ id }) => id === state.activeProfileId),
  },
});

export const { accountReceived, profileSelected } = accountSlice.actions;
export const {
  selectUser,
  selectIsLifetime,
  selectRemainingReportCount,
  selectPasskeys,
  selectProfiles,
  selectActiveProfileId,
  selectActiveProfile,
} = accountSlice.selectors;

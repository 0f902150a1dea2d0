import { createSlice } from '@reduxjs/toolkit';
import { runMutation } from '../api/baseApi';
import { api } from '../api/generated/endpoints';
import { startSession } from './session/thunks';

const {
  assertPasskey,
  createAssertionOptions,
  createRegistrationOptions,
  registerPasskey,
  verifyCode,
} = api.endpoints;

/** Whether to offer a passkey: from a sign-in by code until it is answered or the app closes. */
export const passkeyOfferSlice = createSlice({
  name: 'isPasskeyOffered',
  initialState: false,
  reducers: { passkeyOfferDismissed: () => false },
  extraReducers: builder => {
    builder
      .addMatcher(verifyCode.matchFulfilled, () => true)
      .addMatcher(registerPasskey.matchFulfilled, () => false);
  },
});

export const { passkeyOfferDismissed } = passkeyOfferSlice.actions;
export const selectIsPasskeyOffered = passkeyOfferSlice.selectSlice;

/** Resolves with false if the user cancels. */
export const createPasskey =
  () =>
  async (dispatch, _getState, { services }) => {
    const options = await dispatch(runMutation(createRegistrationOptions));
    const passkeyRegistration = await services.passkeys.create(
      options.publicKey,
    );
    if (!passkeyRegistration) {
      return false;
    }
    await dispatch(runMutation(registerPasskey, { passkeyRegistration }));
    return true;
  };

export const signInWithPasskey =
  () =>
  async (dispatch, _getState, { services }) => {
    const options = await dispatch(runMutation(createAssertionOptions));
    const passkeyAssertion = await services.passkeys.get(options.publicKey);
    if (passkeyAssertion) {
      const response = await dispatch(
        runMutation(assertPasskey, { passkeyAssertion }),
      );
      await dispatch(startSession(response));
    }
  };

import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { accountSlice } from './account';
import { assistantSlice } from './assistant/slice';
import { billingSlice } from './billing/slice';
import { deviceSlice } from './device';
import { outboxSlice } from './outbox/slice';
import { passkeyOfferSlice } from './passkeys';
import { preferencesSlice } from './preferences';
import { recordsSlice } from './records';
import {
  accountStateRestored,
  sessionEnded,
  sessionSlice,
} from './session/slice';
import { syncSlice } from './sync/slice';
import { uploadsSlice } from './uploads/slice';

const combinedReducer = combineSlices(
  accountSlice,
  assistantSlice,
  baseApi,
  billingSlice,
  deviceSlice,
  outboxSlice,
  passkeyOfferSlice,
  preferencesSlice,
  recordsSlice,
  sessionSlice,
  syncSlice,
  uploadsSlice,
);

export function rootReducer(state, action) {
  if (sessionEnded.match(action)) {
    // Every other slice belongs to the account and returns to its initial state.
    return combinedReducer(
      { device: state.device, preferences: state.preferences },
      action,
    );
  }
  if (accountStateRestored.match(action)) {
    return { ...state, ...action.payload };
  }
  return combinedReducer(state, action);
}

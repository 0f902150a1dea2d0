import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true, hasStorageError: false },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    storageWriteSettled(state, { payload: { isSuccess } }) {
      state.hasStorageError = !isSuccess;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectHasStorageError: state => state.hasStorageError,
  },
});

export const { connectivityChanged, foregroundChanged, storageWriteSettled } =
  deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectHasStorageError } =
  deviceSlice.selectors;

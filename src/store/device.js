import { createSlice, isAnyOf } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isForeground: true,
    hasStorageError: false,
    notificationPermission: null,
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    notificationPermissionRead(state, { payload: permission }) {
      state.notificationPermission = permission;
    },
    storageWriteSettled(state, { payload: { isSuccess } }) {
      state.hasStorageError = !isSuccess;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectNotificationPermission: state => state.notificationPermission,
    selectHasStorageError: state => state.hasStorageError,
  },
});

export const {
  connectivityChanged,
  foregroundChanged,
  notificationPermissionRead,
  storageWriteSettled,
} = deviceSlice.actions;
export const {
  selectIsOnline,
  selectIsForeground,
  selectNotificationPermission,
  selectHasStorageError,
} = deviceSlice.selectors;

/** Matches a reconnect and a return to the foreground. */
export const isResumed = action =>
  isAnyOf(connectivityChanged, foregroundChanged)(action) && action.payload;

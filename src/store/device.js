import { createSlice, isAnyOf } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isForeground: true,
    isScreenReaderEnabled: false,
    hasStorageError: false,
    // Sheets, system pickers and share sheets that are on screen.
    modalCount: 0,
    // Screens that hold picked files, or wait for them, before they are queued.
    captureCount: 0,
    notificationPermission: null,
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    screenReaderChanged(state, { payload: isEnabled }) {
      state.isScreenReaderEnabled = isEnabled;
    },
    modalPresented(state) {
      state.modalCount += 1;
    },
    modalDismissed(state) {
      state.modalCount -= 1;
    },
    captureStarted(state) {
      state.captureCount += 1;
    },
    captureEnded(state) {
      state.captureCount -= 1;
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
    selectIsScreenReaderEnabled: state => state.isScreenReaderEnabled,
    selectHasModal: state => state.modalCount > 0,
    selectIsCapturing: state => state.captureCount > 0,
    selectNotificationPermission: state => state.notificationPermission,
    selectHasStorageError: state => state.hasStorageError,
  },
});

export const {
  connectivityChanged,
  foregroundChanged,
  screenReaderChanged,
  modalPresented,
  modalDismissed,
  captureStarted,
  captureEnded,
  notificationPermissionRead,
  storageWriteSettled,
} = deviceSlice.actions;
export const {
  selectIsOnline,
  selectIsForeground,
  selectIsScreenReaderEnabled,
  selectHasModal,
  selectIsCapturing,
  selectNotificationPermission,
  selectHasStorageError,
} = deviceSlice.selectors;

/** Matches a reconnect and a return to the foreground. */
export const isResumed = action =>
  isAnyOf(connectivityChanged, foregroundChanged)(action) && action.payload;

/** Runs `present`, which shows a system picker or sheet, and counts it as a modal until it settles. */
export const presentSystemModal = present => async dispatch => {
  dispatch(modalPresented());
  try {
    return await present();
  } finally {
    dispatch(modalDismissed());
  }
};

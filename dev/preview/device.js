/**
 * The simulated phone. Tests, or a developer in the console, change its
 * settings in localStorage and read what the app did from `window.device`.
 */
const DEFAULT_SETTINGS = {
  cameraPermission: 'granted',
  fontScale: '1',
  libraryPermission: 'granted',
  notificationPermission: 'granted',
  purchase: 'purchased',
  scanner: 'available',
};

export function getDeviceSetting(name) {
  return localStorage.getItem(`device.${name}`) ?? DEFAULT_SETTINGS[name];
}

export const device = {
  clipboardText: null,
  sharedTexts: [],
  scheduledNotifications: [],
  settingsOpenCount: 0,
  pressNotification: null,
};

window.device = device;

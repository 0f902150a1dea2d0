import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

export const permissions = {
  /**
   * Prompts if the system still allows it. 'unavailable' means that the device has no camera.
   *
   * @returns {Promise<'granted' | 'denied' | 'blocked' | 'unavailable'>}
   */
  requestCamera: () => request(CAMERA_PERMISSION),

  /** Opens the app's page in the system settings. */
  openSettings: () => openSettings('application'),
};

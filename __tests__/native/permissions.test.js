import { Platform } from 'react-native';
import { openSettings, request } from 'react-native-permissions';
import { permissions } from '../../src/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it("requests the platform's own camera permission", async () => {
  await permissions.requestCamera();
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

it.each(['granted', 'denied', 'blocked', 'unavailable'])(
  'passes on the result %s',
  async result => {
    request.mockResolvedValue(result);
    expect(await permissions.requestCamera()).toBe(result);
  },
);

it("opens the app's own settings page", async () => {
  await permissions.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});

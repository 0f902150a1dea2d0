import * as Keychain from 'react-native-keychain';
import { tokenStore } from '../../src/native/tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns the stored token', async () => {
  Keychain.getGenericPassword.mockResolvedValue({ password: 'token' });
  expect(await tokenStore.getToken()).toBe('token');
});

it('returns null when the library resolves false', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);
  expect(await tokenStore.getToken()).toBeNull();
});

it('stores the token for this device only', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ storage: 'keychain' });
  await tokenStore.setToken('token');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    'token',
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
  );
});

it('rejects when the library resolves false instead of storing', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);
  await expect(tokenStore.setToken('token')).rejects.toThrow('keystore');
});

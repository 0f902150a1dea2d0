import * as Keychain from 'react-native-keychain';

const SERVICE = 'com.plainlab.session';
const USERNAME = 'session';

/** Keeps the session token in the platform keystore, outside any backup. */
export const tokenStore = {
  /** @returns {Promise<string | null>} */
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  /** @param {string} token */
  async setToken(token) {
    const result = await Keychain.setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error('The keystore did not store the session token.');
    }
  },

  async clearToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};

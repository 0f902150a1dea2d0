import { Passkey } from 'react-native-passkey';

const ERROR_CODES = {
  CredentialAlreadyExists: 'passkey_exists',
  NoCredentials: 'passkey_missing',
};

async function settleRequest(request) {
  try {
    return await request;
  } catch ({ error, message }) {
    if (error === 'UserCancelled') {
      return null;
    }
    const code = ERROR_CODES[error] ?? 'passkey_unavailable';
    throw Object.assign(new Error(message), { code });
  }
}

/**
 * `create` and `get` take WebAuthn options and resolve with a credential, both in their JSON
 * form, or with null if the user cancels. An error's `code` is a key of errors.json.
 */
export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => settleRequest(Passkey.create(options)),
  get: options => settleRequest(Passkey.get(options)),
};

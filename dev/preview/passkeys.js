async function settleRequest(request) {
  try {
    return (await request).toJSON();
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      return null;
    }
    const code =
      error.name === 'InvalidStateError'
        ? 'passkey_exists'
        : 'passkey_unavailable';
    throw Object.assign(new Error(error.message), { code });
  }
}

/** The browser's own WebAuthn, which works when the preview is opened as `localhost`. */
export const passkeys = {
  isSupported: () => true,
  create: options =>
    settleRequest(
      navigator.credentials.create({
        publicKey:
          window.PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  get: options =>
    settleRequest(
      navigator.credentials.get({
        publicKey:
          window.PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};

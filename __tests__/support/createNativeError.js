/** An error as a native module rejects with it. */
export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

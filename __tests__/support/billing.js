export const PURCHASE = {
  status: 'purchased',
  isFinished: false,
  receipt: { store: 'app_store', payload: 'signed' },
};

/** Returns the handler of `POST /entitlement/verify`, which accepts every receipt. */
export function serveVerification(server) {
  return server.on('POST /entitlement/verify', () => {
    server.account = {
      ...server.account,
      user: { ...server.account.user, entitlement: 'lifetime' },
      remainingReportCount: null,
    };
    return server.account;
  });
}

import { selectIsLifetime } from '../../src/store/account';
import { paywallClosed, selectBilling } from '../../src/store/billing/slice';
import { buyLifetimeAccess } from '../../src/store/billing/thunks';
import { syncAccount } from '../../src/store/sync/thunks';
import { queueUploads } from '../../src/store/uploads/importUploads';
import { PURCHASE, serveVerification } from '../support/billing';
import { NETWORK_FAILURE } from '../support/createTestServer';
import { settle, startStore } from '../support/startStore';
import { buildPdf, serveUploads } from '../support/uploads';

let app;

beforeEach(async () => {
  app = await startStore();
});

async function restartApp() {
  await settle(1000);
  app.stop();
  app = await startStore({ services: app.services, server: app.server });
}

describe('a purchase', () => {
  let billing;
  let verify;

  beforeEach(() => {
    billing = app.services.billing;
    billing.purchase.mockResolvedValue(PURCHASE);
    verify = serveVerification(app.server);
  });

  async function completePurchase() {
    app.store.dispatch(buyLifetimeAccess());
    await settle();
  }

  it('is finished once the server has verified it', async () => {
    await completePurchase();

    expect(billing.finishPurchase).toHaveBeenCalledTimes(1);
  });

  it('stays unfinished when verification fails', async () => {
    verify.mockRejectedValue(NETWORK_FAILURE);

    await completePurchase();

    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  it('is verified at launch if it is unfinished', async () => {
    billing.getEntitlement.mockResolvedValue(PURCHASE);

    await restartApp();

    expect(selectIsLifetime(app.store.getState())).toBe(true);
  });

  it('is verified on reconnect if it is unfinished', async () => {
    app.services.network.setOnline(false);
    billing.getEntitlement.mockResolvedValue(PURCHASE);

    app.services.network.setOnline(true);
    await settle();

    expect(selectIsLifetime(app.store.getState())).toBe(true);
  });

  it('waits for Restore if it is finished', async () => {
    billing.getEntitlement.mockResolvedValue({ ...PURCHASE, isFinished: true });

    await restartApp();

    expect(verify).not.toHaveBeenCalled();
  });
});

describe('the paywall', () => {
  let uploads;

  const isOpen = () => selectBilling(app.store.getState()).isPaywallOpen;

  async function addBatch(...names) {
    const reports = names.map(name => [buildPdf(name)]);
    app.store.dispatch(queueUploads({ source: 'pdf', reports }));
    await settle();
  }

  async function failWithQuota(index) {
    app.server.putRecord('reports', {
      ...uploads.reports[index],
      status: 'failed',
      errorCode: 'quota',
    });
    app.store.dispatch(syncAccount());
    await settle();
  }

  beforeEach(async () => {
    uploads = serveUploads(app.server, { status: 'queued' });
    await addBatch('a.pdf', 'b.pdf');
    await failWithQuota(0);
  });

  it('opens when the limit stops a report', () => {
    expect(isOpen()).toBe(true);
  });

  it('stays closed for the next report of the same batch', async () => {
    app.store.dispatch(paywallClosed());

    await failWithQuota(1);

    expect(isOpen()).toBe(false);
  });

  it('opens again for another batch', async () => {
    app.store.dispatch(paywallClosed());
    await addBatch('c.pdf');

    await failWithQuota(2);

    expect(isOpen()).toBe(true);
  });

  it('stays closed after a restart', async () => {
    await restartApp();

    expect(isOpen()).toBe(false);
  });
});

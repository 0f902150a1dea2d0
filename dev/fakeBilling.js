import { nanoid } from '@reduxjs/toolkit';

const STORAGE_KEY = 'dev.storePurchase';

/**
 * A store that sells at once, with the contract of src/native/billing.js. Only the development
 * server accepts its receipts.
 *
 * @param {object} storage The `storage` service, so that the purchase outlasts a restart.
 * @param {() => 'purchased' | 'pending' | 'cancelled'} [getOutcome] How the next purchase ends.
 */
export function createFakeBilling(storage, getOutcome = () => 'purchased') {
  async function readPurchase() {
    const values = await storage.getMany([STORAGE_KEY]);
    return JSON.parse(values[STORAGE_KEY] ?? null) ?? { status: 'none' };
  }

  const writePurchase = purchase =>
    storage.setMany({ [STORAGE_KEY]: JSON.stringify(purchase) });

  return {
    getPrice: async () => '$19.99',
    async purchase() {
      const status = getOutcome();
      if (status !== 'purchased') {
        return { status };
      }
      const receipt = { store: 'app_store', payload: `fake-${nanoid()}` };
      await writePurchase({ status, receipt, isFinished: false });
      return readPurchase();
    },
    restore: readPurchase,
    getEntitlement: readPurchase,
    finishPurchase: async () =>
      writePurchase({ ...(await readPurchase()), isFinished: true }),
  };
}

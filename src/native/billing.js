import { NativeModules, Platform } from 'react-native';

// Implemented by ios/Plainlab/Billing.swift and BillingModule.kt in android/.
const { Billing } = NativeModules;

const PRODUCT_ID = 'lifetime';

/**
 * @typedef {object} StorePurchase
 * @property {'purchased' | 'pending' | 'cancelled' | 'none'} status
 * @property {{ store: string, payload: string, signature?: string }} [receipt] The body of `POST /entitlement/verify`.
 * @property {boolean} [isFinished] Whether `finishPurchase` has been called for it, on any device.
 */

/** @returns {StorePurchase} */
function toStorePurchase({ status, payload, signature, isFinished }) {
  if (status !== 'purchased') {
    return { status };
  }
  const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';
  return { status, isFinished, receipt: { store, payload, signature } };
}

/** The lifetime product in the phone's store. Each function rejects if the store is unavailable. */
export const billing = {
  /** @returns {Promise<string>} Formatted by the store, in the user's currency. */
  getPrice: () => Billing.getPrice(PRODUCT_ID),

  /** Shows the store's payment sheet. */
  purchase: async () => toStorePurchase(await Billing.purchase(PRODUCT_ID)),

  /** Refreshes the store's records first, for which iOS asks the user to authenticate. */
  restore: async () => toStorePurchase(await Billing.restore(PRODUCT_ID)),

  /** Reads the store's records without a prompt. */
  getEntitlement: async () =>
    toStorePurchase(await Billing.getEntitlement(PRODUCT_ID)),

  /** Confirms delivery. Play refunds a purchase that stays unconfirmed for three days. */
  finishPurchase: () => Billing.finishPurchase(PRODUCT_ID),
};

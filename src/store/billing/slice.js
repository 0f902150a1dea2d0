import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {'idle' | 'purchasing' | 'restoring' | 'verifying' | 'pending' | 'notFound' | 'unverified' | 'failed'} PurchaseStatus
 * `unverified` is a paid purchase that the server has not confirmed; `errorCode` says why.
 */

const BUSY_STATUSES = ['purchasing', 'restoring', 'verifying'];
const RESOLVED_STATUSES = ['notFound', 'failed'];

/** Not persisted: the store keeps an unfinished purchase, and the next launch reads it from there. */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: {
    isPaywallOpen: false,
    paywallOpenCount: 0,
    paywallReason: 'upgrade',
    status: 'idle',
    errorCode: null,
  },
  reducers: {
    /** The payload is the limit that was reached, 'reports' or 'messages', or else 'upgrade'. */
    paywallOpened(state, { payload: reason }) {
      state.isPaywallOpen = true;
      state.paywallOpenCount += 1;
      state.paywallReason = reason;
      if (RESOLVED_STATUSES.includes(state.status)) {
        state.status = 'idle';
      }
    },
    paywallClosed(state) {
      state.isPaywallOpen = false;
    },
    purchaseStatusChanged(state, { payload: { status, errorCode = null } }) {
      state.status = status;
      state.errorCode = errorCode;
    },
  },
  selectors: {
    selectBilling: state => state,
    selectIsPurchaseBusy: state => BUSY_STATUSES.includes(state.status),
  },
});

export const { paywallOpened, paywallClosed, purchaseStatusChanged } =
  billingSlice.actions;
export const { selectBilling, selectIsPurchaseBusy } = billingSlice.selectors;

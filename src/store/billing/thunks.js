import { runMutation } from '../../api/baseApi';
import { api } from '../../api/generated/endpoints';
import { purchaseStatusChanged, selectIsPurchaseBusy } from './slice';

const STATUS_BY_STORE_STATUS = {
  cancelled: 'idle',
  none: 'notFound',
  pending: 'pending',
};

/** The store keeps reporting a purchase as unfinished until the server has it, so none is lost. */
const verifyPurchase =
  ({ receipt, isFinished }) =>
  async (dispatch, _getState, { services }) => {
    dispatch(purchaseStatusChanged({ status: 'verifying' }));
    try {
      await dispatch(runMutation(api.endpoints.verifyReceipt, { receipt }));
      dispatch(purchaseStatusChanged({ status: 'idle' }));
    } catch ({ code: errorCode }) {
      const isDelivered = errorCode === 'purchase_in_use';
      const status = isDelivered ? 'failed' : 'unverified';
      dispatch(purchaseStatusChanged({ status, errorCode }));
      if (!isDelivered) {
        return;
      }
    }
    if (!isFinished) {
      // After a failure, `resumePurchase` finishes it.
      await services.billing.finishPurchase().catch(() => {});
    }
  };

const claimPurchase =
  (status, requestPurchase) =>
  async (dispatch, _getState, { services }) => {
    dispatch(purchaseStatusChanged({ status }));
    const purchase = await requestPurchase(services.billing).catch(() => null);
    if (!purchase) {
      const errorCode = 'store_unavailable';
      dispatch(purchaseStatusChanged({ status: 'failed', errorCode }));
    } else if (purchase.status === 'purchased') {
      await dispatch(verifyPurchase(purchase));
    } else {
      dispatch(
        purchaseStatusChanged({
          status: STATUS_BY_STORE_STATUS[purchase.status],
        }),
      );
    }
  };

export const buyLifetimeAccess = () =>
  claimPurchase('purchasing', billing => billing.purchase());

export const restorePurchase = () =>
  claimPurchase('restoring', billing => billing.restore());

export const retryVerification = () =>
  claimPurchase('verifying', billing => billing.getEntitlement());

/**
 * Completes a purchase that was interrupted, or approved while the app was closed. A finished
 * one waits for Restore, so that it never moves to another account by itself.
 */
export const resumePurchase =
  () =>
  async (dispatch, getState, { services }) => {
    const purchase = await services.billing.getEntitlement().catch(() => null);
    if (selectIsPurchaseBusy(getState())) {
      return;
    }
    if (purchase?.status === 'pending') {
      dispatch(purchaseStatusChanged({ status: 'pending' }));
    } else if (purchase?.status === 'purchased' && !purchase.isFinished) {
      await dispatch(verifyPurchase(purchase));
    }
  };

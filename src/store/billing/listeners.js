import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { selectIsLifetime } from '../account';
import { isResumed, selectHasModal } from '../device';
import { selectAccountReports } from '../reports/selectors';
import { selectIsSignedIn, sessionStarted } from '../session/slice';
import { selectUploads } from '../uploads/selectors';
import { paywallOpened, selectBilling } from './slice';
import { resumePurchase } from './thunks';

/** The batches from this device in which the free limit has stopped a report. */
const selectStoppedBatchIds = createSelector(
  [selectUploads, selectAccountReports],
  (uploads, reports) =>
    reports
      .filter(report => report.errorCode === 'quota')
      .flatMap(report => uploads.filter(({ id }) => id === report.uploadId))
      .map(upload => upload.batchId),
);

function hasNewlyStoppedBatch(_action, state, previousState) {
  // Restoring the stored state at launch stops no batch.
  if (!selectIsSignedIn(previousState) || selectIsLifetime(state)) {
    return false;
  }
  const previousIds = selectStoppedBatchIds(previousState);
  return selectStoppedBatchIds(state).some(id => !previousIds.includes(id));
}

export function addBillingListeners(startListening) {
  startListening({
    predicate: hasNewlyStoppedBatch,
    effect: async (_action, listenerApi) => {
      const { cancelActiveListeners, condition, dispatch, getState } =
        listenerApi;
      cancelActiveListeners();
      if (selectBilling(getState()).isPaywallOpen) {
        return;
      }
      // iOS refuses to present a second modal, and the paywall would stay open unseen.
      while (selectHasModal(getState())) {
        await condition((_nextAction, state) => !selectHasModal(state));
      }
      if (selectIsSignedIn(getState()) && !selectIsLifetime(getState())) {
        dispatch(paywallOpened('reports'));
      }
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, isResumed, paywallOpened),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) {
        await dispatch(resumePurchase());
      }
    },
  });
}

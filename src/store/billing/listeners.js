import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import { selectIsLifetime } from '../account';
import { isResumed } from '../device';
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
  // Restoring the stored state at launch is not news.
  if (!selectIsSignedIn(previousState) || selectIsLifetime(state)) {
    return false;
  }
  const previousIds = selectStoppedBatchIds(previousState);
  return selectStoppedBatchIds(state).some(id => !previousIds.includes(id));
}

export function addBillingListeners(startListening) {
  startListening({
    predicate: hasNewlyStoppedBatch,
    effect: (_action, { dispatch, getState }) => {
      if (!selectBilling(getState()).isPaywallOpen) {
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

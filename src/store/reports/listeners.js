import { isAnyOf } from '@reduxjs/toolkit';
import { fetchQuery } from '../../api/baseApi';
import { api } from '../../api/generated/endpoints';
import { selectIsForeground, selectIsOnline } from '../device';
import { recordRemoved, recordUpserted } from '../records';
import { selectIsSignedIn } from '../session/slice';
import { changesReceived } from '../sync/slice';
import { syncAccount } from '../sync/thunks';
import {
  isPendingReport,
  selectPendingReports,
  selectReport,
} from './selectors';

const POLL_INTERVAL_MS = 3000;
// Reports finish roughly in order, and each one that does triggers a sync of all the others.
const MAX_POLLED_REPORTS = 3;

const removeReport = reportId => (dispatch, getState) => {
  const report = selectReport(getState(), reportId);
  if (report) {
    dispatch(
      recordRemoved({
        profileId: report.profileId,
        collection: 'reports',
        id: reportId,
      }),
    );
  }
};

/** Stores a report from a response at once, without waiting for the next sync. */
export const storeReport = report => (dispatch, getState) => {
  if (selectReport(getState(), report.id)?.profileId !== report.profileId) {
    dispatch(removeReport(report.id));
  }
  dispatch(
    recordUpserted({
      profileId: report.profileId,
      collection: 'reports',
      record: report,
    }),
  );
};

const pollReport = reportId => async (dispatch, getState) => {
  try {
    const report = await dispatch(
      fetchQuery(api.endpoints.getReport, { reportId }),
    );
    const storedReport = selectReport(getState(), reportId);
    // A sync or a deletion during the request is newer than this response.
    if (storedReport && isPendingReport(storedReport)) {
      dispatch(storeReport(report));
      if (!isPendingReport(report)) {
        dispatch(syncAccount());
      }
    }
  } catch (error) {
    // Any other failure is retried by the next poll.
    if (error.code === 'not_found') {
      dispatch(removeReport(reportId));
    }
  }
};

const selectShouldPoll = state =>
  selectIsSignedIn(state) &&
  selectIsOnline(state) &&
  selectIsForeground(state) &&
  selectPendingReports(state).length > 0;

export function addReportListeners(startListening) {
  const {
    createManualReport,
    deleteReport,
    retryReport,
    saveResults,
    unlockReport,
    updateReport,
  } = api.endpoints;

  startListening({
    matcher: isAnyOf(
      ...[
        createManualReport,
        retryReport,
        saveResults,
        unlockReport,
        updateReport,
      ].map(endpoint => endpoint.matchFulfilled),
    ),
    effect: ({ payload: report }, { dispatch }) =>
      dispatch(storeReport(report)),
  });

  startListening({
    matcher: deleteReport.matchFulfilled,
    effect: async ({ meta }, { dispatch, extra }) => {
      dispatch(removeReport(meta.arg.originalArgs.reportId));
      await extra.services.files.clearDownloads();
    },
  });

  // A report that another device deleted.
  startListening({
    predicate: (action, _state, previousState) =>
      changesReceived.match(action) &&
      (action.payload.deleted.reports ?? []).some(id =>
        selectReport(previousState, id),
      ),
    effect: (_action, { extra }) => extra.services.files.clearDownloads(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldPoll(state) !== selectShouldPoll(previousState),
    effect: async (
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) => {
      cancelActiveListeners();
      while (selectShouldPoll(getState())) {
        await delay(POLL_INTERVAL_MS);
        const reports = selectPendingReports(getState()).slice(
          0,
          MAX_POLLED_REPORTS,
        );
        await Promise.all(reports.map(({ id }) => dispatch(pollReport(id))));
      }
    },
  });
}

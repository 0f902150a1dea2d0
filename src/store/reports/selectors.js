import { createSelector } from '@reduxjs/toolkit';
import { createCollectionSelectors } from '../records';

// Sorts after every date, so that reports without one lead the list.
const NO_DATE = '9999';

const getSortKey = report => `${report.labDate ?? NO_DATE} ${report.createdAt}`;

const compareNewestFirst = (left, right) =>
  getSortKey(left) < getSortKey(right) ? 1 : -1;

export const {
  selectEntities: selectReportEntities,
  selectAll: selectReports,
  selectAllProfiles: selectAccountReports,
  selectById: selectReport,
} = createCollectionSelectors('reports', compareNewestFirst);

export const isPendingReport = report =>
  report.status === 'queued' || report.status === 'analysing';

export const selectReadyReports = createSelector([selectReports], reports =>
  reports.filter(report => report.status === 'ready'),
);

export const selectReportsToReview = createSelector([selectReports], reports =>
  reports.filter(report => report.status === 'needs_review'),
);

/** The reports of every profile that the server is still working on, oldest first. */
export const selectPendingReports = createSelector(
  [selectAccountReports],
  reports => reports.filter(isPendingReport).reverse(),
);

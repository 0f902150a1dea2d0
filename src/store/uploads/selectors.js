import { createSelector } from '@reduxjs/toolkit';
import { selectActiveProfileId } from '../account';
import { selectReportEntities } from '../reports/selectors';

export const selectUploads = state => state.uploads;

/** Whether this device holds the only copy. */
export const isUnsentUpload = upload =>
  ['importing', 'queued', 'uploading', 'failed'].includes(upload.status);

/** The least-tried upload goes first, so that one which keeps timing out does not block the rest. */
export const selectNextUpload = createSelector([selectUploads], uploads =>
  uploads
    .filter(upload => upload.status === 'queued')
    .reduce(
      (next, upload) =>
        !next || upload.attemptCount < next.attemptCount ? upload : next,
      null,
    ),
);

/** The active profile's uploads as `{ upload, report }`, without those that were cancelled or deleted. */
export const selectUploadItems = createSelector(
  [selectUploads, selectActiveProfileId, state => selectReportEntities(state)],
  (uploads, profileId, reports) =>
    uploads
      .filter(upload => upload.profileId === profileId)
      .map(upload => ({ upload, report: reports[upload.reportId] }))
      .filter(
        ({ upload, report }) =>
          report || isUnsentUpload(upload) || upload.status === 'duplicate',
      ),
);

export const selectUnsentUploadCount = state =>
  selectUploadItems(state).filter(({ upload }) => isUnsentUpload(upload))
    .length;

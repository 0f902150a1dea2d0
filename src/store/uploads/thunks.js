import { api } from '../../api/generated/endpoints';
import { selectActiveProfileId } from '../account';
import { deleteRecord } from '../outbox/thunks';
import { selectAccountReports, selectReport } from '../reports/selectors';
import { isUnsentUpload, selectUploads } from './selectors';
import { uploadAccepted, uploadCancelled, uploadsRemoved } from './slice';

// Far longer than a request that was aborted can take to commit on the server.
const CANCELLED_UPLOAD_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** A copy that cannot be deleted now is removed by `removeOrphanedFiles` at the next launch. */
export const removeLocalCopies =
  upload =>
  (_dispatch, _getState, { services }) =>
    Promise.allSettled(
      upload.files.map(file => services.files.removeUpload(file.fileName)),
    );

/** An upload that was attempted may have reached the server, so it stays, hidden, for `reconcileUploads`. */
export const cancelUpload = id => async (dispatch, getState) => {
  const upload = selectUploads(getState()).find(
    candidate => candidate.id === id,
  );
  if (upload && isUnsentUpload(upload)) {
    dispatch(
      upload.attemptCount > 0 ? uploadCancelled(upload) : uploadsRemoved([id]),
    );
    await dispatch(removeLocalCopies(upload));
  }
};

/** Settles the uploads whose reports the store has, whether from their own response or from a sync. */
export const reconcileUploads = () => (dispatch, getState) => {
  const openUploads = selectUploads(getState()).filter(
    upload => !upload.reportId,
  );
  for (const upload of openUploads) {
    const report = selectAccountReports(getState()).find(
      ({ uploadId }) => uploadId === upload.id,
    );
    if (report && upload.status === 'cancelled') {
      const { id: reportId, profileId } = report;
      const endpoint = api.endpoints.deleteReport;
      dispatch(
        deleteRecord({
          profileId,
          collection: 'reports',
          recordId: reportId,
          endpoint,
          args: { reportId },
        }),
      );
      dispatch(uploadsRemoved([upload.id]));
    } else if (report) {
      dispatch(
        uploadAccepted({
          id: upload.id,
          status: upload.status,
          reportId: report.id,
        }),
      );
      dispatch(removeLocalCopies(upload));
    }
  }
};

/** Deletes copies that were left behind when the app was closed at the wrong moment. */
export const removeOrphanedFiles =
  () =>
  async (_dispatch, getState, { services }) => {
    const unsentUploads = selectUploads(getState()).filter(isUnsentUpload);
    const usedNames = new Set(
      unsentUploads.flatMap(upload => upload.files.map(file => file.fileName)),
    );
    const orphanedNames = (await services.files.listUploads()).filter(
      name => !usedNames.has(name),
    );
    await Promise.allSettled(
      orphanedNames.map(name => services.files.removeUpload(name)),
    );
  };

function isFinished(upload, report) {
  switch (upload.status) {
    case 'accepted':
      return !report || report.status === 'ready';
    case 'cancelled':
      return Date.now() - upload.createdAt > CANCELLED_UPLOAD_RETENTION_MS;
    default:
      return upload.status === 'duplicate';
  }
}

/** Takes the active profile's uploads that need nothing more off the list. */
export const dismissFinishedUploads = () => (dispatch, getState) => {
  const state = getState();
  const finishedUploads = selectUploads(state).filter(
    upload =>
      upload.profileId === selectActiveProfileId(state) &&
      isFinished(upload, selectReport(state, upload.reportId)),
  );
  dispatch(uploadsRemoved(finishedUploads.map(upload => upload.id)));
};

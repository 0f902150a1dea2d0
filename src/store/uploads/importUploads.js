import { nanoid } from '@reduxjs/toolkit';
import { selectActiveProfileId } from '../account';
import { selectSession } from '../session/slice';
import { findLimitError, MAX_FILE_NAME_LENGTH } from './limits';
import { selectUploads } from './selectors';
import { uploadImported, uploadsAdded } from './slice';
import { removeLocalCopies } from './thunks';

function createUpload(pickedFiles, fields) {
  const id = nanoid();
  const [{ name }] = pickedFiles;
  return {
    ...fields,
    id,
    name: name && [...name].slice(0, MAX_FILE_NAME_LENGTH).join(''),
    files: pickedFiles.map(({ uri, mediaType }, index) => ({
      fileName: `${id}-${index}`,
      pickedUri: uri,
      mediaType,
    })),
    status: 'importing',
    attemptCount: 0,
    createdAt: Date.now(),
  };
}

const importUpload =
  upload =>
  async (dispatch, getState, { services }) => {
    try {
      const files = [];
      for (const file of upload.files) {
        files.push({
          ...file,
          ...(await services.files.importUpload(file.pickedUri, file.fileName)),
        });
      }
      dispatch(
        uploadImported({
          id: upload.id,
          files,
          errorCode: findLimitError(files),
        }),
      );
    } catch {
      dispatch(
        uploadImported({
          id: upload.id,
          files: upload.files,
          errorCode: 'import_failed',
        }),
      );
    }
    const wasRemoved = !selectUploads(getState()).some(
      ({ id }) => id === upload.id,
    );
    // An expired session leaves the store, but its uploads stay in storage for the next sign-in.
    if (wasRemoved && !selectSession(getState()).hasExpired) {
      await dispatch(removeLocalCopies(upload));
    }
  };

/** Moves each upload's picked files to durable storage, which queues it. */
const importUploads =
  uploads =>
  async (dispatch, _getState, { persistor }) => {
    // The whole batch is stored first, so that a restart resumes it instead of losing its tail.
    await persistor.flush();
    for (const upload of uploads) {
      await dispatch(importUpload(upload));
    }
  };

export const resumeImports = () => (dispatch, getState) =>
  dispatch(
    importUploads(
      selectUploads(getState()).filter(upload => upload.status === 'importing'),
    ),
  );

/**
 * Adds reports for the active profile. They are listed at once and imported in the background.
 *
 * @param {object} batch
 * @param {'scan' | 'photo' | 'pdf'} batch.source
 * @param {import('../../native/pickers').PickedFile[][]} batch.reports The pages of each report.
 * @param {string} [batch.replacedReportId] The report that the first of them replaces.
 */
export const queueUploads =
  ({ source, reports, replacedReportId }) =>
  (dispatch, getState) => {
    const profileId = selectActiveProfileId(getState());
    const batchId = nanoid();
    const uploads = reports.map(pickedFiles =>
      createUpload(pickedFiles, { batchId, profileId, source }),
    );
    uploads[0].replacedReportId = replacedReportId;
    dispatch(uploadsAdded(uploads));
    dispatch(importUploads(uploads));
  };

import { createSlice } from '@reduxjs/toolkit';
import { accountReceived } from '../account';
import { connectivityChanged } from '../device';
import { sessionStarted } from '../session/slice';

/**
 * One report on its way to the server. Once it is accepted, the report carries its status.
 *
 * @typedef {object} Upload
 * @property {string} id The server keeps it as the report's `uploadId`.
 * @property {string} batchId Shared by the uploads that were picked together.
 * @property {string} profileId
 * @property {'scan' | 'photo' | 'pdf'} source
 * @property {string | null} name
 * @property {{ fileName: string, pickedUri: string, mediaType: string, size?: number, hash?: string }[]} files
 * @property {'importing' | 'queued' | 'uploading' | 'accepted' | 'duplicate' | 'failed' | 'cancelled'} status
 * @property {number} createdAt
 * @property {number} attemptCount
 * @property {number} [progress] The fraction sent, while uploading.
 * @property {string | null} errorCode Of the last attempt.
 * @property {string} [reportId] The created report, or the one that this upload repeats.
 * @property {string} [replacedReportId] For a retake.
 */

/** Ignores an upload in another status, such as one that was cancelled during its request. */
function updateUpload(uploads, id, expectedStatus, changes) {
  const upload = uploads.find(candidate => candidate.id === id);
  if (upload?.status === expectedStatus) {
    Object.assign(upload, changes);
  }
}

/** A request does not outlive the app, the session or the connection that it started on. */
function requeueInterruptedUploads(uploads) {
  for (const upload of uploads.filter(({ status }) => status === 'uploading')) {
    upload.status = 'queued';
  }
}

const sharesFile = (left, right) =>
  left.files.some(({ hash }) => right.files.some(file => file.hash === hash));

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [],
  reducers: {
    uploadsAdded: (uploads, { payload: newUploads }) => [
      ...uploads,
      ...newUploads,
    ],
    uploadImported(uploads, { payload: { id, files, errorCode } }) {
      updateUpload(uploads, id, 'importing', {
        files,
        errorCode,
        status: errorCode ? 'failed' : 'queued',
      });
      // Otherwise a cancellation could delete the report that this upload turns out to repeat.
      for (const upload of uploads.filter(
        other => other.status === 'cancelled' && sharesFile(other, { files }),
      )) {
        uploads.splice(uploads.indexOf(upload), 1);
      }
    },
    uploadStarted(uploads, { payload: { id, attemptCount } }) {
      updateUpload(uploads, id, 'queued', {
        status: 'uploading',
        progress: 0,
        attemptCount: attemptCount + 1,
      });
    },
    uploadProgressed(uploads, { payload: { id, progress } }) {
      updateUpload(uploads, id, 'uploading', { progress });
    },
    uploadDeferred(uploads, { payload: { id, errorCode } }) {
      updateUpload(uploads, id, 'uploading', { status: 'queued', errorCode });
    },
    uploadFailed(uploads, { payload: { id, errorCode } }) {
      updateUpload(uploads, id, 'uploading', { status: 'failed', errorCode });
    },
    duplicateFound(uploads, { payload: { id, reportId } }) {
      updateUpload(uploads, id, 'uploading', { status: 'duplicate', reportId });
    },
    uploadRetried(uploads, { payload: id }) {
      updateUpload(uploads, id, 'failed', {
        status: 'queued',
        errorCode: null,
      });
    },
    uploadAccepted(uploads, { payload: { id, status, reportId } }) {
      updateUpload(uploads, id, status, { status: 'accepted', reportId });
    },
    uploadCancelled(uploads, { payload: { id, status } }) {
      updateUpload(uploads, id, status, { status: 'cancelled' });
    },
    uploadsRemoved: (uploads, { payload: ids }) =>
      uploads.filter(upload => !ids.includes(upload.id)),
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, requeueInterruptedUploads)
      .addCase(connectivityChanged, requeueInterruptedUploads)
      .addCase(accountReceived, (uploads, { payload: { profiles } }) => {
        const hasProfile = upload =>
          profiles.some(({ id }) => id === upload.profileId);
        return uploads.every(hasProfile) ? uploads : uploads.filter(hasProfile);
      });
  },
});

export const {
  uploadsAdded,
  uploadImported,
  uploadStarted,
  uploadProgressed,
  uploadDeferred,
  uploadFailed,
  duplicateFound,
  uploadRetried,
  uploadAccepted,
  uploadCancelled,
  uploadsRemoved,
} = uploadsSlice.actions;

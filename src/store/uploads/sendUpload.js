import { sendRequest } from '../../api/baseApi';
import { isTransientError } from '../../api/errors';
import { storeReport } from '../reports/listeners';
import { selectReport } from '../reports/selectors';
import { selectIsSignedIn } from '../session/slice';
import { syncAccount } from '../sync/thunks';
import { selectNextUpload, selectUploads } from './selectors';
import {
  duplicateFound,
  uploadDeferred,
  uploadFailed,
  uploadProgressed,
  uploadStarted,
} from './slice';
import { reconcileUploads, removeLocalCopies } from './thunks';

const HTTP_CONTENT_TOO_LARGE = 413;
const BASE_TIMEOUT_MS = 30_000;
// The slowest connection that an upload is given time for: 10 kB a second.
const MIN_BYTES_PER_MS = 10;
// Each step is written to storage.
const PROGRESS_STEP_COUNT = 10;

/** The abort controller of each request in flight, by upload id. */
const activeRequests = new Map();

/** Aborts the requests of uploads that were cancelled, requeued, confirmed by a sync or signed out. */
export function abortObsoleteRequests(state) {
  activeRequests.forEach((controller, id) => {
    if (
      !selectUploads(state).some(
        upload => upload.id === id && upload.status === 'uploading',
      )
    ) {
      controller.abort();
    }
  });
}

/** Returns null if a local copy is gone. */
async function createForm(upload, fileStore) {
  const form = new FormData();
  form.append('profileId', upload.profileId);
  form.append('uploadId', upload.id);
  if (upload.name) {
    form.append('fileName', upload.name);
  }
  if (upload.replacedReportId) {
    form.append('replacedReportId', upload.replacedReportId);
  }
  for (const { fileName, mediaType, hash } of upload.files) {
    const part = await fileStore
      .getUploadPart(fileName, mediaType)
      .catch(() => null);
    if (!part) {
      return null;
    }
    form.append('fileHashes', hash);
    form.append('files', part);
  }
  return form;
}

/** Not the generated endpoint, which cannot report progress or scale its timeout. */
const postUpload = (upload, signal) => async (dispatch, getState, extra) => {
  const form = await createForm(upload, extra.services.files);
  if (!form) {
    return { error: { code: 'file_missing' } };
  }
  const byteCount = upload.files.reduce((sum, file) => sum + file.size, 0);
  const request = {
    method: 'POST',
    url: '/reports',
    body: form,
    timeout: Math.round(BASE_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS),
    onUploadProgress({ progress = 0 }) {
      const roundedProgress =
        Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      dispatch(uploadProgressed({ id: upload.id, progress: roundedProgress }));
    },
  };
  return sendRequest(request, { dispatch, getState, extra, signal });
};

const handleReport = report => (dispatch, getState) => {
  // A sync that overtook the response has a newer version of the report.
  if (!selectReport(getState(), report.id)) {
    dispatch(storeReport(report));
  }
  dispatch(reconcileUploads());
  dispatch(syncAccount());
};

const handleError = (upload, error) => dispatch => {
  const { id } = upload;
  if (isTransientError(error)) {
    dispatch(uploadDeferred({ id, errorCode: error.code }));
    return false;
  }
  if (error.code === 'duplicate_report') {
    dispatch(duplicateFound({ id, reportId: error.reportId }));
    dispatch(removeLocalCopies(upload));
  } else {
    // A proxy that refuses a large body sends no error code.
    const isProxyRefusal =
      error.status === HTTP_CONTENT_TOO_LARGE &&
      error.code === 'service_unavailable';
    dispatch(
      uploadFailed({
        id,
        errorCode: isProxyRefusal ? 'report_too_large' : error.code,
      }),
    );
  }
  return true;
};

/** Resolves with false after a transient failure. Repeating an upload returns the report that it created. */
export const sendNextUpload = () => async (dispatch, getState) => {
  const upload = selectNextUpload(getState());
  const controller = new AbortController();
  dispatch(uploadStarted(upload));
  activeRequests.set(upload.id, controller);
  const { data: report, error } = await dispatch(
    postUpload(upload, controller.signal),
  );
  activeRequests.delete(upload.id);

  if (controller.signal.aborted || !selectIsSignedIn(getState())) {
    return true;
  }
  if (error) {
    return dispatch(handleError(upload, error));
  }
  dispatch(handleReport(report));
  return true;
};

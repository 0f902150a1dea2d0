/** The code of a request that received no response. */
const NETWORK_ERROR_CODE = 'network';

/**
 * Converts an axios error to the app's error shape: the server's `{ code, message, ... }`
 * plus the HTTP `status`, which is null without a response.
 */
export function toApiError({ response }) {
  if (!response) {
    return { status: null, code: NETWORK_ERROR_CODE };
  }
  // A proxy's error page has no code.
  const body = response.data?.code
    ? response.data
    : { code: 'service_unavailable' };
  return { ...body, status: response.status };
}

const ERROR_CODES_BY_STATUS = {
  401: 'session_expired',
  404: 'not_found',
  422: 'file_unreadable',
};

/** Converts an error of `files.download`, which has a status but no body. */
export function toDownloadError({ status }) {
  return {
    code: status
      ? (ERROR_CODES_BY_STATUS[status] ?? 'service_unavailable')
      : NETWORK_ERROR_CODE,
  };
}

// 401 is among them because a queued request is sent again after the next sign-in.
const TRANSIENT_STATUSES = [null, 401, 408, 429, 502, 503, 504];

/** Whether the same request is likely to succeed later. */
export function isTransientError(error) {
  return TRANSIENT_STATUSES.includes(error.status);
}

/** Returns the translated text of an API error; any other error gets a general text. */
export function getErrorText(t, error) {
  return t([`errors:${error.code}`, 'errors:internal_error']);
}

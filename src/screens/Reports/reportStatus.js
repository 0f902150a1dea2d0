export const STATUS_TONES = {
  queued: 'neutral',
  analysing: 'primary',
  needs_review: 'discuss',
  ready: 'inRange',
  failed: 'outside',
};

/** Returns the key under which `reports` holds the failure's `title` and `message`. */
export const getFailureKey = ({ errorCode, errorDetail }) =>
  `reports:failure.${errorDetail ?? errorCode}`;

/** Whether a second analysis of the same file can end differently. */
export const isTransientFailure = ({ errorCode, errorDetail }) =>
  errorCode === 'timeout' || errorDetail === 'internal_error';

const UNVIEWABLE_DETAILS = [
  'empty_file',
  'corrupt_file',
  'unsupported_format',
  'password_required',
  'too_many_pixels',
];

export const hasViewableOriginal = ({ files, errorDetail }) =>
  files.length > 0 && !UNVIEWABLE_DETAILS.includes(errorDetail);

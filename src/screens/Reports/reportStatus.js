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

/**
 * Storage keys:
 *   preferences                                              the device's settings
 *   account/<accountId>/<slice>                              one whole slice
 *   account/<accountId>/records/<profileId>/<collection>/<shard>   some records, by id
 */
export const PREFERENCES_KEY = 'preferences';
export const ACCOUNT_KEY_PREFIX = 'account/';

/** Slices with data that the server does not have yet. They survive an expired session. */
export const UNSENT_SLICES = ['outbox', 'uploads'];

/** Slices that are stored whole, so each must stay well below 2 MB. */
export const WHOLE_SLICES = ['account', 'assistant', ...UNSENT_SLICES];

/** Holds the cursors, so it is written after the records. */
export const CURSOR_SLICE = 'sync';

/**
 * Android cannot read a value over 2 MB. The last two characters of a UUID spread a
 * collection over 256 keys, which also keeps the write after one edit small.
 */
export const getShardName = id => String(id).slice(-2);

export const buildKey = (accountId, ...path) =>
  `${ACCOUNT_KEY_PREFIX}${[accountId, ...path].join('/')}`;

export function parseKey(key) {
  const [, accountId, slice, profileId, collection] = key.split('/');
  return { accountId, slice, profileId, collection };
}

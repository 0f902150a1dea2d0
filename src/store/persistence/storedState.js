import {
  ACCOUNT_KEY_PREFIX,
  buildKey,
  CURSOR_SLICE,
  parseKey,
  PREFERENCES_KEY,
  UNSENT_SLICES,
  WHOLE_SLICES,
} from './layout';

/** Returns null for a missing or damaged value. */
function parseStoredValue(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function listAccountKeys(storage, prefix = ACCOUNT_KEY_PREFIX) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function readPreferences(storage) {
  const values = await storage.getMany([PREFERENCES_KEY]);
  return parseStoredValue(values[PREFERENCES_KEY]);
}

/** The device holds the data of at most one account. */
export async function findStoredAccountId(storage) {
  const [key] = await listAccountKeys(storage);
  return key ? parseKey(key).accountId : null;
}

/** Returns the account's stored slices by name. */
export async function readAccountState(storage, accountId) {
  const keys = await listAccountKeys(storage, buildKey(accountId, ''));
  const state = { records: {} };
  let isDamaged = false;

  for (const [key, text] of Object.entries(await storage.getMany(keys))) {
    const { slice, profileId, collection } = parseKey(key);
    const value = parseStoredValue(text);
    if (value === null) {
      isDamaged = true;
    } else if (slice === 'records') {
      state.records[profileId] ??= {};
      const entities = (state.records[profileId][collection] ??= {});
      value.forEach(record => {
        entities[record.id] = record;
      });
    } else if (slice === CURSOR_SLICE || WHOLE_SLICES.includes(slice)) {
      state[slice] = value;
    }
  }
  if (isDamaged) {
    // Without cursors, the next sync downloads the lost records again.
    delete state[CURSOR_SLICE];
  }
  return state;
}

/** The cursors go first, so that an interruption cannot leave them without their records. */
async function removeKeys(storage, keys) {
  const isCursorKey = key => parseKey(key).slice === CURSOR_SLICE;
  await storage.removeMany(keys.filter(isCursorKey));
  await storage.removeMany(keys.filter(key => !isCursorKey(key)));
}

export async function removeAccountState(storage) {
  await removeKeys(storage, await listAccountKeys(storage));
}

/** Removes everything that a sync can download again. */
export async function removeSyncedState(storage) {
  const keys = await listAccountKeys(storage);
  await removeKeys(
    storage,
    keys.filter(key => !UNSENT_SLICES.includes(parseKey(key).slice)),
  );
}

import {
  ACCOUNT_KEY_PREFIX,
  buildKey,
  CURSOR_SLICE,
  parseKey,
  PREFERENCES_KEY,
  UNSENT_SLICES,
  WHOLE_SLICES,
} from './layout';

// Below SQLite's limit of 999 parameters in one statement.
const READ_BATCH_SIZE = 500;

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

async function readEntries(storage, keys) {
  const entries = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    entries.push(
      ...Object.entries(
        await storage.getMany(keys.slice(start, start + READ_BATCH_SIZE)),
      ),
    );
  }
  return entries;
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

  for (const [key, text] of await readEntries(storage, keys)) {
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

export async function removeAccountState(storage) {
  await storage.removeMany(await listAccountKeys(storage));
}

/** Removes everything that a sync can download again. */
export async function removeSyncedState(storage) {
  const keys = await listAccountKeys(storage);
  await storage.removeMany(
    keys.filter(key => !UNSENT_SLICES.includes(parseKey(key).slice)),
  );
}

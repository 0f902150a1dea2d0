import AsyncStorage from '@react-native-async-storage/async-storage';

// Before Android 12, SQLite accepts at most 999 parameters in one statement.
const KEY_BATCH_SIZE = 500;

const splitIntoBatches = keys =>
  Array.from({ length: Math.ceil(keys.length / KEY_BATCH_SIZE) }, (_, index) =>
    keys.slice(index * KEY_BATCH_SIZE, (index + 1) * KEY_BATCH_SIZE),
  );

/**
 * String key-value storage; keep each value well below 2 MB. The default
 * AsyncStorage instance is used because it excludes itself from iCloud backups.
 */
export const storage = {
  /** @returns {Promise<string[]>} */
  getAllKeys: () => AsyncStorage.getAllKeys(),

  /** @type {(keys: string[]) => Promise<Record<string, string | null>>} */
  async getMany(keys) {
    const values = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await AsyncStorage.getMany(batch));
    }
    return values;
  },

  /** @type {(entries: Record<string, string>) => Promise<void>} */
  setMany: entries => AsyncStorage.setMany(entries),

  /** @type {(keys: string[]) => Promise<void>} */
  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await AsyncStorage.removeMany(batch);
    }
  },
};

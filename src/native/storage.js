import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * String key-value storage; keep each value well below 2 MB. The default
 * AsyncStorage instance is used because it excludes itself from iCloud backups.
 */
export const storage = {
  /** @returns {Promise<string[]>} */
  getAllKeys: () => AsyncStorage.getAllKeys(),

  /** @type {(keys: string[]) => Promise<Record<string, string | null>>} */
  getMany: keys => AsyncStorage.getMany(keys),

  /** @type {(entries: Record<string, string>) => Promise<void>} */
  setMany: entries => AsyncStorage.setMany(entries),

  /** @type {(keys: string[]) => Promise<void>} */
  removeMany: keys => AsyncStorage.removeMany(keys),
};

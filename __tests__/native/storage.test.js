import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from '../../src/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(async () => storage.removeMany(await storage.getAllKeys()));

it('reads stored values by key, with null for a missing key', async () => {
  await storage.setMany({ first: '1' });
  expect(await storage.getMany(['first', 'second'])).toEqual({
    first: '1',
    second: null,
  });
});

it('removes only the given keys', async () => {
  await storage.setMany({ first: '1', second: '2' });
  await storage.removeMany(['first']);
  expect(await storage.getAllKeys()).toEqual(['second']);
});

describe('with more keys than SQLite accepts in one statement', () => {
  const SQLITE_MAX_PARAMETER_COUNT = 999;
  const keys = Array.from({ length: 1200 }, (_, index) => `key-${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, '1']));

  beforeEach(() => storage.setMany(entries));

  it.each(['getMany', 'removeMany'])('splits %s into batches', async method => {
    const spy = jest.spyOn(AsyncStorage, method).mockClear();
    await storage[method](keys);
    const batchSizes = spy.mock.calls.map(([batch]) => batch.length);
    expect(Math.max(...batchSizes)).toBeLessThan(SQLITE_MAX_PARAMETER_COUNT);
  });

  it('reads every key', async () => {
    expect(await storage.getMany(keys)).toEqual(entries);
  });

  it('removes every key', async () => {
    await storage.removeMany(keys);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

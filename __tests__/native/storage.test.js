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

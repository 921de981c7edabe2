import { storage } from '@services/device/native/storage';

const mockDatabase = { getMany: jest.fn(), removeMany: jest.fn() };
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

const keys = Array.from({ length: 1_200 }, (_, index) => `key-${index}`);

test('reading many keys merges the batches', async () => {
  mockDatabase.getMany.mockImplementation(async (batch: string[]) =>
    Object.fromEntries(batch.map(key => [key, 'value'])),
  );
  expect(Object.keys(await storage.openStore('user').getMany(keys))).toEqual(keys);
});

test("a batch stays under SQLite's parameter limit", async () => {
  await storage.openStore('user').removeMany(keys);
  expect(mockDatabase.removeMany.mock.calls.map(([batch]) => batch.length)).toEqual([
    500, 500, 200,
  ]);
});

test('a failed read rejects instead of looking empty', async () => {
  mockDatabase.getMany.mockRejectedValue(new Error('Row too big'));
  await expect(storage.openStore('user').getMany(['key'])).rejects.toThrow('Row too big');
});

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore, StorageService } from '../types';

// A key list becomes one SQL `IN` clause, and older Android versions allow 999 parameters.
const KEY_BATCH_SIZE = 500;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEY_BATCH_SIZE) }, (_, index) =>
    keys.slice(index * KEY_BATCH_SIZE, (index + 1) * KEY_BATCH_SIZE),
  );
}

function openStore(name: string): KeyValueStore {
  const database = createAsyncStorage(name);
  return {
    getItem: key => database.getItem(key),
    getAllKeys: () => database.getAllKeys(),
    setItem: (key, value) => database.setItem(key, value),
    setMany: entries => database.setMany(entries),
    removeItem: key => database.removeItem(key),
    async getMany(keys) {
      const batches = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...batches);
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}

export const storage: StorageService = { openStore };

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { splitIntoChunks } from '@utils/chunks';

import type { KeyValueStore, StorageService } from '../types';

// A key list becomes one SQL `IN` clause, and older Android versions allow 999 parameters.
const KEY_BATCH_SIZE = 500;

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
        splitIntoChunks(keys, KEY_BATCH_SIZE).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...batches);
    },
    async removeMany(keys) {
      for (const batch of splitIntoChunks(keys, KEY_BATCH_SIZE)) {
        await database.removeMany(batch);
      }
    },
  };
}

export const storage: StorageService = { openStore };

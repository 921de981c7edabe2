import { ApiError } from '@services/apiError';
import type { KeyValueStore, StorageService } from '@services/device/types';
import { parseJson } from '@services/json';
import { createSerializer } from '@services/serializer';

/** Raise it when a cached shape changes. Only the cache is dropped: the queue must stay readable. */
const SCHEMA_VERSION = '1';
const SCHEMA_VERSION_KEY = 'schemaVersion';

export const QUEUE_PREFIX = 'queue/';
export const LOST_EDIT_PREFIX = 'lostEdit/';
export const CACHE_PREFIX = 'cache/';

/** One user's JSON records. */
export interface UserStorage {
  /** The records whose key starts with `prefix`, by the rest of their key. Skips corrupt ones. */
  readAll<T>(prefix: string): Promise<Record<string, T>>;
  /** Stores `records` in one transaction, then removes `removedKeys`. */
  write(prefix: string, records: Record<string, unknown>, removedKeys?: string[]): Promise<void>;
  clearCache(): Promise<void>;
  /** Runs `task` after all earlier tasks. Every read-modify-write goes through it. */
  runExclusive<T>(task: () => Promise<T>): Promise<T>;
  /** Waits for the earlier tasks and rejects all later ones. */
  close(): Promise<void>;
}

async function listKeys(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.getAllKeys()).filter(key => key.startsWith(prefix));
}

function createUserStorage(store: KeyValueStore): UserStorage {
  const serialize = createSerializer();
  let isClosed = false;

  return {
    async readAll<T>(prefix: string) {
      const values = await store.getMany(await listKeys(store, prefix));
      return Object.fromEntries(
        Object.entries(values).flatMap(([key, value]) => {
          const record = parseJson<T>(value);
          return record === null ? [] : [[key.slice(prefix.length), record]];
        }),
      );
    },

    async write(prefix, records, removedKeys = []) {
      const entries = Object.entries(records).map(([key, record]) => [
        prefix + key,
        JSON.stringify(record),
      ]);
      try {
        if (entries.length > 0) {
          await store.setMany(Object.fromEntries(entries));
        }
        if (removedKeys.length > 0) {
          await store.removeMany(removedKeys.map(key => prefix + key));
        }
      } catch {
        throw new ApiError('storage_failed');
      }
    },

    async clearCache() {
      await store.removeMany(await listKeys(store, CACHE_PREFIX));
    },

    runExclusive: task =>
      isClosed ? Promise.reject(new ApiError('session_expired')) : serialize(task),

    close() {
      isClosed = true;
      return serialize(() => Promise.resolve());
    },
  };
}

export async function openUserStorage(
  storageService: StorageService,
  userId: string,
): Promise<UserStorage> {
  const store = storageService.openStore(`user-${userId}`);
  const storage = createUserStorage(store);
  if ((await store.getItem(SCHEMA_VERSION_KEY)) !== SCHEMA_VERSION) {
    await storage.clearCache();
    await store.setItem(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
  }
  return storage;
}

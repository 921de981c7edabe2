import type { StorageService } from '@services/device/types';
import type { Preferences } from '@store/preferencesSlice';
import type { Session } from '@typings/api';

import { ApiError } from './apiError';
import { parseJson } from './json';
import { createSerializer } from './serializer';

interface AppRecords {
  session: Session;
  preferences: Preferences;
  clockOffsetMs: number;
}

/** The records that belong to the phone rather than to a user. */
export interface AppStorage {
  /** Resolves to null when the record is absent or corrupt. */
  read<Key extends keyof AppRecords>(key: Key): Promise<AppRecords[Key] | null>;
  /** A null `value` removes the record. */
  write<Key extends keyof AppRecords>(key: Key, value: AppRecords[Key] | null): Promise<void>;
}

export function openAppStorage(storageService: StorageService): AppStorage {
  const store = storageService.openStore('app');
  const serialize = createSerializer();
  return {
    read: async key => parseJson(await store.getItem(key)),
    write: (key, value) =>
      serialize(() =>
        value === null ? store.removeItem(key) : store.setItem(key, JSON.stringify(value)),
      ).catch(() => {
        throw new ApiError('storage_failed');
      }),
  };
}

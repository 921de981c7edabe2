import type { KeyValueStore, StorageService, TokenStorage } from '@services/device/types';

import { type Disk, listKeys, removeKeys } from './disk';

const TOKENS_KEY = 'keychain/tokens';

function readString(disk: Disk, key: string): string | null {
  const value = disk.entries.get(key);
  return typeof value === 'string' ? value : null;
}

function openStore(disk: Disk, name: string): KeyValueStore {
  const prefix = `stores/${name}/`;
  const addPrefix = (key: string): string => prefix + key;
  return {
    getItem: async key => readString(disk, addPrefix(key)),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readString(disk, addPrefix(key))])),
    getAllKeys: async () => listKeys(disk, prefix).map(key => key.slice(prefix.length)),
    setItem: (key, value) => disk.write({ [addPrefix(key)]: value }),
    setMany: entries =>
      disk.write(
        Object.fromEntries(Object.entries(entries).map(([key, value]) => [addPrefix(key), value])),
      ),
    removeItem: key => removeKeys(disk, [addPrefix(key)]),
    removeMany: keys => removeKeys(disk, keys.map(addPrefix)),
  };
}

export function createFakeStorage(disk: Disk): StorageService {
  return { openStore: name => openStore(disk, name) };
}

export function createFakeTokenStorage(disk: Disk): TokenStorage {
  return {
    load: async () => JSON.parse(readString(disk, TOKENS_KEY) ?? 'null'),
    save: tokens => disk.write({ [TOKENS_KEY]: JSON.stringify(tokens) }),
    clear: () => removeKeys(disk, [TOKENS_KEY]),
  };
}

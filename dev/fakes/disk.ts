export type DiskValue = string | Uint8Array<ArrayBuffer>;
/** A null value deletes its key. */
type DiskChanges = Record<string, DiskValue | null>;

/** All that a fake phone keeps across launches: key-value stores, tokens and files. */
export type Disk = {
  entries: ReadonlyMap<string, DiskValue>;
  /** Applies all of `changes` or none. */
  write(changes: DiskChanges): Promise<void>;
};

export function createMemoryDisk(entries = new Map<string, DiskValue>()): Disk {
  return {
    entries,
    async write(changes) {
      for (const [key, value] of Object.entries(changes)) {
        if (value === null) {
          entries.delete(key);
        } else {
          entries.set(key, value);
        }
      }
    },
  };
}

/** Refuses every write but a deletion while `isFull` returns true. */
export function limitDiskSpace(disk: Disk, isFull: () => boolean): Disk {
  return {
    entries: disk.entries,
    async write(changes) {
      if (isFull() && Object.values(changes).some(value => value !== null)) {
        throw new Error('ENOSPC: no space left on device');
      }
      await disk.write(changes);
    },
  };
}

export function listKeys(disk: Disk, prefix: string): string[] {
  return [...disk.entries.keys()].filter(key => key.startsWith(prefix));
}

export function removeKeys(disk: Disk, keys: string[]): Promise<void> {
  return disk.write(Object.fromEntries(keys.map(key => [key, null])));
}

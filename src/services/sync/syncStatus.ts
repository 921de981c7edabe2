import { syncStateChanged } from '@store/syncSlice';
import type { SyncState } from '@store/syncSlice';

import type { SyncContext } from './context';
import { toTimestamp } from './rules/timestamps';
import { CACHE_PREFIX } from './userStorage';

type StatusFields = Pick<SyncState, 'isOnline' | 'isSyncing' | 'lastSyncedAt'>;

/** What the screens show about the connection and the last pull. */
interface SyncStatusRecorder {
  /** Resolves to the first date that the last pull loaded, or null when there was none. */
  load(): Promise<string | null>;
  update(change: Partial<StatusFields>): void;
  /** Never rejects. */
  recordPull(firstDate: string): Promise<void>;
}

const STATUS_PREFIX = `${CACHE_PREFIX}status/`;

export function createSyncStatusRecorder(
  { device, storage, store }: SyncContext,
  isStopped: () => boolean,
): SyncStatusRecorder {
  function update(change: Partial<StatusFields>): void {
    if (!isStopped()) {
      store.dispatch(syncStateChanged(change));
    }
  }

  return {
    update,

    async load() {
      const { lastSyncedAt = null, firstDate = null } =
        await storage.readAll<string>(STATUS_PREFIX);
      update({ lastSyncedAt, isOnline: device.network.isOnline() });
      return firstDate;
    },

    async recordPull(firstDate) {
      const lastSyncedAt = toTimestamp(device.clock.now());
      update({ lastSyncedAt, isOnline: true });
      // Without storage, the next pull writes them again.
      await storage
        .runExclusive(() => storage.write(STATUS_PREFIX, { lastSyncedAt, firstDate }))
        .catch(() => undefined);
    },
  };
}

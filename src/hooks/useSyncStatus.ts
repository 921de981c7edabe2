import { selectFailedCount } from '@store/selectors';

import { useAppSelector, useSyncEngine } from './useRuntime';

export interface SyncStatus {
  /** All unsent items, failed ones included. */
  pendingCount: number;
  failedCount: number;
  lostEditCount: number;
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** Never rejects. */
  syncNow: () => Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  const { items, lostEdits, ...status } = useAppSelector(state => state.sync);
  return {
    ...status,
    pendingCount: items.length,
    failedCount: useAppSelector(selectFailedCount),
    lostEditCount: lostEdits.length,
    syncNow: useSyncEngine().syncNow,
  };
}

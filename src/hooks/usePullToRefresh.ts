import { useState } from 'react';

type RefreshProps = { refreshing: boolean; onRefresh: () => Promise<void> };

/** Returns `RefreshControl` props whose spinner shows for a pull only, not for background syncs. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      try {
        await refresh?.();
      } finally {
        setRefreshing(false);
      }
    },
  };
}

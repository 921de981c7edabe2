import { useQuery } from '@tanstack/react-query';

import type { CacheQuery } from '@services/sync/queries';

export interface CachedData<T> {
  /** Undefined until it has been loaded once. Queued writes are applied. */
  data: T | undefined;
  /** True only while there is nothing to show yet. */
  isLoading: boolean;
  /** The failure of the last refresh. Cached `data` stays available beside it. */
  error: Error | null;
  /** Never rejects. */
  refetch: () => Promise<unknown>;
}

/** Refreshes the cache through `query`, and combines its state with `data` from the store. */
export function useCachedData<T>(query: CacheQuery, data: T | undefined): CachedData<T> {
  const { error, refetch } = useQuery(query);
  return { data, isLoading: data === undefined && error === null, error, refetch };
}

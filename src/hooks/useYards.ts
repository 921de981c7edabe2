import { selectYards } from '@store/selectors';
import type { Yard } from '@typings/api';

import { useCachedData } from './useCachedData';
import type { CachedData } from './useCachedData';
import { useAppSelector, useSyncEngine } from './useRuntime';

/** All yards by name, archived ones included. For admins only. */
export function useYards(): CachedData<Yard[]> {
  return useCachedData(useSyncEngine().queries.yardsQuery, useAppSelector(selectYards));
}

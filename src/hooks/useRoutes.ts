import { selectRoutes } from '@store/selectors';
import type { Route } from '@typings/api';

import { useCachedData } from './useCachedData';
import type { CachedData } from './useCachedData';
import { useAppSelector, useSyncEngine } from './useRuntime';

/** `data` is undefined until every date from `from` to `to`, inclusive, has been loaded. */
export function useRoutes(from: string, to: string): CachedData<Route[]> {
  const routes = useAppSelector(state => selectRoutes(state, from, to));
  return useCachedData(useSyncEngine().queries.getRoutesQuery({ from, to }), routes);
}

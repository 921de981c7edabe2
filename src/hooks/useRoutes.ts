import { useMemo } from 'react';

import { isRangeLoaded, listRoutes } from '@services/sync/rules/views';
import { selectDisplayedData } from '@store/selectors';
import type { Route } from '@typings/api';

import { useCachedData } from './useCachedData';
import type { CachedData } from './useCachedData';
import { useAppSelector, useSyncEngine } from './useRuntime';

/** `data` is undefined until every date from `from` to `to`, inclusive, has been loaded. */
export function useRoutes(from: string, to: string): CachedData<Route[]> {
  const data = useAppSelector(selectDisplayedData);
  const routes = useMemo(
    () => (isRangeLoaded(data, { from, to }) ? listRoutes(data, { from, to }) : undefined),
    [data, from, to],
  );
  return useCachedData(useSyncEngine().queries.getRoutesQuery({ from, to }), routes);
}

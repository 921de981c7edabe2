import type { AxiosInstance } from 'axios';

import type { DateRange, Route, RouteWrite } from '@typings/api';

import { getIfChanged } from './httpClient';
import type { VersionedResponse } from './httpClient';

export interface RouteList {
  items: Route[];
  /** The mowers whose routes are left out, because they have not changed since the ETag. */
  unchangedMowerIds: string[];
}

export function fetchRoutes(
  api: AxiosInstance,
  { from, to }: DateRange,
  etag: string | undefined,
): Promise<VersionedResponse<RouteList> | null> {
  return getIfChanged(api, '/routes', { etag, params: { from, to, changedOnly: 'true' } });
}

export async function putRoute(
  api: AxiosInstance,
  routeId: string,
  body: RouteWrite,
): Promise<Route> {
  return (await api.put<Route>(`/routes/${routeId}`, body)).data;
}

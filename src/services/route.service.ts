import type { AxiosInstance } from 'axios';

import type { DateRange, Route, RouteWrite } from '@typings/api';

import { getIfChanged } from './httpClient';
import type { VersionedResponse } from './httpClient';

export function fetchRoutes(
  api: AxiosInstance,
  { from, to }: DateRange,
  etag: string | undefined,
): Promise<VersionedResponse<{ items: Route[] }> | null> {
  return getIfChanged(api, '/routes', { etag, params: { from, to } });
}

export async function putRoute(
  api: AxiosInstance,
  routeId: string,
  body: RouteWrite,
): Promise<Route> {
  return (await api.put<Route>(`/routes/${routeId}`, body)).data;
}

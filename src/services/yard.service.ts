import type { AxiosInstance } from 'axios';

import type { Yard, YardWrite } from '@typings/api';

import { getIfChanged } from './httpClient';
import type { VersionedResponse } from './httpClient';

export function fetchYards(
  api: AxiosInstance,
  etag: string | undefined,
): Promise<VersionedResponse<{ items: Yard[] }> | null> {
  return getIfChanged(api, '/yards', { etag });
}

export async function putYard(api: AxiosInstance, yardId: string, body: YardWrite): Promise<Yard> {
  return (await api.put<Yard>(`/yards/${yardId}`, body)).data;
}

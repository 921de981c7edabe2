import type { AxiosInstance } from 'axios';

import type { Schemas } from '@typings/api';

export type GeocodeResult = Schemas['GeocodeResult'];

export async function geocodeAddress(api: AxiosInstance, address: string): Promise<GeocodeResult> {
  return (await api.post<GeocodeResult>('/geocode', { address })).data;
}

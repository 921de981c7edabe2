import type { AxiosInstance } from 'axios';

import { useHttpClient } from './useHttpClient';

/** For calls that need a connection. Changes that can wait go through `useWrites`. */
export function useApi(): AxiosInstance {
  return useHttpClient().api;
}

import type { Clock } from '@services/device/types';

import { useDevice } from './useDevice';

/** Its `now()` follows the server's clock, even when the phone's is wrong. */
export function useClock(): Clock {
  return useDevice().clock;
}

import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@utils/dates';

import { useDevice } from './useDevice';

/** Returns the corrected time in milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const { clock } = useDevice();
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now();
}

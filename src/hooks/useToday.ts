import { lruMemoize } from '@reduxjs/toolkit';
import { useCallback, useSyncExternalStore } from 'react';

import { getDateInZone, MINUTE_MS } from '@utils/dates';
import type { IsoDate } from '@utils/dates';

import { useClock } from './useClock';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

// Every caller rechecks the date at each render and each store change, and `Intl` is slow on Hermes.
const getDateAtMinute = lruMemoize((epochMinute: number, timeZone: string) =>
  getDateInZone(epochMinute * MINUTE_MS, timeZone),
);

/** The date in the organization's time zone. Each sync pass, with or without signal, rechecks it. */
export function useToday(): IsoDate {
  const { store } = useRuntime();
  const clock = useClock();
  const { timeZone } = useSession().organization;
  const getToday = useCallback(
    () => getDateAtMinute(Math.floor(clock.now() / MINUTE_MS), timeZone),
    [clock, timeZone],
  );
  return useSyncExternalStore(store.subscribe, getToday);
}

import { useCallback, useSyncExternalStore } from 'react';

import { getDateInZone } from '@utils/dates';
import type { IsoDate } from '@utils/dates';

import { useClock } from './useClock';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

/** The date in the organization's time zone. Each sync pass, with or without signal, rechecks it. */
export function useToday(): IsoDate {
  const { store } = useRuntime();
  const clock = useClock();
  const { timeZone } = useSession().organization;
  const getToday = useCallback(() => getDateInZone(clock.now(), timeZone), [clock, timeZone]);
  return useSyncExternalStore(store.subscribe, getToday);
}

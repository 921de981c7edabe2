import type { Clock, Unsubscribe } from '@services/device/types';

import { getBackoffMs } from './rules/retry';

export interface Backoff {
  /** Holds `itemId` back, for longer after each consecutive failure. */
  delay(itemId: string): void;
  getDelayedIds(): Set<string>;
  /** Ends every delay and forgets past failures. */
  reset(): void;
}

/** Uses timers instead of stored deadlines, so that changing the phone's clock stalls nothing. */
export function createBackoff(clock: Clock, onElapsed: () => void): Backoff {
  const failureCounts = new Map<string, number>();
  const timers = new Map<string, Unsubscribe>();

  return {
    delay(itemId) {
      const failureCount = (failureCounts.get(itemId) ?? 0) + 1;
      failureCounts.set(itemId, failureCount);
      const cancelTimer = clock.setTimer(() => {
        timers.delete(itemId);
        onElapsed();
      }, getBackoffMs(failureCount));
      timers.set(itemId, cancelTimer);
    },
    getDelayedIds: () => new Set(timers.keys()),
    reset() {
      timers.forEach(cancelTimer => cancelTimer());
      timers.clear();
      failureCounts.clear();
    },
  };
}

import { createSystemClock } from '@services/device/systemClock';
import type { Clock } from '@services/device/types';

import type { DeviceSettings } from './deviceState';
import type { Observable } from './observable';

/** Runs in real time. Raising `clockAdvanceMs` also fires the timers that it passes. */
export function createFakeClock(settings: Observable<DeviceSettings>): Clock {
  const systemClock = createSystemClock();
  const getAdvancedTime = (): number => Date.now() + settings.get().clockAdvanceMs;

  return {
    ...systemClock,
    now: () => systemClock.now() + settings.get().clockAdvanceMs,
    setTimer(callback, delayMs) {
      const dueTime = getAdvancedTime() + delayMs;
      const timeout = setTimeout(fireTimer, delayMs);
      const unsubscribe = settings.subscribe(() => {
        if (getAdvancedTime() >= dueTime) {
          fireTimer();
        }
      });

      function cancelTimer(): void {
        clearTimeout(timeout);
        unsubscribe();
      }

      function fireTimer(): void {
        cancelTimer();
        callback();
      }

      return cancelTimer;
    },
  };
}

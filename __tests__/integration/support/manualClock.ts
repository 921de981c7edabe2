import type { Clock } from '@services/device/types';

/** Tells the real time plus `skewMs`. Its timers fire only through `advanceTimers`. */
export function createManualClock(getSkewMs: () => number) {
  const timers = new Set<{ remainingMs: number; callback: () => void }>();
  let serverOffsetMs = 0;

  const clock: Clock = {
    now: () => clock.getDeviceTime() + serverOffsetMs,
    getDeviceTime: () => Date.now() + getSkewMs(),
    setServerOffset(offsetMs) {
      serverOffsetMs = offsetMs;
    },
    setTimer(callback, delayMs) {
      const timer = { remainingMs: delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  function advanceTimers(durationMs: number) {
    for (const timer of [...timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  return { clock, advanceTimers };
}

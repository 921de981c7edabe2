import type { Clock } from './types';

export function createSystemClock(): Clock {
  let serverOffsetMs = 0;

  return {
    now: () => Date.now() + serverOffsetMs,
    getDeviceTime: () => Date.now(),
    setServerOffset(offsetMs) {
      serverOffsetMs = offsetMs;
    },
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}

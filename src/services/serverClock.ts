import type { Clock } from '@services/device/types';

import type { AppStorage } from './appStorage';

/** The `Date` header has whole seconds and arrives late, so a smaller difference is noise. */
const OFFSET_TOLERANCE_MS = 5_000;

export interface ServerClock {
  /** Applies the last known offset, for a launch without signal. */
  restoreOffset(): Promise<void>;
  recordServerTime(serverTime: number): void;
}

export function createServerClock(clock: Clock, storage: AppStorage): ServerClock {
  let offsetMs = 0;
  return {
    async restoreOffset() {
      offsetMs = (await storage.read('clockOffsetMs')) ?? 0;
      clock.setServerOffset(offsetMs);
    },
    recordServerTime(serverTime) {
      const measuredOffsetMs = serverTime - clock.getDeviceTime();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        clock.setServerOffset(offsetMs);
        // Without storage, the first response after the next launch measures it again.
        storage.write('clockOffsetMs', offsetMs).catch(() => undefined);
      }
    },
  };
}

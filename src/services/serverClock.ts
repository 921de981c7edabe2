import type { Clock } from '@services/device/types';

import type { AppStorage } from './appStorage';

/** The `Date` header has whole seconds, so a small difference is noise. */
const OFFSET_TOLERANCE_MS = 5_000;

export interface ServerClock {
  /** Applies the last known offset, for a launch without signal. */
  restoreOffset(): Promise<void>;
  /** Call it as a request is sent, and its result with the response's `Date` header. */
  startMeasurement(): (serverTime: number) => void;
}

export function createServerClock(clock: Clock, storage: AppStorage): ServerClock {
  let offsetMs = 0;

  /**
   * The server read its clock between `sentAt` and now, which are far apart when the link is slow
   * or the app was suspended. The offset changes only when no moment of that interval explains it.
   */
  function recordServerTime(serverTime: number, sentAt: number): void {
    const minOffsetMs = serverTime - clock.getDeviceTime();
    const maxOffsetMs = serverTime - sentAt;
    const nearestOffsetMs = Math.max(minOffsetMs, Math.min(offsetMs, maxOffsetMs));
    if (Math.abs(nearestOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
      offsetMs = nearestOffsetMs;
      clock.setServerOffset(offsetMs);
      // Without storage, the first response after the next launch measures it again.
      storage.write('clockOffsetMs', offsetMs).catch(() => undefined);
    }
  }

  return {
    async restoreOffset() {
      offsetMs = (await storage.read('clockOffsetMs')) ?? 0;
      clock.setServerOffset(offsetMs);
    },
    startMeasurement() {
      const sentAt = clock.getDeviceTime();
      return serverTime => recordServerTime(serverTime, sentAt);
    },
  };
}

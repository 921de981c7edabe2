import type { Clock, DeviceServices, LocationFix, Unsubscribe } from '@services/device/types';

export const FIX_TIMEOUT_MS = 20_000;
const TARGET_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 10_000;
const TICK_MS = 1_000;

export interface FixProgress {
  elapsedMs: number;
  /** Accuracy of the best fix so far. */
  accuracyM: number | null;
}

export interface FixOptions {
  signal?: AbortSignal;
  /** Called every second, and whenever the best fix improves. */
  onProgress?: (progress: FixProgress) => void;
}

type FixResult =
  | { status: 'fixed'; fix: LocationFix }
  | { status: 'no_fix' | 'cancelled' | 'denied' | 'services_off' };

/**
 * Android stamps a fix with satellite time or with the phone's time, depending on its source, so a
 * fix is fresh when it agrees with either clock.
 */
function isFreshFix(fix: LocationFix, clock: Clock): boolean {
  return [clock.now(), clock.getDeviceTime()].some(
    time => Math.abs(time - fix.timestamp) <= MAX_FIX_AGE_MS,
  );
}

/**
 * Resolves with the first fresh fix within `TARGET_ACCURACY_M`, or with the most accurate one after
 * `FIX_TIMEOUT_MS`. The location watch always ends before it resolves.
 */
export async function waitForBestFix(
  { clock, location }: Pick<DeviceServices, 'clock' | 'location'>,
  { signal, onProgress }: FixOptions = {},
): Promise<FixResult> {
  if (signal?.aborted) {
    return { status: 'cancelled' };
  }

  let bestFix: LocationFix | null = null;
  let elapsedMs = 0;
  let stopWatch: Unsubscribe | undefined;
  let cancelTick: Unsubscribe | undefined;

  const result = await new Promise<FixResult>(resolve => {
    function reportProgress(): void {
      onProgress?.({ elapsedMs, accuracyM: bestFix?.accuracyM ?? null });
    }

    function handleTick(): void {
      elapsedMs += TICK_MS;
      reportProgress();
      if (elapsedMs < FIX_TIMEOUT_MS) {
        cancelTick = clock.setTimer(handleTick, TICK_MS);
      } else {
        resolve(bestFix ? { status: 'fixed', fix: bestFix } : { status: 'no_fix' });
      }
    }

    function handleFix(fix: LocationFix): void {
      const isValid = fix.accuracyM >= 0 && isFreshFix(fix, clock);
      if (!isValid || (bestFix && fix.accuracyM > bestFix.accuracyM)) {
        return;
      }
      bestFix = fix;
      reportProgress();
      if (fix.accuracyM <= TARGET_ACCURACY_M) {
        resolve({ status: 'fixed', fix });
      }
    }

    signal?.addEventListener('abort', () => resolve({ status: 'cancelled' }));
    cancelTick = clock.setTimer(handleTick, TICK_MS);
    stopWatch = location.watchPosition(handleFix, error => {
      if (error !== 'unavailable') {
        resolve({ status: error === 'permission_denied' ? 'denied' : 'services_off' });
      }
    });
  });

  cancelTick?.();
  stopWatch?.();
  return result;
}

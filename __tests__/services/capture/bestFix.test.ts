import { waitForBestFix, type FixOptions } from '@services/capture/bestFix';
import { createSystemClock } from '@services/device/systemClock';
import type { LocationError, LocationFix } from '@services/device/types';

const DAY_MS = 86_400_000;

function startWait(options?: FixOptions) {
  const clock = createSystemClock();
  const stopWatch = jest.fn();
  const watchPosition = jest.fn(
    (_onFix: (fix: LocationFix) => void, _onError: (error: LocationError) => void) => stopWatch,
  );
  return {
    clock,
    stopWatch,
    watchPosition,
    result: waitForBestFix({ clock, location: { watchPosition } }, options),
    emitFix: (accuracyM: number, timestamp = Date.now()) =>
      watchPosition.mock.calls[0]![0]({ lat: 40, lng: -89, accuracyM, timestamp, isMocked: false }),
    emitError: (error: LocationError) => watchPosition.mock.calls[0]![1](error),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a fix of exactly 50 m ends the wait at once', async () => {
  const { result, emitFix } = startWait();
  emitFix(50);
  expect(await result).toMatchObject({ status: 'fixed', fix: { accuracyM: 50 } });
});

test('the most accurate fix is taken after 20 s', async () => {
  const { result, emitFix } = startWait();
  [120, 70, 90].forEach(accuracyM => emitFix(accuracyM));
  jest.advanceTimersByTime(20_000);
  expect(await result).toMatchObject({ fix: { accuracyM: 70 } });
});

test('a fix that arrives just before the timeout still counts', async () => {
  const { result, emitFix } = startWait();
  emitFix(51);
  jest.advanceTimersByTime(19_999);
  emitFix(8);
  expect(await result).toMatchObject({ fix: { accuracyM: 8 } });
});

test('20 s without a fix is reported as no fix', async () => {
  const { result } = startWait();
  jest.advanceTimersByTime(20_000);
  expect(await result).toEqual({ status: 'no_fix' });
});

test('the cached fix of the previous yard is ignored', async () => {
  const { result, emitFix } = startWait();
  emitFix(5, Date.now() - 60_000);
  emitFix(30);
  expect(await result).toMatchObject({ fix: { accuracyM: 30 } });
});

test('a fix with a negative accuracy is ignored', async () => {
  const { result, emitFix } = startWait();
  emitFix(-1);
  emitFix(30);
  expect(await result).toMatchObject({ fix: { accuracyM: 30 } });
});

test.each([
  ['satellite time', DAY_MS],
  ["the phone's time", 0],
])("a fix stamped with %s is fresh when the phone's clock is a day slow", async (_, offsetMs) => {
  const { result, emitFix, clock } = startWait();
  clock.setServerOffset(DAY_MS);
  emitFix(10, Date.now() + offsetMs);
  expect(await result).toMatchObject({ status: 'fixed' });
});

test('temporary unavailability does not end the wait', async () => {
  const { result, emitFix, emitError } = startWait();
  emitError('unavailable');
  emitFix(10);
  expect(await result).toMatchObject({ status: 'fixed' });
});

test.each([
  ['permission_denied', 'denied'],
  ['services_off', 'services_off'],
] as const)('the error %s ends the wait as %s', async (error, status) => {
  const { result, emitError } = startWait();
  emitError(error);
  expect(await result).toEqual({ status });
});

test('progress reports the elapsed time and the best accuracy', () => {
  const onProgress = jest.fn();
  const { emitFix } = startWait({ onProgress });
  emitFix(80);
  jest.advanceTimersByTime(3_000);
  expect(onProgress).toHaveBeenLastCalledWith({ elapsedMs: 3_000, accuracyM: 80 });
});

test('aborting the signal cancels the wait', async () => {
  const controller = new AbortController();
  const { result } = startWait({ signal: controller.signal });
  controller.abort();
  expect(await result).toEqual({ status: 'cancelled' });
});

test('location is not read when the signal is already aborted', () => {
  const controller = new AbortController();
  controller.abort();
  expect(startWait({ signal: controller.signal }).watchPosition).not.toHaveBeenCalled();
});

test('no watch or timer outlives the wait', async () => {
  const { result, emitFix, stopWatch } = startWait();
  emitFix(10);
  await result;
  expect(stopWatch).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

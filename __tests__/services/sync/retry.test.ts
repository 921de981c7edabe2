import { ApiError } from '@services/apiError';
import { getBackoffMs, hasFailed, isRefusal, recordRefusal } from '@services/sync/rules/retry';

import { createPhotoWrite, createQueue } from './queueFixtures';

const [item] = createQueue({ photo: createPhotoWrite('photo') });

test('the backoff doubles from 5 seconds and stops at 5 minutes', () => {
  const seconds = [1, 2, 3, 4, 5, 6, 7, 8, 5000].map(count => getBackoffMs(count) / 1000);
  expect(seconds).toEqual([5, 10, 20, 40, 80, 160, 300, 300, 300]);
});

test.each([400, 403, 404, 409, 413, 422, 500])('status %i counts as an attempt', status => {
  expect(isRefusal(new ApiError('any', status))).toBe(true);
});

test.each([401, 408, 429, 502, 503, 504, 511, 522])('status %s only backs off', status => {
  expect(isRefusal(new ApiError('any', status))).toBe(false);
});

test.each(['no_connection', 'session_expired', 'storage_failed'])('%s only backs off', code => {
  expect(isRefusal(new ApiError(code))).toBe(false);
});

test('a deactivation does not count as an attempt', () => {
  expect(isRefusal(new ApiError('user_deactivated', 403))).toBe(false);
});

test('an unexpected exception counts as an attempt', () => {
  expect(isRefusal(new TypeError('item is undefined'))).toBe(true);
});

test('the ninth refusal does not fail an item', () => {
  expect(hasFailed(recordRefusal({ ...item, attempts: 8 }, 'invalid_photo'))).toBe(false);
});

test('the tenth refusal fails an item', () => {
  expect(hasFailed(recordRefusal({ ...item, attempts: 9 }, 'invalid_photo'))).toBe(true);
});

test('a missing file fails an item at once', () => {
  expect(hasFailed(recordRefusal(item, 'photo_file_missing'))).toBe(true);
});

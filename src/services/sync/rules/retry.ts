import { ApiError } from '@services/apiError';

import type { SyncItem } from '../types';

export const MAX_ATTEMPTS = 10;
const MIN_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = 300_000;
const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504];

/** The delay after the `failureCount`th consecutive failure: 5 s, doubling up to 5 min. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Whether `error` is about the item itself, not about the connection or the session. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'user_deactivated') {
    return false;
  }
  if (error.status === null) {
    return error.code === 'photo_file_missing';
  }
  return !TRANSIENT_STATUSES.includes(error.status);
}

export function recordRefusal(item: SyncItem, errorCode: string): SyncItem {
  // A lost file does not come back, so the user is asked at once.
  const attempts = errorCode === 'photo_file_missing' ? MAX_ATTEMPTS : item.attempts + 1;
  return { ...item, attempts, lastError: errorCode };
}

export function isRefused(item: SyncItem): boolean {
  return item.lastError !== null;
}

/** A failed item is not sent again until the user retries it. */
export function hasFailed(item: SyncItem): boolean {
  return item.attempts >= MAX_ATTEMPTS;
}

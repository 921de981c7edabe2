import { ApiError } from '@services/apiError';

import type { SyncItem } from '../types';

const MAX_ATTEMPTS = 10;
const MIN_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = 300_000;
const TRANSIENT_STATUSES = [401, 408, 429];
/** From this status on, a gateway, a CDN or a captive portal reports that the API is unavailable. */
const BAD_GATEWAY = 502;
const TRANSIENT_CODES = ['no_connection', 'session_expired', 'storage_failed', 'user_deactivated'];

/** The delay after the `failureCount`th consecutive failure: 5 s, doubling up to 5 min. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

function isTransientStatus(status: number | null): boolean {
  return status !== null && (status >= BAD_GATEWAY || TRANSIENT_STATUSES.includes(status));
}

/**
 * Whether `error` is about the item itself, not about the connection, the session or the disk.
 * An unexpected error counts, so that it is shown and does not delay later items forever.
 */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return true;
  }
  return !isTransientStatus(error.status) && !TRANSIENT_CODES.includes(error.code);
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

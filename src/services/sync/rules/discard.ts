import type { SyncItem } from '../types';
import { hasFailed } from './retry';

const MISSING_PHOTO_CODES = ['before_photo_required', 'after_photo_required'];

function resetAttempts(item: SyncItem): SyncItem {
  return { ...item, attempts: 0, lastError: null };
}

/** Rewrites `item`, which was waiting for `discarded`, so that it is valid without it. */
function detachItem(item: SyncItem, discarded: SyncItem): SyncItem {
  if (item.entity === 'job' && discarded.entity === 'photo' && discarded.payload.kind !== 'issue') {
    return { ...item, payload: { ...item.payload, isPhotoMissing: true } };
  }
  if (item.entity === 'issue' && discarded.entity === 'photo') {
    return { ...item, payload: { ...item.payload, photoId: null } };
  }
  if (item.entity === 'route' && discarded.entity === 'yard') {
    const yardIds = item.payload.yardIds.filter(yardId => yardId !== discarded.entityId);
    return { ...item, payload: { ...item.payload, yardIds } };
  }
  if (item.entity === 'route' && discarded.entity === 'route') {
    // The jobs never reached their destination, so they stay on the source route.
    const removedYardIds = item.payload.removedYardIds.filter(
      yardId => !discarded.payload.yardIds.includes(yardId),
    );
    return { ...item, payload: { ...item.payload, removedYardIds } };
  }
  return item;
}

/** Removes one item. Its dependents stay queued and are sent without it. */
export function discardItem(queue: SyncItem[], discarded: SyncItem): SyncItem[] {
  return queue
    .filter(item => item.id !== discarded.id)
    .map(item => (item.dependsOn.includes(discarded.id) ? detachItem(item, discarded) : item));
}

export function retryItem(queue: SyncItem[], itemId: string): SyncItem[] {
  return queue.map(item => (item.id === itemId ? resetAttempts(item) : item));
}

export function retryFailedItems(queue: SyncItem[]): SyncItem[] {
  return queue.map(item => (hasFailed(item) ? resetAttempts(item) : item));
}

/** Retries a job write that was refused for lack of a photo. The server stores and flags it. */
export function retryWithoutPhoto(queue: SyncItem[], itemId: string): SyncItem[] {
  return queue.map(item =>
    item.id === itemId && item.entity === 'job'
      ? resetAttempts({ ...item, payload: { ...item.payload, isPhotoMissing: true } })
      : item,
  );
}

/** Whether a photo is all that keeps finished work from the server. */
export function canSendWithoutPhoto(refused: SyncItem, queue: SyncItem[]): boolean {
  return refused.entity === 'photo'
    ? queue.some(item => item.dependsOn.includes(refused.id))
    : MISSING_PHOTO_CODES.includes(refused.lastError ?? '');
}

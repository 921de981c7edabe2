import type { SyncItem } from '../types';
import { findAllDependencies } from './dependencies';
import { hasFailed, isRefused } from './retry';

export const MAX_PARALLEL_PHOTOS = 3;

export interface SendState {
  sendingIds: ReadonlySet<string>;
  /** The items whose backoff has not elapsed. */
  delayedIds: ReadonlySet<string>;
}

export function isBlocked(item: SyncItem, queue: SyncItem[]): boolean {
  return findAllDependencies(item, queue).some(isRefused);
}

/**
 * The items to start now. Photos go three at a time and all other items one at a time, each kind
 * in order. An item that waits for the connection keeps its turn. A refused item, and whatever
 * depends on it, gives its turn up.
 */
export function selectItemsToSend(queue: SyncItem[], state: SendState): SyncItem[] {
  const isSending = (item: SyncItem): boolean => state.sendingIds.has(item.id);
  const isDelayed = (item: SyncItem): boolean => state.delayedIds.has(item.id);

  function canHoldTurn(item: SyncItem): boolean {
    const isSetAside = hasFailed(item) || (isRefused(item) && isDelayed(item));
    return !isSending(item) && !isSetAside && !isBlocked(item, queue);
  }

  function selectTurns(items: SyncItem[], limit: number): SyncItem[] {
    const freeTurnCount = limit - items.filter(isSending).length;
    return items.filter(canHoldTurn).slice(0, freeTurnCount);
  }

  // A replacement can make an item depend on a later one, which then has to go first.
  const orderedItems = queue.filter(item =>
    findAllDependencies(item, queue).every(dependency => dependency.sequence < item.sequence),
  );
  const photos = orderedItems.filter(item => item.entity === 'photo');
  const records = orderedItems.filter(item => item.entity !== 'photo');
  return [...selectTurns(photos, MAX_PARALLEL_PHOTOS), ...selectTurns(records, 1)].filter(
    item => !isDelayed(item) && findAllDependencies(item, queue).length === 0,
  );
}

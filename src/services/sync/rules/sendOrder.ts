import type { SyncItem } from '../types';
import { findAllDependencies, indexItems } from './dependencies';
import type { ItemIndex } from './dependencies';
import { hasFailed, isRefused } from './retry';

export const MAX_PARALLEL_PHOTOS = 3;

interface SendState {
  sendingIds: ReadonlySet<string>;
  /** The items whose backoff has not elapsed. */
  delayedIds: ReadonlySet<string>;
}

export function isBlocked(item: SyncItem, index: ItemIndex): boolean {
  return findAllDependencies(item, index).some(isRefused);
}

/**
 * The items to start now. Photos go three at a time and all other items one at a time, each kind
 * in order. Later items wait for one that lacks only the connection or a dependency, but overtake
 * a refused item and its dependents.
 */
export function selectItemsToSend(queue: SyncItem[], state: SendState): SyncItem[] {
  const index = indexItems(queue);
  const isSending = (item: SyncItem): boolean => state.sendingIds.has(item.id);
  const isDelayed = (item: SyncItem): boolean => state.delayedIds.has(item.id);

  function canBeOvertaken(item: SyncItem): boolean {
    if (hasFailed(item) || (isRefused(item) && isDelayed(item))) {
      return true;
    }
    // A replacement can make an item depend on a later one, which then has to go first.
    return findAllDependencies(item, index).some(
      dependency => isRefused(dependency) || dependency.sequence > item.sequence,
    );
  }

  function selectNextItems(items: SyncItem[], maxParallelCount: number): SyncItem[] {
    const freeCount = maxParallelCount - items.filter(isSending).length;
    const nextItems: SyncItem[] = [];
    for (const item of items) {
      if (nextItems.length < freeCount && !isSending(item) && !canBeOvertaken(item)) {
        nextItems.push(item);
      }
    }
    return nextItems;
  }

  const photos = queue.filter(item => item.entity === 'photo');
  const records = queue.filter(item => item.entity !== 'photo');
  return [...selectNextItems(photos, MAX_PARALLEL_PHOTOS), ...selectNextItems(records, 1)].filter(
    item => !isDelayed(item) && !item.dependsOn.some(id => index.has(id)),
  );
}

import type { SyncItem } from '../types';
import { findAllDependencies, findNewerWrite, indexItems } from './dependencies';
import { isRefused } from './retry';

function mergeIds(newerIds: string[], refusedIds: string[], revertedIds: string[]): string[] {
  return [...new Set([...newerIds, ...refusedIds.filter(id => !revertedIds.includes(id))])];
}

/** A route write is a difference, so it inherits the additions and removals that it leaves as is. */
function mergeItems(refused: SyncItem, newer: SyncItem): SyncItem {
  const dependsOn = [...refused.dependsOn, ...newer.dependsOn].filter(id => id !== refused.id);
  if (refused.entity !== 'route' || newer.entity !== 'route') {
    return { ...newer, dependsOn };
  }
  const { yardIds, removedYardIds } = newer.payload;
  const payload = {
    ...newer.payload,
    yardIds: mergeIds(yardIds, refused.payload.yardIds, removedYardIds),
    removedYardIds: mergeIds(removedYardIds, refused.payload.removedYardIds, yardIds),
  };
  return { ...newer, dependsOn, payload };
}

function replaceItem(queue: SyncItem[], refused: SyncItem, newer: SyncItem): SyncItem[] {
  const replacement = mergeItems(refused, newer);
  const precedingItems = findAllDependencies(replacement, indexItems(queue));
  return queue
    .filter(item => item !== refused)
    .map(item => {
      if (item === newer) {
        return replacement;
      }
      // Dependents now wait for the replacement, unless that would form a cycle.
      const isRedirected = item.dependsOn.includes(refused.id) && !precedingItems.includes(item);
      return isRedirected ? { ...item, dependsOn: [...item.dependsOn, replacement.id] } : item;
    });
}

/** Replaces each refused write of a job, route or yard with the next write of that record. */
export function replaceRefusedItems(queue: SyncItem[]): SyncItem[] {
  for (const refused of queue.filter(isRefused)) {
    const newer = findNewerWrite(refused, queue);
    if (newer) {
      return replaceRefusedItems(replaceItem(queue, refused, newer));
    }
  }
  return queue;
}

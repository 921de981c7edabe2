import { getJobId } from '@utils/ids';

import type { ServerData, SyncItem, Write } from '../types';

/** The job that `write` belongs to, or null for a yard or route write. */
export function getWriteJobId(write: Write): string | null {
  switch (write.entity) {
    case 'yard':
    case 'route':
      return null;
    case 'job':
      return write.entityId;
    default:
      return write.payload.jobId;
  }
}

function isSameRecord(first: Write, second: Write): boolean {
  return first.entity === second.entity && first.entityId === second.entityId;
}

/** Whether `source` removes a yard that `destination` lists, as in a move between routes. */
function isMoveBetween(source: Write, destination: Write): boolean {
  return (
    source.entity === 'route' &&
    destination.entity === 'route' &&
    source.entityId !== destination.entityId &&
    source.payload.removedYardIds.some(yardId => destination.payload.yardIds.includes(yardId))
  );
}

/** Whether `earlier` creates the job or the yard that `write` refers to. */
function createsReferencedRecord(earlier: Write, write: Write, server: ServerData): boolean {
  if (earlier.entity === 'yard' && write.entity === 'route') {
    const isUsableOnServer = server.yards[earlier.entityId]?.archived === false;
    return !isUsableOnServer && write.payload.yardIds.includes(earlier.entityId);
  }
  const jobId = getWriteJobId(write);
  if (earlier.entity === 'route' && jobId !== null && !server.jobs[jobId]) {
    return earlier.payload.yardIds.some(yardId => getJobId(earlier.entityId, yardId) === jobId);
  }
  return false;
}

function mustFollow(write: Write, earlier: Write): boolean {
  switch (write.entity) {
    case 'route':
      return isMoveBetween(write, earlier);
    case 'job':
      return earlier.entity === 'photo' && earlier.payload.jobId === write.entityId;
    case 'issue':
      return earlier.entity === 'photo' && earlier.entityId === write.payload.photoId;
    case 'verification':
      return earlier.entity === 'job' && earlier.entityId === write.entityId;
    case 'resolution':
      return earlier.entity === 'issue' && earlier.entityId === write.entityId;
    default:
      return false;
  }
}

/** The first item after `item` that writes the same record. */
export function findNewerWrite(item: SyncItem, queue: SyncItem[]): SyncItem | undefined {
  return queue.find(each => each.sequence > item.sequence && isSameRecord(each, item));
}

/** The ids of the items in `queue` that the server must have before it gets `write`. */
export function findDependencies(write: Write, queue: SyncItem[], server: ServerData): string[] {
  return queue
    .filter(
      earlier =>
        isSameRecord(write, earlier) ||
        mustFollow(write, earlier) ||
        createsReferencedRecord(earlier, write, server),
    )
    .map(earlier => earlier.id);
}

export type ItemIndex = ReadonlyMap<string, SyncItem>;

export function indexItems(queue: SyncItem[]): ItemIndex {
  return new Map(queue.map(item => [item.id, item]));
}

/** The queued items that `item` waits for, directly or through other items. */
export function findAllDependencies(item: SyncItem, index: ItemIndex): SyncItem[] {
  const ids = new Set(item.dependsOn);
  const dependencies: SyncItem[] = [];
  // A Set's iterator also visits the ids that are added during the loop.
  for (const id of ids) {
    const dependency = index.get(id);
    if (dependency) {
      dependencies.push(dependency);
      dependency.dependsOn.forEach(nextId => ids.add(nextId));
    }
  }
  return dependencies;
}

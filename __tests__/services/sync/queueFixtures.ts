import { findDependencies } from '@services/sync/rules/dependencies';
import { SCHEDULED_FIELDS } from '@services/sync/rules/jobRecords';
import { EMPTY_SERVER_DATA } from '@services/sync/rules/serverData';
import type { SyncItem, Write } from '@services/sync/types';
import type { JobStatus, PhotoKind } from '@typings/api';

const TIMESTAMP = '2027-06-08T14:00:00.000Z';

export function createPhotoWrite(id: string, jobId = 'job', kind: PhotoKind = 'before'): Write {
  return { entity: 'photo', entityId: id, payload: { jobId, kind, takenAt: TIMESTAMP } };
}

export function createJobWrite(status: JobStatus, jobId = 'job'): Write {
  const payload = { ...SCHEDULED_FIELDS, status, updatedAt: TIMESTAMP };
  return { entity: 'job', entityId: jobId, payload };
}

export function createIssueWrite(photoId: string | null): Write {
  const payload = { jobId: 'job', type: 'dog', text: '', photoId, createdAt: TIMESTAMP } as const;
  return { entity: 'issue', entityId: 'issue', payload };
}

export function createRouteWrite(
  routeId: string,
  yardIds: string[],
  removedYardIds: string[] = [],
): Write {
  const route = { mowerId: 'mower', date: '2027-06-08', updatedAt: TIMESTAMP, shouldNotify: true };
  return { entity: 'route', entityId: routeId, payload: { ...route, yardIds, removedYardIds } };
}

/** Queues each write under its key as the item id. The items in `refusedIds` were refused once. */
export function createQueue(writes: Record<string, Write>, refusedIds: string[] = []) {
  const queue: SyncItem[] = [];
  for (const [id, write] of Object.entries(writes)) {
    const isRefused = refusedIds.includes(id);
    queue.push({
      ...write,
      id,
      sequence: queue.length + 1,
      subject: '',
      dependsOn: findDependencies(write, queue, EMPTY_SERVER_DATA),
      attempts: isRefused ? 1 : 0,
      lastError: isRefused ? 'internal_error' : null,
      createdAt: TIMESTAMP,
    });
  }
  return queue;
}

import { createNextState } from '@reduxjs/toolkit';

import type { Job, JobWrite, RouteWrite, User, YardWrite } from '@typings/api';
import { getJobId } from '@utils/ids';

import type { RouteRecord, ServerData, SyncItem } from '../types';
import { getWriteJobId } from './dependencies';
import { createScheduledJob } from './jobRecords';
import { hasFailed } from './retry';

function applyYard(data: ServerData, yardId: string, payload: YardWrite, createdAt: string): void {
  const stored = data.yards[yardId] ?? { id: yardId, createdAt, lastMowedDate: null };
  data.yards[yardId] = { ...stored, ...payload, notes: payload.notes ?? '' };
}

function applyRoute(data: ServerData, routeId: string, payload: RouteWrite): void {
  const { mowerId, date, updatedAt } = payload;
  const stored = data.routes[routeId];
  const member = data.lists.team?.find(candidate => candidate.id === mowerId);
  const mowerName = stored?.mowerName ?? member?.displayName ?? '';
  const route: RouteRecord = { id: routeId, mowerId, mowerName, date, updatedAt, jobIds: [] };

  for (const jobId of payload.removedYardIds.map(yardId => getJobId(routeId, yardId))) {
    if (data.jobs[jobId]?.status === 'scheduled') {
      delete data.jobs[jobId];
    }
  }
  const listedJobIds = payload.yardIds.map(yardId => {
    const jobId = getJobId(routeId, yardId);
    const yard = data.yards[yardId];
    if (yard && (data.jobs[jobId]?.isRemoved ?? true)) {
      data.jobs[jobId] = createScheduledJob(jobId, route, yard);
    }
    return jobId;
  });
  // Jobs that the write does not mention stay, after the listed ones.
  for (const jobId of new Set([...listedJobIds, ...(stored?.jobIds ?? [])])) {
    const job = data.jobs[jobId];
    if (job) {
      route.jobIds.push(jobId);
      job.sequence = route.jobIds.length;
    }
  }
  data.routes[routeId] = route;
}

function applyStatus(job: Job, payload: JobWrite): void {
  if (job.status !== 'completed') {
    Object.assign(job, payload);
  }
}

function appendOnce<T extends { id: string }>(records: T[], record: T): void {
  if (!records.some(existing => existing.id === record.id)) {
    records.push(record);
  }
}

/** Changes the draft `data` as the server will. Applying an item twice changes nothing more. */
export function applyItem(data: ServerData, item: SyncItem, user: User): void {
  const id = item.entityId;
  if (item.entity === 'yard') {
    return applyYard(data, id, item.payload, item.createdAt);
  }
  if (item.entity === 'route') {
    return applyRoute(data, id, item.payload);
  }
  const job = data.jobs[getWriteJobId(item) ?? ''];
  if (!job) {
    return;
  }
  switch (item.entity) {
    case 'job':
      return applyStatus(job, item.payload);
    case 'photo':
      return appendOnce(job.photos, { id, ...item.payload, storageKey: '' });
    case 'note':
      return appendOnce(job.notes, {
        id,
        ...item.payload,
        authorId: user.id,
        authorName: user.displayName,
      });
    case 'issue':
      return appendOnce(job.issues, {
        id,
        ...item.payload,
        status: 'open',
        resolvedBy: null,
        resolvedAt: null,
      });
    case 'verification':
      job.verifiedAt ??= item.createdAt;
      return;
    case 'resolution':
      return job.issues
        .filter(issue => issue.id === id)
        .forEach(issue =>
          Object.assign(issue, {
            status: 'resolved',
            resolvedBy: user.id,
            resolvedAt: item.createdAt,
          }),
        );
  }
}

function markUploadState(data: ServerData, item: SyncItem): void {
  if (item.entity === 'photo') {
    const photo = data.jobs[item.payload.jobId]?.photos.find(({ id }) => id === item.entityId);
    if (photo) {
      photo.uploadState = hasFailed(item) ? 'failed' : 'pending';
    }
  }
}

/** What the screens show: the last server data plus the queued writes, applied in order. */
export function applyQueue(server: ServerData, queue: SyncItem[], user: User): ServerData {
  return createNextState(server, draft => {
    for (const item of queue) {
      applyItem(draft, item, user);
      markUploadState(draft, item);
    }
  });
}

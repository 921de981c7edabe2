import type { Job, User } from '@typings/api';

import type { Acknowledgement, ServerData, SyncItem } from '../types';
import { findNewerWrite } from './dependencies';
import { applyItem } from './overlay';
import { storeJobInRoute, storeRoute } from './serverData';

/** Photos upload in parallel, so a response can predate one that is already acknowledged. */
function keepKnownPhotos(data: ServerData, job: Job): Job {
  const laterPhotos = (data.jobs[job.id]?.photos ?? []).filter(
    known => !job.photos.some(photo => photo.id === known.id),
  );
  return { ...job, photos: [...job.photos, ...laterPhotos] };
}

/** Records in the draft `data` what the server holds after a write. */
export function applyAcknowledgement(
  data: ServerData,
  { item, yard, route, job }: Acknowledgement,
  user: User,
): void {
  if (yard) {
    data.yards[yard.id] = yard;
  } else if (route) {
    storeRoute(data, { ...route, jobs: route.jobs.map(each => keepKnownPhotos(data, each)) });
  } else if (job) {
    storeJobInRoute(data, keepKnownPhotos(data, job));
  } else {
    applyItem(data, item, user);
  }
}

/** Whether the server answered 200 but kept someone else's change instead of this write. */
export function isLostEdit(
  { item, yard, route, job }: Acknowledgement,
  queue: SyncItem[],
): boolean {
  // A newer write carries this one's changes, so its own acknowledgement decides.
  if (findNewerWrite(item, queue)) {
    return false;
  }
  if (item.entity === 'job') {
    return job !== undefined && job.status !== item.payload.status;
  }
  const stored = yard ?? route;
  if (stored && (item.entity === 'yard' || item.entity === 'route')) {
    return Date.parse(stored.updatedAt) > Date.parse(item.payload.updatedAt);
  }
  return false;
}

import type { Job, JobYard, Yard } from '@typings/api';

import type { RouteRecord } from '../types';

/** The status fields of a job that has been neither started nor skipped. */
export const SCHEDULED_FIELDS = {
  status: 'scheduled',
  startedAt: null,
  startLat: null,
  startLng: null,
  startAccuracyM: null,
  isStartMocked: false,
  completedAt: null,
  endLat: null,
  endLng: null,
  endAccuracyM: null,
  isEndMocked: false,
  skippedAt: null,
  skipReason: null,
  isPhotoMissing: false,
} as const;

export function createJobYard(yard: Yard): JobYard {
  const { id, name, address, lat, lng, isPinConfirmed, radiusM, clientName, gateCode, notes } =
    yard;
  return { id, name, address, lat, lng, isPinConfirmed, radiusM, clientName, gateCode, notes };
}

/** The job that the server will create for a queued route write. */
export function createScheduledJob(jobId: string, route: RouteRecord, yard: Yard): Job {
  return {
    ...SCHEDULED_FIELDS,
    id: jobId,
    routeId: route.id,
    yardId: yard.id,
    mowerId: route.mowerId,
    mowerName: route.mowerName,
    date: route.date,
    sequence: route.jobIds.length + 1,
    startDistanceM: null,
    endDistanceM: null,
    flagged: false,
    flagReasons: [],
    verifiedAt: null,
    updatedAt: route.updatedAt,
    isRemoved: false,
    yard: createJobYard(yard),
    photos: [],
    notes: [],
    issues: [],
    previousAfterPhotoId: null,
  };
}

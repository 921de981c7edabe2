import { ApiError } from '@services/apiError';
import type { LocationFix } from '@services/device/types';
import type { Job, JobStatus, JobWrite } from '@typings/api';

import type { Write } from '../types';
import { SCHEDULED_FIELDS } from './jobRecords';
import { getUpdatedAt, toTimestamp } from './timestamps';

export type ProofPosition = Pick<LocationFix, 'lat' | 'lng' | 'accuracyM' | 'isMocked'>;

const PREVIOUS_STATUSES: Record<JobStatus, JobStatus[]> = {
  scheduled: ['skipped'],
  in_progress: ['scheduled'],
  // An admin may skip or reset a job while its mower is finishing it. The completion wins.
  completed: ['scheduled', 'in_progress', 'skipped'],
  skipped: ['scheduled', 'in_progress'],
};

/** Every write repeats the start fields, so it is complete even if the Start never arrives. */
function createJobWrite(
  job: Job,
  now: number,
  change: Partial<JobWrite> & { status: JobStatus },
): Write {
  if (!PREVIOUS_STATUSES[change.status].includes(job.status)) {
    throw new ApiError(job.status === 'completed' ? 'job_completed' : 'job_status_changed');
  }
  const { startedAt, startLat, startLng, startAccuracyM, isStartMocked, isPhotoMissing } = job;
  const known = { startedAt, startLat, startLng, startAccuracyM, isStartMocked, isPhotoMissing };
  const updatedAt = getUpdatedAt(now, job.updatedAt);
  return {
    entity: 'job',
    entityId: job.id,
    payload: { ...SCHEDULED_FIELDS, ...known, ...change, updatedAt },
  };
}

export function createStartWrite(job: Job, now: number, position: ProofPosition | null): Write {
  return createJobWrite(job, now, {
    status: 'in_progress',
    startedAt: toTimestamp(now),
    startLat: position?.lat ?? null,
    startLng: position?.lng ?? null,
    startAccuracyM: position?.accuracyM ?? null,
    isStartMocked: position?.isMocked ?? false,
  });
}

export function createCompleteWrite(job: Job, now: number, position: ProofPosition | null): Write {
  if (job.startedAt === null) {
    throw new ApiError('job_status_changed');
  }
  return createJobWrite(job, now, {
    status: 'completed',
    completedAt: toTimestamp(now),
    endLat: position?.lat ?? null,
    endLng: position?.lng ?? null,
    endAccuracyM: position?.accuracyM ?? null,
    isEndMocked: position?.isMocked ?? false,
  });
}

export function createSkipWrite(job: Job, now: number, skipReason: string): Write {
  return createJobWrite(job, now, { status: 'skipped', skippedAt: toTimestamp(now), skipReason });
}

export function createResetWrite(job: Job, now: number): Write {
  return createJobWrite(job, now, SCHEDULED_FIELDS);
}

import { ApiError } from '@services/apiError';
import type { Clock } from '@services/device/types';
import type { IssueType, Job, PhotoWrite } from '@typings/api';
import { createId } from '@utils/ids';

import {
  createCompleteWrite,
  createResetWrite,
  createSkipWrite,
  createStartWrite,
} from './rules/jobWrites';
import type { ProofPosition } from './rules/jobWrites';
import { createRouteWrites, createYardWrite } from './rules/planWrites';
import type { RouteDraft, YardDraft } from './rules/planWrites';
import { toTimestamp } from './rules/timestamps';
import type { ServerData, Write } from './types';

export type { ProofPosition, RouteDraft, YardDraft };

/** The file must already be at `getPhotoPath(id)`. */
type PhotoDraft = PhotoWrite & { id: string };

interface IssueDraft {
  jobId: string;
  type: IssueType;
  text: string;
  photo?: Pick<PhotoDraft, 'id' | 'takenAt'> | null;
}

/** Each call resolves once the change is stored on the phone. None waits for the network. */
export interface Writes {
  saveYard(yard: YardDraft): Promise<void>;
  saveYards(yards: YardDraft[]): Promise<void>;
  saveRoute(route: RouteDraft): Promise<void>;
  /** Stores all of `routes` and `yards`, or none. */
  saveRoutes(routes: RouteDraft[], yards?: YardDraft[]): Promise<void>;
  startJob(jobId: string, position: ProofPosition | null): Promise<void>;
  completeJob(jobId: string, position: ProofPosition | null): Promise<void>;
  skipJob(jobId: string, reason: string): Promise<void>;
  resetJob(jobId: string): Promise<void>;
  addPhoto(photo: PhotoDraft): Promise<void>;
  addNote(jobId: string, text: string): Promise<void>;
  reportIssue(issue: IssueDraft): Promise<void>;
  verifyJob(jobId: string): Promise<void>;
  /** Stores all of the verifications and `yards`, or none. */
  verifyJobs(jobIds: string[], yards?: YardDraft[]): Promise<void>;
  resolveIssue(jobId: string, issueId: string): Promise<void>;
}

type Enqueue = (createWrites: (displayed: ServerData) => Write[]) => Promise<void>;

function createPhotoWrite({ id, jobId, kind, takenAt }: PhotoDraft): Write {
  return { entity: 'photo', entityId: id, payload: { jobId, kind, takenAt } };
}

function createVerificationWrite(jobId: string): Write {
  return { entity: 'verification', entityId: jobId, payload: { jobId } };
}

export function createWrites(clock: Clock, enqueue: Enqueue): Writes {
  function saveRoutes(routes: RouteDraft[], yards: YardDraft[] = []): Promise<void> {
    return enqueue(data => [
      ...yards.map(yard => createYardWrite(yard, data, clock.now())),
      ...createRouteWrites(routes, data, clock.now()),
    ]);
  }

  function verifyJobs(jobIds: string[], yards: YardDraft[] = []): Promise<void> {
    return enqueue(data => [
      ...yards.map(yard => createYardWrite(yard, data, clock.now())),
      ...jobIds.map(createVerificationWrite),
    ]);
  }

  function changeStatus(jobId: string, createWrite: (job: Job) => Write): Promise<void> {
    return enqueue(data => {
      const job = data.jobs[jobId];
      if (!job) {
        throw new ApiError('not_found');
      }
      return [createWrite(job)];
    });
  }

  return {
    saveYard: yard => saveRoutes([], [yard]),
    saveYards: yards => saveRoutes([], yards),
    saveRoute: route => saveRoutes([route]),
    saveRoutes,

    startJob: (jobId, position) =>
      changeStatus(jobId, job => createStartWrite(job, clock.now(), position)),
    completeJob: (jobId, position) =>
      changeStatus(jobId, job => createCompleteWrite(job, clock.now(), position)),
    skipJob: (jobId, reason) =>
      changeStatus(jobId, job => createSkipWrite(job, clock.now(), reason)),
    resetJob: jobId => changeStatus(jobId, job => createResetWrite(job, clock.now())),

    addPhoto: photo => enqueue(() => [createPhotoWrite(photo)]),

    addNote(jobId, text) {
      const payload = { jobId, text, createdAt: toTimestamp(clock.now()) };
      return enqueue(() => [{ entity: 'note', entityId: createId(), payload }]);
    },

    reportIssue({ jobId, type, text, photo }) {
      const createdAt = toTimestamp(clock.now());
      const payload = { jobId, type, text, photoId: photo?.id ?? null, createdAt };
      return enqueue(() => [
        ...(photo ? [createPhotoWrite({ ...photo, jobId, kind: 'issue' })] : []),
        { entity: 'issue', entityId: createId(), payload },
      ]);
    },

    verifyJob: jobId => verifyJobs([jobId]),
    verifyJobs,
    resolveIssue: (jobId, issueId) =>
      enqueue(() => [{ entity: 'resolution', entityId: issueId, payload: { jobId } }]),
  };
}

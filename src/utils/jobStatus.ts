import type { Job, JobStatus } from '@typings/api';

export type JobOutcome = Pick<Job, 'status' | 'flagged' | 'verifiedAt'>;

/** The one word for a job in a history or report. A skipped job never reads as verified work. */
export function getDisplayStatus(job: JobOutcome): JobStatus | 'flagged' | 'verified' {
  if (job.status !== 'completed') {
    return job.status;
  }
  if (job.verifiedAt) {
    return 'verified';
  }
  return job.flagged ? 'flagged' : 'completed';
}

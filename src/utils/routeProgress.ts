import type { Job } from '@typings/api';

export type JobCounts = {
  total: number;
  completed: number;
  skipped: number;
  /** Scheduled or in progress. */
  remaining: number;
  /** Flagged and not yet verified. */
  flagged: number;
};

export function isJobOpen(job: Pick<Job, 'status'>): boolean {
  return job.status === 'scheduled' || job.status === 'in_progress';
}

export function countJobs(
  jobs: readonly Pick<Job, 'status' | 'flagged' | 'verifiedAt'>[],
): JobCounts {
  return {
    total: jobs.length,
    completed: jobs.filter(job => job.status === 'completed').length,
    skipped: jobs.filter(job => job.status === 'skipped').length,
    remaining: jobs.filter(isJobOpen).length,
    flagged: jobs.filter(job => job.flagged && !job.verifiedAt).length,
  };
}

/** Returns the job in progress, otherwise the first scheduled one. `jobs` is in route order. */
export function findNextJob<Stop extends Pick<Job, 'status'>>(
  jobs: readonly Stop[],
): Stop | undefined {
  return (
    jobs.find(job => job.status === 'in_progress') ?? jobs.find(job => job.status === 'scheduled')
  );
}

import type { Issue, Job } from '@typings/api';

import { compareDates, compareNames } from './compare';
import type { IsoDate } from './dates';
import { isJobOpen } from './routeProgress';

/** In order of urgency. */
export const REVIEW_REASONS = ['issue', 'flagged', 'overdue'] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

export function listOpenIssues(job: Job): Issue[] {
  return job.issues.filter(issue => issue.status === 'open');
}

export function hasReviewReason(job: Job, reason: ReviewReason, today: IsoDate): boolean {
  switch (reason) {
    case 'issue':
      return listOpenIssues(job).length > 0;
    case 'flagged':
      return job.flagged && job.verifiedAt === null && !isJobOpen(job);
    case 'overdue':
      return isJobOpen(job) && !job.isRemoved && job.date < today;
  }
}

/** True for a completed, unverified job that would pass if its yard's pin had been confirmed. */
export function isFlaggedOnlyForPin(job: Job): boolean {
  return (
    job.status === 'completed' &&
    job.verifiedAt === null &&
    job.flagReasons.join() === 'pin_unconfirmed'
  );
}

/**
 * Returns the jobs that need review, by their most urgent reason and then newest first. Those that
 * only lack a pin go last, since every job of a newly imported company does.
 */
export function sortReviewJobs(jobs: readonly Job[], today: IsoDate): Job[] {
  const newestFirst = [...jobs].sort(
    (a, b) =>
      compareDates(b.date, a.date) ||
      compareNames(a.mowerName, b.mowerName) ||
      a.sequence - b.sequence,
  );
  const jobsByReason = REVIEW_REASONS.flatMap(reason =>
    newestFirst.filter(job => hasReviewReason(job, reason, today)),
  );
  const getPinOnlyRank = (job: Job): number =>
    Number(isFlaggedOnlyForPin(job) && !hasReviewReason(job, 'issue', today));
  return Array.from(new Set(jobsByReason)).sort((a, b) => getPinOnlyRank(a) - getPinOnlyRank(b));
}

import type { DateRange, Job, Route } from '@typings/api';
import { compareDates, compareNames } from '@utils/compare';
import { listDates } from '@utils/dates';
import { hasReviewReason, REVIEW_REASONS } from '@utils/reviewReasons';

import type { ServerData } from '../types';
import { createJobYard } from './jobRecords';
import { isInRange } from './serverData';

/** A job that has not started shows the yard's latest edit. A started job keeps its own copy. */
export function findJob(data: ServerData, jobId: string): Job | undefined {
  const job = data.jobs[jobId];
  const yard = job && data.yards[job.yardId];
  return yard && job.startedAt === null ? { ...job, yard: createJobYard(yard) } : job;
}

function findJobs(data: ServerData, jobIds: string[]): Job[] {
  return jobIds.flatMap(jobId => findJob(data, jobId) ?? []);
}

/** The routes of `range`, by date and then by mower name. */
export function listRoutes(data: ServerData, range: DateRange): Route[] {
  return Object.values(data.routes)
    .filter(route => isInRange(route.date, range))
    .sort((a, b) => compareDates(a.date, b.date) || compareNames(a.mowerName, b.mowerName))
    .map(({ jobIds, ...route }) => ({ ...route, jobs: findJobs(data, jobIds) }));
}

export function isRangeLoaded(data: ServerData, { from, to }: DateRange): boolean {
  return listDates(from, to).every(date => data.lists.routeDates?.includes(date));
}

export function findRunningJob(data: ServerData, mowerId: string): Job | undefined {
  return Object.values(data.jobs).find(
    job => job.mowerId === mowerId && job.status === 'in_progress',
  );
}

function needsReview(job: Job, today: string): boolean {
  return REVIEW_REASONS.some(reason => hasReviewReason(job, reason, today));
}

/** The server's review list, without the jobs that have been dealt with since it was loaded. */
export function listReviewJobs(data: ServerData, today: string): Job[] | undefined {
  const { reviewJobIds } = data.lists;
  return reviewJobIds && findJobs(data, reviewJobIds).filter(job => needsReview(job, today));
}

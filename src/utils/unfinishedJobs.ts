import type { Job, Route } from '@typings/api';

import { compareDates } from './compare';
import { isJobOpen } from './routeProgress';

/**
 * Returns the jobs that keep a yard from being archived, earliest first. `routes` include queued
 * writes, so they overrule `serverJobs`, which cover every date.
 */
export function listUnfinishedJobs(yardId: string, routes: Route[], serverJobs: Job[]): Job[] {
  const routeIds = new Set(routes.map(route => route.id));
  return [
    ...routes.flatMap(route => route.jobs),
    ...serverJobs.filter(job => !routeIds.has(job.routeId)),
  ]
    .filter(job => job.yardId === yardId && isJobOpen(job))
    .sort((first, second) => compareDates(first.date, second.date));
}

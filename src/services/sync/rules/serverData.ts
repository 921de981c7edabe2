// These functions mutate an Immer draft of `ServerData`.
import type { DateRange, Job, Route } from '@typings/api';
import { listDates } from '@utils/dates';

import type { ServerData } from '../types';

export const EMPTY_SERVER_DATA: ServerData = {
  yards: {},
  routes: {},
  jobs: {},
  jobEvents: {},
  lists: {},
};

export function isInRange(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

function removeRoute(data: ServerData, routeId: string): void {
  data.routes[routeId]?.jobIds.forEach(jobId => delete data.jobs[jobId]);
  delete data.routes[routeId];
}

export function storeRoute(data: ServerData, { jobs, ...route }: Route): void {
  removeRoute(data, route.id);
  data.routes[route.id] = { ...route, jobIds: jobs.map(job => job.id) };
  jobs.forEach(job => (data.jobs[job.id] = job));
}

/** Stores `job`, and appends it to its route when the route does not list it. */
export function storeJobInRoute(data: ServerData, job: Job): void {
  data.jobs[job.id] = job;
  const route = data.routes[job.routeId];
  if (route && !job.isRemoved && !route.jobIds.includes(job.id)) {
    route.jobIds.push(job.id);
  }
}

/** Replaces the routes of `range` with the server's answer for it, which omits `unchangedMowerIds`. */
export function storeRoutes(
  data: ServerData,
  range: DateRange,
  routes: Route[],
  unchangedMowerIds: string[] = [],
): void {
  Object.values(data.routes)
    .filter(route => isInRange(route.date, range) && !unchangedMowerIds.includes(route.mowerId))
    .forEach(route => removeRoute(data, route.id));
  routes.forEach(route => storeRoute(data, route));
  const dates = [...(data.lists.routeDates ?? []), ...listDates(range.from, range.to)];
  data.lists.routeDates = [...new Set(dates)];
}

import { createNextState } from '@reduxjs/toolkit';

import type { DateRange, Role } from '@typings/api';
import { DAYS_PER_WEEK, getWeekStart, shiftDate } from '@utils/dates';

import type { ServerData, SyncItem } from '../types';
import { getWriteJobId } from './dependencies';
import { storeJobInRoute } from './serverData';

/** The dates that every sync loads. An admin also gets this week and the next, for planning. */
export function getPrefetchRange(today: string, role: Role): DateRange {
  const yesterday = shiftDate(today, -1);
  return role === 'admin'
    ? { from: getWeekStart(yesterday), to: shiftDate(getWeekStart(today), 2 * DAYS_PER_WEEK - 1) }
    : { from: yesterday, to: shiftDate(today, DAYS_PER_WEEK) };
}

function listUnsentJobIds(queue: SyncItem[]): string[] {
  return [...new Set(queue.flatMap(item => getWriteJobId(item) ?? []))];
}

/** A job that the office removed stays on the phone while it has unsent work. */
export function keepJobsWithUnsentWork(
  draft: ServerData,
  previous: ServerData,
  queue: SyncItem[],
): void {
  for (const jobId of listUnsentJobIds(queue)) {
    const job = previous.jobs[jobId];
    if (job && !draft.jobs[jobId]) {
      const route = previous.routes[job.routeId];
      if (route) {
        draft.routes[route.id] ??= { ...route, jobIds: [] };
      }
      storeJobInRoute(draft, job);
    }
  }
}

/** Drops routes and jobs dated before `firstDate`, except those that are still in use. */
export function pruneServerData(
  data: ServerData,
  queue: SyncItem[],
  firstDate: string,
): ServerData {
  const usedJobIds = new Set([
    ...listUnsentJobIds(queue),
    ...(data.lists.reviewJobIds ?? []),
    ...Object.values(data.jobs).flatMap(job => (job.status === 'in_progress' ? job.id : [])),
  ]);
  return createNextState(data, draft => {
    for (const job of Object.values(data.jobs)) {
      if (job.date < firstDate && !usedJobIds.has(job.id)) {
        delete draft.jobs[job.id];
      }
    }
    for (const route of Object.values(data.routes)) {
      if (route.date < firstDate && !route.jobIds.some(jobId => usedJobIds.has(jobId))) {
        delete draft.routes[route.id];
      }
    }
    for (const jobId of Object.keys(data.jobEvents)) {
      if (!draft.jobs[jobId]) {
        delete draft.jobEvents[jobId];
      }
    }
    draft.lists.routeDates = data.lists.routeDates?.filter(date => date >= firstDate);
  });
}

/** A former admin may no longer see the yard list or other mowers' routes, which hold gate codes. */
export function removeAdminData(data: ServerData, userId: string): ServerData {
  const keepOwnRecords = <T extends { mowerId: string }>(
    table: Record<string, T>,
  ): Record<string, T> =>
    Object.fromEntries(Object.entries(table).filter(([, record]) => record.mowerId === userId));
  return {
    yards: {},
    routes: keepOwnRecords(data.routes),
    jobs: keepOwnRecords(data.jobs),
    jobEvents: {},
    lists: { routeDates: data.lists.routeDates },
  };
}

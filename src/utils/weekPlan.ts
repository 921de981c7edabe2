import type { DateRange, Route, Yard } from '@typings/api';
import { compareDates } from '@utils/compare';
import { DAYS_PER_WEEK, getWeekStart, shiftDate, type IsoDate } from '@utils/dates';
import type { RouteChange } from '@utils/moveJobs';
import { findRoute, getYardIds, MAX_STOPS_PER_ROUTE } from '@utils/routeDraft';
import { getDueDateInWeek, getNextDueDate } from '@utils/schedules';

export type PlannedRoute = Omit<RouteChange, 'removedYardIds'> & { addedYards: Yard[] };

export type OmissionReason = 'inactive_mower' | 'date_passed' | 'route_full';

export type WeekPlan = {
  /** Sorted by date. Each lists the route's saved stops, then `addedYards`. */
  routes: PlannedRoute[];
  /** Yards that are due and have no job that week, but get none. */
  omittedYards: { yard: Yard; reason: OmissionReason }[];
  /** Yards that are due and already have a job that week, or one postponed to the next. */
  alreadyPlannedCount: number;
};

/** Returns the Sunday and the Saturday of the week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const from = getWeekStart(date);
  return { from, to: shiftDate(from, DAYS_PER_WEEK - 1) };
}

/** Returns a yard's index in its usual stop order; yards without one sort last. */
export function getUsualSequence(yard: Yard): number {
  return yard.schedule?.sequence ?? Number.MAX_SAFE_INTEGER;
}

/** A later job that precedes the yard's next due date is the visit of `dueDate`, moved. */
function isPostponed(yard: Yard, dueDate: IsoDate, laterRoutes: Route[]): boolean {
  const nextDueDate = yard.schedule && getNextDueDate(yard.schedule, shiftDate(dueDate, 1));
  return laterRoutes.some(
    route =>
      nextDueDate && route.date < nextDueDate && route.jobs.some(job => job.yardId === yard.id),
  );
}

/**
 * Computes the jobs that the yards' schedules call for in the seven days from `weekStart`.
 * `weekRoutes` must cover all seven days, or a yard that was moved would get a second job.
 */
export function planWeek(input: {
  weekStart: string;
  today: string;
  yards: Yard[];
  weekRoutes: Route[];
  /** The routes of the following week, where known. */
  laterRoutes?: Route[];
  activeMowerIds: string[];
}): WeekPlan {
  const { weekStart, today, yards, weekRoutes, laterRoutes = [], activeMowerIds } = input;
  const plannedYardIds = new Set(weekRoutes.flatMap(getYardIds));
  const routesByKey = new Map<string, PlannedRoute>();
  const omittedYards: WeekPlan['omittedYards'] = [];
  let alreadyPlannedCount = 0;

  for (const yard of [...yards].sort((a, b) => getUsualSequence(a) - getUsualSequence(b))) {
    const date = yard.schedule && getDueDateInWeek(yard.schedule, weekStart);
    if (!yard.schedule || !date || yard.archived) {
      continue;
    }
    const { mowerId } = yard.schedule;
    const key = `${date}/${mowerId}`;
    const route = routesByKey.get(key) ?? {
      mowerId,
      date,
      yardIds: getYardIds(findRoute(weekRoutes, mowerId, date)),
      addedYards: [],
    };

    if (plannedYardIds.has(yard.id) || isPostponed(yard, date, laterRoutes)) {
      alreadyPlannedCount += 1;
    } else if (!activeMowerIds.includes(mowerId)) {
      omittedYards.push({ yard, reason: 'inactive_mower' });
    } else if (date < today) {
      omittedYards.push({ yard, reason: 'date_passed' });
    } else if (route.yardIds.length >= MAX_STOPS_PER_ROUTE) {
      omittedYards.push({ yard, reason: 'route_full' });
    } else {
      route.yardIds.push(yard.id);
      route.addedYards.push(yard);
      routesByKey.set(key, route);
    }
  }

  const routes = [...routesByKey.values()].sort((a, b) => compareDates(a.date, b.date));
  return { routes, omittedYards, alreadyPlannedCount };
}

export function countAddedStops(routes: PlannedRoute[]): number {
  return routes.reduce((sum, route) => sum + route.addedYards.length, 0);
}

/** Returns the route writes that create the planned jobs, and those that remove them again. */
export function getPlanChanges(routes: PlannedRoute[]): {
  changes: RouteChange[];
  undoChanges: RouteChange[];
} {
  return {
    changes: routes.map(({ mowerId, date, yardIds }) => ({
      mowerId,
      date,
      yardIds,
      removedYardIds: [],
    })),
    undoChanges: routes.map(({ mowerId, date, addedYards }) => ({
      mowerId,
      date,
      yardIds: [],
      removedYardIds: addedYards.map(yard => yard.id),
    })),
  };
}

import type { TFunction } from 'i18next';

import type { Yard, YardSchedule } from '@typings/api';
import { DAYS_PER_WEEK, getWeekday, type IsoDate } from '@utils/dates';
import type { Formatters } from '@utils/format';

export const INTERVAL_WEEKS_OPTIONS = [1, 2, 3, 4] as const;

const DAY_MS = 86_400_000;
const WEEK_MS = DAYS_PER_WEEK * DAY_MS;

type Recurrence = Pick<YardSchedule, 'weekday' | 'intervalWeeks' | 'firstDate' | 'isPaused'>;

/**
 * Returns the first due date on or after `fromDate`, or null while the schedule is paused.
 * The series starts on the first `weekday` on or after `firstDate`.
 */
export function getNextDueDate(schedule: Recurrence, fromDate: IsoDate): IsoDate | null {
  if (schedule.isPaused) {
    return null;
  }
  // UTC timestamps instead of date-fns, because the yard picker calls this for thousands of yards.
  const firstDate = new Date(schedule.firstDate);
  const offsetDays = (schedule.weekday - firstDate.getUTCDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDueAt = firstDate.getTime() + offsetDays * DAY_MS;
  const intervalMs = schedule.intervalWeeks * WEEK_MS;
  const intervalCount = Math.max(0, Math.ceil((Date.parse(fromDate) - firstDueAt) / intervalMs));
  return new Date(firstDueAt + intervalCount * intervalMs).toISOString().slice(0, 10);
}

/** Returns the due date in the seven days from `weekStart`, or null when there is none. */
export function getDueDateInWeek(schedule: Recurrence, weekStart: IsoDate): IsoDate | null {
  const dueDate = getNextDueDate(schedule, weekStart);
  return dueDate !== null && Date.parse(dueDate) - Date.parse(weekStart) < WEEK_MS ? dueDate : null;
}

/** Returns text such as "Every 2 weeks on Tuesday", or "Paused". */
export function describeSchedule(
  schedule: Omit<Recurrence, 'firstDate'>,
  t: TFunction,
  formatWeekday: Formatters['formatWeekday'],
): string {
  if (schedule.isPaused) {
    return t('plan.schedule.paused');
  }
  return t('plan.schedule.description', {
    count: schedule.intervalWeeks,
    weekday: formatWeekday(schedule.weekday),
  });
}

/**
 * Schedules `yards` for the route's mower and weekday, in their current order, from the route's
 * date. A null `intervalWeeks` keeps each yard's own interval, and is weekly where it has none.
 */
export function applyRouteSchedule(
  yards: Yard[],
  route: { mowerId: string; date: IsoDate; intervalWeeks: number | null },
): Yard[] {
  return yards.map((yard, index) => ({
    ...yard,
    schedule: {
      mowerId: route.mowerId,
      weekday: getWeekday(route.date),
      intervalWeeks: route.intervalWeeks ?? yard.schedule?.intervalWeeks ?? 1,
      firstDate: route.date,
      isPaused: false,
      sequence: index + 1,
    },
  }));
}

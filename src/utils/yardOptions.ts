import type { Job, Route, Yard } from '@typings/api';
import { compareDates } from '@utils/compare';
import { getWeekStart } from '@utils/dates';
import { getNextDueDate } from '@utils/schedules';
import { getUsualSequence } from '@utils/weekPlan';

/** In the order that the picker lists them. `due` includes yards missed earlier that week. */
const AVAILABILITIES = ['due', 'dueLater', 'unscheduled', 'planned', 'onOtherRoute'] as const;

export type YardOption = {
  yard: Yard;
  availability: (typeof AVAILABILITIES)[number];
  /** The due date, the date of `job`, or for an unscheduled yard its last mowed date. */
  date: string | null;
  /** The yard's job in that week, if it has one. */
  job: Job | null;
};

/** Lists the yards that can join the route of `mowerId` on `date`, those that are due first. */
export function getYardOptions(input: {
  yards: Yard[];
  weekRoutes: Route[];
  mowerId: string;
  date: string;
  excludedYardIds: string[];
}): YardOption[] {
  const { yards, weekRoutes, mowerId, date } = input;
  const excludedYardIds = new Set(input.excludedYardIds);
  const weekStart = getWeekStart(date);
  const otherJobs = weekRoutes
    .filter(route => route.mowerId !== mowerId || route.date !== date)
    .flatMap(route => route.jobs)
    .filter(job => job.status !== 'skipped');
  // Later entries win, so a job on `date` hides the yard's jobs on other days.
  const jobsByYardId = new Map(
    [...otherJobs, ...otherJobs.filter(job => job.date === date)].map(job => [job.yardId, job]),
  );

  const createOption = (yard: Yard): YardOption => {
    const job = jobsByYardId.get(yard.id);
    if (job) {
      return {
        yard,
        job,
        date: job.date,
        availability: job.date === date ? 'onOtherRoute' : 'planned',
      };
    }
    const dueDate = yard.schedule && getNextDueDate(yard.schedule, weekStart);
    return dueDate
      ? { yard, job: null, date: dueDate, availability: dueDate <= date ? 'due' : 'dueLater' }
      : { yard, job: null, date: yard.lastMowedDate, availability: 'unscheduled' };
  };
  const getMowerRank = ({ yard }: YardOption): number =>
    yard.schedule?.mowerId === mowerId ? 0 : 1;

  return yards
    .filter(yard => !yard.archived && !excludedYardIds.has(yard.id))
    .map(createOption)
    .sort(
      (a, b) =>
        AVAILABILITIES.indexOf(a.availability) - AVAILABILITIES.indexOf(b.availability) ||
        getMowerRank(a) - getMowerRank(b) ||
        compareDates(a.date ?? '', b.date ?? '') ||
        getUsualSequence(a.yard) - getUsualSequence(b.yard),
    );
}

import { useState } from 'react';

import { useRoutes } from '@hooks/useRoutes';
import { useRunningJob } from '@hooks/useRunningJob';
import { useSession } from '@hooks/useSession';
import { useToday } from '@hooks/useToday';
import type { Job, Route } from '@typings/api';
import { DAYS_PER_WEEK, shiftDate, type IsoDate } from '@utils/dates';
import { findNextJob } from '@utils/routeProgress';

type MowerDay = {
  query: ReturnType<typeof useRoutes>;
  date: IsoDate;
  isToday: boolean;
  jobs: Job[];
  /** The job in progress, of any date, or else today's first scheduled job. */
  currentJob: Job | undefined;
  upcomingRoutes: Route[];
  /** Null returns to today. */
  selectDate: (date: IsoDate | null) => void;
};

/** The signed-in user's own jobs for today, or for a selected day of the coming week. */
export function useMowerDay(): MowerDay {
  const { user } = useSession();
  const today = useToday();
  const query = useRoutes(today, shiftDate(today, DAYS_PER_WEEK));
  const runningJob = useRunningJob();
  const [selectedDate, selectDate] = useState<IsoDate | null>(null);

  const date = selectedDate !== null && selectedDate > today ? selectedDate : today;
  const isToday = date === today;
  const routes = (query.data ?? []).filter(
    route => route.mowerId === user.id && route.jobs.length > 0,
  );
  const jobs = routes.find(route => route.date === date)?.jobs ?? [];

  return {
    query,
    date,
    isToday,
    jobs,
    currentJob: isToday ? (runningJob ?? findNextJob(jobs)) : undefined,
    upcomingRoutes: routes.filter(route => route.date > today && route.date !== date),
    selectDate,
  };
}

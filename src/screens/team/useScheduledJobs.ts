import type { CachedData } from '@hooks/useCachedData';
import { useRoutes } from '@hooks/useRoutes';
import { useToday } from '@hooks/useToday';
import type { Job } from '@typings/api';
import { shiftDate } from '@utils/dates';

const LOOKAHEAD_DAYS = 30;

/** The unstarted jobs of a member, from today on. Overdue jobs are in Needs review. */
export function useScheduledJobs(mowerId: string): CachedData<Job[]> {
  const today = useToday();
  const routes = useRoutes(today, shiftDate(today, LOOKAHEAD_DAYS));
  const jobs = routes.data
    ?.filter(route => route.mowerId === mowerId)
    .flatMap(route => route.jobs)
    .filter(job => job.status === 'scheduled');
  return { ...routes, data: jobs };
}

import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi } from '@hooks/useApi';
import { useRoutes } from '@hooks/useRoutes';
import { useToday } from '@hooks/useToday';
import { fetchUnfinishedJobs, fetchYardJobs } from '@services/job.service';
import type { Job } from '@typings/api';
import { DAYS_PER_WEEK, shiftDate } from '@utils/dates';
import { listUnfinishedJobs } from '@utils/unfinishedJobs';

/** The yard's started, completed and skipped jobs, latest first. */
export function useYardHistory(yardId: string): UseInfiniteQueryResult<Job[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['jobs', 'history', yardId],
    queryFn: ({ pageParam }) => fetchYardJobs(api, { yardId, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data =>
      data.pages.flatMap(page => page.items).filter(job => job.status !== 'scheduled'),
  });
}

/** Offline, this knows only the dates that the phone keeps; the server checks the others on sync. */
export function useUnfinishedJobs(yardId: string): Job[] {
  const api = useApi();
  const today = useToday();
  const routes = useRoutes(shiftDate(today, -1), shiftDate(today, DAYS_PER_WEEK)).data ?? [];
  const { data: serverJobs = [] } = useQuery({
    queryKey: ['jobs', 'unfinished', yardId],
    queryFn: () => fetchUnfinishedJobs(api, yardId),
  });
  return listUnfinishedJobs(yardId, routes, serverJobs);
}

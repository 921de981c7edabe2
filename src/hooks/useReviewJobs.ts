import { useMemo } from 'react';

import { listReviewJobs } from '@services/sync/rules/views';
import { selectDisplayedData } from '@store/selectors';
import type { Job } from '@typings/api';

import { useCachedData } from './useCachedData';
import type { CachedData } from './useCachedData';
import { useAppSelector, useSyncEngine } from './useRuntime';
import { useToday } from './useToday';

/** Flagged unverified jobs, jobs with open issues, and overdue jobs. For admins only. */
export function useReviewJobs(): CachedData<Job[]> {
  const data = useAppSelector(selectDisplayedData);
  const today = useToday();
  const jobs = useMemo(() => listReviewJobs(data, today), [data, today]);
  return useCachedData(useSyncEngine().queries.reviewQuery, jobs);
}

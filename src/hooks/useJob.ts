import { useMemo } from 'react';

import { ApiError } from '@services/apiError';
import { findJob } from '@services/sync/rules/views';
import { selectDisplayedData } from '@store/selectors';
import type { JobDetail } from '@typings/api';

import { useCachedData } from './useCachedData';
import type { CachedData } from './useCachedData';
import { useAppSelector, useSyncEngine } from './useRuntime';

/** `events` is empty until the job's own request has succeeded once. */
export function useJob(jobId: string): CachedData<JobDetail> {
  const data = useAppSelector(selectDisplayedData);
  const detail = useMemo(() => {
    const job = findJob(data, jobId);
    return job && { ...job, events: data.jobEvents[jobId] ?? [] };
  }, [data, jobId]);
  const result = useCachedData(useSyncEngine().queries.getJobQuery(jobId), detail);

  // Events without their job mean that it was loaded, and has since been removed from its route.
  const isRemoved = result.isLoading && jobId in data.jobEvents;
  return isRemoved ? { ...result, isLoading: false, error: new ApiError('not_found') } : result;
}

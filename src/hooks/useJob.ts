import { useEffect, useMemo } from 'react';

import { findJob } from '@services/sync/rules/views';
import { selectDisplayedData } from '@store/selectors';
import type { JobDetail } from '@typings/api';

import { useCachedData } from './useCachedData';
import type { CachedData } from './useCachedData';
import { useLastValue } from './useLastValue';
import { useAppSelector, useSyncEngine } from './useRuntime';

/** `events` is empty until the job's own request has succeeded once. */
export function useJob(jobId: string): CachedData<JobDetail> {
  const data = useAppSelector(selectDisplayedData);
  const detail = useMemo(() => {
    const job = findJob(data, jobId);
    return job && { ...job, events: data.jobEvents[jobId] ?? [] };
  }, [data, jobId]);
  // A pull drops a job that the office has removed. The open screen keeps it, with any typed text,
  // until the job's own request returns it with `isRemoved`.
  const lastDetail = useLastValue(detail ?? null);
  const isDropped = detail === undefined && lastDetail?.id === jobId;
  const result = useCachedData(
    useSyncEngine().queries.getJobQuery(jobId),
    isDropped ? lastDetail : detail,
  );

  const { refetch } = result;
  useEffect(() => {
    if (isDropped) {
      void refetch();
    }
  }, [isDropped, refetch]);

  return result;
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useReviewJobs } from '@hooks/useReviewJobs';
import { useToday } from '@hooks/useToday';
import type { ScreenProps } from '@navigation/types';
import { sortReviewJobs } from '@utils/reviewReasons';

export type ReviewQueue = { index: number; jobCount: number; showNextJob: () => void };

/** Once `jobId` needs no more review, shows the job that took its index, or goes back. */
export function useReviewQueue(jobId: string): ReviewQueue {
  const navigation = useNavigation<ScreenProps<'JobReview'>['navigation']>();
  const isFocused = useIsFocused();
  const jobs = sortReviewJobs(useReviewJobs().data ?? [], useToday());
  const index = jobs.findIndex(job => job.id === jobId);
  const lastIndex = useRef<number | null>(null);

  function showJob(jobIndex: number): void {
    const job = jobs[jobIndex] ?? jobs[0];
    if (job) {
      navigation.setParams({ jobId: job.id });
    } else {
      navigation.goBack();
    }
  }

  useEffect(() => {
    if (index >= 0) {
      lastIndex.current = index;
    } else if (lastIndex.current !== null && isFocused) {
      showJob(lastIndex.current);
      lastIndex.current = null;
    }
  });

  return { index, jobCount: jobs.length, showNextJob: () => showJob(index + 1) };
}

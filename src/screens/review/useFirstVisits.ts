import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import { useYards } from '@hooks/useYards';
import type { Job } from '@typings/api';
import { applyVisitPins, listFirstVisits, type FirstVisit } from '@utils/firstVisits';

export function useFirstVisits(jobs: Job[] | undefined): FirstVisit[] {
  const { data: yards } = useYards();
  return useMemo(() => listFirstVisits(jobs ?? [], yards ?? []), [jobs, yards]);
}

/** Returns a function that saves the pins of `visits` and verifies their jobs. */
export function useVerifyFirstVisits(): (visits: FirstVisit[]) => Promise<void> {
  const { t } = useTranslation();
  const { verifyJobs } = useWrites();
  const showSnackbar = useSnackbar();
  return async visits => {
    const jobIds = visits.map(({ job }) => job.id);
    await verifyJobs(jobIds, applyVisitPins(visits));
    showSnackbar({ text: t('review.firstVisits.saved', { count: visits.length }) });
  };
}

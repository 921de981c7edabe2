import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SkipSheet } from '@components/jobs/SkipSheet';
import { MoveJobsSheet } from '@components/planning/MoveJobsSheet';
import { useSnackbar } from '@hooks/useSnackbar';
import { useToday } from '@hooks/useToday';
import type { Job } from '@typings/api';

export type OpenJobAction = { type: 'move'; jobs: Job[] } | { type: 'skip'; job: Job };

type OpenJobSheetProps = { action: OpenJobAction; onClose: () => void };

/** The sheet that moves or skips unfinished jobs. A move of overdue jobs defaults to today. */
export function OpenJobSheet({ action, onClose }: OpenJobSheetProps): JSX.Element {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const today = useToday();

  if (action.type === 'move') {
    const isOverdue = action.jobs.every(job => job.date < today);
    return (
      <MoveJobsSheet
        jobs={action.jobs}
        defaultDate={isOverdue ? today : undefined}
        onClose={onClose}
      />
    );
  }
  return (
    <SkipSheet
      job={action.job}
      onClose={onClose}
      onSkipped={() => {
        onClose();
        showSnackbar({ text: t('review.actions.skippedMessage', { name: action.job.yard.name }) });
      }}
    />
  );
}

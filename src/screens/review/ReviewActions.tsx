import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { Row } from '@components/layout/Stack';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import type { Job } from '@typings/api';

import { OpenJobSheet, type OpenJobAction } from './OpenJobSheet';
import { ShareProofButton } from './ShareProofButton';
import { useFirstVisits, useVerifyFirstVisits } from './useFirstVisits';

/** The footer of Job Review. Its main action follows the job's status. */
export function ReviewActions({ job }: { job: Job }): JSX.Element {
  const { t } = useTranslation();
  const { verifyJob, resetJob } = useWrites();
  const showSnackbar = useSnackbar();
  const [action, setAction] = useState<OpenJobAction | null>(null);
  const { name } = job.yard;
  // Verifying without the pin would leave the yard's next job flagged too.
  const firstVisits = useFirstVisits([job]);
  const shouldSetPin = firstVisits.some(({ yard }) => !yard.isPinConfirmed);
  const verifyFirstVisits = useVerifyFirstVisits();

  const verify = useAsyncAction(async () => {
    await verifyJob(job.id);
    showSnackbar({ text: t('review.actions.verifiedMessage', { name }) });
  });
  const verifyWithPin = useAsyncAction(() => verifyFirstVisits(firstVisits));
  const reset = useAsyncAction(async () => {
    await resetJob(job.id);
    showSnackbar({ text: t('review.actions.resetMessage', { name }) });
  });

  const isCompleted = job.status === 'completed';
  const isSkipped = job.status === 'skipped';
  const canVerify = job.verifiedAt === null && (isCompleted || (isSkipped && job.flagged));

  return (
    <Row gap="sm" isWrapping>
      {isSkipped && (
        <Button
          grow={1}
          variant="secondary"
          icon={RotateCcw}
          label={t('review.actions.reset')}
          onPress={reset.run}
        />
      )}
      {canVerify && (
        <Button
          grow={1}
          icon={BadgeCheck}
          label={
            shouldSetPin
              ? t('review.firstVisits.confirm', { count: 1 })
              : t('review.actions.verify')
          }
          onPress={shouldSetPin ? verifyWithPin.run : verify.run}
        />
      )}
      {isCompleted && !canVerify && <ShareProofButton job={job} />}
      {!isCompleted && !isSkipped && (
        <Button
          grow={1}
          variant="secondary"
          label={t('review.actions.skip')}
          onPress={() => setAction({ type: 'skip', job })}
        />
      )}
      {job.status === 'scheduled' && (
        <Button
          grow={2}
          icon={CalendarClock}
          label={t('review.actions.move')}
          onPress={() => setAction({ type: 'move', jobs: [job] })}
        />
      )}
      {action && <OpenJobSheet action={action} onClose={() => setAction(null)} />}
    </Row>
  );
}

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/feedback/Callout';
import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import type { Job } from '@typings/api';
import { describeFlag } from '@utils/flagDescriptions';
import { hasReviewReason } from '@utils/reviewReasons';
import { translateSkipReason } from '@utils/skipReasons';

/** What an admin should know first: the job's state, and each reason for its flag. */
export function StatusCallouts({ job }: { job: Job }): JSX.Element {
  const { t } = useTranslation();
  const { formatMeters, formatDateTime } = useFormatters();
  return (
    <>
      {job.status !== 'completed' && <IncompleteCallout job={job} />}
      {job.verifiedAt && (
        <Callout
          icon={BadgeCheck}
          tone="success"
          title={t('review.status.verified', { time: formatDateTime(job.verifiedAt) })}
        />
      )}
      {job.flagReasons.map(reason => (
        <Callout
          key={reason}
          icon={Flag}
          tone={job.verifiedAt || reason === 'pin_unconfirmed' ? 'neutral' : 'danger'}
          {...describeFlag(job, reason, { t, formatMeters })}
        />
      ))}
    </>
  );
}

function IncompleteCallout({ job }: { job: Job }): JSX.Element {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const isOverdue = hasReviewReason(job, 'overdue', useToday());
  const date = formatDate(job.date, 'long');

  if (job.isRemoved) {
    return <Callout icon={CalendarX} tone="neutral" title={t('review.status.removed', { date })} />;
  }
  if (job.status === 'skipped') {
    return (
      <Callout
        icon={SkipForward}
        tone="neutral"
        title={t('common.jobStatus.skipped')}
        message={translateSkipReason(job.skipReason, t)}
      />
    );
  }
  if (job.startedAt) {
    return (
      <Callout
        icon={Timer}
        tone="accent"
        title={t(isOverdue ? 'review.status.neverFinished' : 'review.status.inProgress')}
        message={t('review.status.startedAt', { time: formatDateTime(job.startedAt) })}
      />
    );
  }
  return (
    <Callout
      icon={Clock}
      tone={isOverdue ? 'accent' : 'primary'}
      title={t(isOverdue ? 'review.status.overdue' : 'review.status.scheduled')}
      message={t('review.status.plannedFor', { date, sequence: job.sequence })}
    />
  );
}

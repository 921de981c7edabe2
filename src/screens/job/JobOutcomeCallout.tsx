import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/feedback/Callout';
import { useFormatters } from '@hooks/useFormatters';
import type { Job } from '@typings/api';
import { getMinutesBetween } from '@utils/dates';
import { translateSkipReason } from '@utils/skipReasons';

export function JobOutcomeCallout({ job }: { job: Job }): JSX.Element | null {
  const { t } = useTranslation();
  const { formatMinutes, formatTime } = useFormatters();

  if (job.status === 'completed' && job.completedAt) {
    const duration = formatMinutes(getMinutesBetween(job.startedAt, job.completedAt));
    return (
      <Callout
        icon={CircleCheck}
        tone="success"
        title={t('job.outcome.completedTitle', { time: formatTime(job.completedAt) })}
        message={t('job.outcome.completedMessage', { duration })}
      />
    );
  }
  if (job.status === 'skipped') {
    return (
      <Callout
        icon={SkipForward}
        tone="neutral"
        title={t('job.outcome.skippedTitle')}
        message={translateSkipReason(job.skipReason, t)}
      />
    );
  }
  if (job.isRemoved) {
    return (
      <Callout
        icon={CalendarX}
        tone="accent"
        title={t('job.removed.title')}
        message={t('job.removed.message')}
      />
    );
  }
  return null;
}

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { JobTimeline } from '@components/jobs/JobTimeline';
import { useFormatters } from '@hooks/useFormatters';
import type { JobDetail } from '@typings/api';
import { joinDetails } from '@utils/format';
import { listJobHistory } from '@utils/jobHistory';
import { translateSkipReason } from '@utils/skipReasons';

const EVENT_ICONS = {
  scheduled: Calendar,
  started: Play,
  completed: Check,
  skipped: SkipForward,
  reset: RotateCcw,
  verified: BadgeCheck,
  removed: CalendarX,
  restored: CalendarCheck,
};

export function JobHistory({ job }: { job: JobDetail }): JSX.Element | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const entries = listJobHistory(job).map(({ type, occurredAt, actorName, skipReason }, index) => ({
    key: String(index),
    icon: EVENT_ICONS[type],
    title: t(`review.events.${type}`),
    detail: joinDetails(actorName, translateSkipReason(skipReason, t)),
    time: formatDateTime(occurredAt),
  }));

  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('review.timeline')} />
      <JobTimeline entries={entries} />
    </>
  );
}

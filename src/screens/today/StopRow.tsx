import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusTag } from '@components/jobs/JobStatusTag';
import { StopNumber } from '@components/jobs/StopNumber';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import type { Job } from '@typings/api';
import { getMinutesBetween } from '@utils/dates';
import { getDistinctYardName, getStreetLine, joinDetails } from '@utils/format';
import { translateSkipReason } from '@utils/skipReasons';

type StopRowProps = { job: Job; isCurrent: boolean; onOpenJob: (jobId: string) => void };

export const StopRow = memo(function StopRowView({
  job,
  isCurrent,
  onOpenJob,
}: StopRowProps): JSX.Element {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const minutes = getMinutesBetween(job.startedAt, job.completedAt);
  const openVariant = isCurrent ? 'current' : 'regular';
  return (
    <ListItem
      testID="stop-row"
      title={getStreetLine(job.yard.address)}
      subtitle={
        job.status === 'skipped' && job.skipReason
          ? translateSkipReason(job.skipReason, t)
          : joinDetails(getDistinctYardName(job.yard), minutes !== null && formatMinutes(minutes))
      }
      leading={
        <StopNumber
          sequence={job.sequence}
          variant={job.status === 'completed' ? 'completed' : openVariant}
        />
      }
      tag={<JobStatusTag status={isCurrent && job.status === 'scheduled' ? 'next' : job.status} />}
      isHighlighted={isCurrent}
      onPress={() => onOpenJob(job.id)}
    />
  );
});

import { memo, type JSX } from 'react';

import { StopNumber } from '@components/jobs/StopNumber';
import { ListItem } from '@components/lists/ListItem';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';

type JobOptionRowProps = { job: Job; isSelected: boolean; onToggle: (jobId: string) => void };

export const JobOptionRow = memo(function JobOptionRowView({
  job,
  isSelected,
  onToggle,
}: JobOptionRowProps): JSX.Element {
  return (
    <ListItem
      leading={<StopNumber sequence={job.sequence} />}
      title={job.yard.name}
      subtitle={getStreetLine(job.yard.address)}
      selection={{ role: 'checkbox', isSelected }}
      onPress={() => onToggle(job.id)}
    />
  );
});

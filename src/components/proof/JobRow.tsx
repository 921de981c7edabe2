import type { JSX } from 'react';

import { JobStatusTag } from '@components/jobs/JobStatusTag';
import { ListItem } from '@components/lists/ListItem';
import { getDisplayStatus, type JobOutcome } from '@utils/jobStatus';

import { PhotoThumbnail } from './PhotoThumbnail';

type JobRowProps = {
  title: string;
  subtitle: string;
  job: JobOutcome;
  photoId: string | null;
  onPress: () => void;
};

/** A job in a history or report. */
export function JobRow({ title, subtitle, job, photoId, onPress }: JobRowProps): JSX.Element {
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      leading={<PhotoThumbnail photoId={photoId} />}
      tag={<JobStatusTag status={getDisplayStatus(job)} />}
      onPress={onPress}
    />
  );
}

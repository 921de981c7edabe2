import type { JSX } from 'react';

import { JobStatusTag, type DisplayStatus } from '@components/jobs/JobStatusTag';
import { ListItem } from '@components/lists/ListItem';
import type { Job } from '@typings/api';

import { PhotoThumbnail } from './PhotoThumbnail';

type JobOutcome = Pick<Job, 'status' | 'flagged' | 'verifiedAt'>;

type JobRowProps = {
  title: string;
  subtitle: string;
  job: JobOutcome;
  photoId: string | null;
  onPress: () => void;
};

export function getDisplayStatus(job: JobOutcome): DisplayStatus {
  if (job.verifiedAt) {
    return 'verified';
  }
  return job.flagged ? 'flagged' : job.status;
}

/** A job in a history or report. */
export function JobRow({ title, subtitle, job, photoId, onPress }: JobRowProps): JSX.Element {
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      leading={<PhotoThumbnail photoId={photoId} />}
      trailing={<JobStatusTag status={getDisplayStatus(job)} />}
      onPress={onPress}
    />
  );
}

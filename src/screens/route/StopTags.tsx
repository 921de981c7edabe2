import type { JSX } from 'react';

import { IssueTag } from '@components/jobs/IssueTag';
import { JobStatusTag } from '@components/jobs/JobStatusTag';
import { Row } from '@components/layout/Stack';
import type { Job } from '@typings/api';
import { listOpenIssues } from '@utils/reviewReasons';

/** Renders nothing for a scheduled job without open issues. */
export function StopTags({ job }: { job: Job }): JSX.Element | null {
  const openIssues = listOpenIssues(job);
  if (job.status === 'scheduled' && openIssues.length === 0) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping>
      {job.status !== 'scheduled' && <JobStatusTag status={job.status} />}
      {job.flagged && <JobStatusTag status={job.verifiedAt ? 'verified' : 'flagged'} />}
      {openIssues.map(({ id, type }) => (
        <IssueTag key={id} type={type} />
      ))}
    </Row>
  );
}

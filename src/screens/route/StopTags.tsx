import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@components/common/StatusTag';
import { ISSUE_ICONS } from '@components/jobs/issueIcons';
import { JobStatusTag } from '@components/jobs/JobStatusTag';
import { Row } from '@components/layout/Stack';
import type { Job } from '@typings/api';
import { listOpenIssues } from '@utils/reviewReasons';

/** Renders nothing for a scheduled job without open issues. */
export function StopTags({ job }: { job: Job }): JSX.Element | null {
  const { t } = useTranslation();
  const openIssues = listOpenIssues(job);
  if (job.status === 'scheduled' && openIssues.length === 0) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping>
      {job.status !== 'scheduled' && <JobStatusTag status={job.status} />}
      {job.flagged && <JobStatusTag status={job.verifiedAt ? 'verified' : 'flagged'} />}
      {openIssues.map(({ id, type }) => (
        <StatusTag
          key={id}
          icon={ISSUE_ICONS[type]}
          tone="accent"
          label={t(`common.issueType.${type}`)}
        />
      ))}
    </Row>
  );
}

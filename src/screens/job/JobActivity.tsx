import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { ISSUE_ICONS } from '@components/jobs/issueIcons';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import type { Job } from '@typings/api';
import { joinDetails } from '@utils/format';

export function JobActivity({ job: { issues, notes } }: { job: Job }): JSX.Element | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const entryCount = issues.length + notes.length;
  if (entryCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('job.activity')} count={entryCount} />
      <ListGroup>
        {issues.map(issue => (
          <ListItem
            key={issue.id}
            icon={ISSUE_ICONS[issue.type]}
            tone="accent"
            title={joinDetails(
              t(`common.issueType.${issue.type}`),
              issue.status === 'resolved' ? t('job.issue.resolved') : formatTime(issue.createdAt),
            )}
            subtitle={issue.text}
          />
        ))}
        {notes.map(note => (
          <ListItem
            key={note.id}
            icon={StickyNote}
            title={joinDetails(t('job.note.label'), formatTime(note.createdAt))}
            subtitle={note.text}
          />
        ))}
      </ListGroup>
    </>
  );
}

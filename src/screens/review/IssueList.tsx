import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { StatusTag } from '@components/common/StatusTag';
import { ISSUE_ICONS } from '@components/jobs/issueIcons';
import { Grid } from '@components/layout/Grid';
import { Column } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { PhotoTile } from '@components/proof/PhotoTile';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { usePhotoViewer } from '@hooks/usePhotoViewer';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import type { Issue, Job } from '@typings/api';

export function IssueList({ job }: { job: Job }): JSX.Element {
  return (
    <>
      {job.issues.map(issue => (
        <IssueCard key={issue.id} job={job} issue={issue} />
      ))}
    </>
  );
}

function IssueCard({ job, issue }: { job: Job; issue: Issue }): JSX.Element {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { resolveIssue } = useWrites();
  const showSnackbar = useSnackbar();
  const openPhoto = usePhotoViewer(job);
  const photo = job.photos.find(({ id }) => id === issue.photoId);
  const isOpen = issue.status === 'open';

  const resolve = useAsyncAction(async () => {
    await resolveIssue(job.id, issue.id);
    showSnackbar({ text: t('review.issues.resolvedMessage', { name: job.yard.name }) });
  });

  const hasDetails = photo !== undefined || issue.text !== '';

  return (
    <ListGroup>
      <ListItem
        icon={ISSUE_ICONS[issue.type]}
        tone={isOpen ? 'accent' : 'neutral'}
        title={t(`common.issueType.${issue.type}`)}
        subtitle={formatDateTime(issue.createdAt)}
        tag={
          <StatusTag
            icon={isOpen ? TriangleAlert : Check}
            tone={isOpen ? 'accent' : 'success'}
            label={t(`review.issues.${issue.status}`)}
          />
        }
      />
      {(hasDetails || isOpen) && (
        <Column padding="card">
          {issue.text !== '' && <AppText>{issue.text}</AppText>}
          {photo && (
            <Grid>
              <PhotoTile photo={photo} onPress={() => openPhoto(photo.id)} />
            </Grid>
          )}
          {isOpen && (
            <Button
              variant="secondary"
              size="compact"
              icon={Check}
              label={t('review.issues.resolve')}
              onPress={resolve.run}
            />
          )}
        </Column>
      )}
    </ListGroup>
  );
}

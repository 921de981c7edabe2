import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { IconTile } from '@components/common/IconTile';
import { StatusTag } from '@components/common/StatusTag';
import { ISSUE_ICONS } from '@components/jobs/issueIcons';
import { Column, Row } from '@components/layout/Stack';
import { PhotoTile } from '@components/proof/PhotoTile';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import type { Issue, Job } from '@typings/api';

import { usePhotoViewer } from './usePhotoViewer';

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

  return (
    <Card>
      <Column>
        <Row>
          <IconTile icon={ISSUE_ICONS[issue.type]} tone={isOpen ? 'accent' : 'neutral'} />
          <Column gap="xxs" isFlexible>
            <AppText variant="row">{t(`common.issueType.${issue.type}`)}</AppText>
            <AppText variant="meta" color="textSecondary">
              {formatDateTime(issue.createdAt)}
            </AppText>
          </Column>
          <StatusTag
            icon={isOpen ? TriangleAlert : Check}
            tone={isOpen ? 'accent' : 'success'}
            label={t(`review.issues.${issue.status}`)}
          />
        </Row>
        {(photo || issue.text !== '') && (
          <Row align="flex-start">
            {photo && (
              <Column isFlexible>
                <PhotoTile photo={photo} onPress={() => openPhoto(photo.id)} />
              </Column>
            )}
            <Column isFlexible>
              <AppText>{issue.text}</AppText>
            </Column>
          </Row>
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
    </Card>
  );
}

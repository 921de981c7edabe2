import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/buttons/Button';
import { StatusTag } from '@components/common/StatusTag';
import { IssueTag } from '@components/jobs/IssueTag';
import { Row } from '@components/layout/Stack';
import { ListItem } from '@components/lists/ListItem';
import { PhotoThumbnail } from '@components/proof/PhotoThumbnail';
import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import { spacing } from '@theme/metrics';
import type { Job } from '@typings/api';
import { getLatestPhotoId } from '@utils/comparedPhotos';
import { capitalizeText, getFirstName, joinDetails } from '@utils/format';
import { hasReviewReason, listOpenIssues } from '@utils/reviewReasons';

import type { OpenJobAction } from './OpenJobSheet';

type ReviewJobRowProps = {
  job: Job;
  onPress: () => void;
  onAction: (action: OpenJobAction) => void;
};

export function ReviewJobRow({ job, onPress, onAction }: ReviewJobRowProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isOverdue = hasReviewReason(job, 'overdue', today);
  const flagReasons = hasReviewReason(job, 'flagged', today) ? job.flagReasons : [];
  const isScheduled = job.status === 'scheduled';
  const { name } = job.yard;

  return (
    <>
      <ListItem
        title={name}
        subtitle={joinDetails(capitalizeText(formatDate(job.date)), getFirstName(job.mowerName))}
        leading={<PhotoThumbnail photoId={getLatestPhotoId(job.photos)} />}
        onPress={onPress}
      >
        <Row gap="xs" isWrapping>
          {listOpenIssues(job).map(({ id, type }) => (
            <IssueTag key={id} type={type} />
          ))}
          {flagReasons.map(reason => (
            <StatusTag
              key={reason}
              icon={Flag}
              tone={reason === 'pin_unconfirmed' ? 'neutral' : 'danger'}
              label={t(`review.flags.${reason}.tag`)}
            />
          ))}
          {isOverdue && (
            <StatusTag
              icon={Clock}
              tone="neutral"
              label={t(isScheduled ? 'review.status.overdue' : 'review.status.neverFinished')}
            />
          )}
        </Row>
      </ListItem>
      {isOverdue && (
        <View style={styles.actions}>
          <Button
            grow={1}
            size="compact"
            variant="secondary"
            icon={SkipForward}
            label={t('review.actions.skip')}
            accessibilityLabel={t('review.list.skipJob', { name })}
            onPress={() => onAction({ type: 'skip', job })}
          />
          {isScheduled && (
            <Button
              grow={1}
              size="compact"
              variant="secondary"
              icon={CalendarClock}
              label={t('review.actions.move')}
              accessibilityLabel={t('review.list.moveJob', { name })}
              onPress={() => onAction({ type: 'move', jobs: [job] })}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.card,
  },
});

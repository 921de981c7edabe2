import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { SummaryCard } from '@components/common/SummaryCard';
import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { CardList } from '@components/lists/CardList';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useReviewJobs } from '@hooks/useReviewJobs';
import { useToday } from '@hooks/useToday';
import type { ScreenProps } from '@navigation/types';
import type { Job } from '@typings/api';
import {
  hasReviewReason,
  REVIEW_REASONS,
  sortReviewJobs,
  type ReviewReason,
} from '@utils/reviewReasons';

import { FirstVisitsSheet } from './FirstVisitsSheet';
import { OpenJobSheet, type OpenJobAction } from './OpenJobSheet';
import { ReviewJobRow } from './ReviewJobRow';
import { useFirstVisits } from './useFirstVisits';

const SKELETON = (
  <>
    <Skeleton height={72} />
    <ListSkeleton />
  </>
);

export function NeedsReviewScreen({ navigation }: ScreenProps<'NeedsReview'>): JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const query = useReviewJobs();
  const [action, setAction] = useState<OpenJobAction | null>(null);
  const [isVerifyingVisits, setIsVerifyingVisits] = useState(false);
  const firstVisits = useFirstVisits(query.data);

  const jobs = sortReviewJobs(query.data ?? [], today);
  const filterJobs = (reason: ReviewReason): Job[] =>
    jobs.filter(job => hasReviewReason(job, reason, today));
  const movableJobs = filterJobs('overdue').filter(job => job.status === 'scheduled');
  const figures = REVIEW_REASONS.map(reason => ({
    value: String(filterJobs(reason).length),
    label: t(`review.list.reasons.${reason}`),
    isAlert: reason === 'flagged' && filterJobs(reason).length > 0,
  }));
  const hasJobs = jobs.length > 0;

  return (
    <Screen
      isScrollable={!hasJobs}
      onRefresh={query.refetch}
      header={
        <>
          <ScreenHeader
            title={t('review.list.title')}
            subtitle={hasJobs ? t('review.list.subtitle', { count: jobs.length }) : undefined}
          />
          <SyncBanner />
        </>
      }
      footer={
        movableJobs.length > 1 && (
          <Button
            icon={CalendarClock}
            label={t('review.list.moveAll', { count: movableJobs.length })}
            onPress={() => setAction({ type: 'move', jobs: movableJobs })}
          />
        )
      }
    >
      {hasJobs ? (
        <CardList
          items={jobs}
          getKey={job => job.id}
          onRefresh={query.refetch}
          header={
            <>
              <QueryContent query={query}>{() => <SummaryCard figures={figures} />}</QueryContent>
              {firstVisits.length > 0 && (
                <ListGroup>
                  <ListItem
                    isHighlighted
                    icon={MapPinCheck}
                    tone="accent"
                    title={t('review.firstVisits.title', { count: firstVisits.length })}
                    subtitle={t('review.firstVisits.hint')}
                    onPress={() => setIsVerifyingVisits(true)}
                  />
                </ListGroup>
              )}
            </>
          }
          renderItem={job => (
            <ReviewJobRow
              job={job}
              onAction={setAction}
              onPress={() =>
                navigation.navigate('JobReview', { jobId: job.id, isReviewQueue: true })
              }
            />
          )}
        />
      ) : (
        <QueryContent query={query} skeleton={SKELETON}>
          {() => (
            <EmptyState
              icon={CircleCheckBig}
              tone="success"
              title={t('review.list.emptyTitle')}
              message={t('review.list.emptyMessage')}
            />
          )}
        </QueryContent>
      )}
      {action && <OpenJobSheet action={action} onClose={() => setAction(null)} />}
      {isVerifyingVisits && (
        <FirstVisitsSheet visits={firstVisits} onClose={() => setIsVerifyingVisits(false)} />
      )}
    </Screen>
  );
}

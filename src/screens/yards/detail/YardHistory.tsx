import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { ErrorState } from '@components/feedback/ErrorState';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton } from '@components/feedback/Skeleton';
import { CardList } from '@components/lists/CardList';
import { JobRow } from '@components/proof/JobRow';
import { useFormatters } from '@hooks/useFormatters';
import type { Job } from '@typings/api';
import { selectComparedPhotos } from '@utils/comparedPhotos';
import { getMinutesBetween } from '@utils/dates';
import { getFirstName, joinDetails } from '@utils/format';

import { useYardHistory } from './useYardJobs';

type YardHistoryProps = {
  yardId: string;
  /** Scrolls above the history. */
  children: ReactNode;
};

export function YardHistory({ yardId, children }: YardHistoryProps): JSX.Element {
  const { t } = useTranslation();
  const history = useYardHistory(yardId);

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetching && !history.isError) {
      history.fetchNextPage();
    }
  }

  const footer = history.isFetchNextPageError ? (
    <ErrorState isCompact error={history.error} onRetry={() => history.fetchNextPage()} />
  ) : (
    history.hasNextPage && <ListSkeleton rowCount={1} />
  );

  return (
    <CardList
      items={history.data ?? []}
      getKey={job => job.id}
      renderItem={job => <HistoryRow job={job} />}
      header={
        <>
          {children}
          <SectionHeading title={t('yards.history.heading')} />
        </>
      }
      footer={footer}
      onRefresh={history.refetch}
      onEndReached={loadNextPage}
      emptyState={
        <QueryContent isCompact query={history} skeleton={<ListSkeleton rowCount={3} />}>
          {() => (
            <EmptyState
              isCompact
              icon={Images}
              title={t('yards.history.emptyTitle')}
              message={t('yards.history.emptyMessage')}
            />
          )}
        </QueryContent>
      }
    />
  );
}

function HistoryRow({ job }: { job: Job }): JSX.Element {
  const navigation = useNavigation();
  const { formatDate, formatMinutes } = useFormatters();
  const minutes = getMinutesBetween(job.startedAt, job.completedAt);
  const { before, after } = selectComparedPhotos(job.photos);

  return (
    <JobRow
      job={job}
      title={formatDate(job.date, 'withYear')}
      subtitle={joinDetails(
        getFirstName(job.mowerName),
        minutes !== null && formatMinutes(minutes),
      )}
      photoId={(after ?? before)?.id ?? null}
      onPress={() => navigation.navigate('JobReview', { jobId: job.id })}
    />
  );
}

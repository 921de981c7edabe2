import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/common/Card';
import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { RefreshErrorStrip } from '@components/feedback/RefreshErrorStrip';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { CardList } from '@components/lists/CardList';
import { JobRow } from '@components/proof/JobRow';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useFormatters } from '@hooks/useFormatters';
import type { Report, ReportRow } from '@services/report.service';
import { capitalizeText, getFirstName, joinDetails } from '@utils/format';

import { CompletionChart } from './CompletionChart';
import { ExportActions } from './ExportActions';
import { ReportFilters } from './ReportFilters';
import { TotalsGrid } from './TotalsGrid';
import { useReport } from './useReport';
import { useReportFilter } from './useReportFilter';

const SKELETON = (
  <>
    <TotalsGrid />
    <Skeleton height={180} />
    <ListSkeleton rowCount={3} />
  </>
);

export function ReportsScreen(): JSX.Element {
  const { t } = useTranslation();
  const filterState = useReportFilter();
  const { filter, description } = filterState;
  const query = useReport(filter);
  const {
    data: report,
    refetch,
    fetchNextPage,
    hasNextPage,
    isFetching,
    isFetchNextPageError,
  } = query;
  const nextPageFooter = isFetchNextPageError ? (
    <RefreshErrorStrip onRetry={fetchNextPage} />
  ) : (
    <ListSkeleton rowCount={1} />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('common.tabs.reports')} subtitle={description} />
          <SyncBanner />
        </>
      }
      footer={
        <ExportActions
          filter={filter}
          description={description}
          jobCount={report?.totals.jobCount}
        />
      }
    >
      <CardList
        items={report?.items ?? []}
        getKey={row => row.jobId}
        renderItem={row => <ReportJobRow row={row} />}
        onRefresh={refetch}
        onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
        header={
          <>
            <ReportFilters {...filterState} />
            <QueryContent isCompact query={query} skeleton={SKELETON}>
              {loadedReport => <ReportSummary report={loadedReport} />}
            </QueryContent>
          </>
        }
        footer={hasNextPage && nextPageFooter}
      />
    </Screen>
  );
}

function ReportSummary({ report: { totals, days } }: { report: Report }): JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  if (totals.jobCount === 0) {
    return (
      <Card>
        <EmptyState
          icon={CalendarSearch}
          isCompact
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <TotalsGrid totals={totals} />
      {totals.completedCount > 0 && days.length > 1 && <CompletionChart days={days} />}
      <SectionHeading title={t('reports.jobs')} count={formatCount(totals.jobCount)} />
    </>
  );
}

function ReportJobRow({ row }: { row: ReportRow }): JSX.Element {
  const navigation = useNavigation();
  const { formatDate, formatMinutes } = useFormatters();
  return (
    <JobRow
      job={row}
      title={row.yardName}
      subtitle={joinDetails(
        capitalizeText(formatDate(row.date, 'short')),
        getFirstName(row.mowerName),
        row.minutes !== null && formatMinutes(row.minutes),
      )}
      photoId={row.afterPhotoId ?? row.beforePhotoId}
      onPress={() => navigation.navigate('JobReview', { jobId: row.jobId })}
    />
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Sun from 'lucide-react-native/icons/sun';
import { useCallback, useEffect, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { ViewToggle } from '@components/buttons/ViewToggle';
import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { BackButton } from '@components/headers/BackButton';
import { GradientHeader } from '@components/headers/GradientHeader';
import { RouteProgressBar } from '@components/jobs/RouteProgressBar';
import { Screen } from '@components/layout/Screen';
import { ListGroup } from '@components/lists/ListGroup';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useDevice } from '@hooks/useDevice';
import { useFormatters } from '@hooks/useFormatters';
import { countJobs } from '@utils/routeProgress';

import { CurrentJobCard } from './CurrentJobCard';
import { RouteMap } from './RouteMap';
import { RouteSummary } from './RouteSummary';
import { StopRow } from './StopRow';
import { UpcomingRoutes } from './UpcomingRoutes';
import { useMowerDay } from './useMowerDay';

/** A mower's home tab. An admin who has a route opens it as the `MyRoute` screen. */
export function TodayScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPushed = useRoute().name === 'MyRoute';
  const { formatDate } = useFormatters();
  const { MapView, permissions } = useDevice();
  const { query, date, isToday, jobs, currentJob, upcomingRoutes, selectDate } = useMowerDay();
  const [view, setView] = useState<'list' | 'map'>('list');

  useEffect(() => {
    void permissions.requestNotifications();
  }, [permissions]);

  const counts = countJobs(jobs);
  const hasJobs = jobs.length > 0;
  const isMapShown = view === 'map' && hasJobs;
  const openJob = useCallback(
    (jobId: string) => navigation.navigate('Job', { jobId }),
    [navigation],
  );
  const progressTitle = isToday
    ? t('common.progress', { done: counts.completed, total: counts.total })
    : t('today.stopCount', { count: counts.total });

  const header = (
    <>
      <GradientHeader
        eyebrow={formatDate(date, 'long')}
        title={hasJobs ? progressTitle : t('today.title')}
        leading={isPushed && <BackButton />}
        actions={
          hasJobs &&
          MapView && (
            <ViewToggle
              value={view}
              onChange={setView}
              options={[
                { value: 'list', label: t('today.list'), icon: List },
                { value: 'map', label: t('today.map'), icon: MapIcon },
              ]}
            />
          )
        }
      >
        {isToday && (hasJobs || query.isLoading) && <RouteProgressBar counts={counts} isOnDark />}
      </GradientHeader>
      <SyncBanner />
    </>
  );

  return (
    <Screen
      // Scrolls back to the top for another day, or when the next job changes.
      key={`${date} ${currentJob?.id}`}
      header={header}
      isScrollable={!isMapShown}
      onRefresh={query.refetch}
      footer={
        !isToday && <Button label={t('today.backToToday')} onPress={() => selectDate(null)} />
      }
    >
      {isMapShown ? (
        <RouteMap
          onShowList={() => setView('list')}
          jobs={jobs}
          currentJob={currentJob}
          onOpenJob={openJob}
        />
      ) : (
        <QueryContent
          query={query}
          skeleton={
            <>
              <Skeleton height={172} />
              <Skeleton height={20} width={96} />
              <ListSkeleton />
            </>
          }
        >
          {() => (
            <>
              {currentJob && <CurrentJobCard job={currentJob} jobs={jobs} onOpenJob={openJob} />}
              {hasJobs && counts.remaining === 0 && <RouteSummary jobs={jobs} />}
              {hasJobs ? (
                <>
                  <SectionHeading title={t('today.route')} count={jobs.length} />
                  <ListGroup>
                    {jobs.map(job => (
                      <StopRow
                        key={job.id}
                        job={job}
                        isCurrent={job.id === currentJob?.id}
                        onOpenJob={openJob}
                      />
                    ))}
                  </ListGroup>
                </>
              ) : (
                <EmptyState
                  icon={Sun}
                  title={t(isToday ? 'today.empty.title' : 'today.empty.otherDayTitle')}
                  message={t('today.empty.message')}
                />
              )}
              <UpcomingRoutes routes={upcomingRoutes} onSelectDate={selectDate} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}

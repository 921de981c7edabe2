import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { AppText } from '@components/common/AppText';
import { QueryContent } from '@components/feedback/QueryContent';
import { Skeleton } from '@components/feedback/Skeleton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { Column, Row } from '@components/layout/Stack';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import { useUndoableRouteChanges } from '@hooks/useUndoableRouteChanges';
import type { ScreenProps } from '@navigation/types';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart, shiftDate } from '@utils/dates';
import { getWeekRange, countAddedStops, getPlanChanges } from '@utils/weekPlan';

import { PlanPreview } from './PlanPreview';
import { useWeekPlan } from './useWeekPlan';

const SKELETON = (
  <>
    <Skeleton height={76} />
    <Skeleton height={138} />
    <Skeleton height={138} />
  </>
);

export function PlanWeekScreen({ navigation, route }: ScreenProps<'PlanWeek'>): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const saveWithUndo = useUndoableRouteChanges();
  const today = useToday();
  const [weekStart, setWeekStart] = useState(
    getWeekStart(route.params.date < today ? today : route.params.date),
  );
  const planQuery = useWeekPlan(weekStart);
  const routes = planQuery.data?.routes ?? [];
  const weekOffset = countDaysBetween(getWeekStart(today), weekStart) / DAYS_PER_WEEK;
  const weekNames = [t('plan.week.thisWeek'), t('plan.week.nextWeek')];

  const confirm = useAsyncAction(async () => {
    await saveWithUndo({
      ...getPlanChanges(routes),
      message: t('plan.week.planned', { count: countAddedStops(routes) }),
    });
    const firstDate = weekOffset > 0 ? routes[0]?.date : undefined;
    navigation.popTo('AdminTabs', { screen: 'AdminHome', params: { date: firstDate } });
  });

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('plan.week.title')} subtitle={t('plan.week.subtitle')} />
          <SyncBanner />
        </>
      }
      onRefresh={planQuery.refetch}
      footer={
        routes.length > 0 && (
          <Button
            icon={CalendarCheck}
            label={t('plan.week.confirm', { count: countAddedStops(routes) })}
            isBusy={confirm.isRunning}
            onPress={confirm.run}
          />
        )
      }
    >
      <Row gap="sm">
        <IconButton
          variant="tinted"
          icon={ChevronLeft}
          label={t('plan.week.showPrevious')}
          isDisabled={weekOffset <= 0}
          onPress={() => setWeekStart(shiftDate(weekStart, -DAYS_PER_WEEK))}
        />
        <Column gap="none" isFlexible>
          <AppText role="heading" aria-live="polite" variant="header" align="center">
            {`${formatDate(weekStart, 'short')} – ${formatDate(getWeekRange(weekStart).to, 'short')}`}
          </AppText>
          <AppText variant="meta" color="textSecondary" align="center">
            {weekNames[weekOffset] ?? t('plan.week.inWeeks', { weekCount: weekOffset })}
          </AppText>
        </Column>
        <IconButton
          variant="tinted"
          icon={ChevronRight}
          label={t('plan.week.showNext')}
          onPress={() => setWeekStart(shiftDate(weekStart, DAYS_PER_WEEK))}
        />
      </Row>
      <QueryContent query={planQuery} skeleton={SKELETON}>
        {plan => <PlanPreview key={weekStart} plan={plan} weekStart={weekStart} />}
      </QueryContent>
    </Screen>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@components/layout/Screen';
import { MoveJobsSheet } from '@components/planning/MoveJobsSheet';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useRoutes } from '@hooks/useRoutes';
import { useSyncEngine } from '@hooks/useRuntime';
import { useToday } from '@hooks/useToday';
import type { AdminTabParamList } from '@navigation/types';
import { shiftDate, type IsoDate } from '@utils/dates';

import { DayHeader } from './DayHeader';
import { DayRoutes } from './DayRoutes';
import { MyRouteCard } from './MyRouteCard';
import { NewRouteSheet } from './NewRouteSheet';
import { ReviewBanner } from './ReviewBanner';
import { SetupChecklist } from './SetupChecklist';
import { useSetupSteps } from './useSetupSteps';

type AdminHomeScreenProps = BottomTabScreenProps<AdminTabParamList, 'AdminHome'>;

export function AdminHomeScreen({ navigation, route }: AdminHomeScreenProps): JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const routesQuery = useRoutes(date, date);
  const { syncNow } = useSyncEngine();
  const jobs = routesQuery.data?.flatMap(dayRoute => dayRoute.jobs);
  const setupSteps = useSetupSteps(Boolean(jobs?.length));
  const [openSheet, setOpenSheet] = useState<'newRoute' | 'moveDay' | null>(null);

  // Today is stored as no date, so that the screen follows the calendar at midnight.
  const selectDate = (newDate: IsoDate): void =>
    navigation.setParams({ date: newDate === today ? undefined : newDate });
  const openNewRoute = (): void => setOpenSheet('newRoute');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      hero={
        <DayHeader
          date={date}
          jobs={jobs}
          onSelectDate={selectDate}
          onMoveDay={() => setOpenSheet('moveDay')}
        />
      }
      onRefresh={() => Promise.all([syncNow(), routesQuery.refetch()])}
    >
      <SyncBanner isInset />
      <ReviewBanner />
      {setupSteps && <SetupChecklist steps={setupSteps} onNewRoute={openNewRoute} />}
      {date === today && <MyRouteCard routes={routesQuery.data ?? []} />}
      <DayRoutes
        date={date}
        query={routesQuery}
        isSettingUp={setupSteps !== null}
        onNewRoute={openNewRoute}
      />

      {openSheet === 'newRoute' && (
        <NewRouteSheet date={date} onSelectDate={selectDate} onClose={closeSheet} />
      )}
      {openSheet === 'moveDay' && (
        <MoveJobsSheet
          title={t('home.moveDay')}
          jobs={jobs ?? []}
          defaultDate={date < today ? today : shiftDate(date, 1)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

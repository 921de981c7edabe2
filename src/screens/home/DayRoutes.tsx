import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@components/buttons/TextButton';
import { Card } from '@components/common/Card';
import { SectionHeading } from '@components/common/SectionHeading';
import { EmptyState } from '@components/feedback/EmptyState';
import { QueryContent } from '@components/feedback/QueryContent';
import { Row } from '@components/layout/Stack';
import { useIncrementalItems } from '@hooks/useIncrementalItems';
import type { useRoutes } from '@hooks/useRoutes';
import { useTeam } from '@hooks/useTeam';
import type { IsoDate } from '@utils/dates';

import { RouteCard } from './RouteCard';
import { RouteCardsSkeleton } from './RouteCardsSkeleton';

type DayRoutesProps = {
  date: IsoDate;
  query: ReturnType<typeof useRoutes>;
  isSettingUp: boolean;
  onNewRoute: () => void;
};

const INITIAL_CARD_COUNT = 5;

export function DayRoutes({ date, query, isSettingUp, onNewRoute }: DayRoutesProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: team } = useTeam();
  // A route whose jobs were all moved or removed still exists on the server.
  const routes = query.data?.filter(route => route.jobs.length > 0) ?? [];
  const renderedRoutes = useIncrementalItems(routes, INITIAL_CARD_COUNT);

  return (
    <>
      <Row gap="none" justify="space-between" isWrapping>
        <SectionHeading title={t('home.routes')} count={routes.length || undefined} />
        <Row gap="lg" isWrapping>
          <TextButton
            icon={CalendarRange}
            label={t('plan.week.title')}
            onPress={() => navigation.navigate('PlanWeek', { date })}
          />
          <TextButton icon={Plus} label={t('home.newRoute.title')} onPress={onNewRoute} />
        </Row>
      </Row>
      <QueryContent isCompact query={query} skeleton={<RouteCardsSkeleton />}>
        {() =>
          routes.length === 0 ? (
            <Card>
              <EmptyState
                isCompact
                icon={RouteIcon}
                title={t('home.empty.title')}
                message={t(isSettingUp ? 'home.empty.setupMessage' : 'home.empty.message')}
              />
            </Card>
          ) : (
            renderedRoutes.map(route => (
              <RouteCard
                key={route.id}
                route={route}
                member={team?.find(member => member.id === route.mowerId)}
              />
            ))
          )
        }
      </QueryContent>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { FigureRow } from '@components/common/FigureRow';
import { EmptyState } from '@components/feedback/EmptyState';
import { useActiveMembers } from '@hooks/useActiveMembers';
import { useFormatters } from '@hooks/useFormatters';
import { useIncrementalItems } from '@hooks/useIncrementalItems';
import type { IsoDate } from '@utils/dates';
import { countAddedStops, type WeekPlan } from '@utils/weekPlan';

import { MowerWeekCard } from './MowerWeekCard';
import { OmittedYards } from './OmittedYards';

type PlanPreviewProps = { plan: WeekPlan; weekStart: IsoDate };

const INITIAL_CARD_COUNT = 5;

export function PlanPreview({ plan, weekStart }: PlanPreviewProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { data: members = [] } = useActiveMembers();
  const { routes, omittedYards, alreadyPlannedCount } = plan;
  const mowers = useIncrementalItems(
    members.filter(member => routes.some(route => route.mowerId === member.id)),
    INITIAL_CARD_COUNT,
  );

  if (routes.length === 0 && omittedYards.length === 0 && alreadyPlannedCount === 0) {
    return (
      <EmptyState
        icon={CalendarRange}
        title={t('plan.week.emptyTitle')}
        message={t('plan.week.emptyMessage')}
      >
        <Button
          variant="secondary"
          label={t('plan.week.openYards')}
          onPress={() => navigation.navigate('AdminTabs', { screen: 'Yards' }, { pop: true })}
        />
      </EmptyState>
    );
  }

  return (
    <>
      {routes.length === 0 ? (
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          isCompact={omittedYards.length > 0}
          title={t('plan.week.completeTitle')}
          message={
            alreadyPlannedCount > 0
              ? t('plan.week.completeMessage', { count: alreadyPlannedCount })
              : t('plan.week.onlyOmittedMessage')
          }
        />
      ) : (
        <Card>
          <FigureRow
            figures={[
              { value: formatCount(countAddedStops(routes)), label: t('plan.week.newStops') },
              { value: formatCount(routes.length), label: t('home.routes') },
              { value: formatCount(alreadyPlannedCount), label: t('plan.week.alreadyPlanned') },
            ]}
          />
        </Card>
      )}
      <OmittedYards omittedYards={omittedYards} />
      {mowers.map(({ id, displayName }) => (
        <MowerWeekCard
          key={id}
          mowerName={displayName}
          routes={routes.filter(route => route.mowerId === id)}
          weekStart={weekStart}
        />
      ))}
    </>
  );
}

import { useMemo } from 'react';

import { useActiveMembers } from '@hooks/useActiveMembers';
import { useRoutes } from '@hooks/useRoutes';
import { useToday } from '@hooks/useToday';
import { useYards } from '@hooks/useYards';
import { DAYS_PER_WEEK, shiftDate, type IsoDate } from '@utils/dates';
import { getWeekRange, planWeek, type WeekPlan } from '@utils/weekPlan';

type WeekPlanQuery = { data: WeekPlan | undefined; error: unknown; refetch: () => unknown };

/** There is no plan until all seven days are cached, since an unknown day may hold a yard's job. */
export function useWeekPlan(weekStart: IsoDate): WeekPlanQuery {
  const today = useToday();
  const yards = useYards();
  const members = useActiveMembers();
  const routes = useRoutes(weekStart, getWeekRange(weekStart).to);
  // Jobs are postponed from the current week, and the phone always caches the one after it.
  const nextWeek = getWeekRange(shiftDate(today, DAYS_PER_WEEK));
  const nextWeekRoutes = useRoutes(nextWeek.from, nextWeek.to);
  const laterRoutes = weekStart < nextWeek.from ? nextWeekRoutes.data : undefined;

  const data = useMemo(
    () =>
      yards.data &&
      members.data &&
      routes.data &&
      planWeek({
        weekStart,
        today,
        yards: yards.data,
        weekRoutes: routes.data,
        laterRoutes,
        activeMowerIds: members.data.map(member => member.id),
      }),
    [weekStart, today, yards.data, members.data, routes.data, laterRoutes],
  );

  return {
    data,
    error: routes.error ?? yards.error ?? members.error,
    refetch: () => Promise.all([routes.refetch(), yards.refetch(), members.refetch()]),
  };
}

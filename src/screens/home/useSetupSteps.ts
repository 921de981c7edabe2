import { useRoutes } from '@hooks/useRoutes';
import { useTeam } from '@hooks/useTeam';
import { useToday } from '@hooks/useToday';
import { useYards } from '@hooks/useYards';
import { DAYS_PER_WEEK, shiftDate } from '@utils/dates';

export type SetupSteps = { hasYards: boolean; hasMower: boolean };

/**
 * Returns a new company's progress, or null while it is unknown and once there is a route.
 * The route ends the checklist, so that an owner who mows alone need not invite anyone.
 */
export function useSetupSteps(hasJobsOnSelectedDate: boolean): SetupSteps | null {
  const today = useToday();
  const { data: yards } = useYards();
  const { data: team } = useTeam();
  const { data: routes } = useRoutes(shiftDate(today, -1), shiftDate(today, DAYS_PER_WEEK));
  if (!yards || !team || !routes) {
    return null;
  }
  const hasRoute =
    hasJobsOnSelectedDate || routes.length > 0 || yards.some(yard => yard.lastMowedDate !== null);
  return hasRoute ? null : { hasYards: yards.length > 0, hasMower: team.length > 1 };
}

import { useRoutes } from '@hooks/useRoutes';
import { useToday } from '@hooks/useToday';
import type { Job } from '@typings/api';
import { planJobMove, type JobMove, type MoveTarget } from '@utils/moveJobs';
import { findRoute } from '@utils/routeDraft';

type JobMovePreview = JobMove & {
  isLoading: boolean;
  /** False when the destination routes are not cached. Undo could then remove their own jobs. */
  isDestinationKnown: boolean;
  /** The stop count of the longest route that gains jobs and had some already, if there is one. */
  longestMergedStopCount: number | null;
};

export function useJobMove(
  jobs: Job[],
  target: MoveTarget,
  activeMowerIds: string[],
): JobMovePreview {
  const today = useToday();
  const dates = jobs.map(job => job.date).sort();
  const firstDate = dates[0] ?? today;
  const lastDate = dates[dates.length - 1] ?? today;
  // Source routes only give Undo its stop order, so loading one date covers the usual moves.
  const sources = useRoutes(firstDate, firstDate);
  const destinations = useRoutes(target.date ?? firstDate, target.date ?? lastDate);
  const routes = [...(destinations.data ?? []), ...(sources.data ?? [])];
  const move = planJobMove({ jobs, target, routes, activeMowerIds });
  const mergedStopCounts = move.changes
    .filter(
      ({ mowerId, date, yardIds }) =>
        yardIds.length > 0 && findRoute(routes, mowerId, date)?.jobs.length,
    )
    .map(({ yardIds }) => yardIds.length);

  return {
    ...move,
    longestMergedStopCount: mergedStopCounts.length > 0 ? Math.max(...mergedStopCounts) : null,
    isLoading: destinations.isLoading,
    isDestinationKnown: destinations.data !== undefined,
  };
}

import { useCallback, useMemo, useState } from 'react';

import { useRoutes } from '@hooks/useRoutes';
import { useWrites } from '@hooks/useWrites';
import { useYards } from '@hooks/useYards';
import type { IsoDate } from '@utils/dates';
import {
  addYards,
  EMPTY_DRAFT,
  findRoute,
  getStops,
  getStopYardIds,
  hasChanges,
  removeYards,
  type Stop,
} from '@utils/routeDraft';

export type RouteDraftState = {
  routesQuery: ReturnType<typeof useRoutes>;
  stops: Stop[];
  hasUnsavedChanges: boolean;
  addStops: (yardIds: string[]) => void;
  removeStop: (yardId: string) => void;
  setOrder: (yardIds: string[]) => void;
  saveDraft: () => Promise<void>;
};

export function useRouteDraft(mowerId: string, date: IsoDate): RouteDraftState {
  const routesQuery = useRoutes(date, date);
  const { data: yards } = useYards();
  const { saveRoute } = useWrites();
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  const jobs = useMemo(
    () => findRoute(routesQuery.data ?? [], mowerId, date)?.jobs ?? [],
    [routesQuery.data, mowerId, date],
  );
  const yardsById = useMemo(() => new Map(yards?.map(yard => [yard.id, yard])), [yards]);
  const stops = useMemo(() => getStops(jobs, draft, yardsById), [jobs, draft, yardsById]);
  const setOrder = useCallback(
    (orderedYardIds: string[]) => setDraft(current => ({ ...current, orderedYardIds })),
    [],
  );

  return {
    routesQuery,
    stops,
    hasUnsavedChanges: hasChanges(jobs, stops),
    addStops: yardIds => setDraft(current => addYards(current, yardIds)),
    removeStop: yardId => setDraft(current => removeYards(current, [yardId])),
    setOrder,
    async saveDraft() {
      const yardIds = getStopYardIds(stops);
      const removedYardIds = jobs.map(job => job.yardId).filter(id => !yardIds.includes(id));
      await saveRoute({ mowerId, date, yardIds, removedYardIds });
    },
  };
}

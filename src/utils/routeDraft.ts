import type { Job, Route, Yard } from '@typings/api';
import { getConfirmedPin } from '@utils/distance';

export const MAX_STOPS_PER_ROUTE = 100;

/**
 * Unsaved edits, held apart from the saved route so that a route that loads or changes during the
 * edit is combined with them instead of overwritten.
 */
type EditorDraft = {
  addedYardIds: string[];
  removedYardIds: string[];
  /** Stops that are not listed follow the listed ones. */
  orderedYardIds: string[];
};

/** `lat` and `lng` are null until the yard's pin is confirmed. */
export type Stop = Pick<Yard, 'name' | 'address' | 'lat' | 'lng'> & {
  yardId: string;
  /** Null until the route is saved with this yard. */
  job: Job | null;
};

export const EMPTY_DRAFT: EditorDraft = {
  addedYardIds: [],
  removedYardIds: [],
  orderedYardIds: [],
};

export function getYardIds(route: Route | undefined): string[] {
  return route?.jobs.map(job => job.yardId) ?? [];
}

export function findRoute(routes: Route[], mowerId: string, date: string): Route | undefined {
  return routes.find(route => route.mowerId === mowerId && route.date === date);
}

export function isStopUnstarted(stop: Stop): boolean {
  return stop.job === null || stop.job.status === 'scheduled';
}

export function getStopYardIds(stops: Stop[]): string[] {
  return stops.map(stop => stop.yardId);
}

/** Returns the saved jobs of `stops` that can move to another route. */
export function getMovableJobs(stops: Stop[]): Job[] {
  return stops.flatMap(stop => (stop.job?.status === 'scheduled' ? [stop.job] : []));
}

/** Applies `draft` to the saved `jobs`. A job that was started meanwhile cannot be removed. */
export function getStops(jobs: Job[], draft: EditorDraft, yardsById: Map<string, Yard>): Stop[] {
  const savedStops = jobs
    .filter(job => job.status !== 'scheduled' || !draft.removedYardIds.includes(job.yardId))
    .map(job => createStop(job.yardId, yardsById.get(job.yardId) ?? job.yard, job));
  const addedStops = draft.addedYardIds
    .filter(yardId => !jobs.some(job => job.yardId === yardId))
    .flatMap(yardId => {
      const yard = yardsById.get(yardId);
      return yard && !yard.archived ? [createStop(yardId, yard, null)] : [];
    });
  const stops = [...savedStops, ...addedStops];
  return [
    ...draft.orderedYardIds.flatMap(yardId => stops.filter(stop => stop.yardId === yardId)),
    ...stops.filter(stop => !draft.orderedYardIds.includes(stop.yardId)),
  ];
}

function createStop(yardId: string, yard: Yard | Job['yard'], job: Job | null): Stop {
  const { lat, lng } = getConfirmedPin(yard) ?? { lat: null, lng: null };
  return { yardId, name: yard.name, address: yard.address, lat, lng, job };
}

export function hasChanges(jobs: Job[], stops: Stop[]): boolean {
  return (
    jobs.length !== stops.length || jobs.some((job, index) => job.yardId !== stops[index]?.yardId)
  );
}

export function addYards(draft: EditorDraft, yardIds: string[]): EditorDraft {
  return {
    ...draft,
    addedYardIds: [...new Set([...draft.addedYardIds, ...yardIds])],
    removedYardIds: draft.removedYardIds.filter(yardId => !yardIds.includes(yardId)),
  };
}

export function removeYards(draft: EditorDraft, yardIds: string[]): EditorDraft {
  const isKept = (yardId: string): boolean => !yardIds.includes(yardId);
  return {
    addedYardIds: draft.addedYardIds.filter(isKept),
    removedYardIds: [...new Set([...draft.removedYardIds, ...yardIds])],
    orderedYardIds: draft.orderedYardIds.filter(isKept),
  };
}

/** Returns the order with `yardId` one position earlier (-1) or later (1), if there is one. */
export function shiftYard(yardIds: string[], yardId: string, offset: 1 | -1): string[] {
  const order = yardIds.filter(otherId => otherId !== yardId);
  order.splice(Math.max(0, yardIds.indexOf(yardId) + offset), 0, yardId);
  return order;
}

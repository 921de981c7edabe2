import { getDistanceM } from '@utils/distance';
import { isStopUnstarted, type Stop } from '@utils/routeDraft';
import { findShortestOrderAsync } from '@utils/routeOptimizer';

type LocatedStop = Stop & { lat: number; lng: number };

export function isStopLocated(stop: Stop): stop is LocatedStop {
  return stop.lat !== null && stop.lng !== null;
}

/** Returns the straight-line length through the stops that have coordinates. */
export function getPathLengthM(stops: Stop[]): number {
  const path = stops.filter(isStopLocated);
  return path.reduce((sum, stop, index) => sum + getDistanceM(path[index - 1] ?? stop, stop), 0);
}

/**
 * Reorders the unstarted stops for the shortest remaining drive. The first stop and every started
 * stop keep their index, and stops without coordinates go last.
 */
export async function shortenRoute(stops: Stop[]): Promise<{ stops: Stop[]; savedM: number }> {
  const movableStops = stops.filter((stop, index) => index > 0 && isStopUnstarted(stop));
  const fixedStops = stops.filter(stop => !movableStops.includes(stop));
  // The drive continues from the last fixed stop, or else starts at the first movable one.
  const origin = fixedStops.filter(isStopLocated).slice(-1);
  const path = [...origin, ...movableStops.filter(isStopLocated)];

  const distances = path.map(from => path.map(to => getDistanceM(from, to)));
  const order = await findShortestOrderAsync(distances, { isRoundTrip: false });
  const shortestPath = order.flatMap(index => path[index] ?? []);

  const queue = [
    ...shortestPath.slice(origin.length),
    ...movableStops.filter(stop => !isStopLocated(stop)),
  ];
  return {
    stops: stops.map(stop => (fixedStops.includes(stop) ? stop : (queue.shift() ?? stop))),
    savedM: getPathLengthM(path) - getPathLengthM(shortestPath),
  };
}

import { getRouteId } from '@utils/ids';

import type { ServerData } from '../types';

/** The dates, from `today` on, whose stops for `mowerId` differ. A first load is not a change. */
export function findChangedDates(
  before: ServerData,
  after: ServerData,
  { mowerId, today }: { mowerId: string; today: string },
): string[] {
  const getStops = (data: ServerData, date: string): string =>
    data.routes[getRouteId(mowerId, date)]?.jobIds.join() ?? '';
  return (before.lists.routeDates ?? []).filter(
    date => date >= today && getStops(before, date) !== getStops(after, date),
  );
}

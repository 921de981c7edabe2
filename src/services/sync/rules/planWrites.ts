import type { RouteWrite, YardWrite } from '@typings/api';
import { getRouteId } from '@utils/ids';

import type { ServerData, Write } from '../types';
import { getUpdatedAt } from './timestamps';

export type YardDraft = Omit<YardWrite, 'updatedAt'> & { id: string };
export type RouteDraft = Pick<RouteWrite, 'mowerId' | 'date' | 'yardIds' | 'removedYardIds'>;

export function createYardWrite(draft: YardDraft, data: ServerData, now: number): Write {
  const { name, address, lat, lng, isPinConfirmed, radiusM } = draft;
  const { clientName, gateCode, notes, archived, schedule } = draft;
  return {
    entity: 'yard',
    entityId: draft.id,
    payload: {
      name,
      address,
      lat,
      lng,
      isPinConfirmed,
      radiusM,
      clientName,
      gateCode,
      notes,
      archived,
      schedule,
      updatedAt: getUpdatedAt(now, data.yards[draft.id]?.updatedAt),
    },
  };
}

/** Routes that only gain jobs go first, so that a moved job is never on neither route. */
export function createRouteWrites(drafts: RouteDraft[], data: ServerData, now: number): Write[] {
  const orderedDrafts = [
    ...drafts.filter(draft => draft.removedYardIds.length === 0),
    ...drafts.filter(draft => draft.removedYardIds.length > 0),
  ];
  return orderedDrafts.map(({ mowerId, date, yardIds, removedYardIds }, index) => {
    const routeId = getRouteId(mowerId, date);
    const updatedAt = getUpdatedAt(now, data.routes[routeId]?.updatedAt);
    const shouldNotify = !orderedDrafts.slice(index + 1).some(later => later.mowerId === mowerId);
    return {
      entity: 'route',
      entityId: routeId,
      payload: { mowerId, date, yardIds, removedYardIds, updatedAt, shouldNotify },
    };
  });
}

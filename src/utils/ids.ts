import { v4 as createRandomUuid, v5 as createNamedUuid } from 'uuid';

export function createId(): string {
  return createRandomUuid();
}

/** Derived, so that two offline phones give the same route the same id. */
export function getRouteId(mowerId: string, date: string): string {
  return createNamedUuid(date, mowerId);
}

export function getJobId(routeId: string, yardId: string): string {
  return createNamedUuid(yardId, routeId);
}

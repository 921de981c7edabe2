import type { Job, Yard } from '@typings/api';

import { getConfirmedPin, getDistanceM, toCoordinates, type Coordinates } from './distance';
import { listJobFixes, suggestPin } from './jobEvidence';
import { isFlaggedOnlyForPin } from './reviewReasons';
import { SAME_AREA_DISTANCE_M } from './yardPin';

/** A job that is flagged only for its yard's unconfirmed pin, and the pin that it supports. */
export type FirstVisit = { job: Job; yard: Yard; pin: Coordinates };

/**
 * Returns the jobs that can be verified together with their pins: both fixes are within the yard's
 * radius of the pin, and the pin is in the area of the yard's address. A yard's confirmed pin is
 * kept. Otherwise its first qualifying job sets the pin, and its other jobs must agree.
 */
export function listFirstVisits(jobs: readonly Job[], yards: readonly Yard[]): FirstVisit[] {
  const yardsById = new Map(yards.map(yard => [yard.id, yard]));
  const pinsByYardId = new Map<string, Coordinates>();
  const visits: FirstVisit[] = [];

  for (const job of jobs.filter(isFlaggedOnlyForPin)) {
    const yard = yardsById.get(job.yardId);
    if (yard?.address !== job.yard.address) {
      continue;
    }
    const pin = getConfirmedPin(yard) ?? pinsByYardId.get(yard.id) ?? suggestPin(job, yard);
    if (pin && isPinPlausible(pin, job, yard)) {
      pinsByYardId.set(yard.id, pin);
      visits.push({ job, yard, pin });
    }
  }
  return visits;
}

function isPinPlausible(pin: Coordinates, job: Job, yard: Yard): boolean {
  const savedPin = toCoordinates(yard) ?? pin;
  return (
    getDistanceM(savedPin, pin) <= SAME_AREA_DISTANCE_M &&
    listJobFixes(job).every(fix => getDistanceM(pin, fix) <= yard.radiusM)
  );
}

/** Returns each unconfirmed yard of `visits` once, with its new pin. */
export function applyVisitPins(visits: readonly FirstVisit[]): Yard[] {
  const yardsById = new Map<string, Yard>();
  for (const { yard, pin } of visits.filter(visit => !visit.yard.isPinConfirmed)) {
    yardsById.set(yard.id, { ...yard, lat: pin.lat, lng: pin.lng, isPinConfirmed: true });
  }
  return [...yardsById.values()];
}

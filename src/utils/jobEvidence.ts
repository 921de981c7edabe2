import type { Job, JobYard } from '@typings/api';

import { type Coordinates, getConfirmedPin, getDistanceM, toCoordinates } from './distance';

/** The server flags a fix whose accuracy is worse than this. */
export const MAX_ACCURACY_M = 100;

export type JobFix = Coordinates & {
  moment: 'start' | 'end';
  accuracyM: number | null;
  distanceM: number | null;
  isMocked: boolean;
  /** Never true for an unconfirmed pin, which can itself be far from the yard. */
  isOutsideRadius: boolean;
};

type YardPin = Pick<JobYard, 'lat' | 'lng' | 'isPinConfirmed' | 'radiusM'>;

/** Lists the GPS fixes that `job` has, the start first. */
export function listJobFixes(job: Job): JobFix[] {
  return (['start', 'end'] as const).flatMap(moment => {
    const coordinates = toCoordinates({ lat: job[`${moment}Lat`], lng: job[`${moment}Lng`] });
    if (!coordinates) {
      return [];
    }
    const distanceM = job[`${moment}DistanceM`];
    return {
      ...coordinates,
      moment,
      distanceM,
      accuracyM: job[`${moment}AccuracyM`],
      isMocked: moment === 'start' ? job.isStartMocked : job.isEndMocked,
      isOutsideRadius: job.yard.isPinConfirmed && (distanceM ?? 0) > job.yard.radiusM,
    };
  });
}

/**
 * Returns the side of its coordinate on which to draw `fix`, when its marker would otherwise cover
 * the other fix's on a map that also shows the yard's radius.
 */
export function getMarkerSide(fix: JobFix, job: Job): 'left' | 'right' | undefined {
  const [start, end] = listJobFixes(job);
  if (!start || !end) {
    return undefined;
  }
  const mapExtentM = Math.max(job.yard.radiusM, start.distanceM ?? 0, end.distanceM ?? 0);
  if (getDistanceM(start, end) > mapExtentM / 2) {
    return undefined;
  }
  const westernMoment = start.lng <= end.lng ? 'start' : 'end';
  return fix.moment === westernMoment ? 'left' : 'right';
}

/**
 * Returns the most accurate fix of `job` as a new pin for `yard`. Returns null without a reliable
 * fix, and when one of them already agrees with a confirmed pin.
 */
export function suggestPin(job: Job, yard: YardPin): JobFix | null {
  const getAccuracyM = (fix: JobFix): number => fix.accuracyM ?? Infinity;
  const reliableFixes = listJobFixes(job)
    .filter(fix => !fix.isMocked && getAccuracyM(fix) <= MAX_ACCURACY_M)
    .sort((a, b) => getAccuracyM(a) - getAccuracyM(b));
  const pin = getConfirmedPin(yard);
  const isPinCorrect = pin && reliableFixes.some(fix => getDistanceM(pin, fix) <= yard.radiusM);
  return isPinCorrect ? null : (reliableFixes[0] ?? null);
}

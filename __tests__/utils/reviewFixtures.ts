import { METERS_PER_DEGREE_LATITUDE } from '@utils/distance';

export const TODAY = '2027-06-08';
export const YARD = { name: 'Marsh rental', lat: 40, lng: -89, isPinConfirmed: true, radiusM: 150 };

/** Returns the fields of a `start` or `end` fix that is `distanceM` north of the yard. */
export const buildFix = (moment, distanceM, accuracyM = 6) => ({
  [`${moment}Lat`]: YARD.lat + distanceM / METERS_PER_DEGREE_LATITUDE,
  [`${moment}Lng`]: YARD.lng,
  [`${moment}DistanceM`]: distanceM,
  [`${moment}AccuracyM`]: accuracyM,
});

export const buildCompletedJob = (overrides = {}) => ({
  id: 'job',
  date: TODAY,
  mowerName: 'Luis Ortega',
  sequence: 1,
  status: 'completed',
  startedAt: '2027-06-08T14:00:00Z',
  completedAt: '2027-06-08T14:30:00Z',
  skippedAt: null,
  verifiedAt: null,
  flagged: false,
  flagReasons: [],
  isRemoved: false,
  yard: YARD,
  issues: [],
  events: [],
  ...buildFix('start', 9),
  ...buildFix('end', 14),
  ...overrides,
});

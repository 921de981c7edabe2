/** June 6, 2027 is a Sunday. */
export const SUNDAY = '2027-06-06';
export const MONDAY = '2027-06-07';
export const TUESDAY = '2027-06-08';
export const WEDNESDAY = '2027-06-09';

export const buildSchedule = (overrides = {}) => ({
  mowerId: 'luis',
  weekday: 2,
  intervalWeeks: 1,
  firstDate: TUESDAY,
  isPaused: false,
  sequence: null,
  ...overrides,
});

export const buildYard = (id, overrides = {}) => ({
  id,
  name: `Yard ${id}`,
  address: `1 ${id} Street`,
  lat: null,
  lng: null,
  archived: false,
  lastMowedDate: null,
  schedule: null,
  ...overrides,
});

export const buildScheduledYard = (id, schedule = {}) =>
  buildYard(id, { schedule: buildSchedule(schedule) });

/** Each stop is a yard id, or `yardId:status` for a job that is not scheduled. */
export function buildRoute(mowerId, date, stops) {
  const jobs = stops.map(stop => {
    const [yardId, status = 'scheduled'] = stop.split(':');
    return {
      id: `${mowerId}/${date}/${yardId}`,
      mowerId,
      date,
      yardId,
      status,
      yard: buildYard(yardId),
    };
  });
  return { mowerId, date, jobs };
}

export const createYardIds = count => Array.from({ length: count }, (_, index) => `yard${index}`);

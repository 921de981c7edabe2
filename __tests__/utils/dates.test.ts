import {
  countDaysBetween,
  getDateInZone,
  getMinutesBetween,
  getWeekStart,
  listDates,
  shiftDate,
} from '@utils/dates';

it('dates 23:50 west of UTC on the local day', () => {
  expect(getDateInZone('2027-06-09T03:50:00Z', 'America/New_York')).toBe('2027-06-08');
});

it('dates an early morning east of UTC on the local day', () => {
  expect(getDateInZone('2027-06-08T19:00:00Z', 'Pacific/Auckland')).toBe('2027-06-09');
});

it('keeps the 25th hour of a daylight-saving day on that day', () => {
  expect(getDateInZone('2027-11-08T04:30:00Z', 'America/New_York')).toBe('2027-11-07');
});

it('shifts a date across a year boundary', () => {
  expect(shiftDate('2027-12-30', 3)).toBe('2028-01-02');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('starts the week on Sunday', () => {
  expect(getWeekStart('2027-06-12')).toBe('2027-06-06');
});

it('lists both ends of a date range', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

it('has no duration when the end precedes the start', () => {
  expect(getMinutesBetween('2027-06-08T10:00:00Z', '2027-06-08T09:59:00Z')).toBeNull();
});

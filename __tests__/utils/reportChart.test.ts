import { listDates } from '@utils/dates';
import { buildChartBars, getChartUnit } from '@utils/reportChart';

const buildDays = (from, to) => listDates(from, to).map(date => ({ date, completedCount: 1 }));

it.each([
  [31, 'day'],
  [32, 'week'],
  [210, 'week'],
  [211, 'month'],
])('charts %s days per %s', (dayCount, expected) => {
  expect(getChartUnit(dayCount)).toBe(expected);
});

it('starts each weekly bar but the first on a Sunday', () => {
  expect(buildChartBars(buildDays('2027-06-04', '2027-06-14'), 'week')).toEqual([
    { firstDate: '2027-06-04', count: 2 },
    { firstDate: '2027-06-06', count: 7 },
    { firstDate: '2027-06-13', count: 2 },
  ]);
});

it('sums calendar months', () => {
  expect(buildChartBars(buildDays('2027-05-30', '2027-06-30'), 'month')).toEqual([
    { firstDate: '2027-05-30', count: 2 },
    { firstDate: '2027-06-01', count: 30 },
  ]);
});

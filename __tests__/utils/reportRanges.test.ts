import { createI18n } from '@locales/i18n';
import { createFormatters } from '@utils/format';
import { formatDateRange, getPresetRange } from '@utils/reportRanges';

const { formatDate } = createFormatters({ language: 'en', timeZone: 'UTC', t: createI18n('en').t });

it.each([
  ['today', '2028-03-05', '2028-03-05'],
  ['last7Days', '2028-02-28', '2028-03-05'],
  ['last30Days', '2028-02-05', '2028-03-05'],
  ['thisMonth', '2028-03-01', '2028-03-05'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
])('on March 5 of a leap year, %s is %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2028-03-05')).toEqual({ from, to });
});

it.each([
  ['2027-06-08', '2027-06-08', 'Jun 8, 2027'],
  ['2027-06-01', '2027-06-08', 'Jun 1 – Jun 8, 2027'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('formats %s to %s as "%s"', (from, to, expected) => {
  expect(formatDateRange({ from, to }, formatDate)).toBe(expected);
});

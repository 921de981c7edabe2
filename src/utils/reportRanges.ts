import { endOfMonth, parseISO, startOfMonth } from 'date-fns';

import type { DateRange } from '@typings/api';

import { shiftDate, toIsoDate, type IsoDate } from './dates';
import type { Formatters } from './format';

/** The server's limit, counting both ends. */
export const MAX_REPORT_DAYS = 1096;

export const RANGE_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

function getMonthRange(date: IsoDate): DateRange {
  return {
    from: toIsoDate(startOfMonth(parseISO(date))),
    to: toIsoDate(endOfMonth(parseISO(date))),
  };
}

/** No preset passes `today`, so planned jobs stay out of its totals. */
export function getPresetRange(preset: RangePreset, today: IsoDate): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: shiftDate(today, -6), to: today };
    case 'last30Days':
      return { from: shiftDate(today, -29), to: today };
    case 'thisMonth':
      return { from: getMonthRange(today).from, to: today };
    case 'lastMonth':
      return getMonthRange(shiftDate(getMonthRange(today).from, -1));
  }
}

export function formatDateRange(
  { from, to }: DateRange,
  formatDate: Formatters['formatDate'],
): string {
  if (from === to) {
    return formatDate(to, 'withYear');
  }
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isOneYear ? 'short' : 'withYear')} – ${formatDate(to, 'withYear')}`;
}

import type { Schemas } from '@typings/api';

import { getWeekStart, type IsoDate } from './dates';

type ChartUnit = 'day' | 'week' | 'month';
type ChartBar = { firstDate: IsoDate; count: number };

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 210;

const PERIOD_KEYS: Record<ChartUnit, (date: IsoDate) => string> = {
  day: date => date,
  week: getWeekStart,
  month: date => date.slice(0, 7),
};

/** Returns the shortest period whose bars fit a phone's width. */
export function getChartUnit(dayCount: number): ChartUnit {
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** Sums the completed jobs of `days`, which are in date order, per calendar `unit`. */
export function buildChartBars(days: readonly Schemas['ReportDay'][], unit: ChartUnit): ChartBar[] {
  const bars = new Map<string, ChartBar>();
  for (const { date, completedCount } of days) {
    const key = PERIOD_KEYS[unit](date);
    const bar = bars.get(key) ?? { firstDate: date, count: 0 };
    bars.set(key, { ...bar, count: bar.count + completedCount });
  }
  return Array.from(bars.values());
}

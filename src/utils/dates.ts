import { addDays, differenceInCalendarDays, getDay, lightFormat, parseISO } from 'date-fns';

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;
/** A point in time: an ISO 8601 timestamp or milliseconds since the epoch. */
export type Instant = string | number;

export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;

export function toIsoDate(localDate: Date): IsoDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns `to - from` in calendar days. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return getDay(parseISO(date));
}

/** Returns the Sunday on or before `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return shiftDate(date, -getWeekday(date));
}

/** Lists the dates from `from` to `to`, both inclusive. */
export function listDates(from: IsoDate, to: IsoDate): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    shiftDate(from, index),
  );
}

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Caches the formatter, since constructing one takes milliseconds on Hermes. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(key, format);
  return format;
}

export function getDateInZone(instant: Instant, timeZone: string): IsoDate {
  const [month, day, year] = getDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(new Date(instant))
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns null when a timestamp is missing or the duration is negative. */
export function getMinutesBetween(start: Instant | null, end: Instant | null): number | null {
  if (start === null || end === null) {
    return null;
  }
  const minutes = (new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS;
  return minutes < 0 ? null : minutes;
}

import { lruMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import { getDateInZone, getDateTimeFormat, MINUTE_MS, shiftDate } from './dates';
import type { Instant, IsoDate } from './dates';

export const UNKNOWN_VALUE = '–';

const METERS_PER_MILE = 1609.344;
const REFERENCE_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  /** Tuesday, June 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Tue, Jun 8 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jun 8 */
  short: { month: 'short', day: 'numeric' },
  /** Jun 8, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Tue */
  weekdayShort: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = {
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  /** `weekday` is 0 for Sunday through 6 for Saturday. */
  formatWeekday: (weekday: number, style?: 'weekday' | 'weekdayShort') => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
  formatTimeAgo: (instant: Instant, now: number) => string;
  formatMinutes: (minutes: number | null) => string;
  /** For distances from a pin, in the unit of the flag limits. */
  formatMeters: (distanceM: number | null) => string;
  /** For distances between stops. */
  formatMiles: (distanceM: number) => string;
  formatCount: (count: number) => string;
};

type FormatterOptions = { language: string; timeZone: string; t: TFunction };

// Every list row creates its own formatters, and an `Intl` constructor is slow on Hermes.
const getCountFormat = lruMemoize((locale: string) => new Intl.NumberFormat(locale));

export function createFormatters({ language, timeZone, t }: FormatterOptions): Formatters {
  const locale = `${language}-US`;

  const formatDate: Formatters['formatDate'] = (date, style = 'medium') =>
    getDateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(new Date(date));

  const formatTime: Formatters['formatTime'] = instant =>
    getDateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone }).format(
      new Date(instant),
    );

  const formatDateTime: Formatters['formatDateTime'] = instant =>
    `${formatDate(getDateInZone(instant, timeZone), 'short')}, ${formatTime(instant)}`;

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatWeekday: (weekday, style = 'weekday') =>
      formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style),
    formatTimeAgo(instant, now) {
      const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
      const hours = Math.floor(minutes / 60);
      if (minutes < 1) {
        return t('common.time.justNow');
      }
      if (hours < 1) {
        return t('common.time.minutesAgo', { count: minutes });
      }
      return hours < 24
        ? t('common.time.hoursAgo', { count: hours })
        : t('common.time.daysAgo', { count: Math.floor(hours / 24) });
    },
    formatMinutes: minutes => (minutes === null ? UNKNOWN_VALUE : `${Math.round(minutes)} min`),
    formatMeters(distanceM) {
      if (distanceM === null) {
        return UNKNOWN_VALUE;
      }
      const rounded = Math.round(distanceM);
      return rounded < 1000 ? `${rounded} m` : `${(rounded / 1000).toFixed(1)} km`;
    },
    formatMiles: distanceM => `${(distanceM / METERS_PER_MILE).toFixed(1)} mi`,
    formatCount: count => getCountFormat(locale).format(count),
  };
}

/** Spanish weekday and month names are lowercase, also at the start of a heading. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` into one line of metadata. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the part of `address` before its first comma or line break. */
export function getStreetLine(address: string): string {
  return address.split(/[,\n]/)[0]?.trim() || address;
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  return displayName
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Formats a running timer as `m:ss`, or `h:mm:ss` from one hour on. Negative input gives `0:00`. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the name to show beside the street line, or undefined when it is that line. */
export function getDistinctYardName(yard: { name: string; address: string }): string | undefined {
  return yard.name === getStreetLine(yard.address) ? undefined : yard.name;
}

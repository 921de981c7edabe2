import type { i18n } from 'i18next';

import type { Unsubscribe } from '@services/device/types';
import { createFormatters } from '@utils/format';

import type { SyncContext } from './context';

const ROUTE_NOTIFICATION_ID = 'route-changed';
/** Changes that follow each other within this delay, as in a planned week, share a notification. */
export const NOTIFICATION_DELAY_MS = 3_000;

interface RouteNotifier {
  addChangedDates(dates: string[]): void;
  stop(): void;
}

export function createRouteNotifier({ device, getToday }: SyncContext, i18n: i18n): RouteNotifier {
  const changedDates = new Set<string>();
  let cancelTimer: Unsubscribe | undefined;

  function describeChange([date, ...otherDates]: string[]): string {
    if (date === undefined || otherDates.length > 0) {
      return i18n.t('sync.notification.severalDays', { dayCount: otherDates.length + 1 });
    }
    if (date === getToday()) {
      return i18n.t('sync.notification.today');
    }
    const { formatDate } = createFormatters({
      language: i18n.language,
      timeZone: 'UTC',
      t: i18n.t,
    });
    return i18n.t('sync.notification.oneDay', { date: formatDate(date, 'long') });
  }

  function displayNotification(): void {
    const title = i18n.t('sync.notification.title');
    const body = describeChange([...changedDates]);
    changedDates.clear();
    device.notifications
      .display({ id: ROUTE_NOTIFICATION_ID, title, body })
      .catch(error => device.crashReporter.captureError(error));
  }

  return {
    addChangedDates(dates) {
      if (dates.length > 0) {
        dates.forEach(date => changedDates.add(date));
        cancelTimer?.();
        cancelTimer = device.clock.setTimer(displayNotification, NOTIFICATION_DELAY_MS);
      }
    },
    stop: () => cancelTimer?.(),
  };
}

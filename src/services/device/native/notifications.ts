import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';

import { createI18n, resolveLanguage } from '@locales/i18n';
import { colors } from '@theme/colors';

import type { LocalNotification, NotificationService, PushService } from '../types';
import { locale } from './system';

async function displayNotification({ id, title, body }: LocalNotification): Promise<void> {
  // Android's settings show the channel's name, so it follows the phone's language.
  const { t } = createI18n(resolveLanguage(locale.getLanguageTag()));
  const channelId = await notifee.createChannel({
    id: 'routes',
    name: t('device.routeChannel'),
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.primary,
      // Without a press action, a tap doesn't open the app.
      pressAction: { id: 'default' },
    },
  });
}

/** Call it while the bundle loads: Android delivers background presses before any component mounts. */
export function createNotificationService(): NotificationService {
  const listeners = new Set<(notificationId: string) => void>();
  let unreportedPressId: string | null = null;

  function handleEvent({ type, detail }: Event): void {
    const notificationId = detail.notification?.id;
    if (type !== EventType.PRESS || !notificationId) {
      return;
    }
    unreportedPressId = listeners.size === 0 ? notificationId : null;
    listeners.forEach(listener => listener(notificationId));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    display: displayNotification,
    onPress(listener) {
      listeners.add(listener);
      if (unreportedPressId !== null) {
        listener(unreportedPressId);
        unreportedPressId = null;
      }
      return () => listeners.delete(listener);
    },
  };
}

/**
 * The phone builds include no push transport, so they have no token. The app notices a changed
 * route when it syncs. docs/phone-builds.md lists what APNs and FCM would need.
 */
export const pushWithoutTransport: PushService = {
  register: async () => null,
  onMessage: () => () => {},
};

import notifee, { EventType } from '@notifee/react-native';

import { createNotificationService } from '@services/device/native/notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: async ({ id }: { id: string }) => id,
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  jest
    .mocked(notifee[source])
    .mock.lastCall![0]({ type, detail: { notification: { id: 'route-1' } } });
}

test('an Android notification has a channel, an icon and a press action', async () => {
  await createNotificationService().display({ id: 'route-1', title: 'Route', body: '3 stops' });
  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android).toMatchObject({
    channelId: 'routes',
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a press from %s is reported',
  source => {
    const listener = jest.fn();
    createNotificationService().onPress(listener);
    emitEvent(source, EventType.PRESS);
    expect(listener).toHaveBeenCalledWith('route-1');
  },
);

test('a dismissal is not a press', () => {
  const listener = jest.fn();
  createNotificationService().onPress(listener);
  emitEvent('onForegroundEvent', EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('a press that launched the app is reported once', () => {
  const notifications = createNotificationService();
  const listener = jest.fn();
  emitEvent('onBackgroundEvent', EventType.PRESS);
  notifications.onPress(listener)();
  notifications.onPress(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

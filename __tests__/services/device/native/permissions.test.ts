import { Platform } from 'react-native';
import {
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from '@services/device/native/permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {
      CAMERA: 'android camera',
      ACCESS_FINE_LOCATION: 'fine',
      ACCESS_COARSE_LOCATION: 'coarse',
    },
    IOS: { CAMERA: 'ios camera', LOCATION_WHEN_IN_USE: 'when in use' },
  },
  request: jest.fn(),
  requestLocationAccuracy: jest.fn(),
  requestMultiple: jest.fn(),
  requestNotifications: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('on Android, fine %s with coarse %s is %s', async (fine, coarse, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  (requestMultiple as jest.Mock).mockResolvedValue({ fine, coarse });
  expect(await permissions.requestLocation()).toBe(expectedStatus);
});

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['blocked', 'full', 'blocked'],
] as const)('on iOS, %s with %s accuracy is %s', async (status, accuracy, expectedStatus) => {
  jest.mocked(request).mockResolvedValue(status);
  jest.mocked(requestLocationAccuracy).mockResolvedValue(accuracy);
  expect(await permissions.requestLocation()).toBe(expectedStatus);
});

test('on iOS, a refused accuracy prompt leaves location approximate', async () => {
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(requestLocationAccuracy).mockRejectedValue(new Error('kCLErrorPromptDeclined'));
  expect(await permissions.requestLocation()).toBe('approximate');
});

test.each(['android', 'ios'] as const)('%s requests its own camera permission', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  await permissions.requestCamera();
  expect(request).toHaveBeenLastCalledWith(`${platform} camera`);
});

test('an unavailable camera counts as blocked', async () => {
  jest.mocked(request).mockResolvedValue('unavailable');
  expect(await permissions.requestCamera()).toBe('blocked');
});

test('a denied notification permission is reported', async () => {
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'denied', settings: {} });
  expect(await permissions.requestNotifications()).toBe('denied');
});

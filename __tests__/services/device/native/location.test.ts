import { readFileSync } from 'node:fs';

import Geolocation from '@react-native-community/geolocation';

import { createLocationService } from '@services/device/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const ANDROID_SOURCE_DIRECTORY =
  'node_modules/@react-native-community/geolocation/android/src/main/java/com/reactnativecommunity/geolocation';
const SERVICES_OFF_ERRORS = [
  ['PlayServicesLocationManager.java', 'Location not available (FusedLocationProvider/settings).'],
  ['AndroidLocationManager.java', 'No location provider available.'],
];

function startWatch() {
  const onFix = jest.fn();
  const onError = jest.fn();
  const stopWatch = createLocationService().watchPosition(onFix, onError);
  const [emitPosition, emitError, options] = (Geolocation.watchPosition as jest.Mock).mock.lastCall;
  return {
    onFix,
    onError,
    stopWatch,
    emitPosition,
    options,
    emitError: (code: number, message: string) =>
      emitError({ code, message, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 }),
  };
}

beforeEach(() => jest.clearAllMocks());

test('the library neither prompts nor reads location in the background', () => {
  createLocationService();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('a stationary phone is asked for a new precise fix every second', () => {
  expect(startWatch().options).toEqual({
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
    interval: 1_000,
  });
});

test('a position becomes a fix with its mocked flag', () => {
  const { emitPosition, onFix } = startWatch();
  emitPosition({
    coords: { latitude: 40, longitude: -89, accuracy: 7 },
    timestamp: 5,
    mocked: true,
  });
  expect(onFix).toHaveBeenCalledWith({
    lat: 40,
    lng: -89,
    accuracyM: 7,
    timestamp: 5,
    isMocked: true,
  });
});

test.each([
  [1, 'User denied access to location services.', 'permission_denied'],
  [2, 'Location not available (FusedLocationProvider).', 'unavailable'],
  [3, 'Provider gps is temporarily unavailable.', 'unavailable'],
  ...SERVICES_OFF_ERRORS.map(([, message]) => [2, message!, 'services_off'] as const),
] as const)('the error %d "%s" is %s', (code, message, expectedError) => {
  const { emitError, onError } = startWatch();
  emitError(code, message);
  expect(onError).toHaveBeenCalledWith(expectedError);
});

test.each(SERVICES_OFF_ERRORS)('the installed %s still sends "%s"', (fileName, message) => {
  expect(readFileSync(`${ANDROID_SOURCE_DIRECTORY}/${fileName}`, 'utf8')).toContain(message);
});

test('stopping twice clears the watch once', () => {
  const { stopWatch } = startWatch();
  stopWatch();
  stopWatch();
  expect(jest.mocked(Geolocation.clearWatch).mock.calls).toEqual([[1000]]);
});

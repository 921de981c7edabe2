import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { LocationError, LocationFix, LocationService } from '../types';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  // The defaults accept a cached fix, then report only after 100 m and every 10 s.
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1_000,
};

// Android uses one code for every kind of unavailability. Only these messages, from its two
// location managers, mean that the phone's location switch is off.
const SERVICES_OFF_MESSAGES = [
  'Location not available (FusedLocationProvider/settings).',
  'No location provider available.',
];

/** Both platforms send `mocked`, but the library's type omits it. */
function convertPosition(position: GeolocationResponse & { mocked?: boolean }): LocationFix {
  return {
    lat: position.coords.latitude,
    lng: position.coords.longitude,
    accuracyM: position.coords.accuracy,
    timestamp: position.timestamp,
    isMocked: position.mocked ?? false,
  };
}

function convertError(error: GeolocationError): LocationError {
  if (error.code === error.PERMISSION_DENIED) {
    return 'permission_denied';
  }
  return SERVICES_OFF_MESSAGES.includes(error.message) ? 'services_off' : 'unavailable';
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Falls back to the platform's provider on a phone without Play Services.
    locationProvider: 'playServices',
  });

  return {
    watchPosition(onFix, onError) {
      let watchId: number | null = Geolocation.watchPosition(
        position => onFix(convertPosition(position)),
        error => onError(convertError(error)),
        WATCH_OPTIONS,
      );
      return () => {
        // The library reuses ids, so clearing twice could end a later watch.
        if (watchId !== null) {
          Geolocation.clearWatch(watchId);
          watchId = null;
        }
      };
    },
  };
}

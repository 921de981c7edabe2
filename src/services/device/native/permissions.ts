import { Platform } from 'react-native';
import {
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type { LocationPermissionStatus, PermissionService, PermissionStatus } from '../types';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'JobProof';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function requestAndroidLocation(): Promise<LocationPermissionStatus> {
  const fine = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
  const coarse = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  // Android 12 and later ignore a request for fine location alone.
  const statuses = await requestMultiple([fine, coarse]);
  const fineStatus = STATUSES[statuses[fine]];
  const isCoarseGranted = statuses[coarse] === 'granted';
  return fineStatus !== 'granted' && isCoarseGranted ? 'approximate' : fineStatus;
}

async function requestIosLocation(): Promise<LocationPermissionStatus> {
  const status = STATUSES[await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
  if (status !== 'granted') {
    return status;
  }
  // It prompts only when Precise Location is off, and rejects when iOS declines to prompt.
  const accuracy = await requestLocationAccuracy({
    purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
  }).catch(() => 'reduced');
  return accuracy === 'full' ? 'granted' : 'approximate';
}

export const permissions: PermissionService = {
  async requestCamera() {
    const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    return STATUSES[await request(permission)];
  },
  requestLocation: () => (Platform.OS === 'ios' ? requestIosLocation() : requestAndroidLocation()),
  async requestNotifications() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return STATUSES[status];
  },
};

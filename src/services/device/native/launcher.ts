import { Linking, Platform } from 'react-native';

import type { Destination, LauncherService } from '../types';

/** `canOpenURL` needs every scheme declared in advance, so this opens the URL and catches. */
async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

async function openDirections(destination: Destination): Promise<boolean> {
  const query =
    'address' in destination
      ? encodeURIComponent(destination.address)
      : `${destination.lat},${destination.lng}`;
  const mapsAppUrl =
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
  const webUrl = `https://www.google.com/maps/dir/?api=1&destination=${query}`;
  return (await openUrl(mapsAppUrl)) || openUrl(webUrl);
}

export const launcher: LauncherService = {
  openDirections,
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};

import { Platform } from 'react-native';

import { EXPORT_DIRECTORY } from '../paths';
import { createSystemClock } from '../systemClock';
import type { DeviceServices } from '../types';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { AndroidDatePicker, IosDatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { launcher } from './launcher';
import { createLocationService } from './location';
import { NativeMapView } from './map/NativeMapView';
import { createNetworkService } from './network';
import { createNotificationService, pushWithoutTransport } from './notifications';
import { pdf } from './pdf';
import { permissions } from './permissions';
import { share } from './share';
import { storage } from './storage';
import { appState, haptics, locale } from './system';
import { createTokenStorage } from './tokenStorage';
import { transfer } from './transfer';

interface NativeSettings {
  hasGoogleMapsKey: boolean;
  sentryDsn: string | undefined;
}

/** Creates the services that live as long as the process. */
export function createNativeServices(settings: NativeSettings): Omit<DeviceServices, 'links'> {
  const crashReporter = createCrashReporter(settings.sentryDsn);
  const isIos = Platform.OS === 'ios';

  // The app that receives a shared file reads it later, so exports live until the next launch.
  files.remove(EXPORT_DIRECTORY).catch(crashReporter.captureError);

  return {
    appState,
    camera,
    clock: createSystemClock(),
    crashReporter,
    documentPicker,
    files,
    haptics,
    launcher,
    locale,
    location: createLocationService(),
    network: createNetworkService(appState),
    notifications: createNotificationService(),
    pdf,
    permissions,
    push: pushWithoutTransport,
    share,
    storage,
    tokenStorage: createTokenStorage(storage.openStore('installation')),
    transfer,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    // iOS draws Apple Maps. Android crashes when it mounts a Google map without a key.
    MapView: isIos || settings.hasGoogleMapsKey ? NativeMapView : null,
  };
}

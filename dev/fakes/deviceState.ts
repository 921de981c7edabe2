import type {
  CameraResult,
  Destination,
  LocalNotification,
  LocationPermissionStatus,
  PermissionStatus,
} from '@services/device/types';

/** Where the phone is, relative to the yard of the open job. `far_away` is 2 km north of it. */
export type Position = 'at_yard' | 'far_away' | 'poor_accuracy' | 'no_fix' | 'mocked';

/** The conditions that a test or the preview's panel imposes on the fake phone. */
export type DeviceSettings = {
  position: Position;
  locationPermission: LocationPermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  cameraStatus: CameraResult['status'];
  isAirplaneMode: boolean;
  isDiskFull: boolean;
  isAppActive: boolean;
  /** Added to the corrected time. The server offset would cancel a change of the device time. */
  clockAdvanceMs: number;
  languageTag: string;
  timeZone: string;
  /** False imitates an Android build without a Google Maps key. Read at launch. */
  hasMap: boolean;
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  position: 'at_yard',
  locationPermission: 'granted',
  cameraPermission: 'granted',
  notificationPermission: 'granted',
  cameraStatus: 'captured',
  isAirplaneMode: false,
  isDiskFull: false,
  isAppActive: true,
  clockAdvanceMs: 0,
  languageTag: 'en-US',
  timeZone: 'America/Chicago',
  hasMap: true,
};

/** A shared PDF holds the HTML that the phone would render. */
export type SharedFile = { fileName: string; mimeType: string; text: string };

/** What the app has handed to the system, oldest first. */
export type DeviceOutput = {
  notifications: LocalNotification[];
  sharedFiles: SharedFile[];
  sharedMessages: string[];
  directions: Destination[];
  openedSettings: ('app' | 'location')[];
  reportedErrors: unknown[];
  vibrationCount: number;
};

export const EMPTY_DEVICE_OUTPUT: DeviceOutput = {
  notifications: [],
  sharedFiles: [],
  sharedMessages: [],
  directions: [],
  openedSettings: [],
  reportedErrors: [],
  vibrationCount: 0,
};

import type { ComponentType } from 'react';

import type {
  DocumentPicker,
  FileService,
  PdfService,
  ShareService,
  TransferService,
} from './interfaces/files';
import type { CameraService, LocationService, PermissionService } from './interfaces/sensors';
import type { StorageService, TokenStorage } from './interfaces/storage';
import type {
  AppStateService,
  Clock,
  CrashReporter,
  HapticsService,
  LauncherService,
  LinkService,
  LocaleService,
  NetworkService,
  NotificationService,
  PushService,
} from './interfaces/system';
import type { DatePickerProps, MapProps } from './interfaces/views';

export type * from './interfaces/common';
export type * from './interfaces/files';
export type * from './interfaces/sensors';
export type * from './interfaces/storage';
export type * from './interfaces/system';
export type * from './interfaces/views';

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface DeviceServices {
  appState: AppStateService;
  camera: CameraService;
  clock: Clock;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  files: FileService;
  haptics: HapticsService;
  launcher: LauncherService;
  links: LinkService;
  locale: LocaleService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  pdf: PdfService;
  permissions: PermissionService;
  push: PushService;
  share: ShareService;
  storage: StorageService;
  tokenStorage: TokenStorage;
  transfer: TransferService;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in an Android build without a Google Maps key. Every screen must work without it. */
  MapView: ComponentType<MapProps> | null;
}

export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

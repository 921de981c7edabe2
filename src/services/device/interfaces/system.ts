import type { Coordinates, Unsubscribe } from './common';

/** Times are epoch milliseconds. */
export interface Clock {
  /** The device time plus the server offset. Use it for every timestamp. */
  now(): number;
  /** The phone's own time, which may be wrong. */
  getDeviceTime(): number;
  /** `offsetMs` is the server's time minus `getDeviceTime()`. */
  setServerOffset(offsetMs: number): void;
  /** Calls `callback` once. Android pauses timers while the app is in the background. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

/** A hint only: a request can fail while online and succeed while offline. */
export interface NetworkService {
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  isActive(): boolean;
  onChange(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface LocaleService {
  /** A BCP 47 tag, such as `es-MX`. */
  getLanguageTag(): string;
  /** An IANA name, such as `America/Chicago`. */
  getTimeZone(): string;
}

/** Incoming `swath://` links, in the shape of React Navigation's `linking` options. */
export interface LinkService {
  /** The link that launched the app. Only the first call returns it. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export type Destination = Coordinates | { address: string };

/** Opens other apps. */
export interface LauncherService {
  /** Hands `destination` to the maps app. False when no app accepts it. */
  openDirections(destination: Destination): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the phone's location switch on Android, and this app's page on iOS. */
  openLocationSettings(): Promise<void>;
}

export interface HapticsService {
  /** One short vibration. */
  vibrate(): void;
}

export interface LocalNotification {
  /** Displaying the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationService {
  /** Does nothing without the notification permission. */
  display(notification: LocalNotification): Promise<void>;
  /** Also reports, once, a press that happened before there was a listener. */
  onPress(listener: (notificationId: string) => void): Unsubscribe;
}

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

/** The device's half of push. The server's `PushService.send` is the other. */
export interface PushService {
  /** This device's push token, or null when the build has no push transport. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Reports the error's type and stack. Its message and properties stay on the phone. */
  captureError(error: unknown): void;
}

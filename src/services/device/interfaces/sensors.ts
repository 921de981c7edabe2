import type { Coordinates, Unsubscribe } from './common';
import type { FilePath } from './files';

/** After `denied` the system prompt can appear again; `blocked` changes only in Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

/** `approximate`: granted without precise location. `services_off`: the phone's switch is off. */
export type LocationPermissionStatus = PermissionStatus | 'approximate' | 'services_off';

/** Each request shows the system prompt only if needed, so call it before every use. */
export interface PermissionService {
  requestCamera(): Promise<PermissionStatus>;
  requestLocation(): Promise<LocationPermissionStatus>;
  requestNotifications(): Promise<PermissionStatus>;
}

export interface LocationFix extends Coordinates {
  /** Negative when the fix is invalid. */
  accuracyM: number;
  /** Epoch milliseconds. The first fix of a watch can be an old, cached one. */
  timestamp: number;
  isMocked: boolean;
}

/** The watch continues after `unavailable`, and may still deliver a fix. */
export type LocationError = 'permission_denied' | 'services_off' | 'unavailable';

export interface LocationService {
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
}

export type CameraResult =
  /** `path` is a temporary file under `cache/`. */
  { status: 'captured'; path: FilePath } | { status: 'cancelled' } | { status: 'unavailable' };

export interface ResizeRequest {
  source: FilePath;
  destination: FilePath;
  /** Limit for the long side. A smaller image is not enlarged. */
  maxSidePx: number;
  /** JPEG quality, 0 to 100. */
  quality: number;
}

export interface CameraService {
  /** Opens the system camera. Needs the camera permission, and allows one call at a time. */
  capturePhoto(): Promise<CameraResult>;
  /**
   * The photo of a capture launched at `launchedAt` (device time), if Android killed the app
   * before it could deliver the result.
   */
  findInterruptedPhoto(launchedAt: number): Promise<FilePath | null>;
  /** Writes a JPEG to `destination` and leaves `source` in place. */
  resizePhoto(request: ResizeRequest): Promise<void>;
}

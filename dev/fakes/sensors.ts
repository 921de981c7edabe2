import type { CameraService, Coordinates, LocationService } from '@services/device/types';
import { METERS_PER_DEGREE_LATITUDE } from '@utils/distance';

import type { DeviceSettings, Position } from './deviceState';
import type { Bytes, FakeFileService } from './files';
import type { Observable } from './observable';

const FIX_INTERVAL_MS = 250;

const FIXES: Record<Exclude<Position, 'no_fix'>, { distanceM: number; accuracyM: number }> = {
  at_yard: { distanceM: 9, accuracyM: 6 },
  far_away: { distanceM: 2000, accuracyM: 6 },
  poor_accuracy: { distanceM: 40, accuracyM: 180 },
  mocked: { distanceM: 0, accuracyM: 1 },
};

export function createFakeLocation(
  settings: Observable<DeviceSettings>,
  getYardCoordinates: () => Promise<Coordinates>,
): LocationService {
  return {
    watchPosition(onFix, onError) {
      let yard: Coordinates | undefined;
      void getYardCoordinates().then(coordinates => {
        yard = coordinates;
      });

      const interval = setInterval(() => {
        const { position, locationPermission } = settings.get();
        if (locationPermission === 'denied' || locationPermission === 'blocked') {
          onError('permission_denied');
        } else if (locationPermission === 'services_off') {
          onError('services_off');
        } else if (yard && position !== 'no_fix') {
          const { distanceM, accuracyM } = FIXES[position];
          onFix({
            lat: yard.lat + distanceM / METERS_PER_DEGREE_LATITUDE,
            lng: yard.lng,
            accuracyM,
            timestamp: Date.now(),
            isMocked: position === 'mocked',
          });
        }
      }, FIX_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}

/** `getPhotoBytes` must return a JPEG within the size limit, because resizing only copies it. */
export function createFakeCamera(
  settings: Observable<DeviceSettings>,
  files: FakeFileService,
  getPhotoBytes: () => Promise<Bytes>,
): CameraService {
  let captureCount = 0;
  return {
    async capturePhoto() {
      const status = settings.get().cameraStatus;
      if (status !== 'captured') {
        return { status };
      }
      captureCount += 1;
      const path = `cache/camera/${captureCount}.jpg` as const;
      await files.writeBytes(path, await getPhotoBytes());
      return { status, path };
    },
    findInterruptedPhoto: async () => null,
    resizePhoto: async ({ source, destination }) =>
      files.writeBytes(destination, files.readBytes(source)),
  };
}

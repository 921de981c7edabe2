import { v4 as createUuid } from 'uuid';

import { getPhotoPath } from '@services/device/paths';
import type { DeviceServices, FilePath, KeyValueStore } from '@services/device/types';

export type PhotoQuality = 'standard' | 'high';

const RESIZE_OPTIONS: Record<PhotoQuality, { maxSidePx: number; quality: number }> = {
  standard: { maxSidePx: 1600, quality: 70 },
  high: { maxSidePx: 1600, quality: 90 },
};

type CaptureServices = Pick<
  DeviceServices,
  'camera' | 'clock' | 'crashReporter' | 'files' | 'permissions' | 'storage'
>;

export interface CaptureRequest {
  userId: string;
  jobId: string;
  kind: 'before' | 'after' | 'issue';
  quality: PhotoQuality;
  /** Unsaved form values, which recovery hands back. */
  draft?: Record<string, string>;
}

/** Its file is at `getPhotoPath(id)`. */
export interface ProofPhoto extends Pick<CaptureRequest, 'jobId' | 'kind'> {
  id: string;
  takenAt: string;
}

/** `unavailable`: the camera didn't open. `failed`: the photo could not be stored. */
type CaptureResult =
  | { status: 'captured'; photo: ProofPhoto }
  | { status: 'cancelled' | 'denied' | 'blocked' | 'unavailable' | 'failed' };

interface InterruptedCapture {
  request: CaptureRequest;
  /** Null when the app died before the shutter was pressed. */
  photo: ProofPhoto | null;
}

interface PendingCapture {
  request: CaptureRequest;
  /** Device time, which file modification times also use. */
  launchedAt: number;
  /** Corrected time of the launch: the closest known time for a recovered photo. */
  takenAt: string;
}

// A second camera launch would replace the first one's result callback.
let isCapturing = false;

function openCaptureStore(services: CaptureServices): KeyValueStore {
  return services.storage.openStore('pending-captures');
}

async function storePhoto(
  { camera, files }: CaptureServices,
  { jobId, kind, quality }: CaptureRequest,
  source: FilePath,
  takenAt: string,
): Promise<ProofPhoto> {
  const id = createUuid();
  const destination = getPhotoPath(id);
  await camera.resizePhoto({ source, destination, ...RESIZE_OPTIONS[quality] });
  // A full disk can leave an empty file without any error.
  if (!(await files.getSize(destination))) {
    throw new Error(`Resized photo ${destination} is missing or empty`);
  }
  await files.remove(source);
  return { id, jobId, kind, takenAt };
}

async function runCamera(
  services: CaptureServices,
  request: CaptureRequest,
): Promise<CaptureResult> {
  const { camera, clock } = services;
  const store = openCaptureStore(services);
  const pendingCapture: PendingCapture = {
    request,
    launchedAt: clock.getDeviceTime(),
    takenAt: new Date(clock.now()).toISOString(),
  };

  // Android may kill the app while the camera is in the foreground.
  await store.setItem(request.userId, JSON.stringify(pendingCapture));
  try {
    const result = await camera.capturePhoto();
    if (result.status !== 'captured') {
      return result;
    }
    const takenAt = new Date(clock.now()).toISOString();
    return { status: 'captured', photo: await storePhoto(services, request, result.path, takenAt) };
  } finally {
    await store.removeItem(request.userId);
  }
}

/**
 * Asks for the camera permission, opens the camera, and stores the resized photo in the documents
 * directory. It never rejects. A call made while the camera is open resolves as `cancelled`.
 */
export async function takeProofPhoto(
  services: CaptureServices,
  request: CaptureRequest,
): Promise<CaptureResult> {
  if (isCapturing) {
    return { status: 'cancelled' };
  }
  isCapturing = true;
  try {
    const permission = await services.permissions.requestCamera();
    return permission === 'granted' ? await runCamera(services, request) : { status: permission };
  } catch (error) {
    services.crashReporter.captureError(error);
    return { status: 'failed' };
  } finally {
    isCapturing = false;
  }
}

/** Returns, once, the capture that `userId` had open when the app was killed. It never rejects. */
export async function recoverInterruptedCapture(
  services: CaptureServices,
  userId: string,
): Promise<InterruptedCapture | null> {
  if (isCapturing) {
    return null;
  }
  try {
    const store = openCaptureStore(services);
    const json = await store.getItem(userId);
    if (json === null) {
      return null;
    }
    await store.removeItem(userId);

    const { request, launchedAt, takenAt }: PendingCapture = JSON.parse(json);
    const source = await services.camera.findInterruptedPhoto(launchedAt);
    return { request, photo: source && (await storePhoto(services, request, source, takenAt)) };
  } catch (error) {
    services.crashReporter.captureError(error);
    return null;
  }
}

/** Deletes the file of a photo that was never queued, such as one removed from an unsent issue. */
export function discardProofPhoto(
  { files }: Pick<DeviceServices, 'files'>,
  photoId: string,
): Promise<void> {
  return files.remove(getPhotoPath(photoId));
}

import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';
import { launchCamera } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';

import type { CameraResult, CameraService, FilePath, ResizeRequest } from '../types';
import { getFileUri, getPathFromUri, importFile, readDirectory } from './files';

const CAPTURE_PREFIX = 'capture-';
// On Android the picker creates this file, empty, before it opens the camera app.
const PICKER_PREFIX = 'rn_image_picker_lib_temp_';
// Some file systems store modification times in whole seconds.
const MODIFICATION_TIME_RESOLUTION_MS = 1_000;

async function capturePhoto(): Promise<CameraResult> {
  // Cancellation and errors resolve too.
  const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  const uri = response.assets?.[0]?.uri;
  if (response.errorCode || !uri) {
    return { status: 'unavailable' };
  }

  // The name is unique because the resizer reads through iOS's image cache, which is keyed by URI.
  const path: FilePath = `cache/${CAPTURE_PREFIX}${createUuid()}.jpg`;
  await importFile(getPathFromUri(uri), path);
  return { status: 'captured', path };
}

async function findInterruptedPhoto(launchedAt: number): Promise<FilePath | null> {
  const entries = await readDirectory(BlobUtil.fs.dirs.CacheDir);
  const photo = entries.find(
    ({ filename, size, lastModified }) =>
      (filename.startsWith(PICKER_PREFIX) || filename.startsWith(CAPTURE_PREFIX)) &&
      Number(size) > 0 &&
      Number(lastModified) > launchedAt - MODIFICATION_TIME_RESOLUTION_MS,
  );
  return photo ? `cache/${photo.filename}` : null;
}

async function resizePhoto(request: ResizeRequest): Promise<void> {
  const { source, destination, maxSidePx, quality } = request;
  const rotationDegrees = 0;
  const outputDirectory = null;
  const shouldKeepMetadata = false;
  const resized = await ImageResizer.createResizedImage(
    getFileUri(source),
    maxSidePx,
    maxSidePx,
    'JPEG',
    quality,
    rotationDegrees,
    outputDirectory,
    shouldKeepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  await importFile(resized.path, destination);
}

export const camera: CameraService = { capturePhoto, findInterruptedPhoto, resizePhoto };

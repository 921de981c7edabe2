import { ApiError, getErrorCode } from '@services/apiError';
import { getPhotoPath } from '@services/device/paths';
import type { FilePath } from '@services/device/types';
import { downloadPhoto } from '@services/photo.service';
import type { PhotoSize } from '@typings/api';
import { shiftDate } from '@utils/dates';

import type { SyncContext } from './context';
import { isInRange } from './rules/serverData';

/** Copies of photos that the server has. Unsent photos live elsewhere and are never pruned. */
export interface PhotoCache {
  /** The path of a local copy. Downloads one when the phone has none. */
  loadPhoto(photoId: string, size: PhotoSize): Promise<FilePath>;
  /** Moves an acknowledged photo from the unsent photos into the cache. */
  moveUploadedPhoto(photoId: string): Promise<void>;
  /** Downloads the previous visit's photo for the user's jobs of today and tomorrow. Never rejects. */
  prefetchPreviousVisits(): Promise<void>;
  /** Removes the photos that no cached job refers to. */
  prune(): Promise<void>;
  clear(): Promise<void>;
}

const JPEG_BASE64_PREFIX = '/9j/';

export function createPhotoCache(context: SyncContext): PhotoCache {
  const { device, http, queryClient, store, getUser, getToday } = context;
  const { files } = device;
  const directory: FilePath = `cache/photos-${getUser().id}`;
  const getCachePath = (photoId: string, size: PhotoSize): FilePath =>
    `${directory}/${photoId}-${size}.jpg`;

  async function downloadToCache(photoId: string, size: PhotoSize): Promise<FilePath> {
    const path = getCachePath(photoId, size);
    await downloadPhoto(http, photoId, size, path);
    // A captive portal's page must not stay cached as the photo.
    if (!(await files.readBase64(path)).startsWith(JPEG_BASE64_PREFIX)) {
      await files.remove(path);
      throw new ApiError('no_connection');
    }
    return path;
  }

  async function loadPhoto(photoId: string, size: PhotoSize): Promise<FilePath> {
    const paths = [
      getPhotoPath(photoId),
      getCachePath(photoId, size),
      getCachePath(photoId, 'full'),
    ];
    for (const path of paths) {
      if (await files.getSize(path)) {
        return path;
      }
    }
    // react-query merges concurrent downloads of one file.
    return queryClient.fetchQuery({
      queryKey: ['photoDownload', photoId, size],
      queryFn: () => downloadToCache(photoId, size),
    });
  }

  return {
    loadPhoto,

    async moveUploadedPhoto(photoId) {
      const source = getPhotoPath(photoId);
      await files.move(source, getCachePath(photoId, 'full')).catch(() => files.remove(source));
    },

    async prefetchPreviousVisits() {
      const range = { from: getToday(), to: shiftDate(getToday(), 1) };
      const jobs = Object.values(store.getState().serverData.jobs).filter(
        job => job.mowerId === getUser().id && isInRange(job.date, range),
      );
      for (const photoId of jobs.flatMap(job => job.previousAfterPhotoId ?? [])) {
        const errorCode = await loadPhoto(photoId, 'full').then(() => null, getErrorCode);
        if (errorCode === 'no_connection') {
          return;
        }
      }
    },

    async prune() {
      const photoIds = Object.values(store.getState().serverData.jobs).flatMap(job => [
        ...job.photos.map(photo => photo.id),
        ...(job.previousAfterPhotoId ? [job.previousAfterPhotoId] : []),
      ]);
      const usedPaths = new Set(
        photoIds.flatMap(id => [getCachePath(id, 'full'), getCachePath(id, 'thumbnail')]),
      );
      const unusedFiles = (await files.list(directory)).filter(file => !usedPaths.has(file.path));
      await Promise.all(unusedFiles.map(file => files.remove(file.path)));
    },

    clear: () => files.remove(directory),
  };
}

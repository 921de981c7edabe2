import type { FilePath } from './types';

export const PHOTO_DIRECTORY = 'documents/photos';

/** For files handed to the share sheet. The phone empties it at each launch. */
export const EXPORT_DIRECTORY = 'cache/exports';

/** Where a proof photo stays from capture until the server acknowledges it. */
export function getPhotoPath(photoId: string): FilePath {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

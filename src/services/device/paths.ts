import type { FilePath } from './types';

export const PHOTO_DIRECTORY = 'documents/photos';

/** Where a proof photo stays from capture until the server acknowledges it. */
export function getPhotoPath(photoId: string): FilePath {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

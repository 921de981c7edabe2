import type { Photo } from '@typings/api';

type ComparedPhotos = { before: Photo | undefined; after: Photo | undefined };

/** Returns a copy of `photos`, oldest first. */
export function sortPhotos(photos: readonly Photo[]): Photo[] {
  return [...photos].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
}

export function getLatestPhotoId(photos: readonly Photo[]): string | null {
  return sortPhotos(photos).pop()?.id ?? null;
}

/** Selects the first before photo and the last after photo, as reports and proof links do. */
export function selectComparedPhotos(photos: readonly Photo[]): ComparedPhotos {
  const sortedPhotos = sortPhotos(photos);
  return {
    before: sortedPhotos.find(photo => photo.kind === 'before'),
    after: sortedPhotos.filter(photo => photo.kind === 'after').pop(),
  };
}

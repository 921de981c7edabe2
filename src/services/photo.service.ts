import { getPhotoPath } from '@services/device/paths';
import type { FilePath } from '@services/device/types';
import type { PhotoSize, PhotoWrite } from '@typings/api';

import { ApiError } from './apiError';
import type { HttpClient } from './httpClient';

export async function uploadPhoto(
  http: HttpClient,
  photoId: string,
  fields: PhotoWrite,
): Promise<void> {
  const stored = await http.upload<{ id: string }>('/photos', {
    file: { path: getPhotoPath(photoId), fileName: `${photoId}.jpg`, mimeType: 'image/jpeg' },
    fields: { id: photoId, ...fields },
  });
  if (stored.id !== photoId) {
    throw new ApiError('unexpected_response');
  }
}

export function downloadPhoto(
  http: HttpClient,
  photoId: string,
  size: PhotoSize,
  destination: FilePath,
): Promise<void> {
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';
  return http.download(`/photos/${photoId}${query}`, destination);
}

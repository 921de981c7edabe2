const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

/** A valid 8 x 8 JPEG that is unique to `photoId`. Decoders ignore bytes after the end marker. */
export function createPhotoBytes(photoId: string) {
  return new Uint8Array([...Buffer.from(JPEG_BASE64, 'base64'), ...Buffer.from(photoId)]);
}

import { skipToken, useQuery } from '@tanstack/react-query';

import type { PhotoSize } from '@typings/api';

import { useDevice } from './useDevice';
import { useAppSelector, useSyncEngine } from './useRuntime';

interface PhotoUri {
  uri: string | null;
  isLoading: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A local URI for the photo, which is downloaded once and then also available offline. */
export function usePhotoUri(photoId: string | null | undefined, size: PhotoSize): PhotoUri {
  const { files } = useDevice();
  const { photoCache } = useSyncEngine();
  // The file moves when its upload is acknowledged.
  const isQueued = useAppSelector(state =>
    state.sync.items.some(item => item.entityId === photoId),
  );

  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['photoUri', photoId, size, isQueued],
    queryFn: photoId
      ? async () => files.getUri(await photoCache.loadPhoto(photoId, size))
      : skipToken,
    placeholderData: (uri, previous) => (previous?.queryKey[1] === photoId ? uri : undefined),
  });
  return { uri: data ?? null, isLoading, error, refetch };
}

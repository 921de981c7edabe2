import { useNavigation } from '@react-navigation/native';

import type { Job } from '@typings/api';
import { sortPhotos } from '@utils/comparedPhotos';

/** Returns a function that opens all photos of `job` full screen, starting at `photoId`. */
export function usePhotoViewer(job: Job): (photoId: string) => void {
  const navigation = useNavigation();
  return photoId => {
    const photos = sortPhotos(job.photos);
    const initialIndex = Math.max(
      0,
      photos.findIndex(photo => photo.id === photoId),
    );
    navigation.navigate('PhotoViewer', { photos, initialIndex });
  };
}

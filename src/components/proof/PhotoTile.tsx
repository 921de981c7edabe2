import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableSurface } from '@components/common/PressableSurface';
import { radii } from '@theme/metrics';
import type { Photo } from '@typings/api';

import { PhotoImage } from './PhotoImage';
import { PhotoLabel } from './PhotoLabel';

type PhotoTileProps = {
  photo: Pick<Photo, 'id' | 'kind' | 'takenAt'>;
  size?: 'thumbnail' | 'full';
  onPress: () => void;
};

/** A labelled photo as wide as its parent. */
export function PhotoTile({ photo, size = 'thumbnail', onPress }: PhotoTileProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <PressableSurface
      aria-label={t(`review.photos.open.${photo.kind}`)}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <PhotoImage photoId={photo.id} size={size} />
      <PhotoLabel photo={photo} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radii.card },
});

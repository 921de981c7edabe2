import ImageOff from 'lucide-react-native/icons/image-off';
import type { JSX } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon } from '@components/common/Icon';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { colors } from '@theme/colors';

type PhotoImageProps = {
  photoId: string;
  size: 'thumbnail' | 'full';
  isContained?: boolean;
  /** Keeps the loading and failure icons clear of the comparison slider's handle. */
  iconSide?: 'left' | 'right';
};

/**
 * Fills its parent. The thumbnail is shown until the full photo is on the phone. Decorative: the
 * control around it carries the accessible name.
 */
export function PhotoImage({
  photoId,
  size,
  isContained = false,
  iconSide,
}: PhotoImageProps): JSX.Element {
  const thumbnail = usePhotoUri(photoId, 'thumbnail');
  const fullPhoto = usePhotoUri(size === 'full' ? photoId : null, 'full');
  const uri = fullPhoto.uri ?? thumbnail.uri;
  const isLoading = thumbnail.isLoading || fullPhoto.isLoading;

  return (
    <View
      aria-hidden
      style={[styles.frame, !isContained && styles.tinted, iconSide && styles[iconSide]]}
    >
      {uri && (
        <Image
          source={{ uri }}
          resizeMode={isContained ? 'contain' : 'cover'}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={iconSide && styles.half}>
        {!uri && isLoading && size === 'full' && <ActivityIndicator color={colors.textMuted} />}
        {!uri && !isLoading && <Icon icon={ImageOff} color="textMuted" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  half: { width: '50%', alignItems: 'center' },
  tinted: { backgroundColor: colors.primaryTint },
});

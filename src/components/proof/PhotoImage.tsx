import ImageOff from 'lucide-react-native/icons/image-off';
import type { JSX } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon } from '@components/common/Icon';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { colors } from '@theme/colors';

type PhotoImageProps = { photoId: string; size: 'thumbnail' | 'full'; isContained?: boolean };

/**
 * Fills its parent. The thumbnail is shown until the full photo is on the phone. Decorative: the
 * control around it carries the accessible name.
 */
export function PhotoImage({ photoId, size, isContained = false }: PhotoImageProps): JSX.Element {
  const thumbnail = usePhotoUri(photoId, 'thumbnail');
  const fullPhoto = usePhotoUri(size === 'full' ? photoId : null, 'full');
  const uri = fullPhoto.uri ?? thumbnail.uri;
  const isLoading = thumbnail.isLoading || fullPhoto.isLoading;

  return (
    <View aria-hidden style={[styles.frame, !isContained && styles.tinted]}>
      {uri && (
        <Image
          source={{ uri }}
          resizeMode={isContained ? 'contain' : 'cover'}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && isLoading && size === 'full' && <ActivityIndicator color={colors.textMuted} />}
      {!uri && !isLoading && <Icon icon={ImageOff} color="textMuted" />}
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
  tinted: { backgroundColor: colors.primaryTint },
});

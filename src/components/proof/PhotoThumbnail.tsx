import House from 'lucide-react-native/icons/house';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/common/Icon';
import { colors } from '@theme/colors';
import { radii } from '@theme/metrics';

import { PhotoImage } from './PhotoImage';

type PhotoThumbnailProps = { photoId: string | null };

/** The leading element of a row. */
export function PhotoThumbnail({ photoId }: PhotoThumbnailProps): JSX.Element {
  return (
    <View style={styles.thumbnail}>
      {photoId ? (
        <PhotoImage photoId={photoId} size="thumbnail" />
      ) : (
        <Icon icon={House} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 52,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.neutralTint,
  },
});

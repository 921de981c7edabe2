import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@theme/colors';
import { radii } from '@theme/metrics';
import { gradients } from '@theme/surfaces';
import { COMPACT_FONT_SCALE } from '@theme/typography';
import { getInitials } from '@utils/format';

import { AppText } from './AppText';

type AvatarProps = { name: string; isMuted?: boolean };

export function Avatar({ name, isMuted = false }: AvatarProps): JSX.Element {
  return (
    <View aria-hidden style={[styles.avatar, isMuted ? styles.muted : gradients.primary]}>
      <AppText
        variant="bodyStrong"
        color={isMuted ? 'textSecondary' : 'textOnDark'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  muted: { backgroundColor: colors.neutralTint },
});

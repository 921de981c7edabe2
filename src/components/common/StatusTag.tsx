import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones, type Tone } from '@theme/colors';
import { radii, spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

type StatusTagProps = { icon: IconComponent; label: string; tone: Tone };

export function StatusTag({ icon, label, tone }: StatusTagProps): JSX.Element {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={13} color={foreground} isBold />
      <AppText
        variant="tag"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});

import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { colors } from '@theme/colors';
import { radii } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';

type StopNumberProps = { sequence: number; variant?: 'regular' | 'current' | 'completed' };

export function StopNumber({ sequence, variant = 'regular' }: StopNumberProps): JSX.Element {
  return (
    <View style={[styles.circle, styles[variant]]}>
      {variant === 'completed' ? (
        <Icon icon={Check} size={17} color="textOnDark" isBold />
      ) : (
        <AppText
          variant="metaStrong"
          color="primaryDark"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {sequence}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  regular: { backgroundColor: colors.primaryTint },
  current: { backgroundColor: colors.accent },
  completed: { backgroundColor: colors.success },
});

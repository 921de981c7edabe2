import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@theme/colors';
import { radii, spacing } from '@theme/metrics';
import { gradients, shadows } from '@theme/surfaces';

import { PressableSurface } from './PressableSurface';

type CardProps = {
  children: ReactNode;
  /** `flush` has no padding and clips its children, for maps, photos and rows. */
  variant?: 'flat' | 'flush' | 'raised' | 'hero' | 'accent';
  onPress?: () => void;
  testID?: string;
};

export function Card({ children, variant = 'flat', onPress, testID }: CardProps): JSX.Element {
  const style = [styles.card, styles[variant]];
  if (onPress) {
    return (
      <PressableSurface style={style} onPress={onPress} testID={testID}>
        {children}
      </PressableSurface>
    );
  }
  return (
    <View style={style} testID={testID}>
      {children}
    </View>
  );
}

const outline = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card };

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.card, gap: spacing.md },
  flat: { ...outline, ...shadows.card },
  flush: { ...outline, padding: 0, gap: 0, overflow: 'hidden' },
  raised: { backgroundColor: colors.card, borderRadius: radii.raised, ...shadows.raised },
  hero: { ...gradients.hero, ...shadows.raised, borderRadius: radii.raised, padding: spacing.lg },
  accent: gradients.accent,
});

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@theme/colors';
import { motion, radii } from '@theme/metrics';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** A neutral segment after the first, from 0 to 1. */
  secondaryFraction?: number;
  isOnDark?: boolean;
};

const FILL_TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: motion.progressMs,
} as const;

export function ProgressBar({
  label,
  fraction,
  secondaryFraction = 0,
  isOnDark = false,
}: ProgressBarProps): JSX.Element {
  const transition = useReducedMotion() ? undefined : FILL_TRANSITION;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, isOnDark && styles.trackOnDark]}
    >
      <Animated.View
        style={[
          isOnDark ? styles.fillOnDark : styles.fill,
          { width: `${fraction * 100}%` },
          transition,
        ]}
      />
      <Animated.View
        style={[styles.secondaryFill, { width: `${secondaryFraction * 100}%` }, transition]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOnDark: { backgroundColor: colors.surfaceOnDark },
  fill: { backgroundColor: colors.success },
  fillOnDark: { backgroundColor: colors.accent },
  secondaryFill: { backgroundColor: colors.neutral },
});

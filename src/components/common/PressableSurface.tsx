import type { JSX } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@theme/colors';
import { motion } from '@theme/metrics';

type PressableSurfaceProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** `highlight` is for full-width rows, where scaling would expose the edges. */
  feedback?: 'scale' | 'highlight';
};

/** The base of every tappable component: a button role and visible press feedback. */
export function PressableSurface({
  style,
  feedback = 'scale',
  ...pressableProps
}: PressableSurfaceProps): JSX.Element {
  const isMotionReduced = useReducedMotion();
  const pressedStyle =
    feedback === 'highlight'
      ? styles.highlighted
      : [styles.dimmed, !isMotionReduced && styles.scaled];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  highlighted: { backgroundColor: colors.primaryTint },
  dimmed: { opacity: 0.85 },
  scaled: { transform: [{ scale: motion.pressScale }] },
});

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { colors, type ColorName } from '@theme/colors';
import { radii, sizes } from '@theme/metrics';

type IconButtonProps = {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
};

const VARIANTS = {
  onDark: { background: 'surfaceOnDark', foreground: 'textOnDark' },
  accent: { background: 'accent', foreground: 'primaryDark' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'onDark',
  isDisabled = false,
}: IconButtonProps): JSX.Element {
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={21} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});

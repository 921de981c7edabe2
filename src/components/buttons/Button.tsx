import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { colors, type ColorName } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';
import { shadows } from '@theme/surfaces';
import { PROMINENT_FONT_SCALE } from '@theme/typography';

type ButtonVariant = 'primary' | 'secondary' | 'onDark' | 'danger';

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  variant?: ButtonVariant;
  size?: keyof typeof HEIGHTS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Share of the free width inside a `Row`. */
  grow?: number;
  accessibilityLabel?: string;
};

const HEIGHTS = { compact: sizes.touchTarget, regular: sizes.button, large: sizes.largeButton };

const FOREGROUNDS: Record<ButtonVariant, ColorName> = {
  primary: 'primaryDark',
  secondary: 'primary',
  onDark: 'textOnDark',
  danger: 'textOnDark',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  grow = 0,
  accessibilityLabel,
}: ButtonProps): JSX.Element {
  const foreground = isDisabled ? 'textMuted' : FOREGROUNDS[variant];
  return (
    <PressableSurface
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        isDisabled ? styles.disabled : styles[variant],
        { minHeight: HEIGHTS[size], flexGrow: grow, flexShrink: Math.min(grow, 1) },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <AppText
        variant="row"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  primary: { backgroundColor: colors.accent, ...shadows.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.primary },
  onDark: { backgroundColor: colors.surfaceOnDark, borderWidth: 0 },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.neutralTint },
});

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import type { ColorName } from '@theme/colors';
import { sizes, spacing } from '@theme/metrics';
import { PROMINENT_FONT_SCALE } from '@theme/typography';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ColorName;
};

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
}: TextButtonProps): JSX.Element {
  return (
    <PressableSurface aria-label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} size={16} color={color} isBold />}
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={PROMINENT_FONT_SCALE}>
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
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
  },
});

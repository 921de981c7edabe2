import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** `dropdown` opens a picker; the other kinds select the chip itself. */
  kind?: 'radio' | 'checkbox' | 'dropdown';
};

export function Chip({ label, isSelected, onPress, icon, kind = 'radio' }: ChipProps): JSX.Element {
  const foreground = isSelected ? 'textOnDark' : 'text';
  const isDropdown = kind === 'dropdown';
  return (
    <PressableSurface
      role={isDropdown ? 'button' : kind}
      aria-checked={isDropdown ? undefined : isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <AppText variant="bodyStrong" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
        {isDropdown && <Icon icon={ChevronDown} size={16} color={foreground} />}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: 40,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.neutral,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

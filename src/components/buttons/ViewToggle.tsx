import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';

type ViewToggleProps<Value> = {
  options: { value: Value; label: string; icon: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A segmented control of icons, for a dark header. */
export function ViewToggle<Value extends string>({
  options,
  value,
  onChange,
}: ViewToggleProps<Value>): JSX.Element {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Icon icon={option.icon} color={isSelected ? 'primary' : 'textOnDark'} />
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceOnDark,
  },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  selected: { backgroundColor: colors.card },
});

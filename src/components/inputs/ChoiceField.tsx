import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@components/buttons/Chip';
import type { IconComponent } from '@components/common/Icon';
import { spacing } from '@theme/metrics';

import { FieldFrame, type FieldProps } from './FieldFrame';

type ChoiceFieldProps<Value> = FieldProps & {
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A radio group of chips, for a few short options. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): JSX.Element {
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

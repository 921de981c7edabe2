import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/common/Icon';
import { colors } from '@theme/colors';
import { radii } from '@theme/metrics';

type SelectionMarkProps = { shape: 'checkbox' | 'radio'; isSelected: boolean };

export function SelectionMark({ shape, isSelected }: SelectionMarkProps): JSX.Element {
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={16} color="textOnDark" isBold />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checkbox: { borderRadius: 8 },
  radio: { borderRadius: radii.pill },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});

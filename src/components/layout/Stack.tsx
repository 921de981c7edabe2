import type { JSX, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@theme/metrics';

type StackProps = {
  children?: ReactNode;
  gap?: SpacingName | 'none';
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the remaining space of the parent stack. */
  isFlexible?: boolean;
  testID?: string;
};

type RowProps = StackProps & { isWrapping?: boolean };

function getStackStyle({ gap = 'md', padding, align, justify }: StackProps): ViewStyle {
  return {
    gap: gap === 'none' ? 0 : spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
}

export function Column({ children, isFlexible, testID, ...layout }: StackProps): JSX.Element {
  return (
    <View testID={testID} style={[getStackStyle(layout), isFlexible && styles.flexible]}>
      {children}
    </View>
  );
}

export function Row({
  children,
  isFlexible,
  isWrapping,
  testID,
  ...layout
}: RowProps): JSX.Element {
  return (
    <View
      testID={testID}
      style={[
        styles.row,
        getStackStyle({ align: 'center', ...layout }),
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1, minWidth: 0 },
  wrapping: { flexWrap: 'wrap' },
});

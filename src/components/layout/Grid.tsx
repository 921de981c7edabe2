import { Children, isValidElement, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@theme/metrics';

/** Two equal columns. */
export function Grid({ children }: { children: ReactNode }): JSX.Element {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
});

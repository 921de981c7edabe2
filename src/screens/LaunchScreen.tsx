import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@components/common/Logo';
import { colors } from '@theme/colors';

/** Continues the native launch screen while the stored session is read. */
export function LaunchScreen(): JSX.Element {
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
});

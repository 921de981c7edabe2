import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@theme/colors';
import { spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';

import { AppText } from './AppText';

export type Figure = { value: string; label: string; isAlert?: boolean };

type FigureRowProps = { figures: Figure[] };

export function FigureRow({ figures }: FigureRowProps): JSX.Element {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, isAlert }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <AppText
            variant="title"
            align="center"
            color={isAlert ? 'danger' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            align="center"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, paddingHorizontal: spacing.xxs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});

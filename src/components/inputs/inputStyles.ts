import { StyleSheet } from 'react-native';

import { colors } from '@theme/colors';
import { sizes, spacing } from '@theme/metrics';
import { fonts } from '@theme/typography';

export const inputStyles = StyleSheet.create({
  // No `lineHeight`: iOS then misaligns the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wrapping: { minHeight: 66, paddingVertical: spacing.md, verticalAlign: 'top' },
  multiline: { minHeight: 96, maxHeight: 180, paddingVertical: spacing.md, verticalAlign: 'top' },
});

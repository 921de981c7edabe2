import type { JSX } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '@theme/colors';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@theme/typography';

type AppTextProps = Omit<TextProps, 'style'> & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

const SHRINKABLE = { flexShrink: 1, maxWidth: '100%' } as const;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  ...textProps
}: AppTextProps): JSX.Element {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[SHRINKABLE, typography[variant], { color: colors[color], textAlign: align }]}
    />
  );
}

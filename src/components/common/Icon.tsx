import type { LucideIcon } from 'lucide-react-native';
import { memo, type JSX } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '@theme/colors';

export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName; isBold?: boolean };

/** Decorative: the control or text next to the icon carries the accessible name. */
export const Icon = memo(function IconView({
  icon: Glyph,
  size = 20,
  color = 'primary',
  isBold = false,
}: IconProps): JSX.Element {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={isBold ? 2.6 : 2} />
    </View>
  );
});

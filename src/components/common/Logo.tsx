import type { JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@theme/colors';

type LogoProps = { size?: number };

export function Logo({ size = 76 }: LogoProps): JSX.Element {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.accent} />
        <Path
          d="M74 29H32a10.5 10.5 0 0 0 0 21h36a10.5 10.5 0 0 1 0 21H26"
          fill="none"
          stroke={colors.primary}
          strokeWidth={10}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones, type Tone } from '@theme/colors';
import { radii } from '@theme/metrics';

import { Icon, type IconComponent } from './Icon';

type IconTileProps = { icon: IconComponent; tone?: Tone; size?: keyof typeof DIMENSIONS };

const DIMENSIONS = {
  regular: { side: 40, iconSize: 20, borderRadius: radii.tile },
  medium: { side: 56, iconSize: 26, borderRadius: radii.raised },
  large: { side: 88, iconSize: 40, borderRadius: radii.sheet },
};

export function IconTile({ icon, tone = 'primary', size = 'regular' }: IconTileProps): JSX.Element {
  const { side, iconSize, borderRadius } = DIMENSIONS[size];
  const backgroundColor = colors[tones[tone].background];
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Icon icon={icon} size={iconSize} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

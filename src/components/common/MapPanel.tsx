import type { JSX } from 'react';
import { View } from 'react-native';

import { useDevice } from '@hooks/useDevice';
import type { MapProps } from '@services/device/types';

type MapPanelProps = MapProps & { height?: number };

/** A fixed-height map for a `flush` card. It renders nothing in a build without maps. */
export function MapPanel({ height = 150, ...mapProps }: MapPanelProps): JSX.Element | null {
  const { MapView } = useDevice();
  return (
    MapView && (
      <View style={{ height }}>
        <MapView isInteractive={false} {...mapProps} />
      </View>
    )
  );
}

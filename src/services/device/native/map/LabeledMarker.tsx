import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { AppText } from '@components/common/AppText';
import { colors, type ColorName } from '@theme/colors';

import type { MapMarker, MapTone } from '../../types';

type LabeledMarkerProps = { marker: MapMarker; onPress?: (markerId: string) => void };

const TONES: Record<MapTone, { fill: ColorName; text: ColorName }> = {
  primary: { fill: 'primary', text: 'textOnDark' },
  accent: { fill: 'accent', text: 'primaryDark' },
  success: { fill: 'success', text: 'textOnDark' },
  danger: { fill: 'danger', text: 'textOnDark' },
  muted: { fill: 'textMuted', text: 'textOnDark' },
};

const SIZE = 34;
/** Horizontal displacement from the coordinate, in marker widths. */
const SHIFTS = { left: -0.5, center: 0, right: 0.5 };
// Android redraws a marker's bitmap continuously while tracking, and crops it if tracking stops early.
const TRACKING_DURATION_MS = 800;

/** Its bitmap is drawn once, so its `key` must change with its label and tone. */
export function LabeledMarker({ marker, onPress }: LabeledMarkerProps): JSX.Element {
  const [isTracking, setIsTracking] = useState(true);
  const tone = TONES[marker.tone];
  const shift = SHIFTS[marker.side ?? 'center'];

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5 - shift, y: 0.5 }}
      centerOffset={{ x: shift * SIZE, y: 0 }}
      zIndex={marker.tone === 'accent' ? 1 : 0}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress?.(marker.id)}
    >
      <View collapsable={false} style={[styles.circle, { backgroundColor: colors[tone.fill] }]}>
        <AppText variant="tag" color={tone.text} allowFontScaling={false}>
          {marker.label ?? '•'}
        </AppText>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
});

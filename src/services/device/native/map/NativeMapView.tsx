import { useEffect, useRef, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng } from 'react-native-maps';

import { colors } from '@theme/colors';

import type { Coordinates, MapProps } from '../../types';
import { LabeledMarker } from './LabeledMarker';
import { getContentRegion } from './region';

const CAMERA_ANIMATION_MS = 300;
const DASH_PATTERN = [8, 8];
// The primary colour with a hexadecimal alpha of 12%.
const CIRCLE_FILL = `${colors.primary}1f`;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMapView(props: MapProps): JSX.Element {
  const { accessibilityLabel, markers = [], onMarkerPress, path = [], circle } = props;
  const { pin, onPinChange, isInteractive = true } = props;
  const mapRef = useRef<MapView>(null);
  const isUserMovePending = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const region = getContentRegion(props);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // `initialRegion` is ignored after mount.
  useEffect(() => {
    if (isReady && !isUserMovePending.current) {
      mapRef.current?.animateToRegion(
        { latitude, longitude, latitudeDelta, longitudeDelta },
        CAMERA_ANIMATION_MS,
      );
    }
    isUserMovePending.current = false;
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  function movePin(coordinate: LatLng): void {
    if (onPinChange) {
      isUserMovePending.current = true;
      onPinChange({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <View
      role={isInteractive ? undefined : 'img'}
      accessible={!isInteractive}
      aria-label={accessibilityLabel}
      style={[styles.fill, !isInteractive && styles.nonInteractive]}
    >
      <MapView
        ref={mapRef}
        style={styles.fill}
        initialRegion={region}
        // Satellite imagery lets the admin tell one lawn from the next.
        mapType={onPinChange ? 'hybrid' : 'standard'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') {
            movePin(nativeEvent.coordinate);
          }
        }}
      >
        {circle && (
          <Circle
            center={toLatLng(circle.center)}
            radius={circle.radiusM}
            fillColor={CIRCLE_FILL}
            strokeColor={onPinChange ? colors.accent : colors.primary}
            strokeWidth={2}
          />
        )}
        {path.length > 1 && (
          <Polyline
            coordinates={path.map(toLatLng)}
            lineDashPattern={DASH_PATTERN}
            strokeColor={colors.primary}
            strokeWidth={3}
          />
        )}
        {markers.map(marker => (
          <LabeledMarker
            key={`${marker.id} ${marker.label} ${marker.tone}`}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
        {pin && (
          <Marker
            coordinate={toLatLng(pin)}
            pinColor={colors.accent}
            draggable={Boolean(onPinChange)}
            onDragEnd={({ nativeEvent }) => movePin(nativeEvent.coordinate)}
          />
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nonInteractive: { pointerEvents: 'none' },
});

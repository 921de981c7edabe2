import { type PointerEvent, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates, MapProps } from '@services/device/types';

import { DEFAULT_COORDINATES } from '../../fakes/createFakeDevice';
import { Overlays } from './Overlays';
import {
  type Camera,
  fitCamera,
  moveCoordinates,
  type Point,
  type Size,
  toCoordinates,
} from './projection';
import { Streets } from './Streets';

const MAX_TAP_DISTANCE_PX = 4;

type Drag = { start: Point; camera: Camera; isOnPin: boolean };
/** A camera that the user has set. It applies while the content is the one named by `contentKey`. */
type UserCamera = { camera: Camera; contentKey: string };

function getContentPoints({ markers = [], path = [], circle, pin }: MapProps): Coordinates[] {
  const circleCorners = circle
    ? [-circle.radiusM, circle.radiusM].map(m => moveCoordinates(circle.center, { x: m, y: m }))
    : [];
  const points = [...markers, ...path, ...circleCorners, ...(pin ? [pin] : [])];
  return points.length > 0 ? points : [DEFAULT_COORDINATES];
}

function getContentKey({ markers = [], pin }: MapProps): string {
  return (pin ? [pin] : markers)
    .map(({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`)
    .join();
}

function getPointerPosition(event: PointerEvent): Point {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

/** Draws the content at its true positions over invented streets. */
export function SchematicMap(props: MapProps): ReactElement {
  const { accessibilityLabel, isInteractive = true, onPinChange } = props;
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [userCamera, setUserCamera] = useState<UserCamera | null>(null);
  const [draggedPin, setDraggedPin] = useState<Coordinates | null>(null);
  const drag = useRef<Drag | null>(null);
  const contentKey = getContentKey(props);
  const camera =
    userCamera?.contentKey === contentKey
      ? userCamera.camera
      : fitCamera(getContentPoints(props), size);

  function handlePointerDown(event: PointerEvent): void {
    const isOnPin = (event.target as Element).closest('[data-testid="map-pin"]') !== null;
    drag.current = { start: getPointerPosition(event), camera, isOnPin: isOnPin && !!onPinChange };
    event.currentTarget.setPointerCapture(event.pointerId);
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!drag.current) {
      return;
    }
    const { start, camera: startCamera, isOnPin } = drag.current;
    const position = getPointerPosition(event);
    if (isOnPin) {
      setDraggedPin(toCoordinates(position, camera));
    } else {
      const offset = { x: start.x - position.x, y: start.y - position.y };
      const center = toCoordinates(offset, startCamera);
      setUserCamera({ camera: { ...startCamera, center }, contentKey });
    }
  }

  function handlePointerUp(event: PointerEvent): void {
    const start = drag.current?.start;
    const position = getPointerPosition(event);
    const isTap =
      start && Math.hypot(position.x - start.x, position.y - start.y) < MAX_TAP_DISTANCE_PX;
    if (onPinChange && (draggedPin || isTap)) {
      const pin = toCoordinates(position, camera);
      setUserCamera({ camera, contentKey: getContentKey({ ...props, pin }) });
      onPinChange(pin);
    }
    drag.current = null;
    setDraggedPin(null);
  }

  const { width, height } = size;
  return (
    <View
      style={[styles.map, !isInteractive && styles.nonInteractive]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <svg
        role="group"
        aria-label={accessibilityLabel}
        className="schematic-map"
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
      >
        <Streets camera={camera} size={size} />
        <Overlays {...props} camera={camera} pin={draggedPin ?? props.pin} />
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  nonInteractive: { pointerEvents: 'none' },
});

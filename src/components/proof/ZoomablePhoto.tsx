import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { NO_ZOOM, panZoom, scaleZoom, type Size } from '@utils/zoom';

import { PhotoImage } from './PhotoImage';

type ZoomablePhotoProps = {
  photoId: string;
  label: string;
  size: Size;
  /** Dragging pans the photo only while this is true, and is otherwise left to the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;

export function ZoomablePhoto({
  photoId,
  label,
  size,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): JSX.Element {
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const target = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size);
      zoom.set(withTiming(target));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View accessible role="img" aria-label={label} style={[styles.page, size]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage photoId={photoId} size="full" isContained />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' } });

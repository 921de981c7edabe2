import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { NO_ZOOM, panZoom, scaleZoom, type Size, type Zoom } from '@utils/zoom';

type PagerOptions = {
  frame: Size;
  index: number;
  pageCount: number;
  onIndexChange: (index: number) => void;
};

type PagerGesture = {
  gesture: ComposedGesture;
  /** The index of the visible page, fractional during a swipe. */
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
};

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;
// A swipe settles on the page that it would reach at its release velocity in this time.
const MOMENTUM_SECONDS = 0.25;

/** Pinch and double tap zoom. A drag pans a zoomed page, and otherwise changes the page. */
export function usePagerGesture({
  frame,
  index,
  pageCount,
  onIndexChange,
}: PagerOptions): PagerGesture {
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    zoom.set(NO_ZOOM);
    position.set(withTiming(index));
  }, [index, position, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (zoom.get().scale > 1) {
        zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, frame));
      } else if (numberOfPointers === 1) {
        position.set(clamp(position.get() - changeX / frame.width, 0, pageCount - 1));
      }
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const projectedPosition = position.get() - (velocityX * MOMENTUM_SECONDS) / frame.width;
      const step = zoom.get().scale > 1 ? 0 : clamp(Math.round(projectedPosition) - index, -1, 1);
      const nextIndex = clamp(index + step, 0, pageCount - 1);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const isZoomed = zoom.get().scale > 1;
      zoom.set(
        withTiming(isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame)),
      );
    },
  });

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), position, zoom };
}

import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@components/common/Icon';
import { colors } from '@theme/colors';
import { radii, sizes } from '@theme/metrics';
import { shadows } from '@theme/surfaces';
import type { Photo } from '@typings/api';

import { PhotoImage } from './PhotoImage';
import { PhotoLabel } from './PhotoLabel';

type ComparisonSliderProps = { before: Photo; after: Photo };

const COMPARISON_ASPECT_RATIO = 3 / 2;

const INITIAL_FRACTION = 0.5;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A mostly vertical drag fails the pan, so the screen still scrolls from the photo.
const PAN_THRESHOLD = 8;

/** Shows `before` to the left of a draggable divider and `after` to its right. */
export function ComparisonSlider({ before, after }: ComparisonSliderProps): JSX.Element {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const fraction = useSharedValue(INITIAL_FRACTION);
  // Updated when a drag ends, for screen readers.
  const [settledFraction, setSettledFraction] = useState(INITIAL_FRACTION);

  const pan = usePanGesture({
    activeOffsetX: [-PAN_THRESHOLD, PAN_THRESHOLD],
    failOffsetY: [-2 * PAN_THRESHOLD, 2 * PAN_THRESHOLD],
    onUpdate: event => {
      'worklet';
      fraction.set(clamp(event.x / width, 0, 1));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledFraction, fraction.get());
    },
  });

  function moveDivider(step: number): void {
    const nextFraction = clamp(settledFraction + step, 0, 1);
    fraction.set(nextFraction);
    setSettledFraction(nextFraction);
  }

  // The clip moves one way and its photo the other, so a drag needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * width }],
  }));
  const clippedPhotoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * width }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('review.photos.compare')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(settledFraction * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveDivider(
            nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.frame}
      >
        <PhotoImage photoId={after.id} size="full" iconSide="right" />
        <PhotoLabel photo={after} corner="right" />
        <Animated.View style={[styles.layer, clipStyle]}>
          <Animated.View style={[styles.layer, clippedPhotoStyle]}>
            <PhotoImage photoId={before.id} size="full" iconSide="left" />
            <PhotoLabel photo={before} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon icon={ChevronsLeftRight} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: COMPARISON_ASPECT_RATIO, overflow: 'hidden', borderRadius: radii.card },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.card },
  handle: {
    padding: 11,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
});

import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Photo } from '@typings/api';
import { NO_ZOOM, type Zoom } from '@utils/zoom';

import { PhotoImage } from './PhotoImage';
import { usePagerGesture } from './usePagerGesture';

type PhotoPagerProps = {
  photos: Pick<Photo, 'id' | 'kind'>[];
  index: number;
  onIndexChange: (index: number) => void;
};

/** Fills its parent with one zoomable photo at a time. Only that and its neighbours are loaded. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): JSX.Element {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { gesture, position, zoom } = usePagerGesture({
    frame,
    index,
    pageCount: photos.length,
    onIndexChange,
  });
  const kind = photos[index]?.kind;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={kind && t(`review.photos.name.${kind}`)}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        {photos.map(
          (photo, pageIndex) =>
            frame.width > 0 &&
            Math.abs(pageIndex - index) <= 1 && (
              <PhotoPage
                key={photo.id}
                photoId={photo.id}
                pageIndex={pageIndex}
                width={frame.width}
                position={position}
                zoom={zoom}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

type PhotoPageProps = {
  photoId: string;
  pageIndex: number;
  width: number;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
};

function PhotoPage({ photoId, pageIndex, width, position, zoom }: PhotoPageProps): JSX.Element {
  const pageStyle = useAnimatedStyle(() => {
    const pageOffset = pageIndex - position.get();
    const { x, y, scale } = Math.abs(pageOffset) < 0.5 ? zoom.get() : NO_ZOOM;
    return {
      transform: [{ translateX: pageOffset * width + x }, { translateY: y }, { scale }],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, pageStyle]}>
      <PhotoImage photoId={photoId} size="full" isContained />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useDevice } from '@hooks/useDevice';
import { colors } from '@theme/colors';
import { radii } from '@theme/metrics';
import { getStopYardIds, type Stop } from '@utils/routeDraft';

import { DraggableStopRow } from './DraggableStopRow';

type StopListProps = {
  stops: Stop[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onReorder: (yardIds: string[]) => void;
  onOpenMenu: (stop: Stop) => void;
};

const DRAG_ACTIVATION_DELAY_MS = 120;

const getStopKey = (stop: Stop): string => stop.yardId;

/** Memoized, because the rows are not virtualized and opening a sheet must not render them. */
export const StopList = memo(function StopListView({
  stops,
  scrollRef,
  onReorder,
  onOpenMenu,
}: StopListProps): JSX.Element {
  const { haptics } = useDevice();
  return (
    <View style={styles.card}>
      <Sortable.Grid
        customHandle
        data={stops}
        keyExtractor={getStopKey}
        renderItem={({ item, index }) => (
          <DraggableStopRow stop={item} sequence={index + 1} onOpenMenu={onOpenMenu} />
        )}
        scrollableRef={scrollRef}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        onDragStart={() => haptics.vibrate()}
        onDragEnd={({ data }) => onReorder(getStopYardIds(data))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Unlike a flush `Card`, this does not clip, so the dragged row can extend past it.
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

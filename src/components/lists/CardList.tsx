import { FlashList } from '@shopify/flash-list';
import type { JSX, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '@hooks/useIsTabScreen';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { colors } from '@theme/colors';
import { radii, spacing } from '@theme/metrics';

type CardListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
};

// With the default, a filter or reorder can leave the first rows off screen.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list whose rows form one card. It fills its parent and scrolls by itself. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: CardListProps<Item>): JSX.Element {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useIsTabScreen();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.card,
        paddingBottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom),
      }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      {...(onRefresh && refreshProps)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});

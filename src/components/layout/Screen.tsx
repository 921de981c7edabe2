import { useState, type JSX, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar } from '@components/overlays/Snackbar';
import { useIsTabScreen } from '@hooks/useIsTabScreen';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { colors } from '@theme/colors';
import { spacing } from '@theme/metrics';
import { gradients } from '@theme/surfaces';

type ScreenProps = {
  children: ReactNode;
  /** Fixed above the content: a `ScreenHeader`, followed by any banner. */
  header?: ReactNode;
  /** A `GradientHeader` that scrolls with the content, so that it fits small phones. */
  hero?: ReactNode;
  /** Fixed below the content and above the keyboard: the main action. */
  footer?: ReactNode;
  /** False when the child is a list or map that scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  /** The full-screen gradient of the signed-out screens. */
  isDark?: boolean;
  onRefresh?: () => unknown;
};

export function Screen({
  children,
  header,
  hero,
  footer,
  isScrollable = true,
  isDark = false,
  onRefresh,
}: ScreenProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useIsTabScreen();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const refreshProps = usePullToRefresh(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  const contentInsets = {
    paddingTop: spacing.card + (header || hero ? 0 : insets.top),
    paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
  };

  return (
    <View style={[styles.fill, isDark ? gradients.hero : styles.page]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
              refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
              scrollEventThrottle={32}
              onScroll={event => setIsScrolled(Math.abs(event.nativeEvent.contentOffset.y) > 4)}
            >
              {hero}
              <View style={[styles.content, contentInsets]}>{children}</View>
            </ScrollView>
          ) : (
            children
          )}
          {!header && isScrolled && (
            <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
          )}
          <Snackbar bottomOffset={footer ? 0 : bottomInset} />
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(spacing.md, bottomInset) }]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.primary,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});

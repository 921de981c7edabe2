import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@components/common/AppText';
import { Column, Row } from '@components/layout/Stack';
import { useIsTabScreen } from '@hooks/useIsTabScreen';
import { colors } from '@theme/colors';
import { sizes, spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';

import { BackButton } from './BackButton';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** `IconButton` elements. */
  actions?: ReactNode;
  /** Shown under the title, for example a `SearchInput`. */
  children?: ReactNode;
};

/** A tab's header has a large title; any other screen's has a back button. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  children,
}: ScreenHeaderProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const isTab = useIsTabScreen();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        {!isTab && <BackButton />}
        <Column gap="none" isFlexible>
          <AppText
            role="heading"
            variant={isTab ? 'title' : 'header'}
            color="textOnDark"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="meta"
              color="textSecondaryOnDark"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions ? <Row gap="xs">{actions}</Row> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.primary,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});

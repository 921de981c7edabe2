import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@components/common/AppText';
import { Column, Row } from '@components/layout/Stack';
import { sizes, spacing } from '@theme/metrics';
import { gradients } from '@theme/surfaces';
import { PROMINENT_FONT_SCALE } from '@theme/typography';

type GradientHeaderProps = {
  eyebrow: string;
  title: string;
  subtitle?: string;
  titleVariant?: 'title' | 'display';
  /** A row above the title. */
  toolbar?: ReactNode;
  /** A control before the title. */
  leading?: ReactNode;
  /** Controls after the title. */
  actions?: ReactNode;
  children?: ReactNode;
  /** A raised card that overlaps the lower edge. */
  summary?: ReactNode;
};

const SUMMARY_OVERLAP = 32;

export function GradientHeader({
  eyebrow,
  title,
  subtitle,
  titleVariant = 'title',
  toolbar,
  leading,
  actions,
  children,
  summary,
}: GradientHeaderProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + spacing.sm;
  const paddingBottom = spacing.lg + (summary ? SUMMARY_OVERLAP : 0);
  return (
    <View>
      <View style={[styles.header, { paddingTop, paddingBottom }]}>
        {toolbar ? <Row justify="space-between">{toolbar}</Row> : null}
        <View style={styles.titleRow}>
          {leading}
          <Column gap="xxs" isFlexible>
            <AppText
              variant="label"
              color="accentOnDark"
              numberOfLines={2}
              maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
            >
              {eyebrow}
            </AppText>
            <AppText
              role="heading"
              variant={titleVariant}
              color="textOnDark"
              maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? <AppText color="textSecondaryOnDark">{subtitle}</AppText> : null}
          </Column>
          {actions ? <Row gap="xs">{actions}</Row> : null}
        </View>
        {children}
      </View>
      {summary ? <View style={styles.summary}>{summary}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...gradients.hero, gap: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  summary: { marginTop: -SUMMARY_OVERLAP, marginHorizontal: spacing.lg },
});

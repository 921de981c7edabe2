import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { Column, Row } from '@components/layout/Stack';
import { useFormatters } from '@hooks/useFormatters';
import type { Report } from '@services/report.service';
import { colors } from '@theme/colors';
import { spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';
import { DAYS_PER_WEEK } from '@utils/dates';
import { capitalizeText } from '@utils/format';
import { buildChartBars, getChartUnit } from '@utils/reportChart';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;

/** Up to a week has a count and a weekday on each bar. A longer range has an axis and its peak. */
export function CompletionChart({ days }: { days: Report['days'] }): JSX.Element {
  const { t } = useTranslation();
  const { formatDate, formatCount } = useFormatters();
  const unit = getChartUnit(days.length);
  const bars = buildChartBars(days, unit);
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  const hasBarLabels = days.length <= DAYS_PER_WEEK;
  const axisDates = days.filter((_, index) => index === 0 || index === days.length - 1);
  const dateStyle = unit === 'month' ? 'withYear' : 'short';
  const summary = bars
    .map(bar => `${formatDate(bar.firstDate, dateStyle)}: ${bar.count}`)
    .join('; ');

  return (
    <Card>
      <Column gap="sm">
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText role="heading" variant="bodyStrong">
            {t(`reports.chart.${unit}`)}
          </AppText>
          {!hasBarLabels && (
            <ChartLabel text={t('reports.chart.peak', { value: formatCount(maxCount) })} />
          )}
        </Row>
        <View
          accessible
          role="img"
          aria-label={summary}
          style={[styles.plot, hasBarLabels && styles.spacedPlot]}
        >
          {bars.map(({ firstDate, count }) => (
            <View key={firstDate} style={styles.column}>
              {hasBarLabels && <ChartLabel text={formatCount(count)} isStrong />}
              <View
                style={[
                  styles.bar,
                  count === 0 && styles.emptyBar,
                  !hasBarLabels && count === maxCount && styles.peakBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT) },
                ]}
              />
              {hasBarLabels && (
                <ChartLabel text={capitalizeText(formatDate(firstDate, 'weekdayShort'))} />
              )}
            </View>
          ))}
        </View>
        {!hasBarLabels && (
          <Row justify="space-between">
            {axisDates.map(({ date }) => (
              <ChartLabel key={date} text={formatDate(date, dateStyle)} />
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

function ChartLabel({ text, isStrong = false }: { text: string; isStrong?: boolean }): JSX.Element {
  return (
    <AppText
      variant={isStrong ? 'tag' : 'caption'}
      color={isStrong ? 'text' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  spacedPlot: { gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '85%',
    maxWidth: 48,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.neutral },
  peakBar: { backgroundColor: colors.accent },
});

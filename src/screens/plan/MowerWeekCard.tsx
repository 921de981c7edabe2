import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Avatar } from '@components/common/Avatar';
import { Card } from '@components/common/Card';
import { PressableSurface } from '@components/common/PressableSurface';
import { Column, Row } from '@components/layout/Stack';
import { useFormatters } from '@hooks/useFormatters';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';
import { listDates, type IsoDate } from '@utils/dates';
import { capitalizeText, joinDetails, UNKNOWN_VALUE } from '@utils/format';
import { getWeekRange, countAddedStops, type PlannedRoute } from '@utils/weekPlan';

import { PlannedRouteSheet } from './PlannedRouteSheet';

type MowerWeekCardProps = { mowerName: string; routes: PlannedRoute[]; weekStart: IsoDate };

export function MowerWeekCard({ mowerName, routes, weekStart }: MowerWeekCardProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);
  const openRoute = routes.find(route => route.date === openDate);

  return (
    <Card>
      <Row>
        <Avatar name={mowerName} />
        <Column gap="xxs" isFlexible>
          <AppText variant="row">{mowerName}</AppText>
          <AppText variant="meta" color="textSecondary">
            {t('plan.week.stopCount', { count: countAddedStops(routes) })}
          </AppText>
        </Column>
      </Row>
      <View style={styles.days}>
        {listDates(weekStart, getWeekRange(weekStart).to).map(date => {
          const count = routes.find(route => route.date === date)?.addedYards.length ?? 0;
          return (
            <PressableSurface
              key={date}
              aria-label={joinDetails(
                mowerName,
                formatDate(date, 'weekday'),
                t('plan.week.stopCount', { count }),
              )}
              disabled={count === 0}
              onPress={() => setOpenDate(date)}
              style={[styles.day, count > 0 && styles.plannedDay]}
            >
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
                {capitalizeText(formatDate(date, 'weekdayShort'))}
              </AppText>
              <AppText
                variant="row"
                color={count > 0 ? 'primary' : 'textMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {count || UNKNOWN_VALUE}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
      {openRoute && (
        <PlannedRouteSheet
          mowerName={mowerName}
          route={openRoute}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: radii.tile,
  },
  plannedDay: { backgroundColor: colors.primaryTint },
});

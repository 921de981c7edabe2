import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Avatar } from '@components/common/Avatar';
import { Card } from '@components/common/Card';
import { Icon } from '@components/common/Icon';
import { Column, Row } from '@components/layout/Stack';
import { useFormatters } from '@hooks/useFormatters';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';
import { listDates, type IsoDate } from '@utils/dates';
import { capitalizeText, UNKNOWN_VALUE } from '@utils/format';
import { getWeekRange, countAddedStops, type PlannedRoute } from '@utils/weekPlan';

import { PlannedRoutesSheet } from './PlannedRoutesSheet';

type MowerWeekCardProps = { mowerName: string; routes: PlannedRoute[]; weekStart: IsoDate };

export function MowerWeekCard({ mowerName, routes, weekStart }: MowerWeekCardProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)}>
        <Row>
          <Avatar name={mowerName} />
          <Column gap="xxs" isFlexible>
            <AppText variant="row">{mowerName}</AppText>
            <AppText variant="meta" color="textSecondary">
              {t('plan.week.stopCount', { count: countAddedStops(routes) })}
            </AppText>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
        <View style={styles.days}>
          {listDates(weekStart, getWeekRange(weekStart).to).map(date => {
            const count = routes.find(route => route.date === date)?.addedYards.length ?? 0;
            return (
              <View key={date} style={[styles.day, count > 0 && styles.plannedDay]}>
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
              </View>
            );
          })}
        </View>
      </Card>
      {isSheetOpen && (
        <PlannedRoutesSheet
          mowerName={mowerName}
          routes={routes}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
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

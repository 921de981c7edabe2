import { useRef, type ComponentRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@components/common/AppText';
import { PressableSurface } from '@components/common/PressableSurface';
import { useFormatters } from '@hooks/useFormatters';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';
import { COMPACT_FONT_SCALE } from '@theme/typography';
import { getWeekday, listDates, type IsoDate } from '@utils/dates';
import { capitalizeText, joinDetails } from '@utils/format';
import { getWeekRange } from '@utils/weekPlan';

type WeekStripProps = { selectedDate: IsoDate; today: IsoDate; onSelect: (date: IsoDate) => void };

const FRIDAY = 5;

/** Scrolls only where seven full-size targets do not fit, which is below 352 dp. */
export function WeekStrip({ selectedDate, today, onSelect }: WeekStripProps): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { from, to } = getWeekRange(selectedDate);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function revealSelectedDate(): void {
    if (getWeekday(selectedDate) >= FRIDAY) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.days}
      onContentSizeChange={revealSelectedDate}
      role="radiogroup"
      aria-label={t('home.week')}
      style={styles.strip}
    >
      {listDates(from, to).map(date => {
        const isSelected = date === selectedDate;
        return (
          <PressableSurface
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinDetails(formatDate(date, 'long'), date === today && t('plan.today'))}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'primaryDark' : 'textSecondaryOnDark'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {capitalizeText(formatDate(date, 'weekdayShort'))}
            </AppText>
            <AppText
              variant="row"
              color={isSelected ? 'primaryDark' : 'textOnDark'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {Number(date.slice(-2))}
            </AppText>
          </PressableSurface>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  days: { flexGrow: 1, paddingHorizontal: spacing.sm },
  day: {
    flexGrow: 1,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.surfaceOnDark },
  selected: { backgroundColor: colors.accent },
});

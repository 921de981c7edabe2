import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/common/AppText';
import { Icon } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { colors } from '@theme/colors';
import { radii, sizes, spacing } from '@theme/metrics';

import type { AdminTabParamList, MowerTabParamList } from './types';

type TabName = keyof AdminTabParamList | keyof MowerTabParamList;

const TABS = {
  AdminHome: { icon: CalendarDays, labelKey: 'common.tabs.today' },
  Today: { icon: Route, labelKey: 'common.tabs.today' },
  Yards: { icon: House, labelKey: 'common.tabs.yards' },
  Team: { icon: Users, labelKey: 'common.tabs.team' },
  Reports: { icon: ChartColumn, labelKey: 'common.tabs.reports' },
  Settings: { icon: Settings, labelKey: 'common.tabs.settings' },
} as const satisfies Record<TabName, unknown>;

const LABEL_FONT_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): JSX.Element {
  const { t } = useTranslation();
  const paddingBottom = Math.max(spacing.xs, insets.bottom - spacing.sm);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as TabName];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <PressableSurface
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(labelKey)}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
            <Icon icon={icon} size={23} color={color} isBold={isSelected} />
            <AppText
              variant={isSelected ? 'tag' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_FONT_SCALE}
            >
              {t(labelKey)}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  selectedDot: { backgroundColor: colors.accent },
});

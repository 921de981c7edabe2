import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';

import { AdminHomeScreen } from '@screens/home/AdminHomeScreen';
import { ReportsScreen } from '@screens/reports/ReportsScreen';
import { SettingsScreen } from '@screens/settings/SettingsScreen';
import { TeamScreen } from '@screens/team/TeamScreen';
import { TodayScreen } from '@screens/today/TodayScreen';
import { YardsScreen } from '@screens/yards/YardsScreen';

import { TabBar } from './TabBar';
import type { AdminTabParamList, MowerTabParamList } from './types';

const AdminTab = createBottomTabNavigator<AdminTabParamList>();
const MowerTab = createBottomTabNavigator<MowerTabParamList>();

const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(props: BottomTabBarProps): JSX.Element {
  return <TabBar {...props} />;
}

export function AdminTabs(): JSX.Element {
  return (
    <AdminTab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <AdminTab.Screen name="AdminHome" component={AdminHomeScreen} />
      <AdminTab.Screen name="Yards" component={YardsScreen} />
      <AdminTab.Screen name="Team" component={TeamScreen} />
      <AdminTab.Screen name="Reports" component={ReportsScreen} />
      <AdminTab.Screen name="Settings" component={SettingsScreen} />
    </AdminTab.Navigator>
  );
}

export function MowerTabs(): JSX.Element {
  return (
    <MowerTab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <MowerTab.Screen name="Today" component={TodayScreen} />
      <MowerTab.Screen name="Settings" component={SettingsScreen} />
    </MowerTab.Navigator>
  );
}

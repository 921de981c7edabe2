import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** True in a screen that is shown above the tab bar. */
export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

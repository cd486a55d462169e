import { useNavigation, type NavigationProp, type NavigationState } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { TabOptions, TabParams } from '../types';

type TabNavigation = NavigationProp<TabParams, keyof TabParams, undefined, NavigationState, TabOptions>;

/** Hides the tab bar under the calling tab, which must then cover the bottom inset itself. */
export function useHiddenTabBar(isTabBarHidden: boolean): void {
  const navigation = useNavigation<TabNavigation>();

  useLayoutEffect(() => {
    // Setting an option renders the navigator again, which a tab's first render must not wait for.
    if (!isTabBarHidden) {
      return undefined;
    }
    navigation.setOptions({ isTabBarHidden: true });
    return () => navigation.setOptions({ isTabBarHidden: false });
  }, [navigation, isTabBarHidden]);
}

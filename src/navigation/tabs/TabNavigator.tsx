import { TabActions, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { TabOptions, TabParams } from '../types';
import { TabBar } from './TabBar';

/** Mounts a tab on its first visit and keeps it mounted. Android's Back goes to the first tab, then exits. */
export function TabNavigator({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'firstRoute',
  });
  const activeTab = state.routeNames[state.index] as keyof TabParams;
  const activeOptions: TabOptions | undefined = descriptors[state.routes[state.index]?.key ?? '']?.options;
  const [visitedTabs, setVisitedTabs] = useState<string[]>([activeTab]);
  if (!visitedTabs.includes(activeTab)) {
    setVisitedTabs([...visitedTabs, activeTab]);
  }

  const openTab = useCallback(
    (name: keyof TabParams) => {
      Keyboard.dismiss();
      navigation.dispatch({ ...TabActions.jumpTo(name), target: state.key });
    },
    [navigation, state.key],
  );

  return (
    <NavigationContent>
      <View style={styles.scenes}>
        {state.routes
          .filter(route => visitedTabs.includes(route.name))
          .map(route => (
            <View
              key={route.key}
              collapsable={false}
              aria-hidden={route.name !== activeTab}
              style={[
                StyleSheet.absoluteFill,
                route.name === activeTab ? styles.activeScene : styles.hiddenScene,
              ]}
            >
              {descriptors[route.key]?.render()}
            </View>
          ))}
      </View>
      {!activeOptions?.isTabBarHidden && <TabBar activeTab={activeTab} onTabPress={openTab} />}
    </NavigationContent>
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1 },
  activeScene: { zIndex: 1 },
  // `display: 'none'` would discard the layout, and with it the scroll position.
  hiddenScene: { opacity: 0, pointerEvents: 'none' },
});

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { AppTabBar, TAB_DEFINITIONS } from './AppTabBar';

export function MainTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <AppTabBar {...tabBarProps} />}
    >
      {Object.keys(TAB_DEFINITIONS).map((routeName) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FirstFrameProvider } from '@/components/layout/Deferred';
import { TabBar } from './TabBar';
import { TABS, type TabRoutes } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FirstFrameProvider>{children}</FirstFrameProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

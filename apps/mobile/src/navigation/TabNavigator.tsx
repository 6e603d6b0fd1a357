import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TimerBar } from '@/features/reading/timer/TimerBar';
import { makeStyles, useLayout } from '@/theme';
import { ScreenLoader } from './ScreenLoader';
import { TabButton } from './TabButton';
import { TABS, type TabRoutes } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenLoader early={route.name === 'Library'}>{children}</ScreenLoader>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { sizeClass } = useLayout();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const clear = { ...sides, paddingBottom: insets.bottom };
  if (sizeClass !== 'compact') return <TimerBar style={clear} />;

  return (
    <>
      <TimerBar style={sides} />
      <View role="tablist" style={[styles.bar, clear]}>
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            sizeClass={sizeClass}
            selected={index === state.index}
            onPress={() => {
              // Lists listen for this, to scroll to their top on a second press.
              const target = state.routes[index]?.key;
              navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
              navigation.navigate(tab.name);
            }}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));

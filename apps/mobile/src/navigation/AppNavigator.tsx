import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { useHistoryReset } from '@/device/browserTab';
import { useSession } from '@/state/session';
import { useTheme } from '@/theme';
import { ScreenLoader } from './ScreenLoader';
import { SideTabs } from './SideTabs';
import { stageOf } from './stages';
import { markNavigation, Preloader } from './Preloader';
import { BackgroundWork } from './BackgroundWork';

// Phones have it on already. In a browser it takes hidden tabs out of layout and of the tab order.
enableScreens();

const Stack = createNativeStackNavigator();

// A system modal would cover toasts and the rail, so a modal screen only moves like one.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

function useNavigationTheme(): NavigationTheme {
  const { scheme, colors, accent } = useTheme();
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...colors, primary: accent.text, notification: accent.solid },
  };
}

interface Props {
  /** After a crash: the link may lead straight back to the screen that crashed. */
  ignoreLaunchLink: boolean;
}

export function AppNavigator({ ignoreLaunchLink }: Props): ReactElement | null {
  const stage = useSession(stageOf);
  const { first, screens, linking } = stage;
  const theme = useNavigationTheme();
  if (!useHistoryReset(first)) return null;
  return (
    <NavigationContainer
      key={first}
      theme={theme}
      linking={linking}
      initialState={ignoreLaunchLink ? { routes: [{ name: first }] } : undefined}
      onStateChange={markNavigation}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenLoader early={screens[route.name]?.early}>{children}</ScreenLoader>
        )}
        layout={({ state: { routes }, navigation, children }) => (
          <SideTabs
            hidden={first !== 'Tabs' || Boolean(screens[routes.at(-1)?.name ?? first]?.immersive)}
            selected={getFocusedRouteNameFromRoute(routes[0] ?? {}) ?? 'Library'}
            onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
          >
            {children}
          </SideTabs>
        )}
      >
        {Object.entries(screens).map(([name, { component, modal }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={modal ? MODAL_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
      <Preloader {...stage} />
      {first === 'Tabs' && <BackgroundWork />}
    </NavigationContainer>
  );
}

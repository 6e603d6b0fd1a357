import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { SheetFrame } from '@/components/sheets/Sheet';
import { useHistoryReset } from '@/device/browserTab';
import { preloadComponents } from '@/lib/lazyComponent';
import { SelectionBar } from '@/screens/library/SelectionBar';
import { untilScreensRest } from '@/state/deviceLibrary';
import { useSession } from '@/state/session';
import { useTheme } from '@/theme';
import { ScreenLoader } from './ScreenLoader';
import { SideTabs } from './SideTabs';
import { stageOf, type Stage } from './stages';
import { TABS } from './tabs';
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

/** Long enough for a reader to find a book first. */
const PRELOAD_DELAY_MS = 3000;

const preload = (screens: { component: unknown }[]): void =>
  void preloadComponents(
    screens.map(({ component }) => component),
    untilScreensRest,
  );

/** Shelves and tabs should open at once, and a browser opens its keyboard only for a form drawn during the tap. */
function usePreloading({ first, screens }: Stage): void {
  useEffect(() => {
    const all = Object.values(screens);
    if (first !== 'Tabs') return preload(all);
    const likely = [
      { component: SheetFrame },
      ...all.filter(({ early }) => early),
      { component: SelectionBar },
      ...TABS,
      ...all.filter(({ modal }) => modal),
    ];
    const timer = setTimeout(() => preload(likely), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [first, screens]);
}

interface Props {
  /** After a crash: the link may lead straight back to the screen that crashed. */
  ignoreLaunchLink: boolean;
}

export function AppNavigator({ ignoreLaunchLink }: Props): ReactElement | null {
  const stage = useSession(stageOf);
  const { first, screens, linking } = stage;
  usePreloading(stage);
  const theme = useNavigationTheme();
  if (!useHistoryReset(first)) return null;
  return (
    <NavigationContainer
      key={first}
      theme={theme}
      linking={linking}
      initialState={ignoreLaunchLink ? { routes: [{ name: first }] } : undefined}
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
      {first === 'Tabs' && <BackgroundWork />}
    </NavigationContainer>
  );
}

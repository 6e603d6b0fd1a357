import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Routes } from '@/lib/navigation';
import type { Session } from '@/state/session';
import { readerScreens } from './areas';
import { signInScreens, signUpScreens } from './areas/account';
import type { ParamList, ScreenSettings, ScreenTable } from './screenTable';
import { TabNavigator } from './TabNavigator';
import { TABS, type TabRoutes } from './tabs';

type Screens = typeof signInScreens & typeof signUpScreens & typeof readerScreens;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ParamList<Screens> {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

/** The screens of one state of the session: signed out, signing up or signed in. */
export interface Stage {
  first: keyof Routes;
  screens: Record<string, ScreenSettings & { component: ComponentType }>;
  linking: LinkingOptions<Routes>;
}

const TAB_LINKS = { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) };

const tabsAt = (name: string): { name: string; state: { routes: { name: string }[] } } => ({
  name: 'Tabs',
  state: { routes: [{ name }] },
});

function stage(first: keyof Routes, table: ScreenTable): Stage {
  const screens = table as Stage['screens'];
  const links = Object.entries(screens).map(
    ([name, { path, parse }]) => [name, name === 'Tabs' ? TAB_LINKS : { path, parse }] as const,
  );
  // The first screen lies under any that a link opens, so there is always a way back.
  const config = { initialRouteName: first, screens: Object.fromEntries(links) };
  const linking: Stage['linking'] = {
    prefixes: ['rafta://'],
    config,
    getStateFromPath(path, options) {
      // Most starts come by this address, and need not wait for every screen's path to be compiled.
      if (path === '/' && first === 'Tabs') return { routes: [tabsAt('Library')] };
      const state = getStateFromPath(path, options);
      // A browser's history still holds the addresses from before a sign-in or a sign-out.
      if (!state) return isLinkOfAnyStage(path) ? { routes: [{ name: first }] } : undefined;
      const opened = state.routes[1];
      const tab = opened && screens[opened.name]?.tab;
      if (!tab) return state;
      return { index: 1, routes: [tabsAt(tab), opened] };
    },
  };
  return { first, screens, linking };
}

const SIGN_IN = stage('Welcome', signInScreens);
const SIGN_UP = stage('Nickname', signUpScreens);
const READER = stage('Tabs', {
  Tabs: { component: TabNavigator, path: '', early: true },
  ...readerScreens,
});

const isLinkOfAnyStage = (path: string): boolean =>
  [SIGN_IN, SIGN_UP, READER].some(({ linking }) => getStateFromPath(path, linking.config));

/** Whether a path leads to a screen that this session must sign in or sign up to see. */
export const needsSignIn = (session: Session, path: string): boolean =>
  stageOf(session) !== READER && getStateFromPath(path, READER.linking.config) !== undefined;

export function stageOf({ phase, user }: Session): Stage {
  if (phase !== 'ready') return SIGN_IN;
  return user?.nickname ? READER : SIGN_UP;
}

import { lazyScreen, type ScreenTable } from '../screenTable';

export const signInScreens = {
  Welcome: {
    component: lazyScreen(() => import('@/screens/account/WelcomeScreen'), 'WelcomeScreen'),
    path: 'welcome',
  },
  Email: {
    component: lazyScreen(() => import('@/screens/account/EmailScreen'), 'EmailScreen'),
    path: 'sign-in',
  },
  Code: {
    component: lazyScreen(() => import('@/screens/account/CodeScreen'), 'CodeScreen'),
    path: 'sign-in/code',
  },
} satisfies ScreenTable;

/** Between the first sign-in and the library. */
export const signUpScreens = {
  Nickname: {
    component: lazyScreen(() => import('@/screens/account/NicknameScreen'), 'NicknameScreen'),
    path: 'sign-in/nickname',
  },
} satisfies ScreenTable;

export const accountScreens = {
  Settings: {
    component: lazyScreen(() => import('@/screens/account/SettingsScreen'), 'SettingsScreen'),
    path: 'settings',
    tab: 'Me',
  },
  CommunityRules: {
    component: lazyScreen(
      () => import('@/screens/account/CommunityRulesScreen'),
      'CommunityRulesScreen',
    ),
    path: 'rules',
    tab: 'Me',
  },
  Licenses: {
    component: lazyScreen(() => import('@/screens/account/LicensesScreen'), 'LicensesScreen'),
    path: 'licenses',
    tab: 'Me',
  },
  DeleteAccount: {
    component: lazyScreen(
      () => import('@/screens/account/DeleteAccountScreen'),
      'DeleteAccountScreen',
    ),
    path: 'account/delete',
    tab: 'Me',
  },
  Paywall: {
    component: lazyScreen(() => import('@/screens/account/PaywallScreen'), 'PaywallScreen'),
    path: 'pro',
    tab: 'Me',
    modal: true,
  },
  Storage: {
    component: lazyScreen(() => import('@/screens/account/StorageScreen'), 'StorageScreen'),
    path: 'storage',
    tab: 'Me',
  },
  Sync: {
    component: lazyScreen(() => import('@/screens/account/SyncScreen'), 'SyncScreen'),
    path: 'sync',
    tab: 'Me',
  },
} satisfies ScreenTable;

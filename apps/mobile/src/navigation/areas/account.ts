import { CodeScreen } from '@/screens/account/CodeScreen';
import { CommunityRulesScreen } from '@/screens/account/CommunityRulesScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EmailScreen } from '@/screens/account/EmailScreen';
import { NicknameScreen } from '@/screens/account/NicknameScreen';
import { PaywallScreen } from '@/screens/account/PaywallScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { StorageScreen } from '@/screens/account/StorageScreen';
import { SyncScreen } from '@/screens/account/SyncScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import type { ScreenTable } from '../screenTable';

export const signInScreens = {
  Welcome: { component: WelcomeScreen, path: 'welcome' },
  Email: { component: EmailScreen, path: 'sign-in' },
  Code: { component: CodeScreen, path: 'sign-in/code' },
} satisfies ScreenTable;

/** Between the first sign-in and the library. */
export const signUpScreens = {
  Nickname: { component: NicknameScreen, path: 'sign-in/nickname' },
} satisfies ScreenTable;

export const accountScreens = {
  Settings: { component: SettingsScreen, path: 'settings', tab: 'Me' },
  CommunityRules: { component: CommunityRulesScreen, path: 'rules', tab: 'Me' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete', tab: 'Me' },
  Paywall: { component: PaywallScreen, path: 'pro', tab: 'Me', modal: true },
  Storage: { component: StorageScreen, path: 'storage', tab: 'Me' },
  Sync: { component: SyncScreen, path: 'sync', tab: 'Me' },
} satisfies ScreenTable;

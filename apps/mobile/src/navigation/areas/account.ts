import type { AccountRoutes } from '@/routes/account';
import { CommunityRulesScreen } from '@/screens/account/CommunityRulesScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import type { ScreenTable } from '../screenTable';

export const accountScreens: ScreenTable<AccountRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings', tab: 'Me' },
  CommunityRules: { component: CommunityRulesScreen, path: 'rules', tab: 'Me' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'account/delete', tab: 'Me' },
};

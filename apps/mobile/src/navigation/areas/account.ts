import type { AccountRoutes } from '../../routes/account';
import { CommunityRulesScreen } from '../../screens/CommunityRulesScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { ScreenTable } from '../screenTable';

export const accountScreens: ScreenTable<AccountRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  CommunityRules: { component: CommunityRulesScreen, path: 'rules' },
};

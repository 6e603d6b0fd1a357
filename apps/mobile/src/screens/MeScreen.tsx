import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { SettingsGroup } from '../components/SettingsGroup';
import { SettingsItem } from '../components/SettingsItem';
import { AccountCard } from '../features/account/AccountCard';
import { RemoveFromDeviceItem } from '../features/account/RemoveFromDeviceItem';
import { SignOutItem } from '../features/account/SignOutItem';
import { PlanItem } from '../features/plan/PlanItem';
import { SyncRow } from '../features/sync/SyncRow';
import { useNavigation } from '../routes';

export function MeScreen(): ReactElement {
  const { t } = useTranslation(['account', 'shell', 'settings', 'rules']);
  const { navigate } = useNavigation();
  return (
    <Screen header={<Header title={t('shell:tabs.Me')} />}>
      <AccountCard />
      <SettingsGroup title={t('groups.plan')}>
        <PlanItem />
      </SettingsGroup>
      <SettingsGroup title={t('groups.library')}>
        <SyncRow />
      </SettingsGroup>
      <SettingsGroup title={t('groups.app')}>
        <SettingsItem
          icon={Settings}
          label={t('settings:title')}
          onPress={() => navigate('Settings')}
        />
        <SettingsItem
          icon={Scale}
          label={t('rules:title')}
          onPress={() => navigate('CommunityRules')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('groups.account')}>
        <RemoveFromDeviceItem />
        <SignOutItem />
      </SettingsGroup>
    </Screen>
  );
}

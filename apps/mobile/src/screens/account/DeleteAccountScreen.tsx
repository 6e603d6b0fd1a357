import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { TopBar } from '@/components/layout/TopBar';
import { DeleteAccountSheet } from '@/features/account/DeleteAccountSheet';
import type { ScreenProps } from '@/lib/navigation';
import { useEntitlement } from '@/state/plan';
import { useCount } from '@/state/records';

const LOSSES = [
  ['library', LibraryBig],
  ['people', UsersRound],
  ['device', Smartphone],
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { plan } = useEntitlement();
  const housemates = useCount('housemate');
  const [confirming, setConfirming] = useState(false);
  return (
    <Screen
      header={<TopBar title={t('action')} onBack={navigation.goBack} />}
      footer={<Button variant="danger" label={t('start')} onPress={() => setConfirming(true)} />}
    >
      <SettingsGroup title={t('first')}>
        <SettingsItem
          icon={Download}
          tone="accent"
          label={t('export.title')}
          description={t('export.text')}
          onPress={() => navigation.navigate('Export')}
        />
      </SettingsGroup>
      {plan === 'pro_sub' && <Notice tone="warning" message={t('subscription')} />}
      {housemates > 0 && <Notice tone="warning" message={t('household')} />}
      <SettingsGroup title={t('goes')} note={plan.startsWith('pro_') ? t('receipts') : undefined}>
        {LOSSES.map(([loss, icon]) => (
          <SettingsItem
            key={loss}
            icon={icon}
            label={t(`${loss}.title`)}
            description={t(`${loss}.text`)}
          />
        ))}
      </SettingsGroup>
      <DeleteAccountSheet visible={confirming} onClose={() => setConfirming(false)} />
    </Screen>
  );
}

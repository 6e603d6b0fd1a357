import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';
import { useSyncSummary } from './useSyncSummary';

export function SyncRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { icon, tone, label } = useSyncSummary();
  return (
    <SettingsItem
      icon={icon}
      tone={tone}
      label={t('title')}
      value={label}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';
import { useSyncSummary } from './useSyncSummary';

export function SyncBadge(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { icon, label, state } = useSyncSummary();
  return (
    <IconButton
      icon={icon}
      label={t('badge', { state: label })}
      badge={state === 'refused' || state === 'failed'}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Notice } from '@/components/feedback/Notice';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { showError } from '@/state/showError';
import { removeFromDevice } from '@/state/signIn';
import { useSyncStatus } from '@/state/syncStatus';

export function RemoveFromDeviceItem(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'remove' });
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <SettingsItem icon={Smartphone} label={t('action')} onPress={() => setConfirming(true)} />
      <ConfirmSheet
        destructive
        visible={confirming}
        title={t('title')}
        message={t('text')}
        confirmLabel={t('confirm')}
        onConfirm={() => removeFromDevice().catch(showError)}
        onClose={() => setConfirming(false)}
      >
        <UnsyncedNotice />
      </ConfirmSheet>
    </>
  );
}

function UnsyncedNotice(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'remove' });
  const unsynced = useSyncStatus(({ waiting, refused }) => waiting + refused);
  return (
    <Notice
      tone={unsynced > 0 ? 'danger' : 'success'}
      message={unsynced > 0 ? t('lost', { count: unsynced }) : t('nothingLost')}
    />
  );
}

import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Notice } from '@/components/feedback/Notice';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { showError } from '@/state/showError';
import { signOut } from '@/state/signIn';
import { useSyncStatus } from '@/state/syncStatus';

export function SignOutItem(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsItem
        icon={LogOut}
        tone="danger"
        label={t('action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('title')}
        message={t('text')}
        confirmLabel={t('action')}
        onConfirm={() => signOut().catch(showError)}
      >
        <WaitingChanges />
      </ConfirmSheet>
    </>
  );
}

function WaitingChanges(): ReactElement | null {
  const { t } = useTranslation('account');
  const count = useSyncStatus(({ waiting }) => waiting);
  return count > 0 ? <Notice tone="warning" message={t('signOut.waiting', { count })} /> : null;
}

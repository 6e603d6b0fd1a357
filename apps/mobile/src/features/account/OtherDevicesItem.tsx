import { signOutOthers } from '@rafta/types/endpoints/account';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { showError } from '@/state/showError';
import { showToast } from '@/state/toasts';

export function OtherDevicesItem(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'others' });
  const [open, setOpen] = useState(false);

  async function signThemOut(): Promise<void> {
    const { signedOut: count } = await call(signOutOthers, {});
    setOpen(false);
    showToast(count > 0 ? t('done', { count }) : t('none'), { tone: 'success' });
  }

  return (
    <>
      <SettingsItem icon={MonitorSmartphone} label={t('action')} onPress={() => setOpen(true)} />
      <ConfirmSheet
        visible={open}
        title={t('title')}
        message={t('text')}
        confirmLabel={t('confirm')}
        onConfirm={() => signThemOut().catch(showError)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

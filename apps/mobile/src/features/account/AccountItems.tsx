import { signOutOthers } from '@rafta/types/endpoints/account';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { Divider } from '@/components/layout/Divider';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useNavigation } from '@/lib/navigation';
import { showError } from '@/state/showError';
import { showToast } from '@/state/toasts';

export function AccountItems(): ReactElement {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  return (
    <>
      <OtherDevicesItem />
      <Divider />
      <SettingsItem
        icon={UserRoundX}
        label={t('deletion.action')}
        onPress={() => navigate('DeleteAccount')}
      />
    </>
  );
}

function OtherDevicesItem(): ReactElement {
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

import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/layout/Divider';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';
import { OtherDevicesItem } from './OtherDevicesItem';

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

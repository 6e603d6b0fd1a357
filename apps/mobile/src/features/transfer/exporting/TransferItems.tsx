import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/layout/Divider';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';

export function TransferItems(): ReactElement {
  const { t } = useTranslation(['importing', 'exporting']);
  const { navigate } = useNavigation();
  return (
    <>
      <SettingsItem icon={FileDown} label={t('item')} onPress={() => navigate('Import')} />
      <Divider />
      <SettingsItem icon={FileUp} label={t('exporting:item')} onPress={() => navigate('Export')} />
    </>
  );
}

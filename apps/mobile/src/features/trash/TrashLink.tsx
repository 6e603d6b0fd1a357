import { trashItems } from '@rafta/logic/trash';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';

export function TrashLink(): ReactElement {
  const { t } = useTranslation('trash');
  const { formatNumber } = useFormat();
  const { navigate } = useNavigation();
  const library = useLibrary();
  const count = useMemo(() => trashItems(library).length, [library]);
  return (
    <SettingsItem
      icon={Trash}
      label={t('title')}
      value={count > 0 ? formatNumber(count) : undefined}
      onPress={() => navigate('Trash')}
    />
  );
}

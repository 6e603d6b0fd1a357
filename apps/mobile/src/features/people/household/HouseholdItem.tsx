import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';
import { useCount } from '@/state/records';

export function HouseholdItem(): ReactElement {
  const { t } = useTranslation('household');
  const { navigate } = useNavigation();
  const housemates = useCount('housemate');
  return (
    <SettingsItem
      icon={House}
      label={t('title')}
      value={housemates > 0 ? t('readers', { count: housemates + 1 }) : undefined}
      onPress={() => navigate('Household')}
    />
  );
}

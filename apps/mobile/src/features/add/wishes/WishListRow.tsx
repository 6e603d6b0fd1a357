import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { useNavigation } from '@/lib/navigation';
import { useCount } from '@/state/records';

export function WishListRow(): ReactElement {
  const { t } = useTranslation('wishes');
  const navigation = useNavigation();
  const count = useCount('wishItem');
  return (
    <ContainerRow
      icon={Heart}
      title={t('title')}
      meta={count > 0 ? t('count', { count }) : t('invitation')}
      onPress={() => navigation.navigate('Wishes')}
    />
  );
}

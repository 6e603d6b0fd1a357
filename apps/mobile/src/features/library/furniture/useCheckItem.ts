import type { ShelfLocation } from '@rafta/logic/shelving';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/controls/Button';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';

/** Opens the check of a row, and says when the last one was. */
export function useCheckItem(): (
  place: ShelfLocation,
) => Required<Action> & { description: string } {
  const { t } = useTranslation('shelf');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  return ({ kind, shelf: { id, checkedAt } }) => ({
    icon: ScanSearch,
    label: t(`check.${kind}`),
    description: checkedAt ? t('check.last', { date: formatDate(checkedAt) }) : t('check.never'),
    onPress: () => navigation.navigate('CheckShelf', { shelfId: id }),
  });
}

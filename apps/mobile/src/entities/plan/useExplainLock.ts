import { useTranslation } from 'react-i18next';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useNavigation } from '@/lib/navigation';
import { currentLibrary } from '@/state/records';
import { showToast } from '@/state/toasts';

/** Answers an attempt to change a locked book. The reader's Pro would not open a housemate's. */
export function useExplainLock(): (bookId: string) => void {
  const { t } = useTranslation('owners');
  const navigation = useNavigation();
  const nameOf = useOwnerName();
  return (bookId) => {
    const ownerId = currentLibrary().row('book', bookId)?.ownerId;
    if (ownerId) showToast(t('locked', { name: nameOf(ownerId) }));
    else navigation.navigate('Paywall');
  };
}

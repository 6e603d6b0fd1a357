import { useTranslation } from 'react-i18next';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { showToast } from '@/state/toasts';

/** Checks whether a book may be moved, and tells the reader if it is locked. */
export function useMayMove(): (bookId: string) => boolean {
  const { t } = useTranslation(['shelf', 'library']);
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  return (bookId) => {
    if (!isLocked(bookId)) return true;
    const onPress = (): void => navigation.navigate('Paywall');
    showToast(t('library:lockedHint'), { action: { label: t('library:seePlans'), onPress } });
    return false;
  };
}

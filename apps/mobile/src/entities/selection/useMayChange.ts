import { useTranslation } from 'react-i18next';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { showToast } from '@/state/toasts';

/** Checks whether books may be changed, and tells the reader of those that are locked. */
export function useMayChange(): (bookIds: readonly string[]) => boolean {
  const { t } = useTranslation('selection');
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  return (bookIds) => {
    const count = bookIds.filter(isLocked).length;
    if (count === 0) return true;
    const onPress = (): void => navigation.navigate('Paywall');
    const message = bookIds.length === 1 ? t('locked') : t('lockedLeftOut', { count });
    showToast(message, { action: { label: t('seePlans'), onPress } });
    return false;
  };
}

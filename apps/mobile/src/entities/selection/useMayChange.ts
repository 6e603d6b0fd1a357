import { useTranslation } from 'react-i18next';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { showToast } from '@/state/toasts';

/** Checks whether books may be changed, and tells the reader of those that are locked. */
export function useMayChange(): (bookIds: readonly string[]) => boolean {
  const { t } = useTranslation('selection');
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const explainLock = useExplainLock();
  return (bookIds) => {
    const lockedIds = bookIds.filter(isLocked);
    const [firstId] = lockedIds;
    if (!firstId) return true;
    const count = lockedIds.length;
    const proWouldHelp = lockedIds.some((id) => !currentLibrary().row('book', id)?.ownerId);
    const onPress = (): void => navigation.navigate('Paywall');
    const message = bookIds.length === 1 ? t('locked') : t('lockedLeftOut', { count });
    if (proWouldHelp) showToast(message, { action: { label: t('seePlans'), onPress } });
    else if (bookIds.length === 1) explainLock(firstId);
    else showToast(message);
    return false;
  };
}

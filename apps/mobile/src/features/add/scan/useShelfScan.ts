import { untitledBook } from '@rafta/logic/catalogue';
import { roomForBooks } from '@rafta/logic/plans';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/device/haptics';
import { useNavigation } from '@/lib/navigation';
import { currentEntitlement } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { showToast } from '@/state/toasts';
import { shelveNewBook } from '../saveNewBook';
import type { AddFlow } from '../useAddFlow';
import { ownedCopies } from '@/entities/book/useOwnedCopy';

/** Stands each scanned book at the end of the chosen shelf. One that is there already is asked about. */
export function useShelfScan({
  destination = null,
  set,
}: AddFlow): (isbn: string) => Promise<void> {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();

  async function shelve(isbn: string): Promise<void> {
    // One photo may hold several barcodes, so the plan's limit is checked for each.
    const { plan } = currentEntitlement();
    if (plan === 'free' && roomForBooks(plan, currentLibrary().count('book')) === 0)
      return navigation.navigate('Paywall');
    const bookId = await shelveNewBook(untitledBook(isbn), destination);
    if (bookId) set(({ scannedIds }) => ({ scannedIds: [...scannedIds, bookId] }));
  }

  return async (isbn) => {
    const here = ownedCopies(isbn).find(({ shelfId }) => shelfId === destination);
    if (!here) return shelve(isbn);
    haptics.tick();
    showToast(t('alreadyHere', { title: here.title }), {
      action: { label: t('addCopy'), onPress: () => void shelve(isbn) },
    });
  };
}

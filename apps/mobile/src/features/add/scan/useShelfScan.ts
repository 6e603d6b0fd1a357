import { placeAfterScans, placeScansBefore, untitledBook } from '@rafta/logic/catalogue';
import { roomForBooks } from '@rafta/logic/plans';
import { isShelvable, locateShelf } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/device/haptics';
import { useNavigation } from '@/lib/navigation';
import { currentEntitlement } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';
import { ownedBy, shelveNewBook } from '../saveNewBook';
import { forgetScan, putBack, recordScan, scannedIds, type Scan } from '../scanRun';
import type { AddFlow } from '../useAddFlow';
import { ownedCopies } from '@/entities/book/useOwnedCopy';

/**
 * Stands scanned books on the chosen shelf in the order of their scans. A copy that is on that shelf
 * or in Unplaced is taken to be the book in hand.
 */
export function useShelfScan({
  destination = null,
  ownerId,
  run,
}: AddFlow): (isbn: string) => Promise<void> {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();

  function putInOrder(scan: Scan, rule: typeof placeAfterScans): Promise<boolean> {
    const earlierIds = scannedIds(run);
    recordScan(run, scan);
    return save((library) =>
      destination && locateShelf(library, destination)
        ? rule(library, earlierIds, scan.bookId, destination)
        : [],
    );
  }

  async function shelve(isbn: string): Promise<void> {
    // One photo may hold several barcodes, so the plan's limit is checked for each.
    const { plan } = currentEntitlement();
    if (!ownerId && plan === 'free' && roomForBooks(plan, currentLibrary().ownBookCount()) === 0)
      return navigation.navigate('Paywall');
    const bookId = await shelveNewBook(ownedBy(ownerId, untitledBook(isbn)), destination);
    if (bookId) await putInOrder({ bookId }, placeAfterScans);
  }

  return async (isbn) => {
    const copies = ownedCopies(isbn).filter(isShelvable);
    const onShelf = (shelfId: string | null): Book[] =>
      copies.filter((copy) => copy.shelfId === shelfId);
    const atHand = [...onShelf(destination), ...onShelf(null)];
    const unscanned = atHand.find(({ id }) => !scannedIds(run).includes(id));
    const copy = unscanned ?? atHand[0];
    if (!copy) return shelve(isbn);

    const scan = { bookId: copy.id, formerShelfId: copy.shelfId };
    const rule = copy.shelfId === destination ? placeScansBefore : placeAfterScans;
    if (unscanned && !(await putInOrder(scan, rule))) return forgetScan(run, copy.id);

    async function addCopy(): Promise<void> {
      if (unscanned) await putBack(run, scan);
      await shelve(isbn);
    }
    haptics.tick();
    showToast(t(unscanned ? 'alreadyYours' : 'alreadyHere', { title: copy.title }), {
      action: { label: t('addCopy'), onPress: () => void addCopy() },
    });
  };
}

import { copiesScanned } from '@rafta/logic/checking';
import { normalIsbn } from '@rafta/logic/isbn';
import { lentBookIds } from '@rafta/logic/shelving';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/device/haptics';
import { currentLibrary } from '@/state/records';
import { showToast } from '@/state/toasts';
import { Scanner } from '../scan/Scanner';
import { addSighting, currentCheck, sightingsOf } from './checks';

/** Each barcode is the next book along the shelf. */
export function CheckScanner({ shelfId }: { shelfId: string }): ReactElement {
  const { t } = useTranslation(['shelfCheck', 'scan']);

  function take(isbn: string): void {
    const library = currentLibrary();
    const seen = sightingsOf(currentCheck(shelfId));
    const isSeen = ({ id }: { id: string }): boolean => seen.some(({ bookId }) => bookId === id);
    const copies = copiesScanned(library, shelfId, isbn);
    const next = copies.find((copy) => !isSeen(copy));
    const add = (): void => addSighting(shelfId, { bookId: next?.id ?? null, text: isbn });
    const isRepeat = copies.some(isSeen) || seen.some(({ text }) => text === isbn);
    const isExpected = next?.shelfId === shelfId && !lentBookIds(library).has(next.id);
    haptics.tick();
    if (!isRepeat || isExpected) add();
    else showToast(t('scan.repeat'), { action: { label: t('scan.secondCopy'), onPress: add } });
  }

  function receive(codes: string[]): void {
    const isbns = compact(codes.map(normalIsbn));
    isbns.forEach(take);
    if (isbns.length > 0) return;
    haptics.error();
    showToast(t('scan:notIsbn.title'), { tone: 'warning' });
  }

  return <Scanner mode="shelf" onCodes={receive} />;
}

import { dequeue, enqueue, MAX_UP_NEXT, upNext } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import { chooseStatus } from '@/entities/book/saveStatus';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { i18n } from '@/i18n';
import { useIsLocked } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { showToast } from '@/state/toasts';
import { saveWithUndo } from '@/state/undo';

export async function addToUpNext(bookId: string): Promise<void> {
  if (upNext(currentLibrary()).length >= MAX_UP_NEXT) {
    showToast(i18n.t('upNext:full', { count: MAX_UP_NEXT }), { tone: 'warning' });
  } else {
    await saveWithUndo(i18n.t('upNext:added'), (library) => enqueue(library, bookId, Date.now()));
  }
}

export const removeFromUpNext = (bookId: string): Promise<boolean> =>
  saveWithUndo(i18n.t('upNext:removed'), (library) => dequeue(library, bookId));

/** Starts a book, and no timer. */
export function useStartBook(): (book: Book) => void {
  const explainLock = useExplainLock();
  const isLocked = useIsLocked();
  return (book) => (isLocked(book.id) ? explainLock(book.id) : chooseStatus(book, 'reading'));
}

import type { Revision } from '@rafta/logic/undo';
import { create } from 'zustand';
import { haptics } from '@/device/haptics';
import { currentLibrary } from '@/state/records';

interface Finishing {
  bookId: string | null;
  stage: 'offered' | 'done' | null;
  /** Those of the finish, and of any correction of its date. */
  revisions: Revision[];
}

export const useFinishing = create<Finishing>(() => ({ bookId: null, stage: null, revisions: [] }));

/** Asks whether a book is finished, if it now stands at its last page. */
export function offerToFinish(bookId: string): void {
  const book = currentLibrary().row('book', bookId);
  if (!book || book.status === 'finished' || book.currentPage !== book.pageCount) return;
  useFinishing.setState({ bookId, stage: 'offered' });
}

export function showFinished(bookId: string, revisions: Revision[]): void {
  haptics.success();
  useFinishing.setState({ bookId, stage: 'done', revisions });
}

export const endFinishing = (): void => useFinishing.setState({ stage: null });

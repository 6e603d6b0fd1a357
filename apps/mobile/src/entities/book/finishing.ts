import type { Edit } from '@rafta/types';
import { create } from 'zustand';
import { haptics } from '@/device/haptics';
import { currentLibrary } from '@/state/records';

interface Finishing {
  bookId: string | null;
  stage: 'offered' | 'done' | null;
  /** Takes the finish back. */
  undo: readonly Edit[];
}

export const useFinishing = create<Finishing>(() => ({ bookId: null, stage: null, undo: [] }));

/** Asks whether a book is finished, if it now stands at its last page. */
export function offerToFinish(bookId: string): void {
  const book = currentLibrary().row('book', bookId);
  if (!book || book.status === 'finished' || book.currentPage !== book.pageCount) return;
  useFinishing.setState({ bookId, stage: 'offered' });
}

export function showFinished(bookId: string, undo: readonly Edit[]): void {
  haptics.success();
  useFinishing.setState({ bookId, stage: 'done', undo });
}

export const endFinishing = (): void => useFinishing.setState({ stage: null });

import { isPartialAnswer, isUntitled } from '@rafta/logic/catalogue';
import { normalIsbn } from '@rafta/logic/isbn';
import type { Book } from '@rafta/types';
import { create } from 'zustand';
import { errorCode } from '@/i18n/errors';
import { queueRows } from '@/state/requestQueue';
import { completeLater, lookUp, sourceIsDown } from '../laterDetails';

/** A library's server takes a second or two, and a reader scans faster than that. */
const MAX_CONCURRENT_LOOKUPS = 3;

/** Why an ISBN has no title yet. Unknown ones are looked up again at the next start. */
export const useLookups = create<Record<string, 'unknown' | 'offline' | 'delayed' | undefined>>(
  () => ({}),
);

export function lookUpScans(signal: AbortSignal, isLocked: (bookId: string) => boolean): void {
  const waits = (book: Book): boolean =>
    isUntitled(book) && useLookups.getState()[book.isbn] !== 'unknown' && !isLocked(book.id);

  async function findTitle(book: Book): Promise<void> {
    const isbn = book.isbn ?? '';
    try {
      const answer = normalIsbn(isbn) ? await lookUp(book.id, isbn, signal) : undefined;
      const isKnown = answer?.results[0] !== undefined;
      if (answer && isPartialAnswer(answer)) {
        if (!isKnown) throw sourceIsDown();
        await completeLater(book.id);
      }
      useLookups.setState({ [isbn]: isKnown ? undefined : 'unknown' });
    } catch (error) {
      useLookups.setState({ [isbn]: errorCode(error) === 'offline' ? 'offline' : 'delayed' });
      throw error;
    }
  }
  queueRows(signal, 'book', waits, findTitle, MAX_CONCURRENT_LOOKUPS);
}

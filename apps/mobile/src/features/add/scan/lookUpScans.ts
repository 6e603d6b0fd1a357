import { fillFromEdition, isUntitled } from '@rafta/logic/catalogue';
import { normalIsbn } from '@rafta/logic/isbn';
import type { Book } from '@rafta/types';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { create } from 'zustand';
import { ApiError, call } from '@/api/client';
import { errorCode } from '@/i18n/errors';
import { queueRows } from '@/state/requestQueue';
import { save } from '@/state/save';

/** A library's server takes a second or two, and a reader scans faster than that. */
const MAX_CONCURRENT_LOOKUPS = 3;

/** Why an ISBN has no title yet. Unknown ones are looked up again at the next start. */
export const useLookups = create<Record<string, 'unknown' | 'offline' | 'delayed' | undefined>>(
  () => ({}),
);

/** Fills a book's empty fields from the catalogues. False if all of them answered and none knew it. */
export async function lookUp(bookId: string, isbn: string, signal?: AbortSignal): Promise<boolean> {
  const {
    results: [edition],
    failedSources,
  } = await call(searchCatalogue, { query: { isbn } }, { signal });
  if (edition) await save((library) => fillFromEdition(library, bookId, edition));
  else if (failedSources.length > 0)
    throw new ApiError('catalogue_unavailable', 'A source did not answer.');
  return edition !== undefined;
}

export function lookUpScans(signal: AbortSignal, isLocked: (bookId: string) => boolean): void {
  const waits = (book: Book): boolean =>
    isUntitled(book) && useLookups.getState()[book.isbn] !== 'unknown' && !isLocked(book.id);

  async function findTitle(book: Book): Promise<void> {
    const isbn = book.isbn ?? '';
    try {
      const isKnown = normalIsbn(isbn) && (await lookUp(book.id, isbn, signal));
      useLookups.setState({ [isbn]: isKnown ? undefined : 'unknown' });
    } catch (error) {
      useLookups.setState({ [isbn]: errorCode(error) === 'offline' ? 'offline' : 'delayed' });
      throw error;
    }
  }
  queueRows(signal, 'book', waits, findTitle, MAX_CONCURRENT_LOOKUPS);
}

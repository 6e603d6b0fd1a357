import type { Book } from '@rafta/types';
import type { Library } from '../library';

export const NOT_PARTED = { partedOn: null, partedTo: null } as const;

export const isAtHand = ({ ownership }: Pick<Book, 'ownership'>): boolean =>
  ownership === 'owned' || ownership === 'borrowed';

/** A borrowed book that went back was never owned. Its parting tells it from one only read elsewhere. */
export const isGivenBack = ({ ownership, partedOn, partedTo }: Book): boolean =>
  ownership === 'neverOwned' && Boolean(partedOn ?? partedTo);

/** Given away, sold, lost or given back. */
export const isGone = (book: Book): boolean =>
  book.ownership === 'neverOwned' ? isGivenBack(book) : !isAtHand(book);

const goneBySource = new WeakMap<readonly Book[], readonly Book[]>();

/** In no order. */
export function goneBooks(library: Library): readonly Book[] {
  const shelfless = library.children('book', null);
  if (!goneBySource.has(shelfless)) goneBySource.set(shelfless, shelfless.filter(isGone));
  return goneBySource.get(shelfless) ?? [];
}

export const countGoneBooks = (library: Library): number =>
  library.kept?.goneBooks ?? goneBooks(library).length;

export const countListedBooks = (library: Library): number =>
  library.count('book') - countGoneBooks(library);

import type { Book } from '@rafta/types';
import { copiesOf } from '../books';
import { booksTitledLike, isSameWork } from '../collection';
import type { Library } from '../library';
import { isShelvable, lentBookIds } from '../shelving';
import type { Sighting } from './sightings';

/** Those that can stand on a shelf, by how likely they are to: its own, Unplaced, others, lent. */
export function likeliestFirst(library: Library, shelfId: string, books: readonly Book[]): Book[] {
  const lentIds = lentBookIds(library);
  const ranks: [Book[], Book[], Book[], Book[]] = [[], [], [], []];
  const [own, unplaced, elsewhere, lent] = ranks;
  for (const book of books.filter(isShelvable)) {
    if (lentIds.has(book.id)) lent.push(book);
    else if (book.shelfId === shelfId) own.push(book);
    else (book.shelfId ? elsewhere : unplaced).push(book);
  }
  return ranks.flat();
}

/** The copies that a barcode scanned on this shelf may be, the likeliest first. */
export const copiesScanned = (library: Library, shelfId: string, isbn: string): Book[] =>
  likeliestFirst(library, shelfId, copiesOf(library, isbn));

/**
 * A book stands in one place. Seen a second time it is another copy of that work, or else unknown,
 * as is a book that has since been deleted or given away.
 */
export function withDistinctCopies(
  library: Library,
  shelfId: string,
  sightings: readonly Sighting[],
): Sighting[] {
  const holders = new Map<string | null, Sighting>();
  for (const sighting of [...sightings.filter(({ isCertain }) => isCertain), ...sightings]) {
    if (!holders.has(sighting.bookId)) holders.set(sighting.bookId, sighting);
  }
  return sightings.map((sighting) => {
    const book = library.row('book', sighting.bookId ?? '');
    if (!book || !isShelvable(book)) return { ...sighting, bookId: null };
    if (holders.get(book.id) === sighting) return sighting;
    const copy = likeliestFirst(library, shelfId, booksTitledLike(library.rows('book'), book)).find(
      (other) => !holders.has(other.id) && isSameWork(other, book),
    );
    if (copy) holders.set(copy.id, sighting);
    return { ...sighting, bookId: copy?.id ?? null };
  });
}

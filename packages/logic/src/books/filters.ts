import type { Book, BookStatus } from '@rafta/types';
import { memoize, omit } from 'es-toolkit';
import { isShelvable, lentBookIds } from '../shelving';
import type { Library } from '../library';
import { fold } from '../text';

/** As a filter's `roomId`, selects the books that are on no shelf. */
export const NO_ROOM = 'unplaced';

/** As a filter's `owner`, selects the reader's own books. */
export const MYSELF = 'me';

/** In the order in which they are offered. */
export const FACETS = [
  'status',
  'owner',
  'roomId',
  'author',
  'series',
  'publisher',
  'tag',
  'topic',
  'language',
  'decade',
  'format',
  'ownership',
] as const;
export type Facet = (typeof FACETS)[number];

/** A book must have every value that is set. It is flat, so that it also serves as route parameters. */
export type BookFilter = Partial<Record<Facet, string>> & { lent?: boolean };

/** The status that a book is listed under. A reference book is not waiting to be read. */
export const listedStatus = (book: Pick<Book, 'status' | 'reference'>): BookStatus | null =>
  book.status === 'want' && book.reference ? null : book.status;

function roomIdOf(book: Book, library: Library): string | null {
  const shelf = book.shelfId ? library.row('shelf', book.shelfId) : undefined;
  if (!shelf) return isShelvable(book) ? NO_ROOM : null;
  return library.row('bookcase', shelf.bookcaseId)?.roomId ?? null;
}

const VALUES: Record<Facet, (book: Book, library: Library) => string[] | string | null> = {
  status: listedStatus,
  owner: ({ ownerId }, library) => ownerId ?? (library.count('housemate') > 0 ? MYSELF : null),
  roomId: roomIdOf,
  author: (book) => book.authors,
  series: (book) => book.series.map(({ name }) => name),
  publisher: (book) => book.publisher,
  tag: (book) => book.tags,
  topic: (book) => book.topics,
  language: (book) => book.language,
  decade: ({ year }) => (year === null ? null : String(Math.floor(year / 10) * 10)),
  format: (book) => book.format,
  ownership: (book) => book.ownership,
};

/** A filter names a decade by its first year. */
export const decadeName = (decade: string): string => `${decade}–${Number(decade) + 9}`;

export const facetsIn = (filter: BookFilter): Facet[] => FACETS.filter((facet) => filter[facet]);

export const countConditions = (filter: BookFilter): number =>
  facetsIn(filter).length + (filter.lent ? 1 : 0);

/** These have a page, which lists a name's books whatever its case and accents. */
const PAGE_FACETS: readonly Facet[] = ['author', 'series', 'publisher'];

/** Make it once for many books. `anySpelling` matches a name as its page does. */
export function bookPredicate(
  library: Library,
  filter: BookFilter,
  { anySpelling = false } = {},
): (book: Book) => boolean {
  const tests = facetsIn(filter).map((facet) => {
    const [valuesOf, wanted = ''] = [VALUES[facet], filter[facet]];
    if (anySpelling && PAGE_FACETS.includes(facet)) {
      const folded = fold(wanted);
      const isName = memoize((name: string | null) => name !== null && fold(name) === folded);
      return (book: Book): boolean => {
        const held = valuesOf(book, library);
        return Array.isArray(held) ? held.some(isName) : isName(held);
      };
    }
    return (book: Book): boolean => {
      const held = valuesOf(book, library);
      return Array.isArray(held) ? held.includes(wanted) : held === wanted;
    };
  });
  if (filter.lent) {
    const away = lentBookIds(library);
    tests.push((book) => away.has(book.id));
  }
  return (book) => tests.every((passes) => passes(book));
}

/** The books that pass the filter, in the order given. */
export const filterBooks = (
  library: Library,
  books: readonly Book[],
  filter: BookFilter,
): readonly Book[] =>
  countConditions(filter) === 0 ? books : books.filter(bookPredicate(library, filter));

/** These exist only while a book bears them. */
const NAME_FACETS: readonly Facet[] = ['author', 'series', 'publisher', 'tag', 'topic', 'language'];

/** Drops a room or housemate that is gone, and a name that no book bears. Else gives the same object. */
export function pruneFilter(library: Library, filter: BookFilter): BookFilter {
  const gone = facetsIn(filter).filter((facet) => {
    const value = filter[facet] ?? '';
    if (facet === 'owner')
      return value === MYSELF ? library.count('housemate') === 0 : !library.row('housemate', value);
    if (facet === 'roomId') return value !== NO_ROOM && !library.row('room', value);
    return (
      NAME_FACETS.includes(facet) &&
      !library.rows('book').some(bookPredicate(library, { [facet]: value }))
    );
  });
  return gone.length > 0 ? omit(filter, gone) : filter;
}

/** How many of the books have each value of a facet. */
export function countValues(
  library: Library,
  books: readonly Book[],
  facet: Facet,
): Map<string, number> {
  const counts = new Map<string, number>();
  const count = (value: string): unknown => counts.set(value, (counts.get(value) ?? 0) + 1);
  books.forEach((book) => {
    const held = VALUES[facet](book, library);
    if (Array.isArray(held)) held.forEach(count);
    else if (held) count(held);
  });
  return counts;
}

export function groupByStatus(books: readonly Book[]): Record<BookStatus, Book[]> {
  const groups: Record<BookStatus, Book[]> = { want: [], reading: [], finished: [], paused: [] };
  for (const book of books) groups[book.status].push(book);
  return groups;
}

import type { Book, Edit, ShelfSort } from '@rafta/types';
import { clamp } from 'es-toolkit';
import type { Library } from '../library';
import { lentBookIds, locateShelves, type ShelfLocation } from '../shelving';
import { longestOrdered } from './longestOrdered';
import type { SortPlan } from './planSort';
import { byKey, standingBooks, type StandingBook } from './standingBooks';

export const rememberOrder = (bookcaseId: string, sortedBy: ShelfSort | null): Edit[] => [
  { entity: 'bookcase', entityId: bookcaseId, set: { sortedBy } },
];

/** Where a book belongs. Its neighbours are books that the reader can see there. */
export interface Spot {
  book: Book;
  place: ShelfLocation;
  after: Book | undefined;
  before: Book | undefined;
}

/** Where a plan puts these books, in shelf order. */
export const spotsIn = ({ rows, absentIds }: SortPlan, bookIds: ReadonlySet<string>): Spot[] =>
  rows.flatMap(({ place, sorted }) => {
    const nearest = (from: number, step: number): Book | undefined => {
      let index = from + step;
      while (absentIds.has(sorted[index]?.id ?? '')) index += step;
      return sorted[index];
    };
    return sorted.flatMap((book, index) =>
      bookIds.has(book.id)
        ? [{ book, place, after: nearest(index, -1), before: nearest(index, 1) }]
        : [],
    );
  });

/** The books that are in order, so that a stray one misleads nobody. Earlier books count first. */
function findOrdered(books: StandingBook[], arrivals: Set<StandingBook>): Set<StandingBook> {
  const earlier = longestOrdered(books.filter((book) => !arrivals.has(book)));
  let next = 0;
  const fitting = books.filter((book) => {
    const [low = book, high = book] = [earlier[next - 1], earlier[next]];
    if (arrivals.has(book)) return low.key <= book.key && book.key <= high.key;
    if (book !== earlier[next]) return false;
    next++;
    return true;
  });
  return new Set(longestOrdered(fitting));
}

/**
 * A plan that moves only these books, which have just come to a bookcase, to where its remembered
 * order has them. Null if it remembers none.
 */
export function* planArrivals(
  library: Library,
  bookcaseId: string,
  bookIds: ReadonlySet<string>,
): Generator<void, SortPlan | null> {
  const by = library.row('bookcase', bookcaseId)?.sortedBy;
  if (!by) return null;
  const places = locateShelves(library, bookcaseId);
  const lentIds = lentBookIds(library);
  const present = yield* standingBooks(
    library,
    places.map(({ shelf }) => shelf.id),
    by,
  );
  const books = present.slice();
  const waiting = new Set(books.filter(({ book }) => bookIds.has(book.id)).sort(byKey));
  const ordered = findOrdered(books, waiting);
  const movedIds = new Set<string>();

  for (const arrival of [...waiting]) {
    // A volume joins its series, wherever that stands.
    const volumes =
      arrival.series === undefined
        ? []
        : books.filter((book) => book.series === arrival.series && !waiting.has(book));
    waiting.delete(arrival);
    if (volumes.length === 0 && ordered.has(arrival)) continue;

    const guides =
      volumes.length > 0 ? longestOrdered(volumes) : books.filter((book) => ordered.has(book));
    const count = guides.filter(({ key }) => key <= arrival.key).length;
    const [low, high] = [guides[count - 1], guides[count]];
    const index = books.indexOf(arrival);
    const isTooEarly = low && books.indexOf(low) > index && low.key !== arrival.key;
    const isTooLate = high && books.indexOf(high) < index;
    if (volumes.length === 0 || isTooEarly || isTooLate) {
      books.splice(index, 1);
      // Between two shelves, it takes the one nearest to where the reader put it.
      arrival.row = clamp(arrival.row, (low ?? high ?? arrival).row, (high ?? low ?? arrival).row);
      const to =
        low?.row === arrival.row
          ? books.indexOf(low) + 1
          : books.findIndex((book) => book === high || book.row > arrival.row);
      books.splice(to, 0, arrival);
      movedIds.add(arrival.book.id);
    }
    if (guides.every((guide) => ordered.has(guide))) ordered.add(arrival);
    else ordered.delete(arrival);
    yield;
  }

  const plan: SortPlan = {
    rows: places.map((place, row) => ({
      place,
      present: present.map(({ book }) => book).filter(({ shelfId }) => shelfId === place.shelf.id),
      sorted: books.filter((book) => book.row === row).map(({ book }) => book),
    })),
    moves: [],
    absentIds: lentIds,
  };
  const moves = spotsIn(plan, movedIds).map(({ book, place, after }) => ({
    book,
    shelfId: place.shelf.id,
    after,
  }));
  return { ...plan, moves };
}

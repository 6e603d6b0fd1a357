import type { Book, Edit } from '@rafta/types';
import type { Library } from '../library';
import { lentBookIds, locateShelf, orderedBooks, placeBooks } from '../shelving';
import { withDistinctCopies } from './copies';
import { inOrder } from './inOrder';
import type { Sighting } from './sightings';

export type FindingKind =
  | 'inPlace'
  | 'moved'
  | 'otherShelf'
  | 'unplaced'
  /** Of the row before or behind this one, which a photo shows too. It stays there. */
  | 'otherRow'
  | 'unknown';

export interface Finding extends Sighting {
  kind: FindingKind;
  book?: Book;
}

export interface ShelfComparison {
  /** In the shelf's order. */
  findings: Finding[];
  /** Stored on the shelf and not seen. Spines go unread, so that never means missing. */
  notSeen: Book[];
  /** Not seen either, since they are out on loan. */
  lent: Book[];
}

export const needsMove = ({ kind }: Pick<Finding, 'kind'>): boolean =>
  kind === 'moved' || kind === 'otherShelf' || kind === 'unplaced';

/** What was seen on a shelf, against its record. As few books as possible count as moved. */
export function compareShelf(
  library: Library,
  shelfId: string,
  seen: readonly Sighting[],
): ShelfComparison {
  const place = locateShelf(library, shelfId);
  const stored = orderedBooks(library, shelfId);
  const positions = new Map<string | null, number>(stored.map(({ id }, index) => [id, index]));
  const sightings = withDistinctCopies(library, shelfId, seen);
  const ordered = sightings.filter(
    ({ bookId, isUnordered }) => positions.has(bookId) && !isUnordered,
  );
  const staying = new Set(inOrder(ordered, ({ bookId }) => positions.get(bookId) ?? 0));

  function kindOf(sighting: Sighting, book: Book | undefined): FindingKind {
    if (!book) return 'unknown';
    if (positions.has(book.id)) {
      const keepsPlace = staying.has(sighting) || sighting.isUnordered || place?.kind === 'box';
      return keepsPlace ? 'inPlace' : 'moved';
    }
    const home = locateShelf(library, book.shelfId);
    if (!home) return 'unplaced';
    return home.front.id === place?.front.id && !sighting.isCertain ? 'otherRow' : 'otherShelf';
  }

  const findings = sightings.map((sighting) => {
    const book = library.row('book', sighting.bookId ?? '');
    return { ...sighting, book, kind: kindOf(sighting, book) };
  });
  const seenIds = new Set(sightings.map(({ bookId }) => bookId));
  const lentIds = lentBookIds(library);
  const absent = stored.filter(({ id }) => !seenIds.has(id));
  return {
    findings,
    notSeen: absent.filter(({ id }) => !lentIds.has(id)),
    lent: absent.filter(({ id }) => lentIds.has(id)),
  };
}

/** The unseen books that the record has where this spine stands. One of them is likely it. */
export function unseenAt({ findings, notSeen }: ShelfComparison, key: string): Book[] {
  const line = findings.filter(
    (one) => !one.isUnordered && (one.key === key || one.kind === 'inPlace'),
  );
  const index = line.findIndex((one) => one.key === key);
  if (index < 0) return [];
  const from = line[index - 1]?.book?.shelfOrder ?? -Infinity;
  const to = line[index + 1]?.book?.shelfOrder ?? Infinity;
  return notSeen.filter(({ shelfOrder }) => shelfOrder >= from && shelfOrder <= to);
}

/** Books that were seen side by side, and the neighbour in place that they go next to. */
export interface ShelfMove {
  bookIds: string[];
  afterId?: string;
  beforeId?: string;
}

/** What makes the record agree with the findings. A book that was not seen is never moved. */
export function movesFor(findings: readonly Finding[]): ShelfMove[] {
  let move: ShelfMove = { bookIds: [] };
  const moves = [move];
  const toEnd: ShelfMove = { bookIds: [] };
  for (const finding of findings) {
    const { book, kind, isUnordered } = finding;
    if (book && needsMove(finding)) (isUnordered ? toEnd : move).bookIds.push(book.id);
    if (!book || kind !== 'inPlace' || isUnordered) continue;
    move.beforeId = book.id;
    move = { bookIds: [], afterId: book.id };
    moves.push(move);
  }
  return [...moves, toEnd].filter(({ bookIds }) => bookIds.length > 0);
}

/** Each move is planned on the library as the one before left it. */
export function makeShelfMove(
  library: Library,
  shelfId: string,
  { bookIds, afterId, beforeId }: ShelfMove,
): Edit[] {
  const standing = orderedBooks(library, shelfId).filter(({ id }) => !bookIds.includes(id));
  const neighbour = standing.findIndex(({ id }) => id === (afterId ?? beforeId));
  const index = neighbour < 0 ? undefined : neighbour + (afterId ? 1 : 0);
  return placeBooks(library, bookIds, shelfId, index);
}

import type { Book, Edit, PackedFrom } from '@rafta/types';
import { groupBy } from 'es-toolkit';
import { trash, type Library } from '../library';
import { isBox, orderedBooks, placeAt, tiersOf, type ShelfLocation } from '../shelving';

/** The books in some boxes that came from one shelf, or that were put in without packing. */
export interface PackedRow {
  key: string;
  from: PackedFrom | null;
  books: Book[];
  /** Where they will go. Null until there is such a shelf. */
  shelfId: string | null;
}

const ADDED = 'added';
const sourceOf = ({ packingId, shelfId }: PackedFrom): string => `${packingId}/${shelfId}`;

/** Each row goes where the rest of it has been unpacked, or else back to its own shelf. */
export function packedRows(library: Library, boxes: readonly ShelfLocation[]): PackedRow[] {
  const unpackedTo = new Map<string, string>();
  for (const { packedFrom, shelfId } of library.rows('book')) {
    if (packedFrom && shelfId && !isBox(library, shelfId)) {
      unpackedTo.set(sourceOf(packedFrom), shelfId);
    }
  }
  const { [ADDED]: added, ...packed } = groupBy(
    boxes.flatMap(({ shelf }) => orderedBooks(library, shelf.id)),
    ({ packedFrom }): string => packedFrom?.shelfId ?? ADDED,
  );
  const rows = Object.entries(packed).map(([key, books]): PackedRow => {
    const from = books[0]?.packedFrom ?? null;
    const shelfId = (from && unpackedTo.get(sourceOf(from))) ?? library.row('shelf', key)?.id;
    return { key, from, books, shelfId: shelfId ?? null };
  });
  return added ? [...rows, { key: ADDED, from: null, books: added, shelfId: null }] : rows;
}

/** The same shelf of another bookcase. One that is shorter takes the rest on its last. */
export function matchingShelf(
  library: Library,
  from: PackedFrom,
  bookcaseId: string,
): string | null {
  const tiers = tiersOf(library, bookcaseId);
  const tier = tiers[from.shelfNumber - 1] ?? tiers.at(-1);
  return ((from.isBackRow ? tier?.back : undefined) ?? tier?.front)?.id ?? null;
}

const positionOf = ({ packedFrom }: Book): number => packedFrom?.position ?? 0;

/** Books of one packing find their order among each other, whichever box is opened first. */
function mergePacking(standing: readonly Book[], arriving: readonly Book[]): Book[] {
  const packingId = arriving[0]?.packedFrom?.packingId;
  const waiting = arriving.slice().sort((a, b) => positionOf(a) - positionOf(b));
  const isMate = ({ packedFrom }: Book): boolean => packedFrom?.packingId === packingId;
  const lastMate = standing.filter(isMate).at(-1);
  const merged = standing.flatMap((book) => {
    if (!isMate(book)) return [book];
    const later = waiting.findIndex((each) => positionOf(each) > positionOf(book));
    const before = waiting.splice(0, later < 0 ? waiting.length : later);
    return [...before, book, ...(book === lastMate ? waiting.splice(0) : [])];
  });
  return [...merged, ...waiting];
}

function unpackOnto(library: Library, books: readonly Book[], shelfId: string): Edit[] {
  const { [ADDED]: added = [], ...packings } = groupBy(
    books,
    ({ packedFrom }): string => packedFrom?.packingId ?? ADDED,
  );
  const standing = orderedBooks(library, shelfId);
  const merged = Object.values(packings).reduce<readonly Book[]>(mergePacking, standing);
  return [...merged, ...added].flatMap((book, index) => placeAt(book, shelfId, index));
}

/** A row that has no shelf to go to stays in its box. */
export function unpack(library: Library, rows: readonly PackedRow[]): Edit[] {
  const byShelf = groupBy(rows, ({ shelfId }) => shelfId ?? '');
  return Object.entries(byShelf).flatMap(([shelfId, arriving]) =>
    library.row('shelf', shelfId)
      ? unpackOnto(
          library,
          arriving.flatMap(({ books }) => books),
          shelfId,
        )
      : [],
  );
}

/** Trashes each box that these books leave empty. */
export function trashEmptiedBoxes(library: Library, leaving: readonly Book[]): Edit[] {
  return Object.entries(groupBy(leaving, ({ shelfId }) => shelfId ?? '')).flatMap(([id, books]) => {
    const shelf = library.row('shelf', id);
    const isEmptied = shelf && library.count('book', id) === books.length;
    return isEmptied ? trash(library, 'bookcase', shelf.bookcaseId) : [];
  });
}

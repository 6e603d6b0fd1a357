import {
  detailsSetAside,
  EDITION_FIELDS,
  hasOwnWork,
  PRIVATE_BOOK_PARTS,
} from '@rafta/logic/household';
import { isMine } from '@rafta/logic/plans';
import { earnedDaysOf } from '@rafta/logic/reading';
import { locateShelf } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import {
  kindOf,
  WRITABLE_ENTITIES,
  type Book,
  type FieldValues,
  type WritableEntity,
} from '@rafta/types';
import { pick, uniq, uniqBy } from 'es-toolkit';

type ArchivedRow = FieldValues & { id: string };
export type OwnRecords = Map<WritableEntity, readonly ArchivedRow[]>;

const isOwn = (book: Book): boolean => isMine(book) || book.ownDetails !== null;

/** A housemate's book is there only to hold the reader's work, and says nothing of the copy. */
function archivedBook(library: Library, book: Book): ArchivedRow | [] {
  if (isMine(book)) return book;
  const record = library.record('book', book.id);
  if (record && isOwn(book)) return { ...book, ...detailsSetAside(record) };
  if (!record || !hasOwnWork(library, record)) return [];
  const kept = pick(book, ['id', 'status', 'currentPage', 'tags', ...EDITION_FIELDS]);
  // Added last, so that it takes none of a free plan's places from the reader's own.
  return { ...kept, ownership: 'neverOwned', addedAt: new Date().toISOString() };
}

function earnedDays(library: Library): ArchivedRow[] {
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const ofTrashedBooks = library
    .hiddenRows('readingSession')
    .flatMap((session) => (session.trashedAt === null ? earnedDaysOf(session, zone) : []));
  return uniqBy([...library.rows('earnedDay'), ...ofTrashedBooks], ({ id }) => id);
}

/** Housemates' books, and the furniture of theirs that holds none of the reader's. */
function idsOfOthers(library: Library, archived: readonly ArchivedRow[]): Set<string> {
  const books = library.rows('book');
  const places = uniq(archived.map(({ shelfId }) => String(shelfId))).flatMap(
    (id) => locateShelf(library, id) ?? [],
  );
  const inUse = new Set(places.flatMap(({ room, bookcase }) => [room.id, bookcase.id]));
  const furniture = [...library.rows('room'), ...library.rows('bookcase')].filter(
    ({ id, fromHousemate }) => fromHousemate && !inUse.has(id),
  );
  return new Set([...furniture, ...books.filter((book) => !isOwn(book))].map(({ id }) => id));
}

/** The library as leaving the household and emptying the trash would leave it, with the days earned. */
export function ownRecords(library: Library): OwnRecords {
  const books = library.rows('book').flatMap((row) => archivedBook(library, row));
  const leftOut = idsOfOthers(library, books);
  function rowsOf(entity: WritableEntity): readonly ArchivedRow[] {
    if (entity === 'earnedDay') return earnedDays(library);
    if (entity === 'book') return books;
    const rows: readonly ArchivedRow[] = library.rows(entity);
    if (PRIVATE_BOOK_PARTS.includes(entity)) return rows;
    const parentField = kindOf(entity).references[0]?.field ?? '';
    for (const row of rows) if (leftOut.has(String(row[parentField]))) leftOut.add(row.id);
    return rows.filter(({ id }) => !leftOut.has(id));
  }
  return new Map(WRITABLE_ENTITIES.map((entity) => [entity, rowsOf(entity)]));
}

import { mergeTarget } from '@rafta/logic/copies';
import { isMine } from '@rafta/logic/plans';
import { isbnText, searchForm } from '@rafta/logic/search';
import { isShelvable } from '@rafta/logic/shelving';
import { titleKey } from '@rafta/logic/text';
import { isLive } from '@rafta/sync';
import type { Entity, Fields, SyncedRecord } from '@rafta/types';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { chunk, groupBy, uniq, uniqBy } from 'es-toolkit';
import type { Job, RecordWrite } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { preparedQuery } from '../../../platform/db/prepared';
import { sharedBooks, shares } from '../../../platform/db/tables/circles';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import { yieldToRequests } from '../../../platform/jobs/yieldToRequests';
import { DAY } from '../../../platform/services/clock';
import { findChildren, findRecords } from '../../sync/storedRecords';
import { findHiddenIds, trashedOrRestored } from '../../trash/trashedIn';

const MAX_SORT_KEY_LENGTH = 200;
const FURNITURE: readonly Entity[] = ['room', 'bookcase', 'shelf'];

const BOOKS_PER_REFRESH = 200;

type Listing = typeof sharedBooks.$inferInsert;

/** Only from what friends may see: a search by series or tag would give those away. */
function searchColumns(
  fields: SyncedRecord['fields'],
): Pick<Listing, 'sortKey' | 'words' | 'isbn'> {
  const {
    title = '',
    authors = [],
    publisher,
    language,
    isbn = null,
  } = fields as Partial<Fields<'book'>>;
  return {
    sortKey: titleKey([...title].slice(0, MAX_SORT_KEY_LENGTH).join(''), language),
    words: searchForm([title, ...authors, publisher].join(' ')),
    isbn: isbnText(isbn).toLowerCase(),
  };
}

/** Updates the index for these books from what their owner now shares. */
export async function reindexBooks(
  tx: Queries,
  ownerId: string,
  books: readonly SyncedRecord[],
): Promise<void> {
  const chosen = await tx.select().from(shares).where(eq(shares.ownerId, ownerId));
  const shelfIds = new Set(books.map(({ fields }) => fields.shelfId));
  const sharedShelfIds = chosen.map(({ itemId }) => itemId).filter((id) => shelfIds.has(id));
  // A share outlasts the trash, so that restoring brings it back.
  const hidden = await findHiddenIds(tx, ownerId, 'shelf', sharedShelfIds);
  const inForce = chosen.filter(({ itemId }) => !hidden.has(itemId));
  const sharesOf = groupBy(inForce, ({ kind, itemId }): string => `${kind}/${itemId}`);

  function listings({ id, fields }: SyncedRecord): Listing[] {
    if (!isShelvable(fields) || !isMine(fields)) return [];
    const { shelfId } = fields as Fields<'book'>;
    const covering = [`book/${id}`, `shelf/${shelfId}`].flatMap((key) => sharesOf[key] ?? []);
    return uniq(covering.map(({ circleId }) => circleId)).map((circleId) => ({
      ownerId,
      bookId: id,
      circleId,
      ...searchColumns(fields),
    }));
  }

  for (const ids of chunk(
    books.map(({ id }) => id),
    MAX_ROWS_PER_STATEMENT,
  )) {
    await tx
      .delete(sharedBooks)
      .where(and(eq(sharedBooks.ownerId, ownerId), inArray(sharedBooks.bookId, ids)));
  }
  for (const rows of chunk(books.filter(isLive).flatMap(listings), MAX_ROWS_PER_STATEMENT)) {
    await tx.insert(sharedBooks).values(rows);
  }
}

/** Rebuilds the whole index from the shares. */
export async function reindexAllShares(tx: Queries): Promise<void> {
  await tx.delete(sharedBooks);
  const byOwner = groupBy(await tx.select().from(shares), ({ ownerId }) => ownerId);
  for (const [ownerId, chosen] of Object.entries(byOwner)) {
    const ids = chosen.map(({ itemId }) => itemId);
    const books = [
      ...(await findRecords(tx, ownerId, 'book', ids)),
      ...(await findChildren(tx, ownerId, ids, 'book')),
    ];
    await reindexBooks(
      tx,
      ownerId,
      uniqBy(books, ({ id }) => id),
    );
  }
}

/** Rewrites the listings that 0.1.1 made. It adds none, so it cannot undo a withdrawal made meanwhile. */
export const refreshSharedBooks: Job = {
  name: 'refresh-shared-books',
  everyMs: DAY,
  async run({ db }) {
    const { ownerId, bookId, isbn } = sharedBooks;
    const outdated = await db
      .selectDistinct({ ownerId, bookId })
      .from(sharedBooks)
      .where(isNull(isbn));
    for (const [owner, theirs] of Object.entries(groupBy(outdated, (row) => row.ownerId))) {
      for (const ids of chunk(
        theirs.map((row) => row.bookId),
        BOOKS_PER_REFRESH,
      )) {
        await db.transaction(async (tx) => {
          for (const { id, fields } of await findRecords(tx, owner, 'book', ids)) {
            await tx
              .update(sharedBooks)
              .set(searchColumns(fields))
              .where(and(eq(ownerId, owner), eq(bookId, id), isNull(isbn)));
          }
        });
        await yieldToRequests();
      }
    }
  },
};

const anyShareOf = preparedQuery((db) =>
  db
    .select({ kind: shares.kind })
    .from(shares)
    .where(eq(shares.ownerId, sql.placeholder('ownerId')))
    .limit(1)
    .prepare('any_share_of'),
);

/** The books on the shared shelves that a write moves into the trash or out of it. */
async function booksInMovedFurniture(tx: Queries, write: RecordWrite): Promise<SyncedRecord[]> {
  let inside: SyncedRecord[] = [];
  const movedIds = (entity: Entity): string[] => [
    ...inside.map(({ id }) => id),
    ...trashedOrRestored(write, entity),
  ];
  inside = await findChildren(tx, write.readerId, movedIds('room'));
  inside = await findChildren(tx, write.readerId, movedIds('bookcase'));
  const shelfIds = new Set(movedIds('shelf'));
  if (shelfIds.size === 0) return [];
  const chosen = await tx.select().from(shares).where(eq(shares.ownerId, write.readerId));
  const sharedIds = chosen.map(({ itemId }) => itemId).filter((id) => shelfIds.has(id));
  return findChildren(tx, write.readerId, sharedIds);
}

/** Follows one merge after another. Copies that were merged in a circle lead to none. */
async function survivorOf(
  tx: Queries,
  ownerId: string,
  merged: SyncedRecord,
): Promise<SyncedRecord | undefined> {
  const passed = new Set<string>();
  let book: SyncedRecord | undefined = merged;
  for (let id = mergeTarget(book); id && !passed.has(id); id = mergeTarget(book)) {
    passed.add(id);
    [book] = await findRecords(tx, ownerId, 'book', [id]);
  }
  return book && isLive(book) ? book : undefined;
}

/** Shares the copy that stays wherever a merged one was shared, and gives those that stay. */
async function carryShares(tx: Queries, write: RecordWrite): Promise<SyncedRecord[]> {
  const { readerId: ownerId, records, previous } = write;
  const survivors: SyncedRecord[] = [];
  for (const book of records) {
    if (!mergeTarget(book) || mergeTarget(previous(book))) continue;
    const carried = await tx
      .select()
      .from(shares)
      .where(and(eq(shares.ownerId, ownerId), eq(shares.itemId, book.id)));
    const kept = carried.length > 0 && (await survivorOf(tx, ownerId, book));
    if (!kept) continue;
    const copies = carried.map((share) => ({ ...share, itemId: kept.id }));
    await tx.insert(shares).values(copies).onConflictDoNothing();
    survivors.push(kept);
  }
  return survivors;
}

/** Runs within a push, so a book taken off a shared shelf is private again at once. */
export async function updateSharedBooks(tx: Queries, write: RecordWrite): Promise<void> {
  const { readerId: ownerId, records } = write;
  const shareable = records.filter(({ entity }) => entity === 'book' || FURNITURE.includes(entity));
  if (shareable.length === 0) return;
  const [sharesAny] = await anyShareOf(tx).execute({ ownerId });
  if (!sharesAny) return;

  const ofOwner = eq(shares.ownerId, ownerId);
  const goneIds = shareable.filter(({ deleted }) => deleted).map(({ id }) => id);
  for (const ids of chunk(goneIds, MAX_ROWS_PER_STATEMENT)) {
    const ended = await tx
      .delete(shares)
      .where(and(ofOwner, inArray(shares.itemId, ids)))
      .returning();
    for (const { circleId, itemId } of ended)
      recordWithdrawal(tx, 'share', ownerId, circleId, itemId);
  }
  const affected = [
    ...shareable,
    ...(await carryShares(tx, write)),
    ...(await booksInMovedFurniture(tx, write)),
  ];
  const books = affected.filter(({ entity }) => entity === 'book');
  await reindexBooks(
    tx,
    ownerId,
    uniqBy(books, ({ id }) => id),
  );
}

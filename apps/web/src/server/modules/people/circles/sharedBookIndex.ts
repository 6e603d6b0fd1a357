import { isShelvable } from '@rafta/logic/shelving';
import { foldedWords, sortKey } from '@rafta/logic/text';
import type { Fields, SyncedRecord } from '@rafta/types';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { chunk, groupBy, uniq, uniqBy } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { preparedQuery } from '../../../platform/db/prepared';
import { sharedBooks, shares } from '../../../platform/db/tables/circles';
import { findChildren, findRecords } from '../../sync/storedRecords';

const MAX_SORT_KEY_LENGTH = 200;

/** Updates the index for these books from what their owner now shares. */
export async function reindexBooks(
  tx: Queries,
  ownerId: string,
  books: readonly SyncedRecord[],
): Promise<void> {
  const chosen = await tx.select().from(shares).where(eq(shares.ownerId, ownerId));
  const sharesOf = groupBy(chosen, ({ kind, itemId }): string => `${kind}/${itemId}`);

  function listings({ id, deleted, fields }: SyncedRecord): (typeof sharedBooks.$inferInsert)[] {
    if (deleted) return [];
    if (!isShelvable(fields)) return [];
    const { title, authors, isbn, shelfId } = fields as Fields<'book'>;
    const covering = [`book/${id}`, `shelf/${shelfId}`].flatMap((key) => sharesOf[key] ?? []);
    return uniq(covering.map(({ circleId }) => circleId)).map((circleId) => ({
      ownerId,
      bookId: id,
      circleId,
      sortKey: sortKey([...title].slice(0, MAX_SORT_KEY_LENGTH).join('')),
      words: foldedWords([title, ...authors, isbn].join(' ')).join(' '),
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
  for (const rows of chunk(books.flatMap(listings), MAX_ROWS_PER_STATEMENT)) {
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

const anyShareOf = preparedQuery((db) =>
  db
    .select({ kind: shares.kind })
    .from(shares)
    .where(eq(shares.ownerId, sql.placeholder('ownerId')))
    .limit(1)
    .prepare('any_share_of'),
);

/** Runs within a push, so a book taken off a shared shelf is private again at once. */
export async function updateSharedBooks(
  tx: Queries,
  ownerId: string,
  written: readonly SyncedRecord[],
): Promise<void> {
  const shareable = written.filter(({ entity }) => entity === 'book' || entity === 'shelf');
  if (shareable.length === 0) return;
  const [sharesAny] = await anyShareOf(tx).execute({ ownerId });
  if (!sharesAny) return;

  const ofOwner = eq(shares.ownerId, ownerId);
  const goneIds = shareable.filter(({ deleted }) => deleted).map(({ id }) => id);
  for (const ids of chunk(goneIds, MAX_ROWS_PER_STATEMENT)) {
    await tx.delete(shares).where(and(ofOwner, inArray(shares.itemId, ids)));
  }
  await reindexBooks(
    tx,
    ownerId,
    shareable.filter(({ entity }) => entity === 'book'),
  );
}

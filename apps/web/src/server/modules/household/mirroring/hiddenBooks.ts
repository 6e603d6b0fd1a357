// A restore loses recent edits until a device sends them back, but must not show a book meanwhile.
import type { Edit } from '@rafta/types';
import { and, eq, inArray } from 'drizzle-orm';
import { chunk, groupBy, partition } from 'es-toolkit';
import type { RecordWrite, TransactionContext } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { hiddenBooks } from '../../../platform/db/tables/household';
import { records } from '../../../platform/db/tables/sync';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import { digest } from '../../../platform/digest';
import { editAsServer } from '../../sync/editAsServer';
import { findRecords } from '../../sync/storedRecords';

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

export async function indexHiddenBooks(tx: Queries, write: RecordWrite): Promise<void> {
  const { readerId, previous } = write;
  const changed = write.records.filter(
    (each) => !each.fields.onlyMe !== !previous(each)?.fields.onlyMe,
  );
  for (const some of chunk(changed, MAX_ROWS_PER_STATEMENT)) {
    const [hidden, shown] = partition(some, ({ fields }) => fields.onlyMe === true);
    await tx
      .delete(hiddenBooks)
      .where(and(eq(hiddenBooks.readerId, readerId), inArray(hiddenBooks.id, idsOf(shown))));
    if (hidden.length === 0) continue;
    await tx
      .insert(hiddenBooks)
      .values(hidden.map(({ id }) => ({ readerId, id })))
      .onConflictDoNothing();
    recordWithdrawal(tx, 'hiddenBooks', readerId, ...idsOf(hidden));
  }
}

/** As housekeeping, so it yields to whatever the owner's devices send back. */
async function hide(
  tx: Queries,
  readerId: string,
  ids: string[],
  context: TransactionContext,
): Promise<void> {
  const edits = (await findRecords(tx, readerId, 'book', ids))
    .filter(({ deleted, fields }) => !deleted && !fields.onlyMe)
    .map(({ id }): Edit => ({
      entity: 'book',
      entityId: id,
      set: { onlyMe: true },
      housekeeping: true,
    }));
  await editAsServer(tx, readerId, edits, context);
}

export async function hideCarriedBooks(tx: Queries, context: TransactionContext): Promise<void> {
  const byOwner = groupBy(await tx.select().from(hiddenBooks), ({ readerId }) => readerId);
  for (const [readerId, theirs] of Object.entries(byOwner))
    await hide(tx, readerId, idsOf(theirs), context);
}

export async function repeatHiding(
  tx: Queries,
  readerId: string,
  idHashes: string[],
  context: TransactionContext,
): Promise<void> {
  const books = await tx
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.readerId, readerId), eq(records.entity, 'book')));
  const ids = idsOf(books).filter((id) => idHashes.includes(digest(id)));
  await hide(tx, readerId, ids, context);
}

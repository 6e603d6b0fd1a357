// A device may have been reading and writing in a book for months after it was withdrawn.
import { PRIVATE_BOOK_PARTS, showsOwnWork } from '@rafta/logic/household';
import type { Change, SyncedRecord } from '@rafta/types';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { isString, uniq } from 'es-toolkit';
import type { Job, ServerModule } from '../../../platform/context';
import { MAX_ROWS_PER_STATEMENT } from '../../../platform/db/database';
import { withdrawnBooks } from '../../../platform/db/tables/household';
import { yieldToRequests } from '../../../platform/jobs/yieldToRequests';
import { DAY, instantFrom } from '../../../platform/services/clock';
import { isWithdrawn } from '../../sync/withdrawal';
import { keepAsNeverOwned } from './books';
import { HouseholdWrite } from './HouseholdWrite';

/** Work that arrives later still is refused, and so stays on its device. */
const KEPT_MS = 365 * DAY;

function bookWorkedIn({ entity, entityId, set = {}, seen, isNew }: Change): unknown {
  if (seen) return undefined;
  if (entity === 'book') return !isNew && showsOwnWork(set) && entityId;
  return PRIVATE_BOOK_PARTS.includes(entity) && set.bookId;
}

/** Brings back, as never owned, each withdrawn book that these changes read or write in. */
export const keepBooksWorkedIn: NonNullable<ServerModule['beforeLateChanges']> = async (
  tx,
  { readerId, changes, now },
  modules,
) => {
  const ids = uniq(changes.map(bookWorkedIn).filter(isString));
  if (ids.length === 0) return;
  const rows = await tx
    .delete(withdrawnBooks)
    .where(and(eq(withdrawnBooks.readerId, readerId), inArray(withdrawnBooks.id, ids)))
    .returning();
  if (rows.length === 0) return;

  const write = await HouseholdWrite.begin(tx, readerId, now);
  await write.load(
    'book',
    rows.map(({ id }) => id),
  );
  for (const member of write.members.filter((each) => each.readerId === readerId)) {
    for (const { id, body } of rows) {
      const held = member.records.record('book', id);
      if (!held || isWithdrawn(held))
        keepAsNeverOwned(member, JSON.parse(body) as SyncedRecord, now);
    }
  }
  await write.store(modules);
};

export const forgetWithdrawnBooks: Job = {
  name: 'forget-withdrawn-books',
  everyMs: DAY,
  async run({ db, clock }) {
    const { readerId, id, withdrawnAt } = withdrawnBooks;
    const batch = db
      .select({ readerId, id })
      .from(withdrawnBooks)
      .where(lt(withdrawnAt, instantFrom(clock, -KEPT_MS)))
      .limit(MAX_ROWS_PER_STATEMENT);
    const forget = db
      .delete(withdrawnBooks)
      .where(sql`(${readerId}, ${id}) in ${batch}`)
      .returning({ id });
    while ((await forget.execute()).length > 0) await yieldToRequests();
  },
};

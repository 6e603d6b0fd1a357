import { figureChanges, type Figure } from '@rafta/logic/people';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../../platform/db/database';
import { figureLock, figures, readerCounts } from '../../../platform/db/tables/figures';
import { isSuspended } from '../visibility';

const KEYS_PER_BATCH = 100;

export async function lockFigures(tx: Queries): Promise<void> {
  await tx.update(figureLock).set({ name: sql`name` });
}

// A running majority vote among the readers who join a name: its commonest spelling wins.
const votes = sql`excluded.readers > 0`;
const ADDITION = {
  readers: sql`figures.readers + excluded.readers`,
  amount: sql`figures.amount + excluded.amount`,
  label: sql`case when ${votes} and figures.label_lead = 0 then excluded.label else figures.label end`,
  labelLead: sql`figures.label_lead + case when not ${votes} then 0
    when figures.label_lead = 0 or figures.label = excluded.label then 1 else -1 end`,
};

export async function addToFigures(tx: Queries, changes: readonly Figure[]): Promise<void> {
  for (const some of chunk(changes, MAX_ROWS_PER_STATEMENT)) {
    await tx
      .insert(figures)
      .values(some.map((change) => ({ ...change, labelLead: 1 })))
      .onConflictDoUpdate({ target: [figures.key, figures.kind], set: ADDITION });
    const left = some.filter(({ readers }) => readers < 0).map(({ key }) => key);
    if (left.length === 0) continue;
    await tx.delete(figures).where(and(inArray(figures.key, left), eq(figures.readers, 0)));
  }
}

/** Takes all that a reader adds out of the figures, or puts it back. Hold the lock. */
export async function setCounted(tx: Queries, readerId: string, counted: boolean): Promise<void> {
  const counts = await tx.select().from(readerCounts).where(eq(readerCounts.readerId, readerId));
  await addToFigures(tx, counted ? figureChanges([], counts) : figureChanges(counts, []));
}

/** Takes a few of a deleted account's counts out of the figures for good, and says how many. */
export async function uncountBatch(tx: Queries, readerId: string): Promise<number> {
  await lockFigures(tx);
  const theirs = eq(readerCounts.readerId, readerId);
  const keys = tx.select({ key: readerCounts.key }).from(readerCounts).where(theirs);
  const counts = await tx
    .delete(readerCounts)
    .where(and(theirs, inArray(readerCounts.key, keys.limit(KEYS_PER_BATCH))))
    .returning();
  if (!(await isSuspended(tx, readerId))) await addToFigures(tx, figureChanges(counts, []));
  return counts.length;
}

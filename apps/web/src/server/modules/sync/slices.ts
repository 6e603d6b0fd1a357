import { and, count, eq, inArray } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';
import type { Queries } from '../../platform/db/database';
import { libraries, recordReferences } from '../../platform/db/tables/sync';
import type { Pace } from '../../platform/jobs/Pace';

// Other writes wait for a transaction. These are the most that one takes, and a `Pace` takes fewer.
export const CHANGES_PER_SLICE = 50;
const RECORDS_PER_SLICE = 150;
const MIN_CHANGES_PER_SLICE = 10;

/** For a push of this many. In a household each change is stored once for every member. */
export async function changesPerSlice(
  db: Queries,
  readerId: string,
  changes: number,
): Promise<number> {
  if (changes <= MIN_CHANGES_PER_SLICE) return changes;
  const { householdId } = libraries;
  const own = db.select({ householdId }).from(libraries).where(eq(libraries.readerId, readerId));
  const members = await db.$count(libraries, inArray(householdId, own));
  return Math.max(MIN_CHANGES_PER_SLICE, Math.floor(CHANGES_PER_SLICE / Math.max(1, members)));
}

/**
 * How many of these items one transaction should take: always the first. `removedId` names the
 * record that an item deletes or trashes, which brings along those that refer to it.
 */
export async function sliceLength<Item>(
  db: Queries,
  readerId: string,
  items: readonly Item[],
  removedId: (item: Item) => string | undefined,
  pace: Pace,
): Promise<number> {
  const ids = items.flatMap((item) => removedId(item) ?? []);
  if (ids.length < 2) return items.length;
  const { targetId } = recordReferences;
  const rows = await db
    .select({ targetId, referrers: count() })
    .from(recordReferences)
    .where(and(eq(recordReferences.readerId, readerId), inArray(targetId, ids)))
    .groupBy(targetId);
  const referrers = new Map(rows.map((row) => [row.targetId, row.referrers]));
  let room = pace.size(RECORDS_PER_SLICE);
  const fits = (item: Item): boolean =>
    (room -= 1 + (referrers.get(removedId(item) ?? '') ?? 0)) >= 0;
  return Math.max(1, takeWhile(items, fits).length);
}

import { groupBy, sortBy } from 'es-toolkit';
import type { RowsByTable, TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { readers } from '../../platform/db/tables/account';
import { householdInvitations, householdMembers } from '../../platform/db/tables/household';
import { notify } from '../people/notices/notify';
import { membersOf } from './housemates';
import { dropMember, seatMember } from './membership';
import { settleSlice } from './mirroring/settling';

/** Gives readers the households that they had before the restore, where that is known. */
export async function restoreHouseholds(
  tx: Queries,
  context: TransactionContext,
  replaced?: RowsByTable,
): Promise<void> {
  // A code in the backup may have been used or withdrawn since.
  await tx.delete(householdInvitations);
  if (!replaced) return;

  const known = new Set(replaced.readers?.map(({ id }) => id));
  const held = new Set((await tx.select({ id: readers.id }).from(readers)).map(({ id }) => id));
  const present = (replaced.household_members ?? [])
    .map((row) => ({
      readerId: String(row.reader_id),
      householdId: String(row.household_id),
      joinedAt: String(row.joined_at),
    }))
    .filter(({ readerId }) => held.has(readerId));

  const joinings = new Map(present.map(({ readerId, joinedAt }) => [readerId, joinedAt]));
  for (const { readerId, joinedAt } of await tx.select().from(householdMembers)) {
    if (known.has(readerId) && joinings.get(readerId) !== joinedAt)
      await dropMember(tx, readerId, context);
  }
  for (const members of Object.values(groupBy(present, ({ householdId }) => householdId))) {
    if (members.length < 2) continue;
    for (const member of sortBy(members, ['joinedAt'])) {
      if ((await membersOf(tx, member.readerId)).length > 0) continue;
      // Nothing of a former household may come along.
      while (await settleSlice(tx, member.readerId, context));
      await seatMember(tx, member, context);
    }
  }
}

export async function repeatParting(
  tx: Queries,
  householdId: string,
  readerId: string,
  context: TransactionContext,
): Promise<void> {
  const [member] = await membersOf(tx, readerId);
  if (member?.householdId === householdId) await dropMember(tx, readerId, context);
}

/** For a restore that cannot know who has left since its backup. */
export async function partAllHouseholds(tx: Queries, context: TransactionContext): Promise<void> {
  for (const { readerId } of await tx.select().from(householdMembers)) {
    await dropMember(tx, readerId, context);
    await notify(tx, context.clock.now(), { readerId, kind: 'household_removed' });
  }
}

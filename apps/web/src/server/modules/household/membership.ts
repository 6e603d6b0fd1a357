import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { readers } from '../../platform/db/tables/account';
import {
  householdMembers,
  households,
  type HouseholdMember,
} from '../../platform/db/tables/household';
import { recordWithdrawal } from '../../platform/db/withdrawals';
import { instantFrom } from '../../platform/services/clock';
import { notify } from '../people/notices/notify';
import { signalReaders } from '../people/signals';
import { membersOf } from './housemates';
import { endInvitations } from './invitations';
import { joinLibraries, partLibraries } from './mirroring';

export const idsOf = (members: readonly HouseholdMember[]): string[] =>
  members.map(({ readerId }) => readerId);

/**
 * Locks these readers and then the first one's household, whose members it gives. Every change of
 * membership starts here, naming each reader whom it may move.
 */
export async function lockHousehold(
  tx: Queries,
  readerId: string,
  otherId = readerId,
): Promise<HouseholdMember[]> {
  for (const id of uniq([readerId, otherId]).sort()) {
    await tx
      .update(readers)
      .set({ plan: sql`plan` })
      .where(eq(readers.id, id));
  }
  const [member] = await membersOf(tx, readerId);
  if (!member) return [];
  await tx
    .update(households)
    .set({ id: sql`id` })
    .where(eq(households.id, member.householdId));
  return membersOf(tx, readerId);
}

/** A household's first member founds it. */
export async function seatMember(
  tx: Queries,
  member: HouseholdMember,
  context: TransactionContext,
): Promise<void> {
  await tx.insert(households).values({ id: member.householdId }).onConflictDoNothing();
  await tx.insert(householdMembers).values(member);
  await joinLibraries(tx, member.householdId, member.readerId, context);
  await signalReaders(tx, ...idsOf(await membersOf(tx, member.readerId)));
}

/** Moves a reader who lives alone in with another, who may have lived alone too. */
export async function addMember(
  tx: Queries,
  readerId: string,
  housemateId: string,
  context: TransactionContext,
): Promise<void> {
  const { clock } = context;
  let latest = (await membersOf(tx, housemateId)).at(-1);
  if (!latest) {
    latest = { readerId: housemateId, householdId: randomUUID(), joinedAt: instantFrom(clock) };
    await seatMember(tx, latest, context);
  }
  // The order decides who is host, so it must not hang on the servers' clocks.
  const joinedAt = new Date(Math.max(clock.now(), Date.parse(latest.joinedAt) + 1)).toISOString();
  await seatMember(tx, { readerId, householdId: latest.householdId, joinedAt }, context);
  // Whoever holds one was asked to live with this reader alone.
  await endInvitations(tx, [readerId]);
}

/** Takes a reader out of their household, if they have one. Gives those whom they leave behind. */
export async function dropMember(
  tx: Queries,
  readerId: string,
  context: TransactionContext,
): Promise<string[]> {
  const members = await membersOf(tx, readerId);
  const householdId = members[0]?.householdId;
  if (!householdId) return [];
  const staying = idsOf(members).filter((id) => id !== readerId);

  await partLibraries(tx, readerId, context);
  await tx.delete(householdMembers).where(eq(householdMembers.readerId, readerId));
  if (staying.length < 2) await tx.delete(households).where(eq(households.id, householdId));
  await endInvitations(tx, [readerId]);
  recordWithdrawal(tx, 'householdMember', householdId, readerId);
  await signalReaders(tx, readerId, ...staying);
  return staying;
}

/** Drops a member, and tells everyone concerned but the one who did it. */
export async function moveOut(
  tx: Queries,
  { readerId, byId, unnamed }: { readerId: string; byId: string; unnamed?: boolean },
  context: TransactionContext,
): Promise<void> {
  const staying = await dropMember(tx, readerId, context);
  const fromId = unnamed ? null : readerId;
  const now = context.clock.now();
  for (const id of staying.filter((each) => each !== byId))
    await notify(tx, now, { readerId: id, kind: 'household_left', fromId });
  if (byId !== readerId) await notify(tx, now, { readerId, kind: 'household_removed' });
}

/** The host's block removes the other. Anyone else leaves by blocking, so it removes nobody. */
export async function partOnBlock(
  tx: Queries,
  blockerId: string,
  blockedId: string,
  context: TransactionContext,
): Promise<void> {
  const ids = idsOf(await lockHousehold(tx, blockerId, blockedId));
  if (!ids.includes(blockedId)) return;
  const readerId = ids[0] === blockerId ? blockedId : blockerId;
  // A notice that named either of the two would be hidden from the other.
  await moveOut(tx, { readerId, byId: blockerId, unnamed: true }, context);
}

export async function partOnAccountClose(
  tx: Queries,
  readerId: string,
  context: TransactionContext,
): Promise<void> {
  await lockHousehold(tx, readerId);
  await endInvitations(tx, [readerId]);
  await moveOut(tx, { readerId, byId: readerId, unnamed: true }, context);
}

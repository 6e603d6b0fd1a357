import { PEOPLE_LIMITS } from '@rafta/types';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { circleMembers, circles, type CircleRow } from '../../../platform/db/tables/circles';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import { HttpError } from '../../../platform/http/HttpError';
import { randomCode } from '../../../platform/http/inviteCodes';
import { circleIdsOf, lockCircles } from '../circleAccess';
import { refileLoans } from '../loans/amendLoans';
import { notSuspended } from '../visibility';
import { signalCircles } from '../signals';

export const newInviteCode = (): string => randomCode(PEOPLE_LIMITS.inviteCode);

export function requireOwner(circle: CircleRow, readerId: string): void {
  if (circle.ownerId !== readerId) throw new HttpError('forbidden', 'Only its owner may do this.');
}

export async function renewCode(tx: Queries, circleId: string): Promise<void> {
  await tx.update(circles).set({ inviteCode: newInviteCode() }).where(eq(circles.id, circleId));
  recordWithdrawal(tx, 'inviteCode', circleId);
}

export async function addMember(
  tx: Queries,
  member: typeof circleMembers.$inferInsert,
): Promise<void> {
  await tx.insert(circleMembers).values(member).onConflictDoNothing();
  const { circlesPerReader, membersPerCircle } = PEOPLE_LIMITS;
  if (
    (await tx.$count(circleMembers, eq(circleMembers.readerId, member.readerId))) > circlesPerReader
  ) {
    throw new HttpError('too_many_circles', `A reader may be in ${circlesPerReader} circles.`);
  }
  if (
    (await tx.$count(circleMembers, eq(circleMembers.circleId, member.circleId))) > membersPerCircle
  ) {
    throw new HttpError('circle_full', `A circle holds ${membersPerCircle} readers.`);
  }
  await signalCircles(tx, [member.circleId]);
}

/** An owner who leaves is followed by the longest-standing member; the last one closes the circle. */
export async function dropMember(
  tx: Queries,
  circle: CircleRow,
  readerId: string,
  context: TransactionContext,
): Promise<void> {
  const inCircle = eq(circleMembers.circleId, circle.id);
  await signalCircles(tx, [circle.id]);
  await refileLoans(tx, { circleId: circle.id, readerId }, context);
  await tx.delete(circleMembers).where(and(inCircle, eq(circleMembers.readerId, readerId)));
  recordWithdrawal(tx, 'circleMember', circle.id, readerId);
  if (circle.ownerId !== readerId) return;

  const [successor] = await tx
    .select()
    .from(circleMembers)
    .where(inCircle)
    .orderBy(desc(sql`(${notSuspended(circleMembers.readerId)})`), circleMembers.joinedAt)
    .limit(1);
  if (!successor) return void (await tx.delete(circles).where(eq(circles.id, circle.id)));
  await renewCode(tx, circle.id);
  await transferOwnership(tx, circle.id, successor.readerId);
}

/** It removes nobody: a member with an earlier block stays, hidden from the new owner alone. */
export async function transferOwnership(
  tx: Queries,
  circleId: string,
  ownerId: string,
): Promise<void> {
  await tx.update(circles).set({ ownerId }).where(eq(circles.id, circleId));
  recordWithdrawal(tx, 'circleOwner', circleId, ownerId);
}

/** Nobody may block an owner so as not to be removed, so a new block removes the member. */
export async function dropBlockedMember(
  tx: Queries,
  ownerId: string,
  memberId: string,
  context: TransactionContext,
): Promise<void> {
  const common = and(eq(circles.ownerId, ownerId), inArray(circles.id, circleIdsOf(memberId)));
  for (const circle of await lockCircles(tx, common))
    await dropMember(tx, circle, memberId, context);
}

import { randomUUID } from 'node:crypto';
import { HOUSEHOLD_LIMITS, type Invitation } from '@rafta/types/endpoints/household';
import { and, eq, gt, inArray, not, type SQL } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { readers } from '../../platform/db/tables/account';
import { householdInvitations } from '../../platform/db/tables/household';
import { digest } from '../../platform/digest';
import { HttpError } from '../../platform/http/HttpError';
import { randomCode } from '../../platform/http/inviteCodes';
import { expiryJob } from '../../platform/jobs/scheduler';
import { DAY, HOUR, instantFrom, type Clock } from '../../platform/services/clock';
import { signalReaders } from '../people/signals';
import { unblockedWith } from '../people/visibility';
import { housematesOf } from './housemates';

const { id, senderId, codeHash, expiresAt } = householdInvitations;

export const withHousemates = async (db: Queries, readerId: string): Promise<string[]> => [
  readerId,
  ...(await housematesOf(db, readerId)),
];

const openInvitations = (db: Queries, clock: Clock, where: SQL): Promise<Invitation[]> =>
  db
    .select({ id, senderId, expiresAt })
    .from(householdInvitations)
    .where(and(where, gt(expiresAt, instantFrom(clock))))
    .orderBy(expiresAt);

export const invitationsFrom = (
  db: Queries,
  clock: Clock,
  senderIds: string[],
): Promise<Invitation[]> => openInvitations(db, clock, inArray(senderId, senderIds));

function requireRoom(memberIds: readonly string[]): void {
  const { members } = HOUSEHOLD_LIMITS;
  if (memberIds.length >= members)
    throw new HttpError('household_full', `A household holds ${members} readers.`);
}

export async function issueInvitation(
  tx: Queries,
  clock: Clock,
  readerId: string,
): Promise<Invitation & { code: string }> {
  const memberIds = await withHousemates(tx, readerId);
  requireRoom(memberIds);
  if ((await invitationsFrom(tx, clock, [readerId])).length >= HOUSEHOLD_LIMITS.openInvitations)
    throw new HttpError('too_many_invitations', 'Withdraw an open invitation first.');

  const code = randomCode(HOUSEHOLD_LIMITS.inviteCode);
  const invitation = {
    id: randomUUID(),
    senderId: readerId,
    expiresAt: instantFrom(clock, HOUSEHOLD_LIMITS.invitationDays * DAY),
  };
  await tx.insert(householdInvitations).values({ ...invitation, codeHash: digest(code) });
  await signalReaders(tx, ...memberIds);
  return { ...invitation, code };
}

/** Ends these senders' invitations, or only the one named. Says whether there was any. */
export async function endInvitations(
  tx: Queries,
  senderIds: string[],
  invitationId?: string,
): Promise<boolean> {
  const ended = await tx
    .delete(householdInvitations)
    .where(and(inArray(senderId, senderIds), invitationId ? eq(id, invitationId) : undefined))
    .returning({ id });
  return ended.length > 0;
}

export const unknownCode = (): HttpError =>
  new HttpError('household_code_unknown', 'This code is wrong, used, withdrawn or expired.');

export async function findInvitation(db: Queries, clock: Clock, code: string): Promise<Invitation> {
  const [invitation] = await openInvitations(db, clock, eq(codeHash, digest(code)));
  if (!invitation) throw unknownCode();
  return invitation;
}

/** Gives those whom the reader would live with, or throws the reason why they cannot. */
export async function checkAdmission(
  db: Queries,
  readerId: string,
  invitation: Invitation,
): Promise<string[]> {
  if (invitation.senderId === readerId)
    throw new HttpError('own_invitation', 'This invitation is for someone else to use.');
  const memberIds = await withHousemates(db, invitation.senderId);
  // Refused as a wrong code is, so that nobody learns of a block.
  const blocked = and(inArray(readers.id, memberIds), not(unblockedWith(readerId, readers.id)));
  if ((await db.$count(readers, blocked)) > 0) throw unknownCode();
  if ((await housematesOf(db, readerId)).length > 0)
    throw new HttpError('already_in_household', 'A reader is in one household at most.');
  requireRoom(memberIds);
  return memberIds;
}

export const deleteExpiredInvitations = expiryJob('forget-household-invitations', HOUR, expiresAt);

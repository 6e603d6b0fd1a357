import { and, eq, ne } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { erasedReaders, readers, sessions } from '../../platform/db/tables/account';
import { circleMembers, circles, shares } from '../../platform/db/tables/circles';
import { followRequests } from '../../platform/db/tables/community';
import { households } from '../../platform/db/tables/household';
import type { WithdrawalKind } from '../../platform/db/withdrawals';
import { closeSession } from '../auth/sessions';
import { repeatHiding } from '../household/mirroring/hiddenBooks';
import { partAllHouseholds, repeatParting } from '../household/restore';
import { lockCircles } from '../people/circleAccess';
import { dropMember, renewCode, transferOwnership } from '../people/circles/membership';
import { addBlock } from '../people/community/blocks';
import { requestFrom } from '../people/community/follows';
import { setSuspended } from '../people/moderation/suspension';

export interface Restoring {
  tx: Queries;
  context: TransactionContext;
}

interface WithdrawalRule {
  /** Where each of its ids is found. A withdrawal is skipped if the backup lacks one of them. */
  ids: PgColumn[];
  /** Makes the withdrawal again. It may have been made already. */
  replay(restoring: Restoring & { idHashes: string[] }, ...ids: string[]): Promise<unknown>;
  /** Takes this access from everyone, for when the log cannot say who lost it. Null if none can. */
  failClosed: ((restoring: Restoring) => Promise<unknown>) | null;
}

async function removeMember({ tx, context }: Restoring, id: string, member: string): Promise<void> {
  const [circle] = await lockCircles(tx, eq(circles.id, id));
  if (circle) await dropMember(tx, circle, member, context);
}

async function removeAllButOwners(restoring: Restoring): Promise<void> {
  const { circleId, readerId } = circleMembers;
  const members = await restoring.tx
    .select({ circleId, readerId })
    .from(circleMembers)
    .innerJoin(circles, and(eq(circles.id, circleId), ne(circles.ownerId, readerId)));
  for (const member of members) await removeMember(restoring, member.circleId, member.readerId);
}

async function handOver({ tx }: Restoring, id: string, ownerId: string): Promise<void> {
  const isMember = and(eq(circleMembers.circleId, id), eq(circleMembers.readerId, ownerId));
  if ((await tx.$count(circleMembers, isMember)) > 0) await transferOwnership(tx, id, ownerId);
}

async function renewAllCodes({ tx }: Restoring): Promise<void> {
  for (const { id } of await tx.select({ id: circles.id }).from(circles)) await renewCode(tx, id);
}

const readerFlag = (flag: 'isStaff' | 'acceptsRequests'): WithdrawalRule => ({
  ids: [readers.id],
  replay: ({ tx }, id) =>
    tx
      .update(readers)
      .set({ [flag]: false })
      .where(eq(readers.id, id)),
  failClosed: ({ tx }) => tx.update(readers).set({ [flag]: false }),
});

export const WITHDRAWAL_RULES: Record<WithdrawalKind, WithdrawalRule> = {
  // Also for an account that the backup lacks, whose devices must still hear of its deletion.
  account: {
    ids: [],
    replay: ({ tx, idHashes }) =>
      tx
        .insert(erasedReaders)
        .values(idHashes.map((idHash) => ({ idHash })))
        .onConflictDoNothing(),
    failClosed: null,
  },
  session: {
    ids: [sessions.id],
    replay: ({ tx }, id) => closeSession(tx, id),
    failClosed: ({ tx }) => tx.delete(sessions),
  },
  moderator: readerFlag('isStaff'),
  followRequests: readerFlag('acceptsRequests'),
  suspension: {
    ids: [readers.id],
    replay: ({ tx }, id) => setSuspended(tx, id, true),
    failClosed: null,
  },
  block: {
    ids: [readers.id, readers.id],
    replay: ({ tx, context }, blockerId, blockedId) => addBlock(tx, blockerId, blockedId, context),
    failClosed: null,
  },
  follow: {
    ids: [readers.id, readers.id],
    replay: ({ tx }, fromId, toId) => tx.delete(followRequests).where(requestFrom(fromId, toId)),
    failClosed: ({ tx }) => tx.delete(followRequests),
  },
  circleMember: {
    ids: [circles.id, readers.id],
    replay: removeMember,
    failClosed: removeAllButOwners,
  },
  circleOwner: { ids: [circles.id, readers.id], replay: handOver, failClosed: null },
  inviteCode: {
    ids: [circles.id],
    replay: ({ tx }, id) => renewCode(tx, id),
    failClosed: renewAllCodes,
  },
  share: {
    ids: [readers.id, circles.id, shares.itemId],
    replay: ({ tx }, ownerId, circleId, itemId) =>
      tx
        .delete(shares)
        .where(
          and(
            eq(shares.ownerId, ownerId),
            eq(shares.circleId, circleId),
            eq(shares.itemId, itemId),
          ),
        ),
    failClosed: ({ tx }) => tx.delete(shares),
  },
  // The books' ids follow their owner's. Parting every household hides them too.
  hiddenBooks: {
    ids: [readers.id],
    replay: ({ tx, context, idHashes }, ownerId) => repeatHiding(tx, ownerId, idHashes, context),
    failClosed: null,
  },
  householdMember: {
    ids: [households.id, readers.id],
    replay: ({ tx, context }, householdId, readerId) =>
      repeatParting(tx, householdId, readerId, context),
    failClosed: ({ tx, context }) => partAllHouseholds(tx, context),
  },
};

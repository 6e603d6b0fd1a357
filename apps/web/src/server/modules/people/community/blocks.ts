import * as endpoints from '@rafta/types/endpoints/community';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { dropBlockedMember } from '../circles/membership';
import { loanLinks } from '../../../platform/db/tables/circles';
import { blocks, followRequests } from '../../../platform/db/tables/community';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import type { TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { handle } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { unlinkLoans } from '../loans/amendLoans';
import { retractNotices } from '../notices/notify';
import { requestFrom } from './follows';
import { findVisible, requireParticipant } from '../visibility';
import { signalReaders } from '../signals';

const blockBy = (blockerId: string, blockedId: string): SQL | undefined =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

export async function addBlock(
  tx: Queries,
  blockerId: string,
  blockedId: string,
  context: TransactionContext,
): Promise<void> {
  recordWithdrawal(tx, 'block', blockerId, blockedId);
  await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
  for (const { onBlock } of context.modules) await onBlock?.(tx, blockerId, blockedId, context);

  for (const [one, other] of [
    [blockerId, blockedId],
    [blockedId, blockerId],
  ] as const) {
    await tx.delete(followRequests).where(requestFrom(one, other));
    await retractNotices(tx, { readerId: one, fromId: other });
    await dropBlockedMember(tx, one, other, context);
  }
  const pair = [blockerId, blockedId];
  const between = and(inArray(loanLinks.lenderId, pair), inArray(loanLinks.borrowerId, pair));
  await unlinkLoans(tx, between, context);
}

export const block = handle(endpoints.block, ({ context, reader, params: { readerId } }) =>
  context.db.transaction(async (tx) => {
    await requireParticipant(tx, reader);
    if (readerId === reader.id)
      throw new HttpError('invalid_request', 'You cannot block yourself.');
    const [existing] = await tx.select().from(blocks).where(blockBy(reader.id, readerId));
    if (existing) return;
    await findVisible(tx, reader.id, readerId);
    await addBlock(tx, reader.id, readerId, context);
  }),
);

export const unblock = handle(endpoints.unblock, async ({ context, reader, params }) => {
  const { db } = context;
  const lifted = await db.delete(blocks).where(blockBy(reader.id, params.readerId)).returning();
  if (lifted.length > 0) await signalReaders(db, reader.id, params.readerId);
});

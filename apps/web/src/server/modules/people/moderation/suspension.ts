import { eq } from 'drizzle-orm';
import type { Queries } from '../../../platform/db/database';
import { suspensions } from '../../../platform/db/tables/moderation';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import { setCounted } from '../figures/storedFigures';
import { signalAcquaintances } from '../signals';

/** Tells whether that changed anything. Hold the figures' lock. */
export async function setSuspended(
  tx: Queries,
  readerId: string,
  suspended: boolean,
): Promise<boolean> {
  const [changed] = suspended
    ? await tx.insert(suspensions).values({ readerId }).onConflictDoNothing().returning()
    : await tx.delete(suspensions).where(eq(suspensions.readerId, readerId)).returning();
  if (!changed) return false;
  if (suspended) recordWithdrawal(tx, 'suspension', readerId);
  await setCounted(tx, readerId, !suspended);
  await signalAcquaintances(tx, readerId);
  return true;
}

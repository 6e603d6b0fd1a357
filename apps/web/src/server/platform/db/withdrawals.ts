import { sql } from 'drizzle-orm';
import { digest } from '../digest';
import type { Queries } from './database';
import { markFault } from './faults';
import { withdrawalLog } from './tables/core';
import { appendToLog, setLogAside, type Withdrawal } from './withdrawalLog';

/** Each has a rule in modules/backup/withdrawalRules.ts, which also says what its ids are. */
export type WithdrawalKind =
  | 'account'
  | 'session'
  | 'moderator'
  | 'suspension'
  | 'block'
  | 'follow'
  | 'followRequests'
  | 'circleMember'
  | 'circleOwner'
  | 'inviteCode'
  | 'hiddenBooks'
  | 'share'
  | 'householdMember';

/** Call it in any transaction that takes access away, so that no restore gives it back. */
export function recordWithdrawal(tx: Queries, kind: WithdrawalKind, ...ids: string[]): void {
  if (!tx.withdrawals) throw new Error('A withdrawal needs a transaction.');
  tx.withdrawals.push([kind, ...ids.map((id) => digest(id))]);
}

/**
 * The last step of a transaction: no withdrawal is committed before it is on disk, and the lock on
 * the log's row can close no circle of waits.
 */
export async function logWithdrawals(
  tx: Queries,
  folder: string,
  withdrawals: readonly Withdrawal[],
): Promise<void> {
  const [log] = await tx
    .update(withdrawalLog)
    .set({ id: sql`id` })
    .returning();
  if (!log) throw new Error('The database names no withdrawal log.');

  const position = await appendToLog(folder, log, withdrawals).catch(async (error: unknown) => {
    if (withdrawals.length === 0) throw error;
    // A full backup disk must not stop a sign-out, as long as a restore will see the gap.
    await setLogAside(folder, log).catch(() => Promise.reject(markFault(error, 'unavailable')));
    return log.position + 1;
  });
  await tx.update(withdrawalLog).set({ position });
}

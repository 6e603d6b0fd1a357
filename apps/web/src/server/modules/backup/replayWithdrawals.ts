import type { PgColumn } from 'drizzle-orm/pg-core';
import { isNotNil, memoize } from 'es-toolkit';
import { withdrawalLog } from '../../platform/db/tables/core';
import {
  logIdsIn,
  readLog,
  type LogPosition,
  type LogState,
  type Withdrawal,
} from '../../platform/db/withdrawalLog';
import type { WithdrawalKind } from '../../platform/db/withdrawals';
import { digest } from '../../platform/digest';
import { accountModule } from '../account';
import { reindexAllShares } from '../people/circles/sharedBookIndex';
import { WITHDRAWAL_RULES, type Restoring } from './withdrawalRules';

export interface AccessOutcome {
  replayed: number;
  /** `predates` is a backup of release 0.1, which kept no log. */
  log: LogState | 'predates';
  failedClosed: boolean;
}

interface Sources {
  /** Where a log may be. */
  folders: string[];
  inBackup: LogPosition | undefined;
  /** That of the replaced database, if it went on from the backup. */
  inReplaced: LogPosition | undefined;
  keepAccess: boolean;
}

async function replay(restoring: Restoring, withdrawals: readonly Withdrawal[]): Promise<void> {
  const idsByHash = memoize(async (column: PgColumn) => {
    const rows = await restoring.tx.selectDistinct({ id: column }).from(column.table);
    return new Map(rows.map(({ id }) => [digest(String(id)), String(id)]));
  });
  for (const [kind, ...idHashes] of withdrawals) {
    if (!(kind in WITHDRAWAL_RULES)) {
      throw new Error(
        `The withdrawal log is from a newer Rafta (it has "${kind}"). Upgrade first.`,
      );
    }
    const rule = WITHDRAWAL_RULES[kind as WithdrawalKind];
    const ids = [];
    for (const [index, column] of rule.ids.entries())
      ids.push((await idsByHash(column)).get(idHashes[index] ?? ''));
    if (ids.every(isNotNil)) await rule.replay({ ...restoring, idHashes }, ...ids);
  }
}

/** Release 0.1 kept no log, so every log in the folders began after its backup. */
async function readAllLogs({ folders, inReplaced }: Sources): Promise<Withdrawal[]> {
  const logs = [];
  for (const folder of folders) {
    for (const id of await logIdsIn(folder))
      logs.push(await readLog(folder, id === inReplaced?.id ? inReplaced : { id, position: 0 }));
  }
  return logs.flatMap(({ withdrawals }) => withdrawals);
}

async function findWithdrawals(
  sources: Sources,
): Promise<{ withdrawals: Withdrawal[]; log: AccessOutcome['log']; reached?: LogPosition }> {
  const { folders, inBackup, inReplaced } = sources;
  if (!inBackup) {
    const log = inReplaced ? 'complete' : 'predates';
    return { withdrawals: await readAllLogs(sources), log, reached: inReplaced };
  }
  // The replaced database's state is carried over, so what counts is how far that one had come.
  const from = inReplaced ?? inBackup;
  const logs = await Promise.all(folders.map((folder) => readLog(folder, from)));
  const complete = logs.find(({ state }) => state === 'complete');
  const isKnown = complete ?? (inReplaced && inReplaced.position >= inBackup.position);
  return {
    withdrawals: (complete ? [complete] : logs).flatMap(({ withdrawals }) => withdrawals),
    log: isKnown ? 'complete' : (logs.find(({ state }) => state !== 'missing')?.state ?? 'missing'),
    reached: {
      id: from.id,
      position: Math.max(inBackup.position, ...logs.map(({ last }) => last)),
    },
  };
}

/** Takes away again the access that was withdrawn after the backup, or all that may have been. */
export async function replayWithdrawals(
  restoring: Restoring,
  sources: Sources,
): Promise<AccessOutcome> {
  const { tx, context } = restoring;
  const { withdrawals, log, reached } = await findWithdrawals(sources);
  const failedClosed = log !== 'complete' && log !== 'predates' && !sources.keepAccess;

  await replay(restoring, withdrawals);
  if (failedClosed)
    for (const { failClosed } of Object.values(WITHDRAWAL_RULES)) await failClosed?.(restoring);
  if (failedClosed || withdrawals.length > 0) {
    await accountModule.afterRestore?.(tx, context);
    await reindexAllShares(tx);
  }
  if (reached) {
    // The skipped number makes a later restore of the same backup fail closed too.
    const position = reached.position + (failedClosed ? 1 : 0);
    await tx.update(withdrawalLog).set({ id: reached.id, position });
  }
  return { replayed: withdrawals.length, log, failedClosed };
}

import { randomUUID } from 'node:crypto';
import type { ChangeTopic } from '@rafta/types/endpoints/changes';
import { chunk, uniq } from 'es-toolkit';
import { MAX_ROWS_PER_STATEMENT, type Queries } from '../../platform/db/database';
import { changeSignals } from '../../platform/db/tables/requests';
import { digest } from '../../platform/digest';
import { expiryJob } from '../../platform/jobs/scheduler';
import { instantFrom, MINUTE, systemClock } from '../../platform/services/clock';

/** An app that has been away needs no signal, since it fetches everything on its return. */
const SIGNAL_TTL_MS = 10 * MINUTE;

/** Once this transaction commits, these readers' open apps fetch the topic again. */
export async function signalChange(
  tx: Queries,
  topic: ChangeTopic,
  readerIds: readonly string[],
): Promise<void> {
  const expiresAt = instantFrom(systemClock, SIGNAL_TTL_MS);
  for (const ids of chunk(uniq(readerIds), MAX_ROWS_PER_STATEMENT)) {
    const rows = ids.map((id) => ({ id: randomUUID(), readerHash: digest(id), topic, expiresAt }));
    await tx.insert(changeSignals).values(rows);
  }
}

export const deleteExpiredSignals = expiryJob(
  'forget-change-signals',
  SIGNAL_TTL_MS,
  changeSignals.expiresAt,
);

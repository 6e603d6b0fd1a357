import { eq, inArray } from 'drizzle-orm';
import { lockFigures, setCounted } from '../community/figures/storedFigures';
import { isSuspended } from '../community/visibility';
import type { Queries } from '../../platform/db/database';
import { circles } from '../../platform/db/tables/circles';
import { auditEntries } from '../../platform/db/tables/moderation';
import type { Clock } from '../../platform/services/clock';
import { lockCircles } from './lockCircles';
import { circleIdsOf, dropMember } from './membership';

/**
 * Takes a reader out of what others keep: the figures, circles, lenders' loans and the audit trail.
 * Call it in the transaction that deletes the reader, whose own rows then go by cascade.
 */
export async function releaseReader(tx: Queries, readerId: string, clock: Clock): Promise<void> {
  await lockFigures(tx);
  if (!(await isSuspended(tx, readerId))) await setCounted(tx, readerId, false);
  for (const circle of await lockCircles(tx, inArray(circles.id, circleIdsOf(readerId)))) {
    await dropMember(tx, circle, readerId, clock.now());
  }
  await tx
    .update(auditEntries)
    .set({ name: null, note: null })
    .where(eq(auditEntries.targetId, readerId));
}

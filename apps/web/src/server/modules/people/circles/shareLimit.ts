import { PEOPLE_LIMITS } from '@rafta/types';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../../../platform/db/database';
import { shares } from '../../../platform/db/tables/circles';
import { findHiddenIds } from '../../trash/trashedIn';

/** What is in the trash keeps its share for its return, and is not counted meanwhile. */
export async function hasTooManyShares(
  tx: Queries,
  ownerId: string,
  circleId: string,
): Promise<boolean> {
  const withCircle = and(eq(shares.ownerId, ownerId), eq(shares.circleId, circleId));
  let excess = (await tx.$count(shares, withCircle)) - PEOPLE_LIMITS.sharesPerCircle;
  if (excess <= 0) return false;
  const rows = await tx.select().from(shares).where(withCircle);
  for (const kind of shares.kind.enumValues) {
    const ids = rows.filter((row) => row.kind === kind).map(({ itemId }) => itemId);
    excess -= (await findHiddenIds(tx, ownerId, kind, ids)).size;
  }
  return excess > 0;
}

import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { circles, type CircleRow } from '../../platform/db/tables/circles';

/** Whatever changes a circle's members, or relies on them, holds its lock. */
export const lockCircles = (tx: Queries, which: SQL | undefined): Promise<CircleRow[]> =>
  tx
    .update(circles)
    .set({ name: sql`name` })
    .where(which)
    .returning();

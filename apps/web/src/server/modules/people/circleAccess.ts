import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { circles, type CircleRow } from '../../platform/db/tables/circles';
import { HttpError } from '../../platform/http/HttpError';

/** Whatever changes a circle's members, or relies on them, holds its lock. */
export const lockCircles = (tx: Queries, which: SQL | undefined): Promise<CircleRow[]> =>
  tx
    .update(circles)
    .set({ name: sql`name` })
    .where(which)
    .returning();

export const circleIdsOf = (readerId: string): SQL =>
  sql`(select m.circle_id from circle_members m where m.reader_id = ${readerId})`;

const joinedBy = (readerId: string, circleId: string): SQL | undefined =>
  and(eq(circles.id, circleId), inArray(circles.id, circleIdsOf(readerId)));

/** To anyone outside it, a circle does not exist. */
function found([circle]: CircleRow[]): CircleRow {
  if (!circle) throw new HttpError('not_found', 'You are in no such circle.');
  return circle;
}

export const findCircle = (db: Queries, readerId: string, circleId: string): Promise<CircleRow> =>
  db.select().from(circles).where(joinedBy(readerId, circleId)).then(found);

export const lockCircle = (tx: Queries, readerId: string, circleId: string): Promise<CircleRow> =>
  lockCircles(tx, joinedBy(readerId, circleId)).then(found);

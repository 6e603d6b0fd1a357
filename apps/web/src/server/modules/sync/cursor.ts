import { randomUUID } from 'node:crypto';
import { FIRST_CURSOR } from '@rafta/types/endpoints/sync';
import { eq, sql } from 'drizzle-orm';
import { preparedQuery } from '../../platform/db/prepared';
import type { Queries } from '../../platform/db/database';
import { libraries, syncEpoch } from '../../platform/db/tables/sync';
import { HttpError } from '../../platform/http/HttpError';

export interface Position {
  epoch: string;
  sequence: number;
  /** The cursor knew of writes that this database does not hold, so the position is the start. */
  reset?: true;
}

export const cursorAt = ({ epoch, sequence }: Position): string => `${epoch}.${sequence}`;

const newestPosition = preparedQuery((db) =>
  db
    .select({ epoch: syncEpoch.epoch, sequence: libraries.sequence })
    .from(syncEpoch)
    .leftJoin(libraries, eq(libraries.readerId, sql.placeholder('readerId')))
    .prepare('newest_position'),
);

export async function positionOf(db: Queries, readerId: string, cursor: string): Promise<Position> {
  const [newest] = await newestPosition(db).execute({ readerId });
  if (!newest) throw new Error('The database has no epoch.');
  if (cursor === FIRST_CURSOR) return { epoch: newest.epoch, sequence: 0 };

  const [, epoch, digits] = /^([\w-]+)\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!epoch) throw new HttpError('invalid_request', 'cursor: not one that this server gave out');
  const sequence = Number(digits);
  return epoch === newest.epoch && sequence <= (newest.sequence ?? 0)
    ? { epoch, sequence }
    : { epoch: newest.epoch, sequence: 0, reset: true };
}

/** After a restore: makes every device send what it holds again, and pull from the start. */
export async function renewEpoch(db: Queries): Promise<void> {
  await db.update(syncEpoch).set({ epoch: randomUUID() });
}

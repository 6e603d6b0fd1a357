import { randomUUID } from 'node:crypto';
import { FIRST_CURSOR } from '@rafta/types/endpoints/sync';
import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { libraries, syncEpoch, type HouseholdState } from '../../platform/db/tables/sync';
import { HttpError } from '../../platform/http/HttpError';
import { lastHeldBefore, versionStatus } from './versions';

/** How far a device has got in one library. */
export interface Position {
  epoch: string;
  /** It has every record up to here. */
  sequence: number;
  /** It needs no tombstone up to here, since it began its first pull after those deletions. */
  floor: number;
  /** The latest write that it knows of, by pulling or pushing. */
  version: number;
  /** Writes after this version may have been lost. Set until it has sent its records back. */
  lostAfter?: number;
}

export interface Resumption extends Position {
  /** The library's own sequence. */
  head: number;
  library: HouseholdState;
  /** The latest version that both the device and this database went through. */
  shared: number;
  /** The cursor no longer holds, so the position is the start. */
  reset?: true;
  /** The cursor knew of writes that this database does not hold. */
  rolledBack?: true;
}

export const cursorAt = ({ epoch, sequence, floor, version, lostAfter }: Position): string =>
  [epoch, sequence, floor, version].concat(lostAfter ?? []).join('.');

/** Release 0.1's cursors end after the sequence. */
const CURSOR = /^([\w-]+)\.(\d{1,15})(?:\.(\d{1,15})\.(\d{1,16})(?:\.(\d{1,16}))?)?$/;

function parseCursor(cursor: string): Position & { isUnversioned: boolean } {
  const [, epoch, sequence, floor, version, lostAfter] = CURSOR.exec(cursor) ?? [];
  if (!epoch) throw new HttpError('invalid_request', 'cursor: not one that this server gave out');
  return {
    epoch,
    sequence: Number(sequence),
    floor: Number(floor ?? 0),
    version: Number(version ?? 0),
    lostAfter: lostAfter === undefined ? undefined : Number(lostAfter),
    isUnversioned: version === undefined,
  };
}

const EMPTY_LIBRARY = {
  sequence: 0,
  version: 0,
  prunedSequence: 0,
  unsealedSequence: 0,
  householdId: null,
  settling: null,
  withdrawnAt: null,
};

const libraryHead = preparedQuery((db) =>
  db
    .select({
      epoch: syncEpoch.epoch,
      library: {
        sequence: libraries.sequence,
        version: libraries.version,
        prunedSequence: libraries.prunedSequence,
        unsealedSequence: libraries.unsealedSequence,
        householdId: libraries.householdId,
        settling: libraries.settling,
        withdrawnAt: libraries.withdrawnAt,
      },
    })
    .from(syncEpoch)
    .leftJoin(libraries, eq(libraries.readerId, sql.placeholder('readerId')))
    .prepare('library_head'),
);

/** Where a device with this cursor goes on from. */
export async function resume(db: Queries, readerId: string, cursor: string): Promise<Resumption> {
  const [found] = await libraryHead(db).execute({ readerId });
  if (!found) throw new Error('The database has no epoch.');
  const library = found.library ?? EMPTY_LIBRARY;
  const now = {
    epoch: found.epoch,
    version: library.version,
    head: library.sequence,
    library: { ...library, readerId },
  };
  if (cursor === FIRST_CURSOR) return { ...now, sequence: 0, floor: library.sequence, shared: 0 };

  const { epoch, sequence, floor, version, lostAfter, isUnversioned } = parseCursor(cursor);
  const reached = Math.max(sequence, floor);
  // A version that has been pruned may have been lost, and in doubt the device keeps its records.
  const isHeld =
    version === 0
      ? reached <= library.unsealedSequence && (!isUnversioned || epoch === now.epoch)
      : version === library.version || (await versionStatus(db, readerId, version)) === 'held';

  const start = { ...now, sequence: 0, floor: library.prunedSequence, reset: true } as const;
  if (!isHeld || reached > library.sequence) {
    const shared = await lastHeldBefore(db, readerId, version);
    return { ...start, rolledBack: true, shared, lostAfter: Math.min(shared, lostAfter ?? shared) };
  }
  const holds = epoch === now.epoch && reached >= library.prunedSequence;
  return { ...(holds ? { ...now, sequence, floor } : start), shared: version, lostAfter };
}

/** After a restore: makes every client pull from the start. */
export async function renewEpoch(db: Queries): Promise<void> {
  await db.update(syncEpoch).set({ epoch: randomUUID() });
}

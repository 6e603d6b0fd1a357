// Each write to a library gets a version: the time, with random low digits. A database that goes
// back in time repeats its sequence numbers, but never its versions.
import { randomInt } from 'node:crypto';
import { and, eq, gte, max, sql } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { readers } from '../../platform/db/tables/account';
import { libraryWrites } from '../../platform/db/tables/sync';

const VERSIONS_PER_MS = 1000;

export const versionAt = (time: number): number => time * VERSIONS_PER_MS;

export const nextVersion = (previous: number, now: number): number =>
  Math.max(versionAt(now), previous + 1) + randomInt(VERSIONS_PER_MS);

export const recordWrite = preparedQuery((db) =>
  db
    .insert(libraryWrites)
    .values({
      readerId: sql.placeholder('readerId'),
      version: sql.placeholder('version'),
      previous: sql.placeholder('previous'),
      sessionId: sql.placeholder('sessionId'),
      stampAt: sql.placeholder('stampAt'),
    })
    .prepare('record_write'),
);

const firstWriteFrom = preparedQuery((db) =>
  db
    .select({ version: libraryWrites.version, previous: libraryWrites.previous })
    .from(libraryWrites)
    .where(
      and(
        eq(libraryWrites.readerId, sql.placeholder('readerId')),
        gte(libraryWrites.version, sql.placeholder('version')),
      ),
    )
    .orderBy(libraryWrites.version)
    .limit(1)
    .prepare('first_write_from'),
);

/** Whether this database went through a version, never did, or no longer knows. */
export type VersionStatus = 'held' | 'lost' | 'pruned';

export async function versionStatus(
  db: Queries,
  readerId: string,
  version: number,
): Promise<VersionStatus> {
  if (version === 0) return 'held';
  const [next] = await firstWriteFrom(db).execute({ readerId, version });
  if (next?.version === version || next?.previous === version) return 'held';
  return next && version < next.previous ? 'pruned' : 'lost';
}

/** The latest stamp that one device's changes have got, or else when the account was made. */
export async function latestStampFrom(
  db: Queries,
  readerId: string,
  sessionId: string,
): Promise<number> {
  const [found] = await db
    .select({ createdAt: readers.createdAt, stampAt: max(libraryWrites.stampAt) })
    .from(readers)
    .leftJoin(
      libraryWrites,
      and(eq(libraryWrites.readerId, readers.id), eq(libraryWrites.sessionId, sessionId)),
    )
    .where(eq(readers.id, readerId))
    .groupBy(readers.createdAt);
  return found ? Math.max(Date.parse(found.createdAt), found.stampAt ?? 0) : 0;
}

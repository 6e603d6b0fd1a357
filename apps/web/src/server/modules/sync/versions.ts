// Each write to a library gets a version: the time, with random low digits. A database that goes
// back in time repeats its sequence numbers, but never its versions.
import { randomInt } from 'node:crypto';
import { and, desc, eq, gte, lt, max, sql } from 'drizzle-orm';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { readers } from '../../platform/db/tables/account';
import { deviceVersions, libraryWrites } from '../../platform/db/tables/sync';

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
      pushStart: sql.placeholder('pushStart'),
    })
    .prepare('record_write'),
);

const upsertDeviceVersions = preparedQuery((db) =>
  db
    .insert(deviceVersions)
    .values({
      readerId: sql.placeholder('readerId'),
      sessionId: sql.placeholder('sessionId'),
      sent: sql.placeholder('sent'),
      given: sql.placeholder('given'),
    })
    .onConflictDoUpdate({
      target: [deviceVersions.readerId, deviceVersions.sessionId],
      set: { sent: sql`excluded.sent`, given: sql`excluded.given` },
    })
    .prepare('upsert_device_versions'),
);

/** Call before giving a device a new cursor. */
export async function rememberVersions(
  db: Queries,
  row: typeof deviceVersions.$inferSelect,
): Promise<void> {
  if (row.sent !== row.given) await upsertDeviceVersions(db).execute(row);
}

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

/** The latest version before this one that the database knows it went through. */
export async function lastHeldBefore(
  db: Queries,
  readerId: string,
  version: number,
): Promise<number> {
  const [write] = await db
    .select({ version: libraryWrites.version, previous: libraryWrites.previous })
    .from(libraryWrites)
    .where(and(eq(libraryWrites.readerId, readerId), lt(libraryWrites.previous, version)))
    .orderBy(desc(libraryWrites.version))
    .limit(1);
  if (!write) return 0;
  return write.version < version ? write.version : write.previous;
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

import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  lt,
  lte,
  max,
  notBetween,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Job } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { copiesRead } from '../../platform/db/tables/catalogue';
import {
  appliedChanges,
  deviceVersions,
  libraries,
  libraryWrites,
  records,
} from '../../platform/db/tables/sync';
import { yieldToRequests } from '../../platform/jobs/yieldToRequests';
import { DAY } from '../../platform/services/clock';
import { wasNeverSentBack } from './sentBackRecords';
import { versionAt } from './versions';

const HISTORY_MS = 30 * DAY;
const MAX_DEVICES = 20;
const MAX_OLD_PAUSES = 100;
const ROWS_PER_DELETE = 1000;
const LIBRARIES_PER_PAGE = 500;

/** Deletes a few rows at a time, so that no push waits long. `key` is unique within `scope`. */
async function deleteInBatches(
  db: Database,
  key: PgColumn,
  scope: SQL,
  condition: SQL | undefined,
): Promise<void> {
  const batch = db
    .select({ key })
    .from(key.table)
    .where(and(scope, condition))
    .limit(ROWS_PER_DELETE);
  for (;;) {
    await yieldToRequests();
    const keys = (await batch.execute()).map((row) => row.key);
    if (keys.length === 0) return;
    await db.delete(key.table).where(and(scope, inArray(key, keys)));
  }
}

/** Forgets all but the latest devices, and gives the versions that their cursors may hold. */
async function pruneDevices(db: Database, readerId: string): Promise<{ version: number }[]> {
  const ofReader = eq(deviceVersions.readerId, readerId);
  const kept = await db
    .select()
    .from(deviceVersions)
    .where(ofReader)
    .orderBy(desc(deviceVersions.given))
    .limit(MAX_DEVICES);
  await deleteInBatches(
    db,
    deviceVersions.sessionId,
    ofReader,
    lt(deviceVersions.given, kept.at(-1)?.given ?? 0),
  );
  return kept.flatMap(({ sent, given }) => [{ version: sent }, { version: given }]);
}

/**
 * Three things stay at any age: each device's latest push, since its reply may have been lost; the
 * version of its cursor; and the longest pauses between writes, since a rollback leaves one.
 */
async function pruneWrites(db: Database, readerId: string, before: number): Promise<void> {
  const ofReader = eq(libraryWrites.readerId, readerId);
  const latest = await db
    .select({
      version: max(libraryWrites.version),
      start: sql<number>`max(coalesce(${libraryWrites.pushStart}, ${libraryWrites.version}))`,
    })
    .from(libraryWrites)
    .where(ofReader)
    .groupBy(libraryWrites.sessionId)
    .orderBy(desc(max(libraryWrites.version)))
    .limit(MAX_DEVICES);
  const pauses = await db
    .select({ version: libraryWrites.version })
    .from(libraryWrites)
    .where(ofReader)
    .orderBy(desc(sql`${libraryWrites.version} - ${libraryWrites.previous}`))
    .limit(MAX_OLD_PAUSES);
  const isOld = (column: PgColumn, kept: { version: number | null }[]): SQL | undefined =>
    and(
      lt(column, before),
      notInArray(
        column,
        kept.map(({ version }) => version),
      ),
    );

  const theirChanges = eq(appliedChanges.readerId, readerId);
  const isForgettable = and(
    lt(appliedChanges.version, before),
    ...latest.map((push) => notBetween(appliedChanges.version, push.start, push.version ?? 0)),
  );
  await deleteInBatches(db, appliedChanges.id, theirChanges, isForgettable);
  const { version } = libraryWrites;
  const cursors = await pruneDevices(db, readerId);
  await deleteInBatches(db, version, ofReader, isOld(version, [...latest, ...cursors, ...pauses]));
}

async function pruneTombstones(
  db: Database,
  readerId: string,
  before: number,
  maxSequence: number,
): Promise<void> {
  const ofReader = eq(records.readerId, readerId);
  const isOld = and(lt(records.deletedVersion, before), lte(records.sequence, maxSequence));
  for (;;) {
    await yieldToRequests();
    const rows = await db
      .select({ sequence: records.sequence })
      .from(records)
      .where(and(ofReader, isOld, wasNeverSentBack(db)))
      .orderBy(records.deletedVersion)
      .limit(ROWS_PER_DELETE);
    if (rows.length === 0) return;
    const sequences = rows.map(({ sequence }) => sequence);
    const prunedSequence = Math.max(...sequences);
    // First, so that no cursor can pass a missing tombstone unnoticed.
    await db
      .update(libraries)
      .set({ prunedSequence })
      .where(and(eq(libraries.readerId, readerId), lt(libraries.prunedSequence, prunedSequence)));
    await db.delete(records).where(and(ofReader, inArray(records.sequence, sequences)));
  }
}

interface UnprunedLibrary {
  readerId: string;
  sequence: number;
  /** How far the community's figures and the catalogue have followed the sequence. */
  counted: number;
  catalogued: number | null;
}

function unprunedLibraries(db: Database, after: string): Promise<UnprunedLibrary[]> {
  const { readerId, sequence, counted } = libraries;
  return db
    .select({ readerId, sequence, counted, catalogued: copiesRead.sequence })
    .from(libraries)
    .leftJoin(copiesRead, eq(copiesRead.readerId, readerId))
    .where(and(gt(readerId, after), isNotNull(libraries.unprunedVersion)))
    .orderBy(readerId)
    .limit(LIBRARIES_PER_PAGE);
}

async function pruneLibrary(
  db: Database,
  { readerId, sequence, counted, catalogued }: UnprunedLibrary,
  before: number,
): Promise<void> {
  await pruneWrites(db, readerId, before);
  // A job that has begun to follow the sequence must meet every deletion, and needs the last row
  // to reach the end.
  const followed = Math.min(counted || sequence, catalogued || sequence);
  await pruneTombstones(db, readerId, before, Math.min(followed, sequence - 1));
  if (followed < sequence) return;
  await db
    .update(libraries)
    .set({ unprunedVersion: null })
    .where(and(eq(libraries.readerId, readerId), lt(libraries.unprunedVersion, before)));
}

/** Forgets the tombstones and applied changes that are older than any device is likely to need. */
export const pruneHistory: Job = {
  name: 'prune-sync-history',
  everyMs: DAY,
  async run({ db, clock }) {
    const before = versionAt(clock.now() - HISTORY_MS);
    for (let after: string | undefined = ''; after !== undefined;) {
      const page = await unprunedLibraries(db, after);
      for (const library of page) await pruneLibrary(db, library, before);
      after = page.at(-1)?.readerId;
    }
  },
};

import type { RecordSource } from '@rafta/logic/sync';
import type { Overlay } from '@rafta/sync';
import type { Entity } from '@rafta/types';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { RecordWrite, ServerModule } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { libraries, type LibraryRow } from '../../platform/db/tables/sync';
import { usageAfter, type Usage } from './storageUsage';
import { storeRecords } from './storedRecords';
import { storeReferences } from './storedReferences';
import { recordWrite } from './versions';

const lockedLoneLibrary = preparedQuery((db) =>
  db
    .update(libraries)
    .set({ sequence: sql`sequence` })
    .where(and(eq(libraries.readerId, sql.placeholder('readerId')), isNull(libraries.householdId)))
    .returning()
    .prepare('locked_lone_library'),
);

const firstOfHousehold = preparedQuery((db) => {
  const own = alias(libraries, 'own');
  return db
    .select({ readerId: libraries.readerId })
    .from(own)
    .innerJoin(libraries, eq(libraries.householdId, own.householdId))
    .where(eq(own.readerId, sql.placeholder('readerId')))
    .orderBy(libraries.householdRank)
    .limit(1)
    .prepare('first_of_household');
});

const lockedLibrary = preparedQuery((db) =>
  db
    .insert(libraries)
    .values({
      readerId: sql.placeholder('readerId'),
      sequence: 0,
      latestStampAt: 0,
      latestAddedAt: 0,
      bookCount: 0,
    })
    .onConflictDoUpdate({ target: libraries.readerId, set: { sequence: sql`libraries.sequence` } })
    .returning()
    .prepare('locked_library'),
);

const ADVANCED: (keyof LibraryRow)[] = [
  'sequence',
  'version',
  'bookCount',
  'latestStampAt',
  'latestAddedAt',
  'recordBytes',
  'trashBytes',
  'period',
  'periodChanges',
  'detachFrom',
  'withdrawnAt',
];

const advanceLibrary = preparedQuery((db) =>
  db
    .update(libraries)
    .set({
      ...Object.fromEntries(ADVANCED.map((name) => [name, sql`${sql.placeholder(name)}`])),
      unprunedVersion: sql`${sql.placeholder('version')}`,
    })
    .where(eq(libraries.readerId, sql.placeholder('readerId')))
    .prepare('advance_library'),
);

/**
 * In a household it first locks the earliest member's library, which gives the right to write in
 * all of them. So two housemates never each hold a lock that the other needs.
 */
export async function lockLibrary(tx: Queries, readerId: string): Promise<LibraryRow> {
  const [lone] = await lockedLoneLibrary(tx).execute({ readerId });
  if (lone) return lone;
  // That member may have left while the lock was awaited.
  for (let lockedId: string | undefined; ;) {
    const [first] = await firstOfHousehold(tx).execute({ readerId });
    if (!first || first.readerId === lockedId) break;
    lockedId = first.readerId;
    await lockedLibrary(tx).execute(first);
  }
  const [library] = await lockedLibrary(tx).execute({ readerId });
  if (!library) throw new Error('An upsert returned no row.');
  return library;
}

/** Who is writing, and when. */
export interface WriteOrigin {
  now: number;
  /** The server made these changes itself, rather than a device. */
  byServer?: boolean;
  sessionId?: string;
  /** For a later slice of a long push: the library's version after the first. */
  pushStart?: number;
}

interface LibraryWrite extends WriteOrigin {
  /** The locked row, with the counters that the changes have moved. */
  library: LibraryRow;
  stored: RecordSource;
  overlay: Overlay<Entity>;
  version: number;
  writingBytes?: Usage['writingBytes'];
  senderStampAt?: number;
  mirrored?: boolean;
}

/** Stores what the overlay holds as the library's next version, and runs the modules' hooks. */
export async function storeWrite(
  tx: Queries,
  { library, stored, overlay, version, writingBytes = new Map(), ...origin }: LibraryWrite,
  modules: readonly ServerModule[],
): Promise<void> {
  const { readerId, recordBytes, trashBytes } = library;
  const write = (): RecordWrite => ({
    readerId,
    records: overlay.written(),
    previous: ({ entity, id }) => stored.record(entity, id),
    byServer: origin.byServer ?? false,
    mirrored: origin.mirrored ?? false,
    householdId: library.householdId,
    now: origin.now,
  });
  for (const { beforeWrite } of modules) {
    if (beforeWrite) for (const corrected of await beforeWrite(tx, write())) overlay.put(corrected);
  }
  const written = overlay.written();
  await storeRecords(tx, readerId, written, library.sequence, version);
  await storeReferences(tx, readerId, written, stored);
  await recordWrite(tx).execute({
    readerId,
    version,
    previous: library.version,
    sessionId: origin.sessionId ?? null,
    stampAt: origin.senderStampAt ?? 0,
    pushStart: origin.pushStart ?? null,
  });
  await advanceLibrary(tx).execute({
    ...library,
    ...usageAfter({ recordBytes, trashBytes, writingBytes }, stored, overlay),
    sequence: library.sequence + written.length,
    version,
  });

  for (const { afterWrite } of modules) if (afterWrite) await afterWrite(tx, write(), modules);
}

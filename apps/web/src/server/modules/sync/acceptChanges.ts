import { BookRoll, Draft, receiveChange, type Reception, type Refusal } from '@rafta/logic/sync';
import type { Change, SyncedRecord } from '@rafta/types';
import { eq, sql } from 'drizzle-orm';
import type { ServerModule, RecordWrite } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { libraries } from '../../platform/db/tables/sync';
import { alreadyApplied, markApplied } from './appliedChanges';
import { earliestBookIds, storeRecords } from './storedRecords';
import { loadWorkingSet } from './workingSet';

export interface Terms extends Pick<Reception, 'now' | 'lapsedAt' | 'inGrace'> {
  /** The server made these changes itself, rather than a device. */
  byServer?: boolean;
}

const writtenIn = (draft: Draft): SyncedRecord[] =>
  [...draft.writes.values()].flatMap(({ record }) => record ?? []);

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

const advanceLibrary = preparedQuery((db) =>
  db
    .update(libraries)
    .set({
      sequence: sql`${sql.placeholder('sequence')}`,
      bookCount: sql`${sql.placeholder('bookCount')}`,
      latestStampAt: sql`${sql.placeholder('latestStampAt')}`,
      latestAddedAt: sql`${sql.placeholder('latestAddedAt')}`,
    })
    .where(eq(libraries.readerId, sql.placeholder('readerId')))
    .prepare('advance_library'),
);

export async function lockLibrary(
  tx: Queries,
  readerId: string,
): Promise<typeof libraries.$inferSelect> {
  const [library] = await lockedLibrary(tx).execute({ readerId });
  if (!library) throw new Error('An upsert returned no row.');
  return library;
}

/** Applies one reader's changes in order, and gives those that were refused. */
export async function acceptChanges(
  tx: Queries,
  readerId: string,
  changes: readonly Change[],
  terms: Terms,
  modules: readonly ServerModule[],
): Promise<Map<Change, Refusal>> {
  const { sequence, bookCount, latestStampAt, latestAddedAt } = await lockLibrary(tx, readerId);
  const appliedBefore = await alreadyApplied(
    tx,
    readerId,
    changes.map(({ id }) => id),
  );
  const fresh = changes.filter(({ id }) => !appliedBefore.has(id));
  const stored = await loadWorkingSet(tx, readerId, fresh);
  const draft = new Draft(stored);
  const earliest =
    terms.lapsedAt === null ? [] : await earliestBookIds(tx, readerId, BookRoll.depthFor(fresh));
  const books = new BookRoll(bookCount, earliest);
  const reception: Reception = { ...terms, latestStampAt, latestAddedAt, books };

  const applied = new Set<string>();
  const refusals = new Map<Change, Refusal>();
  for (const change of fresh) {
    const refusal = applied.has(change.id) ? null : receiveChange(draft, change, reception);
    if (refusal) refusals.set(change, refusal);
    else applied.add(change.id);
  }
  if (applied.size === 0) return refusals;

  const write = (): RecordWrite => ({
    readerId,
    records: writtenIn(draft),
    previous: ({ entity, id }) => stored.record(entity, id),
    byServer: terms.byServer ?? false,
    now: terms.now,
  });
  for (const { beforeWrite } of modules) {
    if (beforeWrite) for (const corrected of await beforeWrite(tx, write())) draft.put(corrected);
  }
  const written = writtenIn(draft);
  await storeRecords(tx, readerId, written, sequence);
  await markApplied(tx, readerId, [...applied]);
  await advanceLibrary(tx).execute({
    readerId,
    sequence: sequence + written.length,
    bookCount: books.count,
    latestStampAt: reception.latestStampAt,
    latestAddedAt: reception.latestAddedAt,
  });

  for (const { afterWrite } of modules) if (afterWrite) await afterWrite(tx, write());
  return refusals;
}

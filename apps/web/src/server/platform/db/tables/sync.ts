import { ENTITIES } from '@rafta/types';
import { bigint, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { readers } from './account';
import { ofReader } from './ofReader';

/** One row, which restoring a backup changes. */
export const syncEpoch = pgTable('sync_epoch', { epoch: text('epoch').primaryKey() });

/** The secrets that records are sealed with. The oldest signs, and any of them verifies. */
export const sealKeys = pgTable('seal_keys', {
  secret: text('secret').primaryKey(),
  createdAt: text('created_at').notNull(),
});

/** One row a reader. Every write to their records holds its lock. */
export const libraries = pgTable(
  'libraries',
  {
    readerId: text('reader_id')
      .primaryKey()
      .references(() => readers.id, { onDelete: 'cascade' }),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    latestStampAt: bigint('latest_stamp_at', { mode: 'number' }).notNull(),
    latestAddedAt: bigint('latest_added_at', { mode: 'number' }).notNull(),
    bookCount: integer('book_count').notNull(),
    /** The sequence up to which the community's figures have counted this library. */
    counted: bigint('counted', { mode: 'number' })
      .notNull()
      .$defaultFn(() => 0),
    /** That of the latest row in `library_writes`, or 0 before the first. */
    version: bigint('version', { mode: 'number' })
      .notNull()
      .$defaultFn(() => 0),
    /** The same, until all history up to it has been pruned. */
    unprunedVersion: bigint('unpruned_version', { mode: 'number' }),
    /** The sequence of the latest tombstone that has been pruned. */
    prunedSequence: bigint('pruned_sequence', { mode: 'number' })
      .notNull()
      .$defaultFn(() => 0),
    /** The sequence reached under release 0.1, which had no versions or seals. */
    unsealedSequence: bigint('unsealed_sequence', { mode: 'number' })
      .notNull()
      .$defaultFn(() => 0),
    /** How many writes of that time a restore is known to have lost, and have yet to return. */
    unsealedLost: integer('unsealed_lost')
      .notNull()
      .$defaultFn(() => 0),
    /** The bytes of all bodies but tombstones. */
    recordBytes: bigint('record_bytes', { mode: 'number' })
      .notNull()
      .$defaultFn(() => 0),
    /** The part of them that is in the trash. */
    trashBytes: bigint('trash_bytes', { mode: 'number' })
      .notNull()
      .$defaultFn(() => 0),
    /** The 30 days of the latest write, counted from 1970, and how many changes they have seen. */
    period: integer('period')
      .notNull()
      .$defaultFn(() => 0),
    periodChanges: integer('period_changes')
      .notNull()
      .$defaultFn(() => 0),
    /** Set while records still refer to tombstones of this version or later. */
    detachFrom: bigint('detach_from', { mode: 'number' }),
    /** Libraries with one value mirror each other's shared records. */
    householdId: text('household_id'),
    /** Rises in the order of joining. The lock of the first library stands for them all. */
    householdRank: integer('household_rank'),
    /** Set while a joining or parting is under way, to how far it has got. */
    settling: text('settling'),
    /** The reader's nickname and plan, as their housemates were last told them. */
    shownAccount: text('shown_account'),
    /** When the reader last lost sight of a housemate's book, in epoch milliseconds. */
    withdrawnAt: bigint('withdrawn_at', { mode: 'number' }),
  },
  (table) => [
    index('libraries_uncounted').on(table.readerId),
    index('libraries_detaching').on(table.detachFrom),
    index('libraries_by_household').on(table.householdId),
    index('libraries_settling').on(table.settling),
  ],
);
export type LibraryRow = typeof libraries.$inferSelect;
export type HouseholdState = Pick<
  LibraryRow,
  'readerId' | 'householdId' | 'settling' | 'withdrawnAt'
>;

/** A library's recent writes. Each says that no version lies between `previous` and its own. */
export const libraryWrites = pgTable(
  'library_writes',
  {
    readerId: ofReader(),
    version: bigint('version', { mode: 'number' }).notNull(),
    previous: bigint('previous', { mode: 'number' }).notNull(),
    /** The device that pushed, if any. It may have signed out since. */
    sessionId: text('session_id'),
    /** The latest stamp that this write gave, in epoch milliseconds. */
    stampAt: bigint('stamp_at', { mode: 'number' }).notNull(),
    /** For a later slice of a long push: the library's version after the first. */
    pushStart: bigint('push_start', { mode: 'number' }),
  },
  (table) => [primaryKey({ columns: [table.readerId, table.version] })],
);

/**
 * The versions that a device's cursor may hold: the one that it last sent, and the one that it was
 * given for it. Pruning keeps both, so that a cursor with a forgotten version suggests a rollback.
 */
export const deviceVersions = pgTable(
  'device_versions',
  {
    readerId: ofReader(),
    sessionId: text('session_id').notNull(),
    sent: bigint('sent', { mode: 'number' }).notNull(),
    given: bigint('given', { mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.readerId, table.sessionId] })],
);

/** Every kind of synced record. The columns beside `body` exist only to find rows by. */
export const records = pgTable(
  'records',
  {
    readerId: text('reader_id')
      .notNull()
      .references(() => readers.id, { onDelete: 'cascade' }),
    entity: text('entity', { enum: ENTITIES }).notNull(),
    id: text('id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    /** Set for the reader's own books that are neither deleted nor trashed. */
    addedAt: text('added_at'),
    /** Set for tombstones. */
    deletedVersion: bigint('deleted_version', { mode: 'number' }),
    /** The record's JSON exactly as a pull sends it, so that a pull parses nothing. */
    body: text('body').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.readerId, table.entity, table.id] }),
    index('records_by_sequence').on(table.readerId, table.sequence),
    index('records_by_added_at').on(table.readerId, table.addedAt),
    index('records_deleted').on(table.readerId, table.deletedVersion),
  ],
);

/** An index of `records`: one row for each record that a live record refers to. */
export const recordReferences = pgTable(
  'record_references',
  {
    readerId: text('reader_id')
      .notNull()
      .references(() => readers.id, { onDelete: 'cascade' }),
    targetId: text('target_id').notNull(),
    entity: text('entity', { enum: ENTITIES }).notNull(),
    id: text('id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.readerId, table.targetId, table.entity, table.id] })],
);

/** Lets a retried change apply once. */
export const appliedChanges = pgTable(
  'applied_changes',
  {
    readerId: text('reader_id')
      .notNull()
      .references(() => readers.id, { onDelete: 'cascade' }),
    id: text('id').notNull(),
    version: bigint('version', { mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.readerId, table.id] })],
);

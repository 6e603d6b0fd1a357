import { ENTITIES } from '@rafta/types';
import { bigint, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { readers } from './account';

/** One row, which restoring a backup changes. */
export const syncEpoch = pgTable('sync_epoch', { epoch: text('epoch').primaryKey() });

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
  },
  (table) => [index('libraries_uncounted').on(table.readerId)],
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
    /** Set for books that are neither deleted nor trashed. */
    addedAt: text('added_at'),
    /** The record's JSON exactly as a pull sends it, so that a pull parses nothing. */
    body: text('body').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.readerId, table.entity, table.id] }),
    index('records_by_sequence').on(table.readerId, table.sequence),
    index('records_by_added_at').on(table.readerId, table.addedAt),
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
  },
  (table) => [primaryKey({ columns: [table.readerId, table.id] })],
);

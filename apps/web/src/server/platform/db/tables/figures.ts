import type { Count, FigureKind } from '@rafta/logic/people';
import { bigint, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { jsonText } from '../columns';
import { ofReader } from './ofReader';

/** One row. Whatever changes the tables below holds its lock. */
export const figureLock = pgTable('figure_lock', { name: text('name').primaryKey() });

/** What each record last added to its reader's counts, so that an edit can take it back. */
export const countedRecords = pgTable(
  'counted_records',
  {
    readerId: ofReader(),
    recordKey: text('record_key').notNull(),
    counts: jsonText('counts').$type<Count[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.readerId, table.recordKey] })],
);

export const readerCounts = pgTable(
  'reader_counts',
  {
    readerId: ofReader(),
    key: text('key').notNull(),
    kind: text('kind').$type<Count['kind']>().notNull(),
    label: text('label'),
    amount: bigint('amount', { mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.readerId, table.key, table.kind] })],
);

export const figures = pgTable(
  'figures',
  {
    kind: text('kind').$type<FigureKind>().notNull(),
    key: text('key').notNull(),
    label: text('label'),
    /** By how many readers `label` leads the other spellings. */
    labelLead: integer('label_lead').notNull(),
    readers: integer('readers').notNull(),
    amount: bigint('amount', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.kind] }),
    index('figures_by_readers').on(table.kind, table.readers, table.key),
  ],
);

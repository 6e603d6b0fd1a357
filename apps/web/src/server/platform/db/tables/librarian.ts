import { LIBRARIAN_KINDS } from '@rafta/types/endpoints/librarian';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { ofReader } from './ofReader';

/** One row for each use of the librarian. Questions and answers are never stored. */
export const aiUsage = pgTable(
  'ai_usage',
  {
    id: text('id').primaryKey(),
    readerId: ofReader(),
    kind: text('kind', { enum: LIBRARIAN_KINDS }).notNull(),
    at: text('at').notNull(),
    /** The day or month that it counts in. */
    countsIn: text('counts_in').notNull(),
    /** Set until the model has answered. A use that a crashed server left behind lapses then. */
    reservedUntil: text('reserved_until'),
  },
  (table) => [index('ai_usage_by_reader').on(table.readerId, table.countsIn)],
);

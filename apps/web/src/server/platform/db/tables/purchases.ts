import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { ofReader } from './ofReader';

/** Keyed by the store's own id, so that one purchase serves one account. */
export const purchases = pgTable(
  'purchases',
  {
    id: text('id').primaryKey(),
    readerId: ofReader(),
    receipt: text('receipt').notNull(),
    /** Null for a lifetime purchase that stands. */
    endsAt: text('ends_at'),
    /** When to ask the store about it again. Null once it is long over. */
    checkAt: text('check_at'),
  },
  (table) => [
    index('purchases_by_reader').on(table.readerId),
    index('purchases_by_check').on(table.checkAt),
  ],
);

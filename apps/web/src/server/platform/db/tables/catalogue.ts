import type { Edition } from '@rafta/types/endpoints/catalogue';
import { bigint, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { jsonText } from '../columns';
import { readers } from './account';
import { ofReader } from './ofReader';

/** An edition as a source describes it. Its `coverUrl` is still the source's. */
export interface Listing extends Omit<Edition, 'isbn'> {
  /** One record may number its hardback, its paperback and its set. The likeliest comes first. */
  isbns: string[];
  /** Other titles that should find it, such as the original's. */
  aliases: string[];
}

/** Rafta's own catalogue. Each engine keeps its own full-text index of `terms`. */
export const editions = pgTable('editions', {
  id: integer('id').primaryKey().generatedByDefaultAsIdentity(),
  /** The foremost ISBN or, without one, a digest of the imprint. */
  key: text('key').notNull().unique(),
  origin: text('origin', { enum: ['operator', 'source', 'readers'] }).notNull(),
  terms: text('terms').notNull(),
  listing: jsonText('listing').$type<Listing>().notNull(),
});

/** Readers' books that have an ISBN, to count who agrees on a title. */
export const ownedCopies = pgTable(
  'owned_copies',
  {
    readerId: ofReader(),
    bookId: text('book_id').notNull(),
    isbn: text('isbn').notNull(),
    titleKey: text('title_key').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.readerId, table.bookId] }),
    index('owned_copies_by_isbn').on(table.isbn),
  ],
);

/** How far into each library `owned_copies` has read. */
export const copiesRead = pgTable('copies_read', {
  readerId: text('reader_id')
    .primaryKey()
    .references(() => readers.id, { onDelete: 'cascade' }),
  sequence: bigint('sequence', { mode: 'number' }).notNull(),
});

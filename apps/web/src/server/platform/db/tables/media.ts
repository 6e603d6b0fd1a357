import { customType, index, pgTable, text } from 'drizzle-orm/pg-core';
import { readers } from './account';
import { ofReader } from './ofReader';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A reader's own picture, or one that a catalogue names, which is fetched when first asked for. */
export const covers = pgTable(
  'covers',
  {
    id: text('id').primaryKey(),
    readerId: text('reader_id').references(() => readers.id, { onDelete: 'cascade' }),
    sourceUrl: text('source_url'),
    color: text('color'),
    /** When to ask whether the picture is still needed. Never, for a source's cover on a book. */
    reviewAt: text('review_at'),
    jpeg: bytes('jpeg'),
  },
  (table) => [
    index('covers_by_reader').on(table.readerId),
    index('covers_by_review').on(table.reviewAt),
  ],
);

/** A table of their own, so that a backup can leave them out. */
export const shelfPhotos = pgTable('shelf_photos', {
  id: text('id').primaryKey(),
  readerId: ofReader(),
  expiresAt: text('expires_at').notNull(),
  jpeg: bytes('jpeg').notNull(),
});

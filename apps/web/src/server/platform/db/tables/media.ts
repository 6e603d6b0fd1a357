import { customType, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { flag } from '../columns';
import { readers } from './account';
import { ofReader } from './ofReader';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Each picture once, under its SHA-256 in hex, which no reader is ever given. A row never changes. */
export const pictures = pgTable('pictures', {
  id: text('id').primaryKey(),
  jpeg: bytes('jpeg').notNull(),
});

/** The address of a reader's own picture, or of a catalogue's, which is fetched when first asked for. */
export const covers = pgTable(
  'covers',
  {
    id: text('id').primaryKey(),
    readerId: text('reader_id').references(() => readers.id, { onDelete: 'cascade' }),
    sourceUrl: text('source_url'),
    color: text('color'),
    /** When to ask whether the picture is still needed. Never, for a source's cover on a book. */
    reviewAt: text('review_at'),
    /** Not a foreign key, since a backup holds this older table before `pictures`. */
    pictureId: text('picture_id'),
    /** The picture's bytes. */
    size: integer('size'),
    /** A record has stopped showing it since its last review. */
    released: flag('released')
      .notNull()
      .$defaultFn(() => false),
  },
  (table) => [
    index('covers_by_reader').on(table.readerId, table.pictureId, table.size, table.released),
    index('covers_by_picture').on(table.pictureId),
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

/** The housemates whose records have shown a reader's cover. One takes it over if that reader lets go. */
export const coverHeirs = pgTable(
  'cover_heirs',
  {
    coverId: text('cover_id')
      .notNull()
      .references(() => covers.id, { onDelete: 'cascade' }),
    readerId: ofReader(),
  },
  (table) => [
    primaryKey({ columns: [table.coverId, table.readerId] }),
    index('cover_heirs_by_reader').on(table.readerId),
  ],
);

import type { NotNull } from 'drizzle-orm';
import { text, type PgTextBuilderInitial } from 'drizzle-orm/pg-core';
import { readers } from './account';

/** A foreign key to a reader, which deletes its row with them. */
export const ofReader = (
  name = 'reader_id',
): NotNull<PgTextBuilderInitial<string, [string, ...string[]]>> =>
  text(name)
    .notNull()
    .references(() => readers.id, { onDelete: 'cascade' });

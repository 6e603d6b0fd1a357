import type { NotNull } from 'drizzle-orm';
import { text, type PgTextBuilderInitial } from 'drizzle-orm/pg-core';
import { readers } from './account';

/** A column that names a reader, and whose row goes when they do. */
export const ofReader = (
  name = 'reader_id',
): NotNull<PgTextBuilderInitial<string, [string, ...string[]]>> =>
  text(name)
    .notNull()
    .references(() => readers.id, { onDelete: 'cascade' });

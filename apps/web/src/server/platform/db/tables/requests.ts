import { CHANGE_TOPICS } from '@rafta/types/endpoints/changes';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { readers } from './account';

/** Replies to recent writes, for a client that retries because it never got one. */
export const heldReplies = pgTable(
  'held_replies',
  {
    id: text('id').primaryKey(),
    readerId: text('reader_id').references(() => readers.id, { onDelete: 'cascade' }),
    /** Encrypted, and null while the write is under way. */
    reply: text('reply'),
    expiresAt: text('expires_at').notNull(),
  },
  (table) => [index('held_replies_by_reader').on(table.readerId)],
);

/** Wakes readers' open apps. Append-only and with no foreign key, so that a signal takes no lock. */
export const changeSignals = pgTable(
  'change_signals',
  {
    id: text('id').primaryKey(),
    readerHash: text('reader_hash').notNull(),
    topic: text('topic', { enum: CHANGE_TOPICS }).notNull(),
    expiresAt: text('expires_at').notNull(),
  },
  (table) => [index('change_signals_by_reader').on(table.readerHash, table.topic, table.expiresAt)],
);

import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { flag } from '../columns';

export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  used: integer('used').notNull(),
  resetsAt: text('resets_at').notNull(),
});

export const jobs = pgTable('jobs', {
  name: text('name').primaryKey(),
  dueAt: text('due_at').notNull(),
  /** Of its latest run. Both are null until one has ended. */
  finishedAt: text('finished_at'),
  failed: flag('failed'),
});

/** One row: this database's withdrawal log, and the last of its lines that has taken effect here. */
export const withdrawalLog = pgTable('withdrawal_log', {
  id: text('id').primaryKey(),
  position: bigint('position', { mode: 'number' }).notNull(),
});

import { integer, pgTable, text } from 'drizzle-orm/pg-core';

export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  used: integer('used').notNull(),
  resetsAt: text('resets_at').notNull(),
});

export const jobs = pgTable('jobs', {
  name: text('name').primaryKey(),
  dueAt: text('due_at').notNull(),
});

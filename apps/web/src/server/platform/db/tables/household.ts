import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ofReader } from './ofReader';

/** It begins when an invitation is accepted, and ends when only one member is left. */
export const households = pgTable('households', { id: text('id').primaryKey() });

export const householdMembers = pgTable(
  'household_members',
  {
    readerId: ofReader().primaryKey(),
    householdId: text('household_id')
      .notNull()
      .references(() => households.id, { onDelete: 'cascade' }),
    joinedAt: text('joined_at').notNull(),
  },
  (table) => [index('household_members_by_household').on(table.householdId)],
);
export type HouseholdMember = typeof householdMembers.$inferSelect;

/** An open invitation to its sender's household. Using or withdrawing it deletes the row. */
export const householdInvitations = pgTable(
  'household_invitations',
  {
    id: text('id').primaryKey(),
    senderId: ofReader('sender_id'),
    codeHash: text('code_hash').notNull().unique(),
    expiresAt: text('expires_at').notNull(),
  },
  (table) => [index('household_invitations_by_sender').on(table.senderId)],
);
export type HouseholdInvitation = typeof householdInvitations.$inferSelect;

/** The edition of each book that a reader has lost sight of, in case their work on it arrives late. */
export const withdrawnBooks = pgTable(
  'withdrawn_books',
  {
    readerId: ofReader(),
    id: text('id').notNull(),
    withdrawnAt: text('withdrawn_at').notNull(),
    body: text('body').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.readerId, table.id] }),
    index('withdrawn_books_by_time').on(table.withdrawnAt),
  ],
);

/** An index of the books that are marked `onlyMe`, which a restore carries over. */
export const hiddenBooks = pgTable(
  'hidden_books',
  { readerId: ofReader(), id: text('id').notNull() },
  (table) => [primaryKey({ columns: [table.readerId, table.id] })],
);

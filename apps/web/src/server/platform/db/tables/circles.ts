import { SHARE_KINDS } from '@rafta/types/endpoints/circles';
import {
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  type PgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { flag } from '../columns';
import { ofReader } from './ofReader';

export const circles = pgTable(
  'circles',
  {
    id: text('id').primaryKey(),
    /** Null after a moderator has hidden it. */
    name: text('name'),
    ownerId: ofReader('owner_id'),
    inviteCode: text('invite_code').notNull().unique(),
  },
  (table) => [index('circles_by_owner').on(table.ownerId)],
);
export type CircleRow = typeof circles.$inferSelect;

export const circleMembers = pgTable(
  'circle_members',
  {
    circleId: text('circle_id')
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    readerId: ofReader(),
    joinedAt: text('joined_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.circleId, table.readerId] }),
    index('circle_members_by_reader').on(table.readerId),
  ],
);

const whileMember = (circleId: PgColumn, memberId: PgColumn): ForeignKeyBuilder =>
  foreignKey({
    columns: [circleId, memberId],
    foreignColumns: [circleMembers.circleId, circleMembers.readerId],
  }).onDelete('cascade');

/** What a member chose to share. */
export const shares = pgTable(
  'shares',
  {
    ownerId: text('owner_id').notNull(),
    circleId: text('circle_id').notNull(),
    kind: text('kind', { enum: SHARE_KINDS }).notNull(),
    itemId: text('item_id').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.circleId, table.kind, table.itemId] }),
    whileMember(table.circleId, table.ownerId),
  ],
);

/** The books that follow from `shares`, with what it takes to sort and search them. */
export const sharedBooks = pgTable(
  'shared_books',
  {
    ownerId: text('owner_id').notNull(),
    bookId: text('book_id').notNull(),
    circleId: text('circle_id').notNull(),
    sortKey: text('sort_key').notNull(),
    words: text('words').notNull(),
    /** Empty for a book without one, and null in a row that awaits `refreshSharedBooks`. */
    isbn: text('isbn'),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.bookId, table.circleId] }),
    index('shared_books_by_circle').on(table.circleId, table.sortKey),
    whileMember(table.circleId, table.ownerId),
  ],
);

/** Finds, among lenders' own records, the loans that name a member of a circle. */
export const loanLinks = pgTable(
  'loan_links',
  {
    lenderId: text('lender_id').notNull(),
    loanId: text('loan_id').notNull(),
    circleId: text('circle_id').notNull(),
    borrowerId: text('borrower_id').notNull(),
    bookId: text('book_id').notNull(),
    isOut: flag('is_out').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lenderId, table.loanId] }),
    index('loan_links_by_borrower').on(table.borrowerId),
    index('loan_links_by_circle').on(table.circleId),
    whileMember(table.circleId, table.lenderId),
    whileMember(table.circleId, table.borrowerId),
  ],
);

import type { QuotaWindows } from '@rafta/logic/librarian';
import { PLANS } from '@rafta/types';
import { PROVIDERS } from '@rafta/types/endpoints/platformSignIn';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { flag, jsonText } from '../columns';

export const readers = pgTable(
  'readers',
  {
    id: text('id').primaryKey(),
    email: text('email').unique(),
    nickname: text('nickname'),
    /** The folded nickname, so that "Işık" and "ışık" are one. */
    nicknameKey: text('nickname_key').unique(),
    acceptsRequests: flag('accepts_requests')
      .notNull()
      .$defaultFn(() => false),
    isStaff: flag('is_staff')
      .notNull()
      .$defaultFn(() => false),
    timeZone: text('time_zone').notNull(),
    quotaWindows: jsonText('quota_windows').$type<QuotaWindows>(),
    /** What was last granted. The plan in force comes from `entitlementAt`. */
    plan: text('plan', { enum: PLANS }).notNull(),
    trialStartedAt: text('trial_started_at').notNull(),
    planExpiresAt: text('plan_expires_at'),
    createdAt: text('created_at').notNull(),
    /** Set while a deleted account's rows are being erased. */
    closedAt: text('closed_at'),
  },
  (table) => [index('readers_closed').on(table.closedAt)],
);
export type Reader = typeof readers.$inferSelect;

/** The hash of a deleted account's random id, so that no restore brings the account back. */
export const erasedReaders = pgTable('erased_readers', { idHash: text('id_hash').primaryKey() });

export const sessions = pgTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    readerId: text('reader_id')
      .notNull()
      .references(() => readers.id, { onDelete: 'cascade' }),
    tokenHash: text('token_hash').notNull().unique(),
    createdAt: text('created_at').notNull(),
    expiresAt: text('expires_at').notNull(),
    /** When this device's queue of changes was seen empty. */
    drainedAt: text('drained_at'),
  },
  (table) => [index('sessions_by_reader').on(table.readerId)],
);
export type Session = typeof sessions.$inferSelect;

/** What revokes a sign-in at Apple. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export const identities = pgTable(
  'identities',
  {
    provider: text('provider', { enum: PROVIDERS }).notNull(),
    subject: text('subject').notNull(),
    readerId: text('reader_id')
      .notNull()
      .references(() => readers.id, { onDelete: 'cascade' }),
    appleGrant: jsonText('apple_grant').$type<AppleGrant>(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_by_reader').on(table.readerId),
  ],
);
export type Identity = Omit<typeof identities.$inferInsert, 'readerId'>;

export const signInTickets = pgTable('sign_in_tickets', {
  hash: text('hash').primaryKey(),
  identity: jsonText('waiting_identity').$type<Identity>(),
  expiresAt: text('expires_at').notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  salt: text('salt').notNull(),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: text('expires_at').notNull(),
});

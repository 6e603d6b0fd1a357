import { APP_LANGUAGES } from '@rafta/types';
import { NOTICE_KINDS } from '@rafta/types/endpoints/notices';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { flag } from '../columns';
import { readers, sessions } from './account';
import { ofReader } from './ofReader';

export const followRequests = pgTable(
  'follow_requests',
  {
    fromId: ofReader('from_id'),
    toId: ofReader('to_id'),
    state: text('state', { enum: ['pending', 'accepted', 'declined'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.fromId, table.toId] }),
    index('follow_requests_by_receiver').on(table.toId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: ofReader('blocker_id'), blockedId: ofReader('blocked_id') },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_by_blocked').on(table.blockedId),
  ],
);

export const notices = pgTable(
  'notices',
  {
    id: text('id').primaryKey(),
    readerId: ofReader(),
    fromId: text('from_id').references(() => readers.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: NOTICE_KINDS }).notNull(),
    bookTitle: text('book_title'),
    at: text('at').notNull(),
    seen: flag('seen').notNull(),
    pushed: flag('pushed').notNull(),
  },
  (table) => [
    index('notices_by_reader').on(table.readerId, table.at),
    index('notices_by_sender').on(table.fromId),
    index('notices_by_pushed').on(table.pushed, table.at),
  ],
);

export const pushDevices = pgTable(
  'push_devices',
  {
    token: text('token').primaryKey(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    language: text('language', { enum: APP_LANGUAGES }).notNull(),
  },
  (table) => [index('push_devices_by_session').on(table.sessionId)],
);

/** Every suffix of each folded nickname, so that a substring search is a prefix search. */
export const nicknameEndings = pgTable(
  'nickname_endings',
  {
    /** False for the whole nickname. */
    inside: flag('inside').notNull(),
    ending: text('ending').notNull(),
    readerId: ofReader(),
  },
  (table) => [
    primaryKey({ columns: [table.inside, table.ending, table.readerId] }),
    index('nickname_endings_by_reader').on(table.readerId),
  ],
);

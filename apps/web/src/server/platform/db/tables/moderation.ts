import {
  REPORT_KINDS,
  REPORT_REASONS,
  type Decision,
  type NamedContent,
} from '@rafta/types/endpoints/moderation';
import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { flag } from '../columns';
import { readers } from './account';
import { ofReader } from './ofReader';

export const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export const suspensions = pgTable('suspensions', { readerId: ofReader().primaryKey() });

export const reports = pgTable(
  'reports',
  {
    id: text('id').primaryKey(),
    reporterId: ofReader('reporter_id'),
    /** The reader who is responsible for it. */
    targetId: text('target_id').references(() => readers.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: REPORT_KINDS }).notNull(),
    /** A reader's or circle's id, a name's key, or an answer's digest. */
    subject: text('subject').notNull(),
    /** The name or answer as it stood when it was reported. */
    content: text('content').notNull(),
    reason: text('reason', { enum: REPORT_REASONS }).notNull(),
    text: text('text'),
    state: text('state', { enum: REPORT_STATES }).notNull(),
    mailed: flag('mailed').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('reports_by_state').on(table.state, table.createdAt),
    index('reports_by_reporter').on(table.reporterId),
    index('reports_by_target').on(table.targetId),
  ],
);

/** Names that no shared place shows, and that no reader or circle may take. */
export const hiddenNames = pgTable(
  'hidden_names',
  {
    id: text('id').primaryKey(),
    kind: text('kind').$type<NamedContent['kind']>().notNull(),
    key: text('key').notNull(),
    name: text('name').notNull(),
    /** The reader who chose it. */
    targetId: text('target_id').references(() => readers.id, { onDelete: 'cascade' }),
  },
  (table) => [unique().on(table.kind, table.key)],
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: text('id').primaryKey(),
    at: text('at').notNull(),
    action: text('action').$type<Decision['action'] | 'grant' | 'revoke'>().notNull(),
    moderatorId: text('moderator_id').references(() => readers.id, { onDelete: 'set null' }),
    targetId: text('target_id').references(() => readers.id, { onDelete: 'set null' }),
    kind: text('kind', { enum: REPORT_KINDS }).notNull(),
    name: text('name'),
    note: text('note'),
  },
  (table) => [
    index('audit_entries_by_time').on(table.at),
    index('audit_entries_by_moderator').on(table.moderatorId),
    index('audit_entries_by_target').on(table.targetId),
  ],
);

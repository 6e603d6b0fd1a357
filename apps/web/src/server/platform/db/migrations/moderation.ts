import type { Migration } from '../migrate';

export const moderationMigrations: Migration[] = [
  {
    name: 'moderation-1',
    statements: [
      `CREATE TABLE suspensions (
        reader_id text PRIMARY KEY NOT NULL REFERENCES readers (id) ON DELETE CASCADE
      )`,
      `CREATE TABLE reports (
        id text PRIMARY KEY NOT NULL,
        reporter_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        target_id text REFERENCES readers (id) ON DELETE CASCADE,
        kind text NOT NULL,
        subject text NOT NULL,
        content text NOT NULL,
        reason text NOT NULL,
        text text,
        state text NOT NULL,
        mailed integer NOT NULL,
        created_at text NOT NULL
      )`,
      `CREATE INDEX reports_by_state ON reports (state, created_at)`,
      `CREATE INDEX reports_by_reporter ON reports (reporter_id)`,
      `CREATE INDEX reports_by_target ON reports (target_id)`,
      `CREATE TABLE hidden_names (
        id text PRIMARY KEY NOT NULL,
        kind text NOT NULL,
        key text NOT NULL,
        name text NOT NULL,
        target_id text REFERENCES readers (id) ON DELETE CASCADE,
        UNIQUE (kind, key)
      )`,
      `CREATE TABLE audit_entries (
        id text PRIMARY KEY NOT NULL,
        at text NOT NULL,
        action text NOT NULL,
        moderator_id text REFERENCES readers (id) ON DELETE SET NULL,
        target_id text REFERENCES readers (id) ON DELETE SET NULL,
        kind text NOT NULL,
        name text,
        note text
      )`,
      `CREATE INDEX audit_entries_by_time ON audit_entries (at)`,
      `CREATE INDEX audit_entries_by_moderator ON audit_entries (moderator_id)`,
      `CREATE INDEX audit_entries_by_target ON audit_entries (target_id)`,
    ],
  },
];

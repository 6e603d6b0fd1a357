import type { Migration } from '../migrate';

export const accountMigrations: Migration[] = [
  {
    name: 'account-1',
    statements: [
      `CREATE TABLE readers (
        id text PRIMARY KEY NOT NULL,
        email text UNIQUE,
        nickname text,
        nickname_key text UNIQUE,
        accepts_requests integer NOT NULL,
        is_staff integer NOT NULL,
        time_zone text NOT NULL,
        quota_windows text,
        plan text NOT NULL,
        trial_started_at text NOT NULL,
        plan_expires_at text,
        created_at text NOT NULL
      )`,
      `CREATE TABLE sessions (
        id text PRIMARY KEY NOT NULL,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        token_hash text NOT NULL UNIQUE,
        created_at text NOT NULL,
        expires_at text NOT NULL,
        drained_at text
      )`,
      `CREATE INDEX sessions_by_reader ON sessions (reader_id)`,
      `CREATE TABLE identities (
        provider text NOT NULL,
        subject text NOT NULL,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        apple_grant text,
        PRIMARY KEY (provider, subject)
      )`,
      `CREATE INDEX identities_by_reader ON identities (reader_id)`,
      `CREATE TABLE sign_in_tickets (
        hash text PRIMARY KEY NOT NULL,
        waiting_identity text,
        expires_at text NOT NULL
      )`,
      `CREATE TABLE sign_in_codes (
        email_hash text PRIMARY KEY NOT NULL,
        salt text NOT NULL,
        code_hash text NOT NULL,
        tries integer NOT NULL,
        expires_at text NOT NULL
      )`,
    ],
  },
  {
    name: 'account-2',
    statements: [`CREATE TABLE erased_readers (id_hash text PRIMARY KEY NOT NULL)`],
  },
  {
    name: 'account-closing-1',
    statements: [
      `ALTER TABLE readers ADD COLUMN closed_at text`,
      `CREATE INDEX readers_closed ON readers (closed_at) WHERE closed_at IS NOT NULL`,
    ],
  },
];

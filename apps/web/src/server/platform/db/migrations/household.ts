import type { Migration } from '../migrate';

export const householdMigrations: Migration[] = [
  {
    name: 'household-1',
    statements: [
      `CREATE TABLE households (id text PRIMARY KEY NOT NULL)`,
      `CREATE TABLE household_members (
        reader_id text PRIMARY KEY NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        household_id text NOT NULL REFERENCES households (id) ON DELETE CASCADE,
        joined_at text NOT NULL
      )`,
      `CREATE INDEX household_members_by_household ON household_members (household_id)`,
      `CREATE TABLE household_invitations (
        id text PRIMARY KEY NOT NULL,
        sender_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        code_hash text NOT NULL UNIQUE,
        expires_at text NOT NULL
      )`,
      `CREATE INDEX household_invitations_by_sender ON household_invitations (sender_id)`,
    ],
  },
  {
    name: 'mirroring-1',
    statements: [
      `ALTER TABLE libraries ADD COLUMN household_id text`,
      `ALTER TABLE libraries ADD COLUMN household_rank integer`,
      `ALTER TABLE libraries ADD COLUMN settling text`,
      `ALTER TABLE libraries ADD COLUMN shown_account text`,
      `ALTER TABLE libraries ADD COLUMN withdrawn_at bigint`,
      `CREATE INDEX libraries_by_household ON libraries (household_id) WHERE household_id IS NOT NULL`,
      `CREATE INDEX libraries_settling ON libraries (settling) WHERE settling IS NOT NULL`,
      `CREATE TABLE withdrawn_books (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        id text NOT NULL,
        withdrawn_at text NOT NULL,
        body text NOT NULL,
        PRIMARY KEY (reader_id, id)
      )`,
      `CREATE INDEX withdrawn_books_by_time ON withdrawn_books (withdrawn_at)`,
      `CREATE TABLE hidden_books (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        id text NOT NULL,
        PRIMARY KEY (reader_id, id)
      )`,
      `CREATE TABLE cover_heirs (
        cover_id text NOT NULL REFERENCES covers (id) ON DELETE CASCADE,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        PRIMARY KEY (cover_id, reader_id)
      )`,
      `CREATE INDEX cover_heirs_by_reader ON cover_heirs (reader_id)`,
    ],
  },
];

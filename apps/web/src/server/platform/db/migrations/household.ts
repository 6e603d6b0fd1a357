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
];

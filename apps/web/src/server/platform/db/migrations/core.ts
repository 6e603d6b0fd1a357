import type { Migration } from '../migrate';

export const coreMigrations: Migration[] = [
  {
    name: 'core-1',
    statements: [
      `CREATE TABLE rate_limits (
        key text PRIMARY KEY NOT NULL,
        used integer NOT NULL,
        resets_at text NOT NULL
      )`,
      `CREATE TABLE jobs (
        name text PRIMARY KEY NOT NULL,
        due_at text NOT NULL
      )`,
    ],
  },
];

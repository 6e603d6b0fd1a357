import { randomUUID } from 'node:crypto';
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
  {
    name: 'core-2',
    statements: () => [
      `ALTER TABLE jobs ADD COLUMN finished_at text`,
      `ALTER TABLE jobs ADD COLUMN failed integer`,
      `CREATE TABLE withdrawal_log (
        id text PRIMARY KEY NOT NULL,
        position bigint NOT NULL
      )`,
      `INSERT INTO withdrawal_log (id, position) VALUES ('${randomUUID()}', 0)`,
    ],
  },
];

import type { Migration } from '../migrate';

export const requestsMigrations: Migration[] = [
  {
    name: 'requests-1',
    statements: [
      `CREATE TABLE held_replies (
        id text PRIMARY KEY NOT NULL,
        reader_id text REFERENCES readers (id) ON DELETE CASCADE,
        reply text,
        expires_at text NOT NULL
      )`,
      `CREATE INDEX held_replies_by_reader ON held_replies (reader_id)`,
      `CREATE TABLE change_signals (
        id text PRIMARY KEY NOT NULL,
        reader_hash text NOT NULL,
        topic text NOT NULL,
        expires_at text NOT NULL
      )`,
      `CREATE INDEX change_signals_by_reader ON change_signals (reader_hash, topic, expires_at)`,
    ],
  },
];

import type { Migration } from '../migrate';

export const librarianMigrations: Migration[] = [
  {
    name: 'librarian-1',
    statements: [
      `CREATE TABLE ai_usage (
        id text PRIMARY KEY NOT NULL,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        kind text NOT NULL,
        at text NOT NULL,
        counts_in text NOT NULL,
        reserved_until text
      )`,
      `CREATE INDEX ai_usage_by_reader ON ai_usage (reader_id, counts_in)`,
    ],
  },
];

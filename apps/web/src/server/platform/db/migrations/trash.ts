import type { Migration } from '../migrate';

export const trashMigrations: Migration[] = [
  {
    name: 'trash-1',
    statements: [
      `CREATE TABLE trashed_records (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        entity text NOT NULL,
        id text NOT NULL,
        purge_at text NOT NULL,
        PRIMARY KEY (reader_id, entity, id)
      )`,
      `CREATE INDEX trashed_records_by_purge ON trashed_records (purge_at)`,
    ],
  },
];

import type { Migration } from '../migrate';

export const rollbacksMigrations: Migration[] = [
  {
    name: 'rollbacks-1',
    statements: (engine) => [
      `CREATE TABLE sent_back_records (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        entity text NOT NULL,
        id text NOT NULL,
        trash_stamp text NOT NULL,
        PRIMARY KEY (reader_id, id, entity)
      )${engine === 'sqlite' ? ' WITHOUT ROWID' : ''}`,
    ],
  },
];

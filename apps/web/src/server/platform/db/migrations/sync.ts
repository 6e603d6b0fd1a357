import type { Migration } from '../migrate';

export const syncMigrations: Migration[] = [
  {
    name: 'sync-1',
    statements: [
      `CREATE TABLE sync_epoch (epoch text PRIMARY KEY NOT NULL)`,
      `INSERT INTO sync_epoch (epoch) VALUES ('first')`,
      `CREATE TABLE libraries (
        reader_id text PRIMARY KEY NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        sequence bigint NOT NULL,
        latest_stamp_at bigint NOT NULL,
        latest_added_at bigint NOT NULL,
        book_count integer NOT NULL,
        counted bigint NOT NULL
      )`,
      `CREATE INDEX libraries_uncounted ON libraries (reader_id) WHERE sequence > counted`,
      `CREATE TABLE records (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        entity text NOT NULL,
        id text NOT NULL,
        sequence bigint NOT NULL,
        parent_id text,
        added_at text,
        body text NOT NULL,
        PRIMARY KEY (reader_id, entity, id)
      )`,
      `CREATE INDEX records_by_sequence ON records (reader_id, sequence)`,
      `CREATE INDEX records_by_parent ON records (reader_id, parent_id) WHERE parent_id IS NOT NULL`,
      `CREATE INDEX records_by_added_at ON records (reader_id, added_at) WHERE added_at IS NOT NULL`,
      `CREATE TABLE applied_changes (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        id text NOT NULL,
        PRIMARY KEY (reader_id, id)
      )`,
    ],
  },
  {
    name: 'sync-2',
    statements: (engine) => [
      // The row is all key, which SQLite would otherwise store twice.
      `CREATE TABLE record_references (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        target_id text NOT NULL,
        entity text NOT NULL,
        id text NOT NULL,
        PRIMARY KEY (reader_id, target_id, entity, id)
      )${engine === 'sqlite' ? ' WITHOUT ROWID' : ''}`,
      `INSERT INTO record_references (reader_id, target_id, entity, id)
        SELECT reader_id, parent_id, entity, id FROM records WHERE parent_id IS NOT NULL`,
      `DROP INDEX records_by_parent`,
      `ALTER TABLE records DROP COLUMN parent_id`,
    ],
  },
];

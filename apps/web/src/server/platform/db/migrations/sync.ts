import { randomUUID } from 'node:crypto';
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
  {
    name: 'sync-3',
    statements(engine) {
      const now = new Date();
      // History from before versions counts as written now.
      const version = now.getTime() * 1000;
      return [
        `CREATE TABLE seal_keys (secret text PRIMARY KEY NOT NULL, created_at text NOT NULL)`,
        // An older backup holds no key. It does hold the oldest sessions' ids, which are random and
        // never leave the server, so migrating it again finds the key that was in use.
        `INSERT INTO seal_keys (secret, created_at)
          SELECT id, created_at FROM sessions ORDER BY created_at, id LIMIT 20`,
        `INSERT INTO seal_keys (secret, created_at)
          SELECT '${randomUUID()}', '${now.toISOString()}' WHERE NOT EXISTS (SELECT 1 FROM seal_keys)`,
        `CREATE TABLE library_writes (
          reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
          version bigint NOT NULL,
          previous bigint NOT NULL,
          session_id text,
          stamp_at bigint NOT NULL,
          PRIMARY KEY (reader_id, version)
        )${engine === 'sqlite' ? ' WITHOUT ROWID' : ''}`,
        `ALTER TABLE libraries ADD COLUMN version bigint NOT NULL DEFAULT 0`,
        `ALTER TABLE libraries ADD COLUMN unpruned_version bigint`,
        `ALTER TABLE libraries ADD COLUMN pruned_sequence bigint NOT NULL DEFAULT 0`,
        `ALTER TABLE libraries ADD COLUMN unsealed_sequence bigint NOT NULL DEFAULT 0`,
        `ALTER TABLE libraries ADD COLUMN unsealed_lost integer NOT NULL DEFAULT 0`,
        `UPDATE libraries SET unsealed_sequence = sequence, unpruned_version = ${version}`,
        `ALTER TABLE applied_changes ADD COLUMN version bigint NOT NULL DEFAULT ${version}`,
        `ALTER TABLE records ADD COLUMN deleted_version bigint`,
        `UPDATE records SET deleted_version = ${version}
          WHERE body LIKE '%"deleted":true,"fields":{}%'`,
        `CREATE INDEX records_deleted ON records (reader_id, deleted_version)
          WHERE deleted_version IS NOT NULL`,
      ];
    },
  },
  {
    name: 'sync-4',
    statements: [
      `CREATE TABLE device_versions (
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        session_id text NOT NULL,
        sent bigint NOT NULL,
        given bigint NOT NULL,
        PRIMARY KEY (reader_id, session_id)
      )`,
    ],
  },
  {
    name: 'sync-5',
    statements: [
      `ALTER TABLE libraries ADD COLUMN record_bytes bigint NOT NULL DEFAULT 0`,
      `UPDATE libraries SET record_bytes = (SELECT coalesce(sum(octet_length(body)), 0) FROM records
        WHERE records.reader_id = libraries.reader_id AND deleted_version IS NULL)`,
      `ALTER TABLE libraries ADD COLUMN trash_bytes bigint NOT NULL DEFAULT 0`,
      `ALTER TABLE libraries ADD COLUMN period integer NOT NULL DEFAULT 0`,
      `ALTER TABLE libraries ADD COLUMN period_changes integer NOT NULL DEFAULT 0`,
      `ALTER TABLE libraries ADD COLUMN detach_from bigint`,
      `CREATE INDEX libraries_detaching ON libraries (detach_from) WHERE detach_from IS NOT NULL`,
      `ALTER TABLE library_writes ADD COLUMN push_start bigint`,
    ],
  },
];

import type { Migration } from '../migrate';

const JPEG_HASH = { sqlite: 'lower(hex(sha256(jpeg)))', postgres: `encode(sha256(jpeg), 'hex')` };

export const mediaMigrations: Migration[] = [
  {
    name: 'media-1',
    statements: [
      `CREATE TABLE covers (
        id text PRIMARY KEY NOT NULL,
        reader_id text REFERENCES readers (id) ON DELETE CASCADE,
        source_url text,
        color text,
        review_at text,
        jpeg bytea
      )`,
      `CREATE INDEX covers_by_reader ON covers (reader_id) WHERE reader_id IS NOT NULL`,
      `CREATE INDEX covers_by_review ON covers (review_at) WHERE review_at IS NOT NULL`,
      `CREATE TABLE shelf_photos (
        id text PRIMARY KEY NOT NULL,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        expires_at text NOT NULL,
        jpeg bytea NOT NULL
      )`,
    ],
  },
  {
    name: 'media-2',
    statements: (engine) => [
      `CREATE TABLE pictures (id text PRIMARY KEY NOT NULL, jpeg bytea NOT NULL)`,
      `INSERT INTO pictures (id, jpeg) SELECT ${JPEG_HASH[engine]}, jpeg FROM covers
        WHERE jpeg IS NOT NULL ON CONFLICT DO NOTHING`,
      `ALTER TABLE covers ADD COLUMN picture_id text`,
      `ALTER TABLE covers ADD COLUMN size integer`,
      `ALTER TABLE covers ADD COLUMN released integer NOT NULL DEFAULT 0`,
      `UPDATE covers SET picture_id = ${JPEG_HASH[engine]}, size = length(jpeg), jpeg = NULL
        WHERE jpeg IS NOT NULL`,
      `ALTER TABLE covers DROP COLUMN jpeg`,
      `DROP INDEX covers_by_reader`,
      `CREATE INDEX covers_by_reader ON covers (reader_id, picture_id, size, released)
        WHERE reader_id IS NOT NULL`,
      `CREATE INDEX covers_by_picture ON covers (picture_id) WHERE picture_id IS NOT NULL`,
    ],
  },
];

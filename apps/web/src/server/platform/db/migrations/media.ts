import type { Migration } from '../migrate';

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
];

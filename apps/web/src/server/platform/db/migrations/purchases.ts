import type { Migration } from '../migrate';

export const purchasesMigrations: Migration[] = [
  {
    name: 'purchases-1',
    statements: [
      `CREATE TABLE purchases (
        id text PRIMARY KEY NOT NULL,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        receipt text NOT NULL,
        ends_at text,
        check_at text
      )`,
      `CREATE INDEX purchases_by_reader ON purchases (reader_id)`,
      `CREATE INDEX purchases_by_check ON purchases (check_at)`,
    ],
  },
];

import type { Migration } from '../migrate';

const whileMember = (column: string): string =>
  `FOREIGN KEY (circle_id, ${column}) REFERENCES circle_members (circle_id, reader_id) ON DELETE CASCADE`;

export const circlesMigrations: Migration[] = [
  {
    name: 'circles-1',
    statements: (engine) => [
      `CREATE TABLE circles (
        id text PRIMARY KEY NOT NULL,
        name text,
        owner_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        invite_code text NOT NULL UNIQUE
      )`,
      `CREATE INDEX circles_by_owner ON circles (owner_id)`,
      `CREATE TABLE circle_members (
        circle_id text NOT NULL REFERENCES circles (id) ON DELETE CASCADE,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        joined_at text NOT NULL,
        PRIMARY KEY (circle_id, reader_id)
      )`,
      `CREATE INDEX circle_members_by_reader ON circle_members (reader_id)`,
      `CREATE TABLE shares (
        owner_id text NOT NULL,
        circle_id text NOT NULL,
        kind text NOT NULL,
        item_id text NOT NULL,
        PRIMARY KEY (owner_id, circle_id, kind, item_id),
        ${whileMember('owner_id')}
      )`,
      `CREATE TABLE shared_books (
        owner_id text NOT NULL,
        book_id text NOT NULL,
        circle_id text NOT NULL,
        sort_key text ${engine === 'postgres' ? 'COLLATE "C"' : ''} NOT NULL,
        words text NOT NULL,
        PRIMARY KEY (owner_id, book_id, circle_id),
        ${whileMember('owner_id')}
      )`,
      `CREATE INDEX shared_books_by_circle ON shared_books (circle_id, sort_key)`,
      `CREATE TABLE loan_links (
        lender_id text NOT NULL,
        loan_id text NOT NULL,
        circle_id text NOT NULL,
        borrower_id text NOT NULL,
        book_id text NOT NULL,
        is_out integer NOT NULL,
        PRIMARY KEY (lender_id, loan_id),
        ${whileMember('lender_id')},
        ${whileMember('borrower_id')}
      )`,
      `CREATE INDEX loan_links_by_borrower ON loan_links (borrower_id)`,
      `CREATE INDEX loan_links_by_circle ON loan_links (circle_id)`,
    ],
  },
  { name: 'circles-2', statements: [`ALTER TABLE shared_books ADD COLUMN isbn text`] },
];

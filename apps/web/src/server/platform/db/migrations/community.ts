import type { Migration } from '../migrate';

export const INDEX_ALL_NICKNAMES = `INSERT INTO nickname_endings (inside, ending, reader_id)
  WITH RECURSIVE endings (inside, ending, reader_id) AS (
    SELECT 0, nickname_key, id FROM readers WHERE nickname_key IS NOT NULL
    UNION ALL SELECT 1, substr(ending, 2), reader_id FROM endings WHERE length(ending) > 1
  ) SELECT * FROM endings`;

export const communityMigrations: Migration[] = [
  {
    name: 'community-1',
    statements: [
      `CREATE TABLE follow_requests (
        from_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        to_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        state text NOT NULL,
        PRIMARY KEY (from_id, to_id)
      )`,
      `CREATE INDEX follow_requests_by_receiver ON follow_requests (to_id)`,
      `CREATE TABLE blocks (
        blocker_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        blocked_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        PRIMARY KEY (blocker_id, blocked_id)
      )`,
      `CREATE INDEX blocks_by_blocked ON blocks (blocked_id)`,
      `CREATE TABLE notices (
        id text PRIMARY KEY NOT NULL,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        from_id text REFERENCES readers (id) ON DELETE CASCADE,
        kind text NOT NULL,
        book_title text,
        at text NOT NULL,
        seen integer NOT NULL,
        pushed integer NOT NULL
      )`,
      `CREATE INDEX notices_by_reader ON notices (reader_id, at)`,
      `CREATE INDEX notices_by_sender ON notices (from_id)`,
      `CREATE INDEX notices_by_pushed ON notices (pushed, at)`,
      `CREATE TABLE push_devices (
        token text PRIMARY KEY NOT NULL,
        session_id text NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
        language text NOT NULL
      )`,
      `CREATE INDEX push_devices_by_session ON push_devices (session_id)`,
    ],
  },
  {
    name: 'figures-1',
    statements: (engine) => {
      // These rows are mostly key, which SQLite would otherwise store twice.
      const keyedOnce = engine === 'sqlite' ? 'WITHOUT ROWID' : '';
      return [
        `CREATE TABLE figure_lock (name text PRIMARY KEY NOT NULL)`,
        `INSERT INTO figure_lock (name) VALUES ('figures')`,
        `CREATE TABLE counted_records (
          reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
          record_key text NOT NULL,
          counts text NOT NULL,
          PRIMARY KEY (reader_id, record_key)
        ) ${keyedOnce}`,
        `CREATE TABLE reader_counts (
          reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
          key text NOT NULL,
          kind text NOT NULL,
          label text,
          amount bigint NOT NULL,
          PRIMARY KEY (reader_id, key, kind)
        ) ${keyedOnce}`,
        `CREATE TABLE figures (
          kind text NOT NULL,
          key text NOT NULL,
          label text,
          label_lead integer NOT NULL,
          readers integer NOT NULL,
          amount bigint NOT NULL,
          PRIMARY KEY (key, kind)
        )`,
        `CREATE INDEX figures_by_readers ON figures (kind, readers DESC, key)`,
      ];
    },
  },
  {
    name: 'nicknames-1',
    statements: (engine) => [
      `CREATE TABLE nickname_endings (
        inside integer NOT NULL,
        ending text ${engine === 'postgres' ? 'COLLATE "C"' : ''} NOT NULL,
        reader_id text NOT NULL REFERENCES readers (id) ON DELETE CASCADE,
        PRIMARY KEY (inside, ending, reader_id)
      ) ${engine === 'sqlite' ? 'WITHOUT ROWID' : ''}`,
      INDEX_ALL_NICKNAMES,
      `CREATE INDEX nickname_endings_by_reader ON nickname_endings (reader_id)`,
    ],
  },
  {
    // Initials now make one word of a name's key, so libraries that have any are counted again.
    name: 'figures-2',
    statements: [
      `UPDATE libraries SET counted = 0 WHERE reader_id IN
        (SELECT reader_id FROM reader_counts WHERE (' ' || key || ' ') LIKE '% _ %')`,
    ],
  },
];

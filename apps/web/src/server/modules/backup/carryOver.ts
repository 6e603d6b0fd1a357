import { sql, type SQL } from 'drizzle-orm';
import { pick, zipObject } from 'es-toolkit';
import { eraseReader } from '../account/erasure';
import type { Queries } from '../../platform/db/database';
import { erasedReaders, readers } from '../../platform/db/tables/account';
import { digest } from '../../platform/digest';
import type { Clock } from '../../platform/services/clock';
import { fromCell, linesOf } from './format';
import { resumeStanding, type PresentRows } from './resumeStanding';
import type { Row } from './snapshot';

interface Carried {
  /** The tables that its columns refer to. */
  refers?: Record<string, string>;
  /** The column of the reader whose present rows replace theirs in the backup. */
  madeBy?: string;
  /** Columns that overwrite those of the backup's row with the same id. */
  renewed?: string[];
}

/** What no device can send again. */
const CARRIED: Record<string, Carried | undefined> = {
  readers: { renewed: ['nickname', 'nickname_key', 'accepts_requests', 'is_staff'] },
  erased_readers: {},
  sessions: { refers: { reader_id: 'readers' }, madeBy: 'reader_id' },
  push_devices: { refers: { session_id: 'sessions' } },
  identities: { refers: { reader_id: 'readers' } },
  purchases: { refers: { reader_id: 'readers' } },
  covers: { refers: { reader_id: 'readers' } },
  follow_requests: { refers: { from_id: 'readers', to_id: 'readers' }, madeBy: 'from_id' },
  blocks: { refers: { blocker_id: 'readers', blocked_id: 'readers' }, madeBy: 'blocker_id' },
  circles: { refers: { owner_id: 'readers' }, renewed: ['name', 'owner_id', 'invite_code'] },
  circle_members: { refers: { circle_id: 'circles', reader_id: 'readers' } },
  shares: { refers: { circle_id: 'circles', owner_id: 'readers' }, madeBy: 'owner_id' },
  reports: { refers: { reporter_id: 'readers', target_id: 'readers' }, renewed: ['state'] },
  hidden_names: { refers: { target_id: 'readers' } },
  audit_entries: { refers: { moderator_id: 'readers', target_id: 'readers' } },
};

const equal = (column: string, value: unknown): SQL => sql`${sql.identifier(column)} = ${value}`;

/** Adds or renews a row, unless it refers to one that is not there. */
async function carry(tx: Queries, table: string, row: Row): Promise<void> {
  const { refers = {}, renewed } = CARRIED[table] ?? {};
  for (const [column, parent] of Object.entries(refers)) {
    const referred = sql`select id from ${sql.identifier(parent)} where id = ${row[column]}`;
    if (row[column] !== null && (await tx.execute(referred)).length === 0) return;
  }
  const into = sql.identifier(table);
  const names = Object.keys(row).map((name) => sql.identifier(name));
  const values = Object.values(row).map((value) => sql.param(value));
  await tx.execute(sql`insert into ${into} ${names} values ${values} on conflict do nothing`);
  if (!renewed) return;
  const changes = Object.entries(pick(row, renewed)).map((cell) => equal(...cell));
  await tx.execute(sql`update ${into} set ${sql.join(changes, sql`, `)} where id = ${row.id}`);
}

async function carryReader(tx: Queries, row: Row): Promise<void> {
  // In the backup, the nickname may still be someone else's. It is given once all are free.
  await carry(tx, 'readers', { ...row, nickname: null, nickname_key: null });
  // Their present rows follow in the file. Any other they have since withdrawn.
  for (const [table, { madeBy } = {}] of Object.entries(CARRIED)) {
    if (!madeBy) continue;
    await tx.execute(sql`delete from ${sql.identifier(table)} where ${equal(madeBy, row.id)}`);
  }
}

/**
 * Brings accounts up to date after a restore, from a copy of the database that was replaced, so
 * that nobody loses what they gained since the backup, or regains what was taken from them.
 */
export async function carryOver(tx: Queries, replacedFile: string, clock: Clock): Promise<void> {
  const present: PresentRows = { readers: [], circle_members: [], suspensions: [] };
  for await (const line of linesOf(replacedFile)) {
    if (line.kind !== 'rows') continue;
    const { table, columns, rows } = line;
    const noted = (present as Partial<Record<string, Row[]>>)[table];
    if (!noted && !CARRIED[table]) continue;
    for (const cells of rows) {
      const row = zipObject(columns, cells.map(fromCell));
      noted?.push(row);
      if (table === 'readers') await carryReader(tx, row);
      else if (CARRIED[table]) await carry(tx, table, row);
    }
  }
  const erased = new Set((await tx.select().from(erasedReaders)).map(({ idHash }) => idHash));
  for (const reader of await tx.select({ id: readers.id, email: readers.email }).from(readers)) {
    if (erased.has(digest(reader.id))) await eraseReader(tx, reader, clock);
  }
  await resumeStanding(tx, present, clock.now());
}

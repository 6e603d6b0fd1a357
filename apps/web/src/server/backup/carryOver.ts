import { eq, sql } from 'drizzle-orm';
import { zipObject } from 'es-toolkit';
import { eraseReader } from '../account/erasure';
import type { Queries } from '../db/database';
import { erasedReaders, readers, sessions } from '../db/tables/account';
import { digest } from '../digest';
import type { Clock } from '../services/clock';
import { fromCell, linesOf } from './format';
import type { Row } from './snapshot';

/** What no device can send again. For each table, the tables that its columns refer to. */
const CARRIED: Record<string, Record<string, string> | undefined> = {
  readers: {},
  erased_readers: {},
  sessions: { reader_id: 'readers' },
  push_devices: { session_id: 'sessions' },
  identities: { reader_id: 'readers' },
  purchases: { reader_id: 'readers' },
  covers: { reader_id: 'readers' },
  blocks: { blocker_id: 'readers', blocked_id: 'readers' },
};

/** Adds a row, unless it clashes with one of the backup's or refers to one that is not there. */
async function add(tx: Queries, table: string, row: Row): Promise<void> {
  for (const [column, parent] of Object.entries(CARRIED[table] ?? {})) {
    const referred = sql`select id from ${sql.identifier(parent)} where id = ${row[column]}`;
    if (row[column] !== null && (await tx.execute(referred)).length === 0) return;
  }
  const names = Object.keys(row).map((name) => sql.identifier(name));
  const values = Object.values(row).map((value) => sql.param(value));
  await tx.execute(
    sql`insert into ${sql.identifier(table)} ${names} values ${values} on conflict do nothing`,
  );
}

async function carry(tx: Queries, table: string, row: Row): Promise<void> {
  await add(tx, table, row);
  if (table !== 'readers') return;
  // In the backup, the nickname may still be someone else's.
  await add(tx, table, { ...row, nickname: null, nickname_key: null });
  // Their present sessions follow in the file. Any other has been revoked since.
  await tx.delete(sessions).where(eq(sessions.readerId, String(row.id)));
}

/**
 * Brings accounts up to date after a restore, from a copy of the database that was replaced: later
 * sign-ups, sign-ins, covers and blocks stay, and deleted accounts and revoked tokens stay gone.
 */
export async function carryOver(tx: Queries, replacedFile: string, clock: Clock): Promise<void> {
  for await (const line of linesOf(replacedFile)) {
    if (line.kind !== 'rows' || !CARRIED[line.table]) continue;
    for (const cells of line.rows) {
      await carry(tx, line.table, zipObject(line.columns, cells.map(fromCell)));
    }
  }
  const erased = new Set((await tx.select().from(erasedReaders)).map(({ idHash }) => idHash));
  for (const reader of await tx.select({ id: readers.id, email: readers.email }).from(readers)) {
    if (erased.has(digest(reader.id))) await eraseReader(tx, reader, clock);
  }
}

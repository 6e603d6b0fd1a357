import { dirname, resolve } from 'node:path';
import { sql, type SQL, type SQLChunk } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { ServerContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import {
  applyMigrations,
  knownMigrations,
  tablesOf,
  virtualTablesOf,
} from '../../platform/db/migrate';
import { MIGRATIONS } from '../../platform/db/migrations';
import { backupFolder } from '../../platform/db/open';
import { erasedReaders, signInCodes } from '../../platform/db/tables/account';
import { withdrawalLog } from '../../platform/db/tables/core';
import { logWithdrawals } from '../../platform/db/withdrawals';
import { closeAccount } from '../account/closing';
import { findErased } from '../account/readers';
import { carryOver } from './carryOver';
import { readBackup, type Rows, type VerifiedBackup } from './format';
import { replayWithdrawals, type AccessOutcome } from './replayWithdrawals';

interface RestoreOptions {
  /** A backup of the present data, if there is any. */
  replacedFile?: string;
  /** The operator's word that the withdrawal log lacks nothing. */
  keepAccess: boolean;
  onProgress(rows: number): void;
}

const commaList = (items: SQLChunk[]): SQL => sql.join(items, sql`, `);

async function insert(tx: Queries, { table, columns, rows }: Rows): Promise<void> {
  const names = commaList(columns.map((name) => sql.identifier(name)));
  const values = rows.map((row) => sql`(${commaList(row.map((cell) => sql.param(cell)))})`);
  await tx.execute(
    sql`insert into ${sql.identifier(table)} (${names}) values ${commaList(values)}`,
  );
}

/**
 * Replaces all that the database holds, in one transaction. The rows go into the tables as they
 * were when the backup was taken, and are then migrated.
 */
export async function restoreBackup(
  context: ServerContext,
  { file, migrations }: VerifiedBackup,
  { replacedFile, keepAccess, onProgress }: RestoreOptions,
): Promise<AccessOutcome> {
  const { db, modules } = context;
  const taken = knownMigrations(migrations, MIGRATIONS);
  const tables = [...tablesOf(MIGRATIONS).reverse(), ...virtualTablesOf(MIGRATIONS, db.engine)];

  const folder = backupFolder(context.settings);

  const outcome = await db.transaction(async (tx) => {
    const [present] = replacedFile ? await tx.select().from(withdrawalLog) : [];
    const erasures = await tx.select().from(erasedReaders);
    for (const table of tables) await tx.execute(sql`drop table ${sql.identifier(table)}`);
    await tx.execute(sql`delete from migrations`);
    await applyMigrations(tx, db.engine, taken);
    // Migrations put in first rows, which the backup holds too.
    for (const table of tablesOf(taken))
      await tx.execute(sql`delete from ${sql.identifier(table)}`);

    let rows = 0;
    for await (const line of readBackup(file)) {
      if (line.kind !== 'rows') continue;
      await insert(tx, line);
      onProgress((rows += line.rows.length));
    }
    if (db.engine === 'postgres') {
      await tx.execute(
        sql`select setval(pg_get_serial_sequence('editions', 'id'), max(id)) from editions`,
      );
    }
    await applyMigrations(tx, db.engine, MIGRATIONS);
    // A code in the backup may have been used since.
    await tx.delete(signInCodes);
    // Frees their addresses and identities for the newer accounts that are carried over.
    for (const reader of await findErased(tx, erasures)) await closeAccount(tx, reader, context);

    const hasLog = tablesOf(taken).includes('withdrawal_log');
    const [inBackup] = hasLog ? await tx.select().from(withdrawalLog) : [];
    // A server that finds its database gone starts a new one, with a log of its own.
    const startedAfresh = inBackup !== undefined && inBackup.id !== present?.id;
    const carried = replacedFile
      ? await carryOver(tx, replacedFile, modules, startedAfresh)
      : undefined;
    for (const { afterRestore } of modules)
      await afterRestore?.(tx, context, startedAfresh ? undefined : carried);

    const folders = uniq([folder, dirname(resolve(file))]);
    const inReplaced = startedAfresh ? undefined : present;
    const access = await replayWithdrawals(
      { tx, context },
      { folders, inBackup, inReplaced, keepAccess },
    );
    // What a restore takes away was not withdrawn now, and stays out of the log.
    tx.withdrawals?.splice(0);
    return access;
  });
  await db
    .transaction((tx) => logWithdrawals(tx, folder, []))
    .catch((err: unknown) => context.log.warn({ err }, 'withdrawal log not written'));
  return outcome;
}

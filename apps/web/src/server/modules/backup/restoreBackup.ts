import { sql, type SQL, type SQLChunk } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import {
  applyMigrations,
  knownMigrations,
  tablesOf,
  virtualTablesOf,
} from '../../platform/db/migrate';
import { MIGRATIONS } from '../../platform/db/migrations';
import { carryOver } from './carryOver';
import { fromCell, linesOf, type Batch, type Header } from './format';

const commaList = (items: SQLChunk[]): SQL => sql.join(items, sql`, `);

async function insert(tx: Queries, { table, columns, rows }: Batch): Promise<void> {
  const names = commaList(columns.map((name) => sql.identifier(name)));
  const values = rows.map(
    (row) => sql`(${commaList(row.map((cell) => sql.param(fromCell(cell))))})`,
  );
  await tx.execute(
    sql`insert into ${sql.identifier(table)} (${names}) values ${commaList(values)}`,
  );
}

/**
 * Replaces all that the database holds, in one transaction. The rows go into the tables as they
 * were when the backup was taken, and are then migrated. `verifyBackup` gives the header.
 */
export async function restoreBackup(
  context: ServerContext,
  file: string,
  header: Header,
  replacedFile?: string,
): Promise<void> {
  const { db, modules } = context;
  const taken = knownMigrations(header.migrations, MIGRATIONS);
  const tables = [...tablesOf(MIGRATIONS).reverse(), ...virtualTablesOf(MIGRATIONS, db.engine)];

  await db.transaction(async (tx) => {
    for (const table of tables) await tx.execute(sql`drop table ${sql.identifier(table)}`);
    await tx.execute(sql`delete from migrations`);
    await applyMigrations(tx, db.engine, taken);
    // Migrations put in first rows, which the backup holds too.
    for (const table of tablesOf(taken))
      await tx.execute(sql`delete from ${sql.identifier(table)}`);

    for await (const line of linesOf(file)) if (line.kind === 'rows') await insert(tx, line);
    if (db.engine === 'postgres') {
      await tx.execute(
        sql`select setval(pg_get_serial_sequence('editions', 'id'), max(id)) from editions`,
      );
    }
    await applyMigrations(tx, db.engine, MIGRATIONS);
    const replaced = replacedFile ? await carryOver(tx, replacedFile, modules) : undefined;
    for (const { afterRestore } of modules) await afterRestore?.(tx, context, replaced);
  });
}

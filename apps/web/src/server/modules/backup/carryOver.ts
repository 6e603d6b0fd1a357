import { sql, type SQL } from 'drizzle-orm';
import { omit, pick, zipObject } from 'es-toolkit';
import type { ServerModule, RowsByTable, CarriedTable } from '../../platform/context';
import type { Queries, Row } from '../../platform/db/database';
import { readBackup } from './format';

const equal = (column: string, value: unknown): SQL => sql`${sql.identifier(column)} = ${value}`;

/** Inserts or updates a row, unless it refers to one that is not there. */
async function carry(tx: Queries, table: string, row: Row, rule: CarriedTable): Promise<void> {
  const { references = {}, overwrites } = rule;
  for (const [column, parent] of Object.entries(references)) {
    const referred = sql`select id from ${sql.identifier(parent)} where id = ${row[column]}`;
    if (row[column] !== null && (await tx.execute(referred)).length === 0) return;
  }
  const into = sql.identifier(table);
  const names = Object.keys(row).map((name) => sql.identifier(name));
  const values = Object.values(row).map((value) => sql.param(value));
  await tx.execute(sql`insert into ${into} ${names} values ${values} on conflict do nothing`);
  if (!overwrites) return;
  const changes = Object.entries(pick(row, overwrites)).map((cell) => equal(...cell));
  await tx.execute(sql`update ${into} set ${sql.join(changes, sql`, `)} where id = ${row.id}`);
}

/**
 * Copies the modules' carried tables from a backup of the replaced database, so that nobody loses
 * what they gained since the restored backup, or regains what was taken from them. A database
 * that started afresh knows nothing of the backup's rows, so it only adds to them.
 */
export async function carryOver(
  tx: Queries,
  replacedFile: string,
  modules: readonly ServerModule[],
  startedAfresh: boolean,
): Promise<RowsByTable> {
  const carried = new Map(
    modules
      .flatMap(({ carriedTables = {} }) => Object.entries(carriedTables))
      .map(([table, rule]): [string, CarriedTable] => [
        table,
        startedAfresh ? omit(rule, ['ownerColumn', 'overwrites']) : rule,
      ]),
  );
  const replaced: RowsByTable = {};
  for (const table of modules.flatMap(({ restoreReads = [] }) => restoreReads))
    replaced[table] = [];

  async function carryReader(row: Row, rule: CarriedTable): Promise<void> {
    // In the backup, the nickname may still be someone else's. It is set once all are free.
    await carry(tx, 'readers', { ...row, nickname: null, nickname_key: null }, rule);
    // Their current rows follow in the file. They have withdrawn any other since.
    for (const [table, { ownerColumn }] of carried) {
      if (!ownerColumn) continue;
      await tx.execute(
        sql`delete from ${sql.identifier(table)} where ${equal(ownerColumn, row.id)}`,
      );
    }
  }

  for await (const line of readBackup(replacedFile)) {
    if (line.kind !== 'rows') continue;
    const { table, columns, rows } = line;
    const rule = carried.get(table);
    if (!rule && !replaced[table]) continue;
    for (const cells of rows) {
      const row = zipObject(columns, cells);
      replaced[table]?.push(row);
      if (rule) await (table === 'readers' ? carryReader(row, rule) : carry(tx, table, row, rule));
    }
  }
  return replaced;
}

import { eq, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn } from 'drizzle-orm/pg-core';
import { MAX_ROWS_PER_STATEMENT, type Queries } from './database';

/** Deletes a few of one reader's rows, and says how many. */
export type DeleteBatch = (tx: Queries, readerId: string) => Promise<number>;

/** For a table with a key of several columns. An `order` that follows the disk saves writes. */
export function deleteBatchBy(owner: PgColumn, order = owner): DeleteBatch {
  const columns = getTableConfig(owner.table).primaryKeys.flatMap((key) => key.columns);
  const key = sql.raw(columns.map(({ name }) => `"${name}"`).join());
  return async (tx, readerId) => {
    const batch = sql`select ${key} from ${owner.table} where ${eq(owner, readerId)}
      order by ${order} limit ${MAX_ROWS_PER_STATEMENT}`;
    const deleted = await tx.execute(
      sql`delete from ${owner.table} where (${key}) in (${batch}) returning 1`,
    );
    return deleted.length;
  };
}

import { sql, type Placeholder } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pg-proxy';
import { once, range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Builders, Queries } from './database';

type Values = Record<string, unknown>;

interface Prepared<Result> {
  execute(values?: Values): Promise<Result>;
}

/** Nearly every list is one item long, a few, or a full chunk. */
const MAX_CACHED_LENGTHS = 8;

// Drizzle ties a prepared query to whatever built it, and each transaction is a new builder. It sends
// the statement before `execute` returns, so no other query can come between.
let currentDb: Queries | undefined;
const builders = drizzle((...query) => (currentDb as Queries).run(...query));

function executeOn<Result>(db: Queries, query: Prepared<Result>, values?: Values): Promise<Result> {
  currentDb = db;
  try {
    return query.execute(values);
  } finally {
    currentDb = undefined;
  }
}

/**
 * A query that is built once, for any database or transaction: building costs more than running.
 * A column's `$defaultFn` is called only at that building.
 */
export function preparedQuery<Result>(
  build: (db: Builders) => Prepared<Result>,
): (db: Queries) => Prepared<Result> {
  const query = once(() => build(builders));
  return (db) => ({ execute: (values) => executeOn(db, query(), values) });
}

/** The same for a query on a list, built once for each length. An item names its placeholders. */
export function preparedListQuery<Result>(
  build: (db: Builders, items: ((field: string) => Placeholder)[]) => Prepared<Result>,
): (db: Queries, items: readonly Values[], shared: Values) => Promise<Result> {
  const itemAt =
    (index: number) =>
    (field: string): Placeholder =>
      sql.placeholder(field + index);
  const byLength = new LRUCache<number, (db: Queries) => Prepared<Result>>({
    max: MAX_CACHED_LENGTHS,
    memoMethod: (length) => preparedQuery((db) => build(db, range(length).map(itemAt))),
  });
  return (db, items, shared) => {
    const values = { ...shared };
    items.forEach((item, index) => {
      for (const field in item) values[field + index] = item[field];
    });
    return byLength.memo(items.length)(db).execute(values);
  };
}

import { drizzle, type PgRemoteDatabase } from 'drizzle-orm/pg-proxy';
import type { Engine, EngineName } from './engine';

/** Drizzle's query builders, in or out of a transaction. `execute` gives an array of rows. */
export type Queries = Omit<PgRemoteDatabase, 'transaction'>;

export interface Database extends Queries {
  readonly engine: EngineName;
  /**
   * All or nothing, and on disk when it resolves. Inside, query only through `tx` and wait for
   * nothing else: on SQLite every other write waits for this one. Lock a row by updating it.
   */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export function databaseOn(engine: Engine): Database {
  const transaction: Database['transaction'] = (work) =>
    engine.transaction(async (run) => {
      let open = true;
      // A query that outlives its transaction would otherwise land in someone else's.
      const tx = drizzle((...query) =>
        open ? run(...query) : Promise.reject(new Error('The transaction has ended.')),
      );
      try {
        return await work(tx);
      } finally {
        open = false;
      }
    });
  const queries: Queries = drizzle(engine.run);
  return Object.assign(queries, { engine: engine.name, transaction, close: () => engine.close() });
}

import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type PgRemoteDatabase, type RemoteCallback } from 'drizzle-orm/pg-proxy';
import type { Withdrawal } from './withdrawalLog';

export type EngineName = 'sqlite' | 'postgres';

/** What differs between SQLite and PostgreSQL. Everything above it is written once. */
export interface Engine {
  name: EngineName;
  run: RemoteCallback;
  transaction<T>(work: (run: RemoteCallback) => Promise<T>): Promise<T>;
  /**
   * Clears deleted rows out of the engine's files, where it can. A file of up to `maxRewriteBytes`
   * is rewritten, once for each value of `erasures`.
   */
  scrub?: (erasures: number, maxRewriteBytes: number) => Promise<void>;
  close(): Promise<void>;
}

// Both engines cap the values bound in one statement.
export const MAX_ROWS_PER_STATEMENT = 250;

export type Row = Record<string, unknown>;

export type Builders = Omit<PgRemoteDatabase, 'transaction'>;

/** Drizzle's query builders, in or out of a transaction. `execute` gives an array of rows. */
export interface Queries extends Builders {
  /** Where the builders send their statements. */
  readonly run: RemoteCallback;
  /** In a transaction, what `recordWithdrawal` has been told so far. */
  readonly withdrawals?: Withdrawal[];
}

export interface Database extends Queries, Pick<Engine, 'scrub'> {
  readonly engine: EngineName;
  /**
   * All or nothing, and on disk when it resolves. Inside, query only through `tx` and wait for
   * nothing else: on SQLite every other write waits for this one. Lock a row by updating it.
   */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const queriesOn = (run: RemoteCallback): Queries => Object.assign(drizzle(run), { run });

export function createDatabase(
  engine: Engine,
  logWithdrawals: (tx: Queries, withdrawals: Withdrawal[]) => Promise<void>,
): Database {
  const transaction: Database['transaction'] = (work) =>
    engine.transaction(async (run) => {
      let open = true;
      // A query that outlives its transaction would otherwise land in someone else's.
      const tx = queriesOn((...query) =>
        open ? run(...query) : Promise.reject(new Error('The transaction has ended.')),
      );
      try {
        const withdrawals: Withdrawal[] = [];
        const result = await work(Object.assign(tx, { withdrawals }));
        if (withdrawals.length > 0) await logWithdrawals(tx, withdrawals);
        return result;
      } finally {
        open = false;
      }
    });
  const queries = queriesOn(engine.run);
  return Object.assign(queries, {
    engine: engine.name,
    scrub: engine.scrub,
    transaction,
    close: () => engine.close(),
  });
}

/** The position of this exact text in a column, from 1, or 0 if it is absent. */
export const textPosition = ({ engine }: Database, column: Column | SQL, text: string): SQL =>
  sql`${sql.raw(engine === 'sqlite' ? 'instr' : 'strpos')}(${column}, ${text})`;

export const contains = (db: Database, column: Column | SQL, text: string): SQL =>
  sql`${textPosition(db, column, text)} > 0`;

import { sql } from 'drizzle-orm';
import type { Database } from './database';
import type { EngineName } from './engine';

export interface Migration {
  /** Recorded once applied, so a released migration is never renamed or edited. */
  name: string;
  /** One statement each, in SQL that both engines accept; a function where they must differ. */
  statements: string[] | ((engine: EngineName) => string[]);
}

const MIGRATION_LOCK = 72_382;

/** Applies what is missing in one transaction. Servers that start together take turns. */
export function migrate(db: Database, migrations: readonly Migration[]): Promise<void> {
  return db.transaction(async (tx) => {
    if (db.engine === 'postgres') {
      await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    }
    await tx.execute(sql`create table if not exists migrations (name text primary key not null)`);
    const rows = await tx.execute<{ name: string }>(sql`select name from migrations`);
    const applied = rows.map(({ name }) => name);

    const unknown = applied.find((name) => !migrations.some((known) => known.name === name));
    if (unknown) {
      throw new Error(`The database is from a newer Rafta (it has "${unknown}"). Upgrade first.`);
    }

    for (const { name, statements } of migrations) {
      if (applied.includes(name)) continue;
      for (const statement of Array.isArray(statements) ? statements : statements(db.engine)) {
        await tx.execute(sql.raw(statement));
      }
      await tx.execute(sql`insert into migrations (name) values (${name})`);
    }
  });
}

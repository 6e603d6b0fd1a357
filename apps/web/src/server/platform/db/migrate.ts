import { sql } from 'drizzle-orm';
import type { Database, Queries, EngineName } from './database';

export interface Migration {
  /** Recorded once applied, so a released migration is never renamed or edited. */
  name: string;
  /** One statement each, in SQL that both engines accept; a function where they must differ. */
  statements: string[] | ((engine: EngineName) => string[]);
}

const MIGRATION_LOCK = 72_382;

export const statementsOf = ({ statements }: Migration, engine: EngineName): string[] =>
  Array.isArray(statements) ? statements : statements(engine);

/** Those with these names, in their own order. */
export function knownMigrations(names: string[], migrations: readonly Migration[]): Migration[] {
  const unknown = names.find((name) => !migrations.some((known) => known.name === name));
  if (unknown) {
    throw new Error(`The database is from a newer Rafta (it has "${unknown}"). Upgrade first.`);
  }
  return migrations.filter(({ name }) => names.includes(name));
}

export async function applyMigrations(
  tx: Queries,
  engine: EngineName,
  migrations: readonly Migration[],
): Promise<void> {
  if (engine === 'postgres') await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await tx.execute(sql`create table if not exists migrations (name text primary key not null)`);
  const rows = await tx.execute<{ name: string }>(sql`select name from migrations`);
  const names = rows.map(({ name }) => name);
  const applied = knownMigrations(names, migrations);

  for (const migration of migrations) {
    if (applied.includes(migration)) continue;
    for (const statement of statementsOf(migration, engine)) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into migrations (name) values (${migration.name})`);
  }
}

/** Applies what is missing in one transaction. Servers that start together take turns. */
export const migrate = (db: Database, migrations: readonly Migration[]): Promise<void> =>
  db.transaction((tx) => applyMigrations(tx, db.engine, migrations));

const namedBy = (pattern: RegExp, migrations: readonly Migration[], engine: EngineName): string[] =>
  migrations
    .flatMap((migration) => statementsOf(migration, engine))
    .flatMap((statement) => pattern.exec(statement)?.[1] ?? []);

/** The tables that hold rows of their own, each after those that it refers to. */
export const tablesOf = (migrations: readonly Migration[]): string[] =>
  namedBy(/^CREATE TABLE (\w+)/, migrations, 'sqlite');

/** SQLite's full-text indexes, which fill themselves but are dropped as tables. */
export const virtualTablesOf = (migrations: readonly Migration[], engine: EngineName): string[] =>
  namedBy(/^CREATE VIRTUAL TABLE (\w+)/, migrations, engine);

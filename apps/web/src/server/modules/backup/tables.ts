import type { EngineName } from '../../platform/db/engine';
import { statementsOf, type Migration } from '../../platform/db/migrate';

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

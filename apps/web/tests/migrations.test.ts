import { getTableName, is, sql } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { expect, it, onTestFinished } from 'vitest';
import { findModules } from '../../../dev/paths';
import { startSurroundings } from '../../../dev/server/surroundings';
import { Teardown } from '../../../dev/teardown';
import { migrate } from '../src/server/platform/db/migrate';
import { MIGRATIONS } from '../src/server/platform/db/migrations';
import { factsInDatabase } from './support/schemaFacts';
import { serverForTest } from './support/useServer';

const names = (columns) => columns.map(({ name }) => name).join();

function factsDeclaredBy(table) {
  const { name, columns, primaryKeys, uniqueConstraints, indexes, foreignKeys } =
    getTableConfig(table);
  return [
    ...columns.map((c) => `column ${c.name} ${c.getSQLType()}${c.notNull ? ' not null' : ''}`),
    ...columns.filter((c) => c.primary || c.isUnique).map((c) => `unique ${c.name}`),
    ...[...primaryKeys, ...uniqueConstraints].map((key) => `unique ${names(key.columns)}`),
    ...indexes.map(
      ({ config }) => `${config.unique ? 'unique' : 'index'} ${names(config.columns)}`,
    ),
    ...foreignKeys.map((key) => {
      const { columns, foreignTable } = key.reference();
      return `refers ${names(columns)} to ${getTableName(foreignTable)} on delete ${key.onDelete ?? 'no action'}`;
    }),
  ].map((fact) => `${name} ${fact}`);
}

it('builds exactly the columns, indexes and references that the table files declare', async () => {
  const files = await findModules('apps/web/src/server/platform/db/tables');
  const modules = await Promise.all([...files.values()].map((load) => load()));
  const tables = modules.flatMap(Object.values).filter((value) => is(value, PgTable));
  const { context } = await serverForTest();
  const facts = await factsInDatabase(context.db);
  expect(facts).toContain('readers unique nickname_key');
  expect(facts.sort()).toEqual(tables.flatMap(factsDeclaredBy).sort());
});

it('deletes with a reader every row that is theirs, and lets no row prevent it', async () => {
  const facts = await factsInDatabase((await serverForTest()).context.db);
  const owned = facts.flatMap(
    (fact) => /^(\w+) column reader_id text not null/.exec(fact)?.[1] ?? [],
  );
  expect(owned).toContain('sessions');
  for (const table of owned) {
    expect(facts).toContain(`${table} refers reader_id to readers on delete cascade`);
  }
  expect(facts.filter((fact) => / to readers on delete (no action|restrict)/.test(fact))).toEqual(
    [],
  );
});

it('applies each migration once when several servers start on an empty database', async () => {
  const teardown = new Teardown();
  onTestFinished(teardown.close);
  const beside = await startSurroundings(teardown, {});
  const [{ context }] = await Promise.all([1, 2, 3].map(() => serverForTest({ beside })));
  expect(await context.db.execute(sql`select * from migrations`)).toHaveLength(MIGRATIONS.length);
});

it('leaves nothing of a migration that fails', async () => {
  const { db } = (await serverForTest()).context;
  const before = await factsInDatabase(db);
  const broken = { name: 'broken', statements: ['CREATE TABLE half (id text)', 'NONSENSE'] };
  await expect(migrate(db, [...MIGRATIONS, broken])).rejects.toThrow('NONSENSE');
  expect(await factsInDatabase(db)).toEqual(before);
});

it('branches by engine, and then refuses the database to the older release', async () => {
  const server = await serverForTest();
  const { db } = server.context;
  const newer = { name: 'newer', statements: (engine) => [`CREATE TABLE on_${engine} (id text)`] };
  await migrate(db, [...MIGRATIONS, newer]);
  expect(await factsInDatabase(db)).toContain(`on_${db.engine} column id text`);
  await expect(serverForTest({ beside: server })).rejects.toThrow('from a newer Rafta');
});

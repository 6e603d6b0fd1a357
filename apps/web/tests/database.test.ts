import { eq, sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { flag, jsonText } from '../src/server/platform/db/columns';
import { faultOf } from '../src/server/platform/db/faults';
import { serverForFile } from './support/useServer';

const { db } = (await serverForFile()).context;

const things = pgTable('things', {
  id: text('id').primaryKey(),
  parent: text('parent'),
  count: integer('count'),
  on: flag('is_on'),
  data: jsonText('data'),
});
await db.execute(sql`create table things (id text primary key, parent text references things (id),
  count integer, is_on integer, data text)`);

beforeEach(async () => {
  await db.delete(things);
});
const ids = async () => (await db.select().from(things)).map(({ id }) => id).sort();

it('gives back what was stored, and leaves quoted SQL text alone', async () => {
  const full = {
    id: `ı'$1 (default, ?)`,
    parent: null,
    count: -3,
    on: true,
    data: ['\0', '\ud800'],
  };
  await db.insert(things).values([full, { id: 'bare', on: false }]);
  expect(await db.select().from(things).orderBy(things.on)).toEqual([
    { id: 'bare', parent: null, count: null, on: false, data: null },
    full,
  ]);
  expect(await db.execute(sql`select '($1, default)' as said, count(*) as n from things`)).toEqual([
    { said: '($1, default)', n: 2 },
  ]);
});

it('hides a transaction until it commits, and rolls back nothing but it', async () => {
  let outsider;
  const failing = db.transaction(async (tx) => {
    await tx.insert(things).values({ id: 'inside' });
    outsider = db.insert(things).values({ id: 'outside' }).execute();
    expect(await ids()).not.toContain('inside');
    throw new Error('abandoned');
  });
  await expect(failing).rejects.toThrow('abandoned');
  await outsider;
  expect(await ids()).toEqual(['outside']);
});

it('loses no update among transactions that lock a row by updating it', async () => {
  await db.insert(things).values({ id: 'counter', count: 0 });
  const increment = () =>
    db.transaction(async (tx) => {
      const [{ count }] = await tx.update(things).set({ on: true }).returning();
      await new Promise(setImmediate);
      await tx
        .update(things)
        .set({ count: count + 1 })
        .where(eq(things.id, 'counter'));
    });
  await Promise.all(Array.from({ length: 40 }, increment));
  expect(await db.select({ count: things.count }).from(things)).toEqual([{ count: 40 }]);
});

it('keeps exactly the transactions that succeed, each readable as soon as it is answered', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom('commit', 'throw', 'clash')), async (endings) => {
      await db.delete(things);
      const results = await Promise.allSettled(
        endings.map(async (ending, n) => {
          const id = `${ending}-${n}`;
          await db.transaction(async (tx) => {
            await tx.insert(things).values({ id });
            if (ending === 'clash') await tx.insert(things).values({ id });
            if (ending === 'throw') throw new Error(id);
          });
          return (await ids()).find((stored) => stored === id);
        }),
      );
      const kept = endings.flatMap((ending, n) => (ending === 'commit' ? `commit-${n}` : []));
      expect(results.flatMap(({ value }) => value ?? [])).toEqual(kept);
      expect(await ids()).toEqual(kept.sort());
    }),
    { seed: 2, numRuns: 25 },
  );
});

it('refuses a query that outlives its transaction', async () => {
  const { tx } = await db.transaction(async (tx) => ({ tx }));
  await expect(tx.insert(things).values({ id: 'late' })).rejects.toThrow();
  expect(await ids()).toEqual([]);
});

it('names the faults that callers act on', async () => {
  const faultIn = (query) => query.then(() => 'none', faultOf);
  await db.insert(things).values({ id: 'a' });
  expect(await faultIn(db.insert(things).values({ id: 'a' }))).toBe('duplicate');
  expect(await faultIn(db.insert(things).values({ id: 'b', parent: 'c' }))).toBe(
    'missing_reference',
  );
  expect(await faultIn(db.execute(sql`select nothing_known from things`))).toBeUndefined();
});

it.runIf(db.engine === 'sqlite')(
  'writes through a log that is synced at every commit',
  async () => {
    expect(await db.execute(sql`pragma journal_mode`)).toEqual([{ journal_mode: 'wal' }]);
    expect(await db.execute(sql`pragma synchronous`)).toEqual([{ synchronous: 2 }]);
  },
);

it.runIf(db.engine === 'sqlite')('confirms no transaction that a full disk undid', async () => {
  await db.execute(sql`pragma max_page_count = 1`);
  const rows = [{ id: 'before' }, { id: 'huge', data: 'x'.repeat(1e6) }, { id: 'later' }];
  const results = await Promise.allSettled(
    rows.map((row) => db.transaction((tx) => tx.insert(things).values(row)).then(() => row.id)),
  );
  await db.execute(sql`pragma max_page_count = 100000`);
  expect(faultOf(results[1].reason)).toBe('unavailable');
  expect(await ids()).toEqual(results.flatMap(({ value }) => value ?? []));
});

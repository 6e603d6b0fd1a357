import { randomUUID } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { uploadCover, uploadShelfPhoto } from '@rafta/types/endpoints/media';
import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { expect, it } from 'vitest';
import { demoLibrary } from '../../../../dev/demo/demoLibrary';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { dailyBackup } from '../../src/server/modules/backup/dailyBackup';
import { openSnapshot } from '../../src/server/modules/backup/snapshot';
import { tablesOf } from '../../src/server/platform/db/migrate';
import { findEditions } from '../../src/server/modules/catalogue/own/findEditions';
import { MIGRATIONS } from '../../src/server/platform/db/migrations';
import { runDueJobs } from '../../src/server/platform/jobs/scheduler';
import { factsInDatabase } from '../support/schemaFacts';
import { shelfPicture } from '../support/shelfPicture';
import { newEmail, serverForFile, serverForTest } from '../support/useServer';
import { contentsOf, rafta, scratchFolder } from './support';

const server = await serverForFile({ settings: { RAFTA_BACKUP_DAYS: '2' } });
const { db, settings } = server.context;

async function loadEdition(into, title) {
  const file = join(await scratchFolder(), 'editions.csv');
  await writeFile(file, `Title\n${title}\n`);
  expect((await rafta(into, 'catalogue', 'load', file)).lines.at(-1)).toMatch(/^Loaded 1 /);
}

it('restores everything but shelf photos, in place or elsewhere, and tells devices', async () => {
  const reader = await server.signIn(newEmail());
  await pushEdits(reader, demoLibrary());
  const body = await shelfPicture();
  await reader.call(uploadCover, { body });
  await reader.call(uploadShelfPhoto, { body });
  await loadEdition(server, 'Huzur');
  const { cursor } = await reader.call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  const before = await contentsOf(db);
  const [file] = (await rafta(server, 'backup')).lines;
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  await pushEdits(reader, [{ entity: 'room', entityId: randomUUID(), set: { name: 'Later' } }]);
  const later = await contentsOf(db);

  for (const target of [server, await serverForTest()]) {
    expect((await rafta(target, 'restore', file)).failure).toBeUndefined();
    expect(await contentsOf(target.context.db)).toEqual({
      ...before,
      shelf_photos: [],
      sync_epoch: [expect.not.stringContaining(before.sync_epoch[0])],
    });
    await loadEdition(target, 'Huzursuzluk');
    expect(await findEditions(target.context.db, { words: 'huz' })).toHaveLength(2);
  }
  expect(await reader.call(pullRecords, { query: { cursor } })).toMatchObject({ reset: true });

  const folder = join(file, '..');
  const kept = (await readdir(folder)).find((name) => name.includes('before-restore'));
  await rafta(server, 'restore', join(folder, kept));
  expect((await contentsOf(db)).records).toEqual(later.records);
});

it('knows every table that the database has', async () => {
  const tables = (await factsInDatabase(db)).map((fact) => fact.split(' ')[0]);
  expect(new Set(tablesOf(MIGRATIONS))).toEqual(new Set(tables));
});

it('sees one instant, while writes go on', async () => {
  const snapshot = await openSnapshot(settings);
  async function count(table) {
    const rows = [];
    for await (const row of snapshot.stream(`select * from ${table}`)) rows.push(row);
    return rows.length;
  }
  const { readers } = await contentsOf(db);
  await count('migrations');
  await server.signIn(newEmail());
  expect(await count('readers')).toBe(readers.length);
  await snapshot.close();
});

it('restores nothing from a file that is cut, damaged, foreign or too new', async () => {
  await server.signIn(newEmail());
  const file = join(await scratchFolder(), 'backup');
  await rafta(server, 'backup', file);
  expect((await rafta(server, 'backup', file)).failure).toMatch(/already exists/);
  const whole = await readFile(file);
  const edited = (from, to) => gzipSync(gunzipSync(whole).toString().replace(from, to));
  await server.signIn(newEmail());
  const before = await contentsOf(db);

  for (const [bytes, reason] of [
    [whole.subarray(0, -1), /damaged/],
    [whole.subarray(0, whole.length / 2), /damaged/],
    [whole.with(-6, whole.at(-6) ^ 1), /damaged/],
    [edited(/\{"kind":"end".*\n/, ''), /cut short/],
    [edited(/\{"kind":"rows".*\n/, ''), /cut short/],
    [edited('"core-1"', '"core-99"'), /newer Rafta/],
    [edited('"token_hash"', '"unheard_of"'), /unheard_of/],
    [gzipSync('{"books":[]}\n'), /not a Rafta backup/],
    ['SQLite format 3', /not a Rafta backup/],
    ['', /not a Rafta backup/],
  ]) {
    await writeFile(file, bytes);
    expect((await rafta(server, 'restore', file)).failure).toMatch(reason);
  }
  expect(await contentsOf(db)).toEqual(before);
});

it('backs up once a day, and removes only its own old files', async () => {
  const folder = await scratchFolder();
  await writeFile(join(folder, 'rafta-2001-01-01.txt'), '');
  const context = { ...server.context, settings: { ...settings, RAFTA_BACKUP_DIR: folder } };
  await dailyBackup(AbortSignal.abort()).run(context);
  const names = async () =>
    (await readdir(folder)).filter((name) => !/^(parts|withdrawals-)/.test(name));
  expect(await names()).toHaveLength(1);

  for (const time of ['01T10', '02T10', '03T10', '03T12']) {
    const clock = { now: () => Date.parse(`2090-05-${time}:00:00Z`) };
    await runDueJobs({ ...context, clock }, [dailyBackup()]);
  }
  expect((await names()).sort()).toEqual([
    'rafta-2001-01-01.txt',
    'rafta-2090-05-02T100000.000Z.jsonl.gz',
    'rafta-2090-05-03T100000.000Z.jsonl.gz',
  ]);
});

import { randomUUID } from 'node:crypto';
import { cp, readdir, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { deleteMe } from '@rafta/types/endpoints/account';
import { uploadCover } from '@rafta/types/endpoints/media';
import { difference, omit } from 'es-toolkit';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { demoLibrary } from '../../../../dev/demo/demoLibrary';
import { JOBS } from '../../src/server/host/modules';
import { dailyBackup } from '../../src/server/modules/backup/dailyBackup';
import { withDatabaseLock } from '../../src/server/platform/db/locks';
import { runDueJobs } from '../../src/server/platform/jobs/scheduler';
import { DAY } from '../../src/server/platform/services/clock';
import { edit, newReaders, record, removal } from '../people/support';
import { serverForTest } from '../support/useServer';
import { contentsOf, rafta, scratchFolder } from './support';

async function installation() {
  const folder = await scratchFolder();
  const server = await serverForTest({
    settings: { RAFTA_BACKUP_DAYS: '2', RAFTA_BACKUP_DIR: folder },
  });
  const list = async (pattern) =>
    (await readdir(folder, { recursive: true })).filter((name) => pattern.test(name)).sort();
  const backups = () => list(/^rafta-.*gz$/);
  return {
    server,
    folder,
    parts: () => list(/^parts\/..\/\w+$/),
    days: async () => (await backups()).map((name) => name.slice(6, 16)),
    latest: async () => join(folder, (await backups()).at(-1)),
    async runOn(...days) {
      for (const day of days) {
        const clock = { now: () => Date.parse(`${day}T10:00:00Z`) };
        await runDueJobs({ ...server.context, clock }, [dailyBackup()]);
      }
    },
  };
}

async function addCover({ call }, background) {
  const picture = sharp({ create: { width: 60, height: 90, channels: 3, background } });
  return (await call(uploadCover, { body: await picture.jpeg().toBuffer() })).coverUrl;
}

it('loses no backup to a clock that is years off, and goes on once it is right', async () => {
  const { runOn, days } = await installation();
  await runOn('2090-05-01', '2090-05-02', '2092-05-02');
  expect(await days()).toEqual(['2090-05-01', '2090-05-02', '2092-05-02']);
  await runOn('1970-01-01');
  expect(await days()).toHaveLength(4);
  await runOn('2090-05-03');
  expect(await days()).toEqual(expect.arrayContaining(['2090-05-02', '2090-05-03']));
  await runOn('2090-05-04', '2090-05-05');
  expect(await days()).toEqual(['2090-05-04', '2090-05-05']);
});

it('stores only what changed, and keeps a part as long as a backup needs it', async () => {
  const { server, folder, runOn, parts, latest } = await installation();
  const [idle, busy, leaver] = await newReaders(server, 3);
  for (const reader of [idle, busy]) await reader.push(record('book', { title: 'Huzur' }));
  await addCover(idle, 'red');
  await runOn('2090-05-01');
  const first = await parts();
  const kept = join(folder, 'kept');
  await cp(await latest(), kept);
  const pictures = (await contentsOf(server.context.db)).pictures;

  await busy.push(record('book', { title: 'Beş Şehir', coverUrl: await addCover(busy, 'blue') }));
  await runOn('2090-05-02');
  expect([first.length, difference(await parts(), first).length]).toEqual([3, 2]);

  const stored = async () =>
    (await Promise.all((await parts()).map((part) => readFile(join(folder, part)))))
      .map((bytes) => gunzipSync(bytes))
      .join();
  await leaver.push(record('book', { title: 'Unutulacak' }));
  await runOn('2090-05-03');
  await leaver.call(deleteMe);
  await runDueJobs(server.context, JOBS);
  await runOn('2090-05-04');
  expect(await stored()).toContain('Unutulacak');
  await runOn('2090-05-05');
  expect(await stored()).not.toContain('Unutulacak');

  const elsewhere = await serverForTest();
  expect((await rafta(elsewhere, 'restore', kept)).failure).toBeUndefined();
  expect(await contentsOf(elsewhere.context.db)).toMatchObject({
    pictures,
    records: { length: 2 },
  });
});

it('restores exactly what the database held, whatever changed it between backups', async () => {
  const { server } = await installation();
  const [reader] = await newReaders(server, 1);
  const book = record('book', { title: 'Huzur', isbn: '9789759955762' });
  const runJobs = () => runDueJobs(server.context, JOBS);
  const comparable = async ({ context }) =>
    omit(await contentsOf(context.db), ['sync_epoch', 'change_signals', 'held_replies']);

  for (const change of [
    async () =>
      reader.push(...demoLibrary(), book, edit(book, { coverUrl: await addCover(reader, 'red') })),
    runJobs,
    () => reader.push(edit(book, { title: 'Hazır' })),
    () => reader.push(removal(book), record('room', { name: 'Salon' })),
    () => server.clock.advance(DAY).then(runJobs),
    () => server.clock.advance(40 * DAY).then(runJobs),
  ]) {
    await change();
    const [file] = (await rafta(server, 'backup', '--incremental')).lines;
    const elsewhere = await serverForTest();
    expect((await rafta(elsewhere, 'restore', file)).failure).toBeUndefined();
    expect(await comparable(elsewhere)).toEqual(await comparable(server));
  }
});

it('finds a missing or damaged part before a restore touches anything, and mends it', async () => {
  const { server, folder, runOn, parts, latest } = await installation();
  const [reader] = await newReaders(server, 1);
  await reader.push(record('book', { title: 'Huzur', coverUrl: await addCover(reader, 'red') }));
  await runOn('2090-05-01');
  const [file, before] = [await latest(), await contentsOf(server.context.db)];
  const failure = async () => (await rafta(server, 'restore', file)).failure;

  const whole = join(await scratchFolder(), 'whole');
  await rafta(server, 'backup', whole);
  await rename(join(folder, 'parts'), join(folder, 'aside'));
  expect(await failure()).toMatch(/is missing.*"parts" folder.*Nothing was restored/);
  expect((await rafta(await serverForTest(), 'restore', whole)).failure).toBeUndefined();
  await rename(join(folder, 'aside'), join(folder, 'parts'));

  const files = (await parts()).map((part) => join(folder, part));
  async function flipBit(part) {
    const bytes = await readFile(part);
    await writeFile(part, bytes.with(100, bytes[100] ^ 1));
  }
  for (const part of files) {
    await flipBit(part);
    expect(await failure()).toContain(`${part}, which is damaged`);
    await flipBit(part);
  }
  expect(await contentsOf(server.context.db)).toEqual(before);

  await flipBit(files[0]);
  await rm(files[1]);
  for (let day = 0; day < 28; day++) await rafta(server, 'backup', '--incremental');
  expect(await failure()).toBeUndefined();
});

it('clears what a killed backup left, wherever it was writing', async () => {
  const { folder, runOn } = await installation();
  const elsewhere = await scratchFolder();
  const partial = (within) => join(within, `backup.${randomUUID()}.partial`);
  for (const file of [partial(elsewhere), join(elsewhere, 'precious')]) {
    await writeFile(file, '');
    await symlink(file, partial(folder));
  }
  await writeFile(partial(folder), '');
  await runOn('2090-05-01');
  expect((await readdir(folder)).join()).not.toContain('partial');
  expect(await readdir(elsewhere)).toEqual(['precious']);
});

it('keeps a restore apart from servers and other commands', async () => {
  const { server } = await installation();
  const [file] = (await rafta(server, 'backup')).lines;
  const during = async (mode, ...command) =>
    (await withDatabaseLock(server.context.settings, mode, () => rafta(server, ...command)))
      .failure;

  expect(await during('shared', 'restore', file)).toMatch(/server .* is using this database/);
  expect(await during('shared', 'backup')).toBeUndefined();
  for (const command of [['serve'], ['backup'], ['moderator', 'list']])
    expect(await during('exclusive', ...command)).toMatch(/restore .* is under way/);
  expect((await rafta(server, 'restore', file)).failure).toBeUndefined();
});

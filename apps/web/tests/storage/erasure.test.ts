import { execFileSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { deleteMe, getMe } from '@rafta/types/endpoints/account';
import { listCircles } from '@rafta/types/endpoints/circles';
import { block, listConnections } from '@rafta/types/endpoints/community';
import { uploadCover } from '@rafta/types/endpoints/media';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { noisyPicture } from '../../../../dev/catalogue/pictures';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { JOBS } from '../../src/server/host/modules';
import { figures } from '../../src/server/platform/db/tables/figures';
import { records } from '../../src/server/platform/db/tables/sync';
import { runDueJobs } from '../../src/server/platform/jobs/scheduler';
import { MINUTE } from '../../src/server/platform/services/clock';
import { backUp, contentsOf, scratchFolder } from '../operation/support';
import { about, circleOf, loanTo, newReaders } from '../people/support';
import { newEmail, onPostgres, serverForTest } from '../support/useServer';
import { books, change, edit } from '../sync/support';
import { failFromTransaction, longNotes } from './support';

const OLD_DATABASE = join(import.meta.dirname, '../operation/fixtures/0.1.1/rafta.db.gz');

it('closes an account at once, and erases the rest after a restart', async () => {
  const server = await serverForTest({ settings: { RAFTA_LOG_LEVEL: 'silent' } });
  const { db } = server.context;
  const leaver = await server.signIn(newEmail(), 'yolcu');
  const { id, email } = leaver.user;
  await pushEdits(
    leaver,
    books(600).map((book, nth) => change(book, { ...book.set, authors: [`Yazar ${nth}`] })),
  );
  await runDueJobs(server.context, JOBS);
  expect(await db.$count(figures)).toBeGreaterThan(0);

  const recover = failFromTransaction(server, 5);
  await leaver.call(deleteMe);
  recover();
  expect(await db.$count(records)).toBe(600);
  await expect(leaver.call(getMe)).rejects.toHaveProperty('status', 401);
  expect((await server.signIn(email, 'yolcu')).user.id).not.toBe(id);

  await server.clock.advance(MINUTE);
  await runDueJobs((await serverForTest({ beside: server })).context, JOBS);
  expect(JSON.stringify(await contentsOf(db))).not.toContain(id);
  expect(await db.$count(figures)).toBe(0);
});

it('hides a closed account from other readers while its rows wait to be erased', async () => {
  const server = await serverForTest({ settings: { RAFTA_LOG_LEVEL: 'silent' } });
  const [leaver, friend, blocker] = await newReaders(server, 3);
  await blocker.call(block, about(leaver));
  const circle = await circleOf(leaver, friend);
  const [book] = books(1);
  await leaver.push(book, loanTo(friend, circle, book));
  const members = async () => (await friend.call(listCircles)).circles[0].members;

  const recover = failFromTransaction(server, 2);
  await leaver.call(deleteMe);
  recover();
  expect(await members()).toMatchObject([friend.person]);
  expect((await blocker.call(listConnections)).blocked).toEqual([]);

  await runDueJobs(server.context, JOBS);
  expect(await members()).toEqual([{ ...friend.person, role: 'owner' }]);
  expect(JSON.stringify(await contentsOf(server.context.db))).not.toContain(leaver.id);
});

it('keeps a new account when a restored backup has a deleted one at its address', async () => {
  const server = await serverForTest();
  const first = await server.signIn(newEmail());
  const restore = await backUp(server);
  await first.call(deleteMe);
  const second = await server.signIn(first.user.email);
  const { coverUrl } = await second.call(uploadCover, { body: await noisyPicture() });

  await restore();
  expect((await fetch(server.url + coverUrl)).status).toBe(200);
  expect(await second.call(getMe)).toEqual(second.user);
  expect(JSON.stringify(await contentsOf(server.context.db))).not.toContain(first.user.id);
});

describe.skipIf(onPostgres).each(['this release', '0.1.1'])('a file that %s made', (release) => {
  it.each(['alone', 'during a backup'])(
    'holds no trace of an account deleted %s, and shrinks',
    async (when) => {
      const dataDir = await scratchFolder();
      const files = ['rafta.db', 'rafta.db-wal'].map((name) => join(dataDir, name));
      if (release === '0.1.1') writeFileSync(files[0], gunzipSync(readFileSync(OLD_DATABASE)));
      const server = await serverForTest({ dataDir });
      const size = () => statSync(files[0]).size + statSync(files[1]).size;
      const [leaver, stayer] = [
        await server.signIn(newEmail(), 'yolcu42'),
        await server.signIn(newEmail()),
      ];

      // Rows that share pages and change size get moved, which leaves copies behind.
      const [book] = books(1);
      const notes = Array.from({ length: 100 }, () => edit('note', {}));
      for (let round = 0; round < 6; round++) {
        for (const [reader, word] of [
          [leaver, 'mahrem'],
          [stayer, 'kalacak'],
        ]) {
          const text = (nth) => word.repeat(1 + ((nth * 37 + round * 53) % 90));
          await pushEdits(reader, [
            book,
            ...notes.map((note, nth) => change(note, { bookId: book.entityId, text: text(nth) })),
          ]);
        }
      }
      await pushEdits(leaver, longNotes(book, 150, 'mahrem'));
      await leaver.call(uploadCover, { body: await noisyPicture() });

      const traces = [leaver.user.id, leaver.user.email, 'yolcu42', 'mahrem'];
      function found() {
        // In another process, since closing the file here would drop SQLite's locks.
        const bytes = execFileSync('cat', files, { maxBuffer: Infinity });
        return [...traces, 'kalacak'].filter((trace) => bytes.includes(trace));
      }
      expect(found()).toEqual([...traces, 'kalacak']);
      expect(size()).toBeGreaterThan(3_000_000);

      const snapshot =
        when !== 'alone' && new Sqlite(files[0]).exec('begin; select * from readers');
      await leaver.call(deleteMe);
      if (snapshot) {
        snapshot.close();
        await runDueJobs(server.context, JOBS);
      }
      expect(found()).toEqual(['kalacak']);
      // The empty tables, the other reader and the jobs' writes take about 1 MB.
      expect(size()).toBeLessThan(1_500_000);
    },
  );
});

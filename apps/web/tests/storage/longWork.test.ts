import { pushChanges } from '@rafta/types/endpoints/sync';
import { stampEdits } from '@rafta/logic/sync';
import { uniq } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { deleteOldNotices, notify } from '../../src/server/modules/people/notices/notify';
import { resumeDetaching } from '../../src/server/modules/sync/detaching';
import { pruneHistory } from '../../src/server/modules/sync/pruneHistory';
import { notices } from '../../src/server/platform/db/tables/community';
import {
  appliedChanges,
  libraries,
  recordReferences,
  records,
} from '../../src/server/platform/db/tables/sync';
import { newEmail, serverForTest } from '../support/useServer';
import { books, change, DAY, Devices, edit, remove, valuesOf } from '../sync/support';
import { failFromTransaction } from './support';

const quiet = { settings: { RAFTA_LOG_LEVEL: 'silent' } };

it('lets another reader write in the middle of an import', async () => {
  const server = await serverForTest();
  const { db } = server.context;
  const [importer, other] = [await server.signIn(newEmail()), await server.signIn(newEmail())];
  const { transaction } = db;
  let storedMeanwhile;
  vi.spyOn(db, 'transaction').mockImplementationOnce(async (work) => {
    const result = await transaction(work);
    await pushEdits(other, books(1));
    storedMeanwhile = await db.$count(records);
    return result;
  });
  await pushEdits(importer, books(300));
  expect([storedMeanwhile, await db.$count(records)]).toEqual([51, 301]);
});

it('applies each change of a push once, if it stops halfway or is repeated months later', async () => {
  const server = await serverForTest(quiet);
  const { db, clock } = server.context;
  const reader = await server.signIn(newEmail());
  const body = { changes: stampEdits(books(220), clock.now() - 1000) };
  const recover = failFromTransaction(server, 3);
  await expect(reader.call(pushChanges, { body })).rejects.toThrow('storage_unavailable');
  recover();
  await reader.call(pushChanges, { body });
  expect(await db.select().from(libraries)).toMatchObject([{ sequence: 220, bookCount: 220 }]);

  const later = { changes: stampEdits(books(120), clock.now()) };
  await reader.call(pushChanges, { body: later });
  await server.clock.advance(60 * DAY);
  await pruneHistory.run(server.context);
  expect(await db.$count(appliedChanges)).toBe(120);
  await reader.call(pushChanges, { body: later });
  expect(await db.select().from(libraries)).toMatchObject([{ sequence: 340 }]);
});

it.each(['at once', 'after a restart'])(
  'takes a deleted room’s books off their shelves %s',
  async (when) => {
    const server = await serverForTest(quiet);
    const { db } = server.context;
    const devices = new Devices(server);
    const [phone, tablet] = [await devices.add(), await devices.add()];
    const [doomed, kept] = ['Salon', 'Kiler'].map((name) => {
      const room = edit('room', { name });
      const bookcase = edit('bookcase', { roomId: room.entityId, name });
      return [room, bookcase, edit('shelf', { bookcaseId: bookcase.entityId })];
    });
    const shelved = books(260).map((book) =>
      change(book, { ...book.set, shelfId: doomed[2].entityId }),
    );
    await phone.save([...doomed, ...kept, ...shelved]);
    await devices.sync();
    const rescued = shelved.slice(0, 10);
    await tablet.save(rescued.map((book) => change(book, { shelfId: kept[2].entityId })));

    if (when === 'at once') {
      await pushEdits(phone, [remove(doomed[0])]);
    } else {
      const recover = failFromTransaction(server, 3);
      await expect(pushEdits(phone, [remove(doomed[0])])).rejects.toThrow('storage_unavailable');
      recover();
      expect(await db.$count(recordReferences)).toBe(2 + 160);
      await resumeDetaching.run((await serverForTest({ beside: server })).context);
    }
    expect(await db.$count(recordReferences)).toBe(2);
    const places = valuesOf(await devices.converge(), 'book', 'shelfId');
    expect(uniq(places)).toHaveLength(2);
    expect(places.filter(Boolean)).toEqual(Array(10).fill(kept[2].entityId));
  },
);

it('keeps only as many notices from one reader as an inbox shows', async () => {
  const server = await serverForTest();
  const { db, clock } = server.context;
  const [to, from] = [await server.signIn(newEmail()), await server.signIn(newEmail())];
  const notice = { readerId: to.user.id, fromId: from.user.id, kind: 'loan_offered' };
  await notify(db, clock.now() - 1000, ...Array(30).fill({ ...notice, bookTitle: 'Eski' }));
  await notify(db, clock.now(), ...Array(50).fill({ ...notice, bookTitle: 'Yeni' }));
  await deleteOldNotices.run(server.context);
  expect((await db.select().from(notices)).map(({ bookTitle }) => bookTitle)).toEqual(
    Array(50).fill('Yeni'),
  );
});

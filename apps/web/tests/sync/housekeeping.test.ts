import { PageChecker } from '@rafta/logic/reading';
import { expect, test } from 'vitest';
import { serverForTest } from '../support/useServer';
import { Devices, edit } from './support';

test('two devices that disagree on a page correct it once each', async () => {
  const devices = new Devices(await serverForTest());
  for (const zone of ['America/New_York', 'Europe/Istanbul']) {
    Object.assign(await devices.add(), { zone, checker: new PageChecker() });
  }
  const book = edit('book', { title: 'Huzur', status: 'reading', currentPage: 7 });
  const bookId = book.entityId;
  // With no offset, this session falls in the first read in New York, and in the second in Istanbul.
  const startedAt = '2026-05-01T23:00:00.000Z';
  await devices.all[0].save([
    book,
    edit('read', { bookId, finished: true, finishedOn: '2026-05-01' }),
    edit('read', {
      bookId,
      startedOn: '2026-05-02',
      typedPage: 0,
      typedAt: '2026-05-01T22:00:00.000Z',
    }),
    edit('readingSession', {
      bookId,
      startedAt,
      endedAt: startedAt,
      seconds: 60,
      fromPage: 0,
      toPage: 40,
    }),
  ]);

  const written = [];
  for (const device of Array(4).fill(devices.all).flat()) {
    await device.sync();
    const { library, checker, zone } = device;
    const edits =
      checker.check(library, { zone, refused: [], isLocked: () => false })?.(library) ?? [];
    written.push(...edits.map(({ set }) => set));
    await device.save(edits);
    await device.sync();
  }
  expect(written).toEqual([{ currentPage: 0 }, { currentPage: 40 }]);
  await devices.converge();
});

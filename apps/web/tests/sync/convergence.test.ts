import { derivedId, newId } from '@rafta/logic/ids';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../../../dev/harness/startServer';
import { MISHAPS, SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { pruneHistory } from '../../src/server/modules/sync/pruneHistory';
import { contentOf, Devices, snapshotOf } from './support';

let server;
const settings = { RAFTA_CODES_PER_HOUR: '100000' };
beforeAll(async () => void (server = await startServer({ settings })));
afterAll(() => server.close());

const YEAR = 365 * 86_400_000;
/** Each device alone writes one field of a book, so its last value is known. */
const OWN_FIELD = ['publisher', 'isbn', 'sourceKey'];
const EDITS = ['furnish', 'add', 'add', 'move', 'describe', 'note', 'rewrite', 'review', 'delete'];

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom('edit', 'edit', 'edit', 'sync', 'sync', 'editWhileSyncing', 'deliver'),
  edit: fc.constantFrom(...EDITS, 'rewrite', 'lend'),
  choice: fc.nat(1000),
  isFaulty: fc.constantFrom(true, ...Array(9).fill(false)),
  mishaps: fc.array(fc.constantFrom(...MISHAPS), { maxLength: 3 }),
  crashIn: fc.option(fc.nat(8), { freq: 2 }),
  clockError: fc.constantFrom(0, 0, 5, -60_000, 60_000, -YEAR, YEAR),
});

function editsFor({ edit, choice, device }, library, word) {
  const any = (entity) => library.rows(entity)[choice % library.count(entity)]?.id;
  const set = (entity, entityId, fields) => (entityId ? [{ entity, entityId, set: fields }] : []);
  const [bookId, roomId, bookcaseId] = [any('book'), newId(), newId()];
  const doomed = ['room', 'bookcase', 'shelf', 'book', 'note'][choice % 5];
  return {
    furnish: [
      ...set('room', roomId, { name: word }),
      ...set('bookcase', bookcaseId, { name: word, roomId: any('room') ?? roomId }),
      ...set('shelf', newId(), { bookcaseId }),
    ],
    add: set('book', newId(), { title: word, shelfId: any('shelf') ?? null }),
    move: set('book', bookId, { shelfId: any('shelf') ?? null, shelfOrder: choice }),
    describe: set('book', bookId, { [OWN_FIELD[device]]: word }),
    note: set('note', bookId && newId(), { bookId, text: word }),
    rewrite: set('note', any('note'), { text: word }),
    review: set('review', bookId && derivedId('review', bookId), { bookId, text: word }),
    lend: set('loan', bookId && newId(), { bookId, borrowerName: word, lentAt: '2027-01-05' }),
    delete: any(doomed) ? [{ entity: doomed, entityId: any(doomed), delete: true }] : [],
  }[edit];
}

/** What readers saw saved and never knowingly replaced or deleted. */
class Promises {
  texts = new Map();
  bookFields = new Map();
  released = new Set();

  before({ entity, entityId, set }, library) {
    if (!set) this.released.add(entityId);
    if (set?.text) this.released.add(library.row(entity, entityId)?.text);
    for (const field in set) this.bookFields.delete(`${entityId} ${field}`);
  }

  confirmed({ entity, entityId, set }, library) {
    if (set?.text) this.texts.set(set.text, [entityId, library.row(entity, entityId).bookId]);
    for (const field of ['title', ...OWN_FIELD]) {
      if (set?.[field]) this.bookFields.set(`${entityId} ${field}`, set[field]);
    }
  }

  expectKept(library, refusedTexts) {
    for (const [key, value] of this.bookFields) {
      const [bookId, field] = key.split(' ');
      if (!this.released.has(bookId)) expect(library.row('book', bookId)?.[field]).toBe(value);
    }
    const held = [...library.rows('note'), ...library.rows('review')].map(({ text }) => text);
    for (const [text, owners] of this.texts) {
      if ([text, ...owners].some((key) => this.released.has(key))) continue;
      expect([...held, ...refusedTexts]).toContain(text);
    }
  }
}

/** One kind to a run, since a rollback and a damaged store together can destroy every copy. */
async function faultsOf(devices) {
  let rollBack = await snapshotOf(server);
  return {
    async rollback(_device, choice) {
      if (choice % 3 === 0) rollBack = await snapshotOf(server);
      else await rollBack();
    },
    async damage(device, choice) {
      const { values } = device.storage;
      const keys = [...values.keys()].filter((key) => !key.startsWith('queue-copy/'));
      const key = keys[choice % keys.length];
      if (key && choice % 2) values.set(key, values.get(key).slice(0, -2));
      else values.delete(key);
      await device.start();
    },
    async absence() {
      // No request is a year on its way.
      for (const device of devices) device.stragglers = [];
      await pruneHistory.run({ ...server.context, clock: { now: () => Date.now() + YEAR } });
    },
  };
}

async function play(steps, fault) {
  const reader = new Devices(server);
  const devices = [await reader.add(), await reader.add(), await reader.add()];
  const [{ call }] = devices;
  const faults = await faultsOf(devices);
  const promises = new Promises();

  for (const [index, next] of steps.entries()) {
    const device = devices[next.device];
    if (next.isFaulty) await faults[fault](device, next.choice);
    let edited = false;
    const editOnce = async () => {
      if (edited) return;
      edited = true;
      const edits = editsFor(next, device.library, `söz ${index}`);
      for (const edit of edits) {
        promises.before(edit, device.library);
        if (edit.delete) promises.released.add(device.library.row(edit.entity, edit.entityId).text);
      }
      if (await device.save(edits))
        edits.forEach((edit) => promises.confirmed(edit, device.library));
    };
    device.clockError = next.clockError;
    device.storage.stepsUntilCrash = next.crashIn ?? Infinity;
    if (next.action === 'edit') await editOnce();
    else if (next.action === 'deliver') await device.stragglers.pop()?.();
    else await device.sync([...next.mishaps], next.action === 'sync' ? undefined : editOnce);
    device.storage.stepsUntilCrash = Infinity;
  }

  for (const device of devices) await device.sync();
  for (const straggler of devices.flatMap((device) => device.stragglers)) await straggler();
  const newcomer = await new SimulatedDevice(call).start();
  await newcomer.sync();
  for (const device of devices) {
    await device.sync();
    expect(device.replica.queue.pending()).toEqual([]);
    expect(contentOf(device)).toEqual(contentOf(newcomer));
    expect(contentOf(await device.start())).toEqual(contentOf(newcomer));
  }

  const { library } = newcomer;
  const refused = devices.flatMap((device) => device.replica.queue.refused());
  promises.expectKept(
    library,
    refused.map(({ change }) => change.set?.text),
  );
  for (const { id, shelfId } of library.rows('book')) {
    if (shelfId) expect(library.row('shelf', shelfId)).toBeDefined();
    expect(library.children('loan', id).filter(({ state }) => state === 'out').length).toBeLessThan(
      2,
    );
  }
}

test.each(['rollback', 'damage', 'absence'])(
  'three devices converge, and lose nothing that was confirmed, through mishaps and %s',
  (fault) =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 90 }), (steps) =>
        play(steps, fault),
      ),
      {
        seed: Number(process.env.RAFTA_SEED ?? 2027) + fault.length,
        numRuns: Number(process.env.RAFTA_RUNS ?? 10),
        endOnFailure: true,
      },
    ),
  600_000,
);

import { newId } from '@rafta/logic/ids';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../../../dev/harness/startServer';
import {
  anyLibrary,
  archiveOf,
  contentsOf,
  restoringOf,
} from '../../../../packages/formats/tests/archives';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function deviceOfNewReader() {
  const { call } = await server.signIn(`${newId()}@example.com`);
  return new SimulatedDevice(call).start();
}

test('an archive gives an empty account the same library, while the first one lives on', async () => {
  await fc.assert(
    fc.asyncProperty(anyLibrary, async (edits) => {
      const [first, second] = [await deviceOfNewReader(), await deviceOfNewReader()];
      first.clockError = -60_000;
      await first.save(edits);
      await first.sync();
      const original = contentsOf(first.library);

      const { groups } = await restoringOf(second.library, archiveOf(first.library));
      await second.save(groups.flat());
      await second.sync();
      expect(second.replica.queue.unaccepted).toBe(0);
      expect(contentsOf(second.library)).toEqual(original);

      const books = second.library.rows('book');
      await second.save(books.map(({ id }) => ({ entity: 'book', entityId: id, delete: true })));
      for (const device of [second, first]) await device.sync();
      expect(contentsOf(first.library)).toEqual(original);
    }),
    { seed: 9, numRuns: 8 },
  );
});

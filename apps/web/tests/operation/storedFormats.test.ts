import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openFile } from '@rafta/formats/importing';
import { listCircles } from '@rafta/types/endpoints/circles';
import { mapValues, omit, sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { restoringOf } from '../../../../packages/formats/tests/archives';
import { findEditions } from '../../src/server/modules/catalogue/own/findEditions';
import { factsInDatabase } from '../support/schemaFacts';
import { newEmail, onPostgres, serverForTest } from '../support/useServer';
import { contentsOf, rafta, scratchFolder } from './support';

const FIXTURES = join(import.meta.dirname, 'fixtures');

/** Later releases may add fields and kinds, and lose none. */
function expectRows({ library }, expected) {
  expect(mapValues(expected, (_, entity) => sortBy(library.rows(entity), ['id']))).toMatchObject(
    mapValues(expected, (rows) => sortBy(rows, ['id'])),
  );
}

describe.each(readdirSync(FIXTURES))('what release %s stored', (release) => {
  const read = (name) => readFileSync(join(FIXTURES, release, name));
  const expected = JSON.parse(read('expected.json').toString());

  async function expectWholeServer(server, tables = expected.tables) {
    const { db } = server.context;
    expect(mapValues(await contentsOf(db), (rows) => rows.length)).toMatchObject(tables);
    await server.clock.set(expected.writtenAt);
    const { call } = await server.signIn(expected.email);
    const device = await new SimulatedDevice(call).start();
    await device.sync();
    expectRows(device, expected.synced);
    expect((await fetch(server.url + expected.synced.book[0].coverUrl)).status).toBe(200);
    expect((await call(listCircles)).circles).toMatchObject([{ name: 'Komşular' }]);
    expect(await findEditions(db, { words: 'bes sehir' })).toHaveLength(1);
    return { call, device };
  }

  it.skipIf(onPostgres)('opens as a database, and migrates to the present schema', async () => {
    const dataDir = await scratchFolder();
    writeFileSync(join(dataDir, 'rafta.db'), gunzipSync(read('rafta.db.gz')));
    const [server, fresh] = [await serverForTest({ dataDir }), await serverForTest()];
    expect((await factsInDatabase(server.context.db)).sort()).toEqual(
      (await factsInDatabase(fresh.context.db)).sort(),
    );
    await expectWholeServer(server);
  });

  it('restores as a backup, and opens as a device’s store that still sends its queue', async () => {
    const server = await serverForTest();
    // As in a move to another machine. Release 0.1 kept no log of withdrawals, so it needs no flag.
    const flags = release.startsWith('0.1.') ? [] : ['--keep-access'];
    await rafta(server, 'restore', join(FIXTURES, release, 'backup.jsonl.gz'), ...flags);
    // A backup leaves out wake-up signals, and a restore ends open invitations.
    const lasting = omit(expected.tables, ['change_signals', 'household_invitations']);
    const { call, device } = await expectWholeServer(server, lasting);

    const old = new SimulatedDevice(call);
    old.storage.values = new Map(Object.entries(JSON.parse(read('device.json').toString())));
    expectRows(await old.start(), expected.shown);
    expect(old.replica.queue.refused()).toHaveLength(1);
    await old.sync();
    await device.sync();
    expectRows(device, expected.shown);
  });

  it('restores as an archive', async () => {
    const { call } = await (await serverForTest()).signIn(newEmail());
    const device = await new SimulatedDevice(call).start();
    await device.save((await restoringOf(device.library, read('archive.zip'))).groups.flat());
    // A cover gets a new address when its picture is sent again.
    const book = expected.shown.book.map((row) => ({ ...row, coverUrl: null }));
    expectRows(device, { ...expected.shown, book });
    await device.sync();
    expect(device.replica.queue.unaccepted).toBe(0);
    expect((await openFile(read('archive.zip'))).archive.covers.size).toBe(1);
  });
});

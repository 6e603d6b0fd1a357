import { newId } from '@rafta/logic/ids';
import { ENTITIES } from '@rafta/types';
import { chunk } from 'es-toolkit';
import { expect } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { pruneHistory } from '../../src/server/modules/sync/pruneHistory';
import { versionAt } from '../../src/server/modules/sync/versions';
import { MAX_ROWS_PER_STATEMENT } from '../../src/server/platform/db/database';
import { withdrawnBooks } from '../../src/server/platform/db/tables/household';
import { sentBackRecords } from '../../src/server/platform/db/tables/rollbacks';
import * as tables from '../../src/server/platform/db/tables/sync';
import { trashedRecords } from '../../src/server/platform/db/tables/trash';
import { newEmail } from '../support/useServer';

export const DAY = 86_400_000;

export const edit = (entity, set, entityId = newId()) => ({ entity, entityId, set });
export const change = ({ entity, entityId }, set) => ({ entity, entityId, set });
export const remove = ({ entity, entityId }) => ({ entity, entityId, delete: true });
export const books = (count, name = 'Cilt') =>
  Array.from({ length: count }, (_, index) => edit('book', { title: `${name} ${index}` }));

export const rowOf = (device, { entity, entityId }) => device.library.row(entity, entityId);
export const valuesOf = (device, entity, field) =>
  device.library
    .rows(entity)
    .map((row) => row[field])
    .sort();
export const contentOf = ({ library }) =>
  ENTITIES.map((entity) => new Map(library.rows(entity).map((row) => [row.id, row])));

/** Gives a function that puts the records back as they are now, with no restore to tell of it. */
export async function snapshotOf({ context: { db } }) {
  const { libraries, libraryWrites, records, recordReferences, appliedChanges } = tables;
  const copied = [
    libraries,
    libraryWrites,
    records,
    recordReferences,
    appliedChanges,
    tables.deviceVersions,
    trashedRecords,
    sentBackRecords,
    withdrawnBooks,
  ];
  const rows = await Promise.all(copied.map((table) => db.select().from(table)));
  return async () => {
    for (const [index, table] of copied.entries()) {
      await db.delete(table);
      for (const batch of chunk(rows[index], MAX_ROWS_PER_STATEMENT)) {
        await db.insert(table).values(batch);
      }
    }
  };
}

/** Gives every library 100 long pauses in its past, so that pruning keeps none of its own. */
export async function forgetPauses({ context: { db } }) {
  const pause = versionAt(100 * DAY);
  for (const { readerId } of await db.select().from(tables.libraries)) {
    const writes = Array.from({ length: 100 }, (_, nth) => nth * pause).map((previous) => ({
      readerId,
      previous,
      version: previous + pause,
      stampAt: 0,
    }));
    await db.insert(tables.libraryWrites).values(writes).onConflictDoNothing();
  }
}

/** One reader's devices, each with its own sign-in and a clock that follows the server's. */
export class Devices {
  all = [];

  constructor(
    public server,
    public email = newEmail(),
  ) {}

  async signIn(device) {
    device.call = (await this.server.signIn(this.email)).call;
    device.clockError = this.server.context.clock.now() - Date.now();
    return device;
  }

  async add() {
    const device = await (await this.signIn(new SimulatedDevice(this.server.call))).start();
    this.all.push(device);
    return device;
  }

  /** Lets the days pass, and the server prune its history. */
  async wait(days) {
    await this.server.clock.advance(days * DAY);
    for (const device of this.all) device.clockError += days * DAY;
    await pruneHistory.run(this.server.context);
  }

  async sync() {
    for (const device of [...this.all, ...this.all]) await device.sync();
  }

  /** Gives a new device, with which all the others agree, also after a restart. */
  async agree() {
    await this.sync();
    const newcomer = await new SimulatedDevice(this.all[0].call).start();
    await newcomer.sync();
    for (const device of this.all) {
      expect(device.replica.queue.pending()).toEqual([]);
      expect(contentOf(device)).toEqual(contentOf(newcomer));
      expect(contentOf(await device.start())).toEqual(contentOf(newcomer));
      expect(device.replica.hasPulled).toBe(true);
    }
    return newcomer;
  }

  /** The same, where only these changes have been refused. */
  async converge(refusals = []) {
    const newcomer = await this.agree();
    const refused = this.all.flatMap((device) => device.replica.queue.refused());
    expect(refused).toMatchObject(refusals);
    return newcomer;
  }
}

import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { seededRandom } from '../../demo/random';
import { isCutOff } from '../rig/checks';
import { acknowledgedIn, openLedgers } from '../rig/Ledger';
import { openSite } from '../rig/site';
import type { Scenario } from '../scenario';

const KILLS = 100;

const kills: Scenario = async (teardown) => {
  const site = await openSite(teardown);
  const server = await site.serve();
  const ledgers = await openLedgers(server, 8);
  const random = seededRandom(1);

  for (let kill = 0; kill < KILLS; kill++) {
    await Promise.all(ledgers.map((ledger) => ledger.write()));
    await Promise.all([
      ...ledgers.map((ledger) => assert.rejects(ledger.writeUntilFailure(), isCutOff)),
      pause(random.int(1, 200)).then(() => server.stop('SIGKILL')),
    ]);
    await server.restart();
  }

  for (const ledger of ledgers) await ledger.verify();
  const database = new Sqlite(join(site.environment.RAFTA_DATA_DIR ?? '', 'rafta.db'));
  teardown.add(() => database.close());
  assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');
  return `${KILLS} kills lost none of ${acknowledgedIn(ledgers)} acknowledged pushes`;
};

export default kills;

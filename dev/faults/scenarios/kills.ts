import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { range, sum } from 'es-toolkit';
import { seededRandom } from '../../demo/random';
import type { Teardown } from '../../teardown';
import { isCutOff } from '../rig/checks';
import { acknowledgedIn, openLedgers } from '../rig/Ledger';
import { openSite } from '../rig/site';
import type { Scenario } from '../scenario';

// Side by side, since most of the time goes on starting again.
const SERVERS = 4;
const KILLS_EACH = 25;

async function killRepeatedly(teardown: Teardown, seed: number): Promise<number> {
  const site = await openSite(teardown);
  const server = await site.serve();
  const ledgers = await openLedgers(server, 8);
  const random = seededRandom(seed);

  for (let kill = 0; kill < KILLS_EACH; kill++) {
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
  return acknowledgedIn(ledgers);
}

const kills: Scenario = async (teardown) => {
  const pushes = await Promise.all(range(SERVERS).map((seed) => killRepeatedly(teardown, seed)));
  return `${SERVERS * KILLS_EACH} kills lost none of ${sum(pushes)} acknowledged pushes`;
};

export default kills;

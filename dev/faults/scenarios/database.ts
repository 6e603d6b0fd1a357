import { setTimeout as pause } from 'node:timers/promises';
import { getHealth } from '@rafta/types/endpoints/health';
import { startCluster } from '../../postgres/cluster';
import { eventually, refused } from '../rig/checks';
import { acknowledgedIn, openLedgers } from '../rig/Ledger';
import { relayTo } from '../rig/relay';
import { openSite } from '../rig/site';
import type { Scenario } from '../scenario';

const GIVING_UP_MS = 90_000;

const database: Scenario = async (teardown) => {
  const cluster = await startCluster();
  teardown.add(cluster.close);
  const relay = await relayTo(teardown, cluster.url);
  const site = await openSite(teardown, { RAFTA_DATABASE_URL: relay.reroute(cluster.url) });
  const server = await site.serve();
  // More writers than the pool has connections, so that an outage can take them all.
  const ledgers = await openLedgers(server, 16);

  async function outage(begin: () => unknown, end: () => unknown): Promise<void> {
    await Promise.all([
      ...ledgers.map((ledger) =>
        refused('storage_unavailable', () => ledger.writeUntilFailure(), GIVING_UP_MS),
      ),
      pause(1000).then(begin),
    ]);
    await refused('storage_unavailable', () => server.call(getHealth), GIVING_UP_MS);
    await end();
    await Promise.all(ledgers.map((ledger) => eventually(() => ledger.write())));
    for (const ledger of ledgers) await ledger.verify();
  }

  await outage(() => cluster.stop('fast'), cluster.start);
  await outage(() => cluster.stop('immediate'), cluster.start);
  await outage(
    () => relay.become('silent'),
    () => relay.become('working'),
  );
  return `a restart, a crash and a silence lost none of ${acknowledgedIn(ledgers)} pushes`;
};

export default database;

import { startCluster } from '../../postgres/cluster';
import type { Teardown } from '../../teardown';
import type { Scenario } from '../scenario';
import { openSite, type Site } from './site';

/** Runs a scenario on a site with SQLite, and then on one with PostgreSQL. */
export const onBothEngines =
  (
    run: (site: Site, teardown: Teardown, restartDatabase?: () => Promise<void>) => Promise<string>,
  ): Scenario =>
  async (teardown) => {
    const onSqlite = await run(
      await openSite(teardown, { RAFTA_DATABASE_URL: undefined }),
      teardown,
    );
    const cluster = await startCluster();
    teardown.add(cluster.close);
    const site = await openSite(teardown, { RAFTA_DATABASE_URL: cluster.url });
    const onPostgres = await run(site, teardown, () => cluster.stop('fast').then(cluster.start));
    return `on SQLite ${onSqlite}; on PostgreSQL ${onPostgres}`;
  };

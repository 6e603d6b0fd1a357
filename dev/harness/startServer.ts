import type { ServerContext } from '@rafta/web/server/platform/context';
import { listen, withContext } from '@rafta/web/server/host/listen';
import { openContext } from '@rafta/web/server/host/openContext';
import type { Services } from '@rafta/web/server/platform/services/index';
import { hostRouteFiles } from '../server/routes';
import { startSurroundings, type Placement, type Surroundings } from '../server/surroundings';
import standInServices from '../standIns/services';
import { closable, type Closable } from '../teardown';
import { clientFor, type Client } from './client';

const CLOSING_GRACE_MS = 500;

export interface ServerOptions extends Placement {
  /** Services that replace the stand-ins'. `undefined` takes an optional one away. */
  services?: Partial<Services>;
  /** Starts a second server on the database and stand-ins of this one. Close the second first. */
  beside?: Surroundings;
}

export type TestServer = Closable<Client & Surroundings & { context: ServerContext }>;

/**
 * The real route files over real HTTP and SMTP, in this process, on a fresh database. Recurring
 * jobs run only when a test calls `runDueJobs`.
 */
export const startServer = (options: ServerOptions = {}): Promise<TestServer> =>
  closable(async (teardown) => {
    const around = options.beside ?? (await startSurroundings(teardown, options));
    const { mailboxUrl, environment } = around;
    const context = await openContext(environment, async () => ({
      ...(await standInServices(environment)),
      ...options.services,
    }));
    teardown.add(() => context.db.close());

    const respond = withContext(context, await hostRouteFiles());
    const server = await listen(context.settings.RAFTA_HOST, options.port ?? 0, respond);
    teardown.add(() => server.close(CLOSING_GRACE_MS));
    return { ...clientFor({ url: server.url, mailboxUrl }), environment, context };
  });

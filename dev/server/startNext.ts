import { bundleForNode } from '../build/bundleForNode';
import { ensureServerBuilt, SERVER_ENTRY } from '../build/server';
import { clientFor, type Client } from '../harness/client';
import { fromRoot } from '../paths';
import { closable, type Closable } from '../teardown';
import { spawnServer, type ServerProcess } from './spawnServer';
import { startSurroundings, type Placement } from './surroundings';

export type NextServer = Closable<Client & ServerProcess>;

/** The production server, as an operator runs it, with the stand-ins as its services. */
export const startNext = (placement: Placement = {}): Promise<NextServer> =>
  closable(async (teardown) => {
    await ensureServerBuilt();
    const services = fromRoot('dev/standIns/services/index.ts');
    await bundleForNode({ services }, fromRoot('dev/dist'));

    const { mailboxUrl, environment } = await startSurroundings(teardown, placement);
    const server = await spawnServer(teardown, SERVER_ENTRY, {
      RAFTA_SERVICES: fromRoot('dev/dist/services.js'),
      ...environment,
    });
    return { ...server, ...clientFor({ url: server.url, mailboxUrl }) };
  });

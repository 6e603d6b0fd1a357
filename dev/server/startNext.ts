import { join } from 'node:path';
import { bundleForNode } from '../build/bundleForNode';
import { ensureServerBuilt, SERVER_ENTRY } from '../build/server';
import { clientFor, type Client } from '../harness/client';
import { fromRoot, temporaryDir } from '../paths';
import { closable, type Closable } from '../teardown';
import { spawnServer, type ServerProcess } from './spawnServer';
import { startSurroundings, type Placement, type Surroundings } from './surroundings';

export type NextServer = Closable<Client & ServerProcess & Surroundings>;

/** The production server, as an operator runs it, with the stand-ins as its services. */
export const startNext = (placement: Placement = {}): Promise<NextServer> =>
  closable(async (teardown) => {
    await ensureServerBuilt();
    const services = fromRoot('dev/standIns/services/index.ts');
    // A folder for each server, as several may start at once; under dev/, to find its packages.
    const bundled = await temporaryDir(teardown, fromRoot('dev/dist'));
    await bundleForNode({ services }, bundled);

    const { mailboxUrl, environment } = await startSurroundings(teardown, placement);
    const server = await spawnServer(teardown, SERVER_ENTRY, {
      RAFTA_SERVICES: join(bundled, 'services.js'),
      ...environment,
    });
    return { ...server, ...clientFor({ url: server.url, mailboxUrl }), environment };
  });

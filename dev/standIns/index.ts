import { getRequestListener } from '@hono/node-server';
import { listen } from '@rafta/web/server/host/listen';
import type { Environment } from '@rafta/web/server/platform/settings/index';
import { Hono } from 'hono';
import { LOOPBACK } from '../paths';
import type { Teardown } from '../teardown';
import { clock } from './clock';
import { mail } from './mail';
import type { StandIn, StandInHost } from './standIn';
import { catalogue } from './catalogue';
import { shop } from './shop';
import { model } from './model';
import { billing } from './billing';
import { identity } from './identity';
import { push } from './push';
import { people } from './people';
import { readingLife } from './readingLife';
import { writings } from './writings';

export const STAND_INS: readonly StandIn[] = [
  mail,
  clock,
  catalogue,
  shop,
  model,
  billing,
  identity,
  push,
  people,
  readingLife,
  writings,
];

export async function startStandIns(
  teardown: Teardown,
  { port, ...data }: Pick<StandInHost, 'dataDir' | 'databaseUrl'> & { port: number },
): Promise<{ mailboxUrl: string; settings: Environment }> {
  const controls = new Hono();
  const respond = getRequestListener(controls.fetch, { overrideGlobalObjects: false });
  let ready = false;
  // Hono takes no more routes once it has answered a request.
  const server = await listen(LOOPBACK, port, async (request, response) =>
    ready ? respond(request, response) : response.writeHead(503).end(),
  );
  teardown.add(() => server.close(0));

  const host = { controls, controlsUrl: server.url, teardown, ...data };
  const settings: Environment = {};
  for (const standIn of STAND_INS) Object.assign(settings, await standIn.start?.(host));
  ready = true;
  return { mailboxUrl: server.url, settings };
}

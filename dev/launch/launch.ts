import { readSettings } from '@rafta/web/server/platform/settings/index';
import type { Client } from '../harness/client';
import { fromCaller, fromRoot } from '../paths';
import type { Placement } from '../server/surroundings';
import { Teardown } from '../teardown';
import { DEMO_EMAIL } from './seedDemo';
import { seedDemoOnce } from './seedDemoOnce';

const PARENT_CHECK_MS = 250;

type Start = (
  placement: Required<Placement>,
  teardown: Teardown,
) => Promise<Client & { ended?: Promise<unknown> }>;

function toldToStop(): Promise<void> {
  const parent = process.ppid;
  return new Promise((stop) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop());
    // A signal sent to npm ends the shell between us, and goes no further.
    setInterval(() => process.ppid !== parent && stop(), PARENT_CHECK_MS);
  });
}

function placementFromEnvironment(): Required<Placement> {
  const settings = Object.fromEntries(
    Object.entries(process.env).filter(([name, value]) => name.startsWith('RAFTA_') && value),
  );
  const dataDir = fromCaller(settings.RAFTA_DATA_DIR ?? fromRoot('.data'));
  return {
    port: readSettings(settings).RAFTA_PORT,
    dataDir,
    settings: { RAFTA_REACH_WEB: '1', ...settings },
  };
}

async function run(start: Start, teardown: Teardown): Promise<never> {
  const placement = placementFromEnvironment();
  await seedDemoOnce(placement);
  const rafta = await start(placement, teardown);

  console.log(`
  Rafta     ${rafta.url}
  Mailbox   ${rafta.mailboxUrl}

  Sign in with any e-mail address, or as ${DEMO_EMAIL} for a furnished library.
  The code arrives in the mailbox. Ctrl+C stops.
`);
  await (rafta.ended ?? new Promise(() => undefined));
  throw new Error('The server has stopped.');
}

/** Runs Rafta for a person at a terminal, with the demo reader, until they stop it. */
export async function launch(start: Start): Promise<never> {
  const teardown = new Teardown();
  try {
    await Promise.race([toldToStop(), run(start, teardown)]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  await teardown.close();
  process.exit();
}

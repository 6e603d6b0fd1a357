import { requestCode } from '@rafta/types/endpoints/account';
import { refused } from '../rig/checks';
import { acknowledgedIn, openLedgers } from '../rig/Ledger';
import { openSite, runProgram } from '../rig/site';
import type { Scenario } from '../scenario';

const ROOM_BYTES = 3_000_000;
const FILLING_MS = 60_000;

const disk: Scenario = async (teardown) => {
  const server = await (await openSite(teardown)).serve();
  const ledgers = await openLedgers(server, 8);
  const limitFiles = (size: number | 'unlimited'): Promise<unknown> =>
    runProgram('prlimit', [`--pid=${server.pid()}`, `--fsize=${size}:`]);

  await limitFiles(ROOM_BYTES);
  await Promise.all(
    ledgers.map((ledger) =>
      refused('storage_unavailable', () => ledger.writeUntilFailure(), FILLING_MS),
    ),
  );
  const fitted = acknowledgedIn(ledgers);

  await limitFiles(0);
  const body = { email: 'late@example.org' };
  await refused('storage_unavailable', () => server.call(requestCode, { body }));
  for (const ledger of ledgers) await ledger.verify();

  await limitFiles('unlimited');
  await server.signIn(body.email);
  for (const ledger of ledgers) await ledger.write();
  await server.stop('SIGKILL');
  await server.restart();
  for (const ledger of ledgers) await ledger.verify();
  return `full after ${fitted} pushes; reads went on, and writes resumed with no restart`;
};

export default disk;

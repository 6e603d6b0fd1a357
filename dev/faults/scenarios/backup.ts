import assert from 'node:assert/strict';
import { join } from 'node:path';
import { range, sum } from 'es-toolkit';
import { seededRandom } from '../../demo/random';
import { temporaryDir } from '../../paths';
import { Household } from '../rig/Household';
import { Ledger } from '../rig/Ledger';
import { onBothEngines } from '../rig/onBothEngines';

const MAX_ROUNDS = 1000;

export default onBothEngines(async (site, teardown) => {
  const server = await site.serve();
  const file = join(await temporaryDir(teardown), 'backup');
  const ledger = new Ledger(await server.signIn('defter@example.org'));
  const random = seededRandom(1);

  async function moveIn(number: number): Promise<Household> {
    const household = new Household(random);
    while (household.devices.length < 2) {
      await household.addDevice((await server.signIn(`${number}@example.org`)).call);
    }
    return household;
  }
  const households = await Promise.all(range(8).map(moveIn));
  const everyoneWrites = (): Promise<unknown> =>
    Promise.all([
      ledger.write(),
      ...households.flatMap((household) =>
        household.devices.map((device) => household.use(device).then(() => device.sync())),
      ),
    ]);

  for (let round = 0; round < 5; round++) await everyoneWrites();
  const beforeBackup = [...ledger.acknowledged];
  let backingUp = true;
  async function keepWriting(): Promise<void> {
    for (let round = 0; backingUp && round < MAX_ROUNDS; round++) await everyoneWrites();
  }
  await Promise.all([
    site.command('backup', file).finally(() => (backingUp = false)),
    keepWriting(),
  ]);
  households.push(await moveIn(households.length));
  for (let round = 0; round < 3; round++) await everyoneWrites();

  await server.stop('SIGTERM');
  await site.command('restore', file);
  await server.restart();

  // The ledger has no replica, so it shows what the backup alone held.
  await ledger.verify(beforeBackup);
  await assert.rejects(ledger.verify(), /were lost/);
  const books = sum(await Promise.all(households.map((household) => household.verify())));
  return `all ${books} books came back`;
});

import assert from 'node:assert/strict';
import { range, sum } from 'es-toolkit';
import pLimit from 'p-limit';
import { seededRandom } from '../../demo/random';
import { callerFor, type Caller } from '../../harness/call';
import { Interruption } from '../../harness/simulatedDevice';
import { startCluster } from '../../postgres/cluster';
import { isCutOff } from '../rig/checks';
import { Household } from '../rig/Household';
import { openSite } from '../rig/site';
import type { Scenario } from '../scenario';

const READERS = 250;
const DEVICES_EACH = 4;
const ROUNDS = 2;
const AT_ONCE = 64;

const fleet: Scenario = async (teardown) => {
  const cluster = await startCluster();
  teardown.add(cluster.close);
  const site = await openSite(teardown, { RAFTA_DATABASE_URL: cluster.url });
  const [survivor, victim] = await Promise.all([site.serve(), site.serve()]);
  const random = seededRandom(1);
  const inTurn = pLimit(AT_ONCE);
  let inService = [survivor, victim];
  let cutOff = 0;

  /** Like a load balancer, sends each request to any server that it believes to be up. */
  const balanced =
    (token: string): Caller =>
    (endpoint, request) => {
      const server = random.pick(inService);
      return callerFor(server.url, token)(endpoint, request).catch((error: unknown) => {
        if (server !== victim || !isCutOff(error)) throw error;
        cutOff++;
        throw new Interruption();
      });
    };

  async function moveIn(number: number): Promise<Household> {
    const household = new Household(random);
    while (household.devices.length < DEVICES_EACH) {
      const { token } = await random.pick(inService).signIn(`${number}@example.org`);
      await household.addDevice(balanced(token));
    }
    return household;
  }
  const households = await Promise.all(range(READERS).map((number) => inTurn(moveIn, number)));

  const steps = range(ROUNDS).flatMap(() =>
    households.flatMap((household) =>
      household.devices.map((device) => async (): Promise<void> => {
        await household.use(device);
        await device.sync();
      }),
    ),
  );
  steps.splice(steps.length / 2, 0, async () => {
    await victim.stop('SIGKILL');
    inService = [survivor];
  });
  await Promise.all(steps.map((step) => inTurn(step)));

  assert.ok(cutOff > 0, 'The kill interrupted no request.');
  const books = await Promise.all(households.map((household) => inTurn(() => household.verify())));
  return `${READERS * DEVICES_EACH} devices agree on ${sum(books)} books; the kill cut off ${cutOff} requests`;
};

export default fleet;

import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startServer } from '../harness/startServer';
import { startSurroundings, type Placement } from '../server/surroundings';
import { Teardown } from '../teardown';
import { seedDemo } from './seedDemo';

/** Goes through a server on a spare port, so that Rafta's own answers only when all is there. */
export async function seedDemoOnce(placement: Required<Placement>): Promise<void> {
  const seeded = join(placement.dataDir, 'demo-seeded');
  if (existsSync(seeded)) return;
  const teardown = new Teardown();
  try {
    const server = await startServer({ beside: await startSurroundings(teardown, placement) });
    teardown.add(() => server.close());
    await seedDemo(server);
    writeFileSync(seeded, '');
  } finally {
    await teardown.close();
  }
}

import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { demoHousehold } from '../demo/demoHousehold';
import { demoLibrary } from '../demo/demoLibrary';
import type { Client } from '../harness/client';
import { moveIn } from '../harness/household';
import { pushEdits } from '../harness/pushEdits';
import { STAND_INS } from '../standIns';

export const DEMO_EMAIL = 'demo@rafta.test';

async function seedHousehold(client: Client): Promise<void> {
  const libraries = demoHousehold();
  const host = await client.signIn('home@rafta.test', 'pencere önü');
  const housemate = await client.signIn('housemate@rafta.test', 'gece lambası');
  await pushEdits(host, libraries.host);
  await pushEdits(housemate, libraries.housemate);
  await moveIn(host, housemate);
}

export async function seedDemo(client: Client): Promise<void> {
  const reader = await client.signIn(DEMO_EMAIL, 'kitapkurdu');
  const { records } = await reader.call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  if (records.length > 0) return;
  await pushEdits(reader, demoLibrary());
  for (const standIn of STAND_INS) await standIn.seed?.(client, reader);
  await seedHousehold(client);
}

import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { demoLibrary } from '../demo/demoLibrary';
import type { Client } from '../harness/client';
import { pushEdits } from '../harness/pushEdits';
import { STAND_INS } from '../standIns';

export const DEMO_EMAIL = 'demo@rafta.test';

export async function seedDemo(client: Client): Promise<void> {
  const reader = await client.signIn(DEMO_EMAIL, 'kitapkurdu');
  const { records } = await reader.call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  if (records.length > 0) return;
  await pushEdits(reader, demoLibrary());
  for (const standIn of STAND_INS) await standIn.seed?.(client, reader);
}

import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { LIMITS, type Edit } from '@rafta/types';
import { pushChanges } from '@rafta/types/endpoints/sync';
import type { SignedInReader } from './client';

let lastStamp = 0;

/** Sends edits as a device would, and fails if the server refuses any. */
export async function pushEdits(
  { call }: Pick<SignedInReader, 'call'>,
  edits: readonly Edit[],
): Promise<void> {
  // Stamps rise strictly and end at about the present.
  lastStamp = Math.max(lastStamp, Date.now() - edits.length);
  for (const some of chunk(edits, LIMITS.changesPerPush)) {
    const changes = some.map((edit) => ({
      ...edit,
      id: randomUUID(),
      at: new Date(++lastStamp).toISOString(),
    }));
    const { results } = await call(pushChanges, { body: { changes } });
    const refused = results.find(({ outcome }) => outcome === 'refused');
    if (refused) throw new Error(`The server refused a change: ${JSON.stringify(refused)}`);
  }
}

import { SYNC_MODEL } from '@rafta/logic/sync';
import { parseChange, Refusal } from '@rafta/sync';
import type { ChangeResult } from '@rafta/types';
import { pushChanges } from '@rafta/types/endpoints/sync';
import { handle } from '../../platform/http/handle';
import { acceptChanges } from './acceptChanges';
import { positionOf } from './cursor';
import { endGrace, termsFor } from './grace';

export const push = handle(pushChanges, async ({ context, reader, session, body }) => {
  const { db, clock, modules } = context;
  if (body.cursor && (await positionOf(db, reader.id, body.cursor)).reset) {
    return { results: [], reset: true as const };
  }
  if (body.changes.length === 0) {
    await endGrace(context, { reader, session });
    return { results: [] };
  }

  const sent = body.changes.map((input) => ({
    id: input.id,
    parsed: parseChange(SYNC_MODEL, input),
  }));
  const changes = sent.flatMap(({ parsed }) => (parsed instanceof Refusal ? [] : parsed));
  const refusals = await db.transaction((tx) =>
    acceptChanges(tx, reader.id, changes, termsFor({ reader, session }, clock.now()), modules),
  );
  for (const { afterPush } of modules) afterPush?.(context, changes);
  return {
    results: sent.map(({ id, parsed }): ChangeResult => {
      const refusal = parsed instanceof Refusal ? parsed : refusals.get(parsed);
      return refusal ? { id, outcome: 'refused', ...refusal } : { id, outcome: 'applied' };
    }),
  };
});

import { SYNC_MODEL } from '@rafta/logic/sync';
import { latestTime, parseChange, Refusal, restoredRecord } from '@rafta/sync';
import type { Change, ChangeResult, FieldValues } from '@rafta/types';
import { pushChanges } from '@rafta/types/endpoints/sync';
import { handle } from '../../platform/http/handle';
import { acceptChanges } from './acceptChanges';
import { cursorAt, resume } from './cursor';
import { endGrace, termsFor } from './grace';
import { rememberVersions } from './versions';

const RESET = { results: [], reset: true as const };
const BAD_STAMPS = new Refusal('invalid_change', 'restores.stamps: not those of a pulled record');

function parseSent(input: Record<string, unknown>): Change | Refusal {
  const change = parseChange(SYNC_MODEL, input);
  const record = !(change instanceof Refusal) && restoredRecord(change);
  if (!record) return change;
  // A seal covers the fields exactly as they were pulled. They are parsed again before they merge.
  return Number.isNaN(latestTime([record]))
    ? BAD_STAMPS
    : { ...change, set: input.set as FieldValues | undefined };
}

export const push = handle(pushChanges, async ({ context, reader, session, body }) => {
  const { db, clock, modules } = context;
  const { cursor, deleted } = body;
  if (body.changes.length === 0) {
    if (cursor && (await resume(db, reader.id, cursor)).reset) return RESET;
    await endGrace(context, { reader, session });
    return { results: [], cursor };
  }

  const sent = body.changes.map((input) => ({ id: input.id, parsed: parseSent(input) }));
  const changes = sent.flatMap(({ parsed }) => (parsed instanceof Refusal ? [] : parsed));
  const outcome = await db.transaction(async (tx) => {
    const position = cursor ? await resume(tx, reader.id, cursor) : undefined;
    if (position?.reset) return undefined;
    const terms = {
      ...termsFor({ reader, session }, clock.now()),
      sessionId: session.id,
      deleted,
      lostAfter: position?.lostAfter,
    };
    const { refusals, version } = await acceptChanges(tx, reader.id, changes, terms, modules);
    if (!position) return { refusals };
    await rememberVersions(tx, {
      readerId: reader.id,
      sessionId: session.id,
      sent: position.shared,
      given: version,
    });
    return { refusals, cursor: cursorAt({ ...position, version }) };
  });
  if (!outcome) return RESET;

  for (const { afterPush } of modules) afterPush?.(context, changes);
  return {
    results: sent.map(({ id, parsed }): ChangeResult => {
      const refusal = parsed instanceof Refusal ? parsed : outcome.refusals.get(parsed);
      return refusal ? { id, outcome: 'refused', ...refusal } : { id, outcome: 'applied' };
    }),
    cursor: outcome.cursor,
  };
});

import { SYNC_MODEL } from '@rafta/logic/sync';
import { latestTime, parseChange, Refusal, restoredRecord } from '@rafta/sync';
import { MEGABYTE, type Change, type ChangeResult, type FieldValues } from '@rafta/types';
import { FIRST_CURSOR, pushChanges } from '@rafta/types/endpoints/sync';
import type { Queries } from '../../platform/db/database';
import { handle, type Call } from '../../platform/http/handle';
import { bulkTransaction } from '../../platform/jobs/bulkTransaction';
import { Pace } from '../../platform/jobs/Pace';
import { acceptChanges, type Outcome } from './acceptChanges';
import { cursorAt, resume } from './cursor';
import { finishDetaching } from './detaching';
import { drainedAtOf, endGrace, termsFor } from './grace';
import { changesPerSlice, sliceLength } from './slices';
import { rememberVersions } from './versions';

const RESET = { results: [], reset: true as const };
const BAD_STAMPS = new Refusal('invalid_change', 'restores.stamps: not those of a pulled record');

const pace = new Pace();

function parseSent(input: Record<string, unknown>): Change | Refusal {
  const change = parseChange(SYNC_MODEL, input);
  const record = !(change instanceof Refusal) && restoredRecord(change);
  if (!record) return change;
  // A seal covers the fields exactly as they were pulled. They are parsed again before they merge.
  return Number.isNaN(latestTime([record]))
    ? BAD_STAMPS
    : { ...change, set: input.set as FieldValues | undefined };
}

type Push = Call<typeof pushChanges>;

interface Sent {
  id: string;
  parsed: Change | Refusal;
}

/** What one slice of a push hands to the next. */
interface Progress {
  cursor?: string;
  pushStart?: number;
}

const changesIn = (sent: readonly Sent[]): Change[] =>
  sent.flatMap(({ parsed }) => (parsed instanceof Refusal ? [] : parsed));

function removedId({ parsed }: Sent): string | undefined {
  if (parsed instanceof Refusal) return undefined;
  return parsed.delete || parsed.set?.trashedAt !== undefined ? parsed.entityId : undefined;
}

/** Gives nothing if the cursor no longer holds. */
async function acceptSlice(
  tx: Queries,
  { context, reader, session, body }: Push,
  changes: readonly Change[],
  { pushStart }: Progress,
): Promise<(Outcome & Progress) | undefined> {
  const position = body.cursor ? await resume(tx, reader.id, body.cursor) : undefined;
  if (position?.reset) return undefined;
  const now = context.clock.now();
  const terms = {
    ...termsFor(reader, drainedAtOf({ reader, session }), now),
    now,
    maxRecordBytes: context.settings.RAFTA_READER_RECORDS_MB * MEGABYTE,
    sessionId: session.id,
    deleted: body.deleted,
    lostAfter: position?.lostAfter,
    pushStart,
  };
  const outcome = await acceptChanges(tx, reader.id, changes, terms, context.modules);
  const { version } = outcome;
  if (position) {
    const device = { readerId: reader.id, sessionId: session.id };
    await rememberVersions(tx, { ...device, sent: position.shared, given: version });
  }
  const cursor = position && cursorAt({ ...position, version });
  return { ...outcome, cursor, pushStart: pushStart ?? version };
}

/** A long push is stored a slice at a time. If it stops halfway, a retry applies the rest. */
export const push = handle(pushChanges, async (call) => {
  const { context, reader, session, body } = call;
  const { db, modules } = context;
  if (body.changes.length === 0) {
    const { reset, library } = await resume(db, reader.id, body.cursor || FIRST_CURSOR);
    if (reset) return RESET;
    await endGrace(context, { reader, session }, library);
    return { results: [], cursor: body.cursor };
  }

  const perSlice = await changesPerSlice(db, reader.id, body.changes.length);
  const sent: Sent[] = [];
  const results: ChangeResult[] = [];
  let progress: Progress = {};
  while (results.length < body.changes.length) {
    const end = results.length + (perSlice < body.changes.length ? pace.size(perSlice) : perSlice);
    for (const input of body.changes.slice(sent.length, end)) {
      sent.push({ id: input.id, parsed: parseSent(input) });
    }
    const waiting = sent.slice(results.length, end);
    const slice = waiting.slice(0, await sliceLength(db, reader.id, waiting, removedId, pace));
    const accept = (tx: Queries): ReturnType<typeof acceptSlice> =>
      acceptSlice(tx, call, changesIn(slice), progress);
    const isWhole = slice.length === body.changes.length;
    const outcome = await (isWhole ? db.transaction(accept) : bulkTransaction(db, accept, pace));
    if (!outcome) return RESET;
    if (outcome.isDetaching) await finishDetaching(context, reader.id);

    progress = outcome;
    for (const { id, parsed } of slice) {
      const refusal = parsed instanceof Refusal ? parsed : outcome.refusals.get(parsed);
      results.push(refusal ? { id, outcome: 'refused', ...refusal } : { id, outcome: 'applied' });
    }
  }
  for (const { afterPush } of modules) afterPush?.(context, changesIn(sent));
  return { results, cursor: progress.cursor };
});

import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { ServerContext, Job } from '../../../platform/context';
import { preparedQuery } from '../../../platform/db/prepared';
import { readers } from '../../../platform/db/tables/account';
import { libraries } from '../../../platform/db/tables/sync';
import { yieldToRequests } from '../../../platform/jobs/yieldToRequests';
import { countSlice } from './countSlice';

const READERS_PER_ROUND = 100;
const SMALL_SERVER_READERS = 500;
const MAX_REQUEST_WAIT_MS = 2000;
const JOB_INTERVAL_MS = 5000;

const readersBehind = preparedQuery((db) =>
  db
    .select({ id: readers.id, timeZone: readers.timeZone })
    .from(libraries)
    .innerJoin(readers, eq(readers.id, libraries.readerId))
    .where(
      and(
        gt(libraries.sequence, libraries.counted),
        gt(libraries.readerId, sql.placeholder('after')),
        isNotNull(readers.nickname),
      ),
    )
    .orderBy(libraries.readerId)
    .limit(READERS_PER_ROUND)
    .prepare('readers_behind'),
);

/** Gives each reader with uncounted changes a slice in turn, until none has any or time is up. */
async function catchUp(
  { db, log }: ServerContext,
  forMs: number,
  betweenSlices?: () => Promise<void>,
): Promise<void> {
  const deadline = performance.now() + forMs;
  let progressed = false;
  for (let after = ''; ;) {
    const behind = await readersBehind(db).execute({ after });
    for (const reader of behind) {
      if (performance.now() > deadline) return;
      try {
        await db.transaction((tx) => countSlice(tx, reader));
        progressed = true;
      } catch (err) {
        // One library that cannot be counted must not hold up the rest.
        log.warn({ err }, 'library not counted');
      }
      await betweenSlices?.();
    }
    after = behind.at(-1)?.id ?? '';
    if (after !== '') continue;
    if (!progressed) return;
    progressed = false;
  }
}

const readerPastLimit = preparedQuery((db) =>
  db
    .select({ id: readers.id })
    .from(readers)
    .limit(1)
    .offset(SMALL_SERVER_READERS)
    .prepare('reader_past_small'),
);

/** Among few readers a stale figure is noticed, and bringing it up to date costs little. */
export async function catchUpIfSmall(context: ServerContext): Promise<void> {
  const [pastLimit] = await readerPastLimit(context.db).execute();
  if (!pastLimit) await catchUp(context, MAX_REQUEST_WAIT_MS);
}

export const countFigures: Job = {
  name: 'count-figures',
  everyMs: JOB_INTERVAL_MS,
  run: (context) => catchUp(context, JOB_INTERVAL_MS, yieldToRequests),
};

import { setTimeout as sleep } from 'node:timers/promises';
import { eq, gt, lte, or } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext, Job } from '../context';
import { jobs } from '../db/tables/core';
import { HOUR, instantFrom } from '../services/clock';

const TICK_MS = 15_000;
const PATIENCE_MS = 1000;
const MAX_CLOCK_SKEW_MS = HOUR;

/** Moving the due time is one statement, so of several servers exactly one gets each turn. */
async function claim({ db, clock }: ServerContext, job: Job): Promise<boolean> {
  const dueAt = instantFrom(clock, job.everyMs);
  // Only a clock that was ahead can have put a turn further off than that.
  const isMisdated = gt(jobs.dueAt, instantFrom(clock, job.everyMs + MAX_CLOCK_SKEW_MS));
  const claimed = await db
    .insert(jobs)
    .values({ name: job.name, dueAt })
    .onConflictDoUpdate({
      target: jobs.name,
      set: { dueAt },
      setWhere: or(lte(jobs.dueAt, instantFrom(clock)), isMisdated),
    })
    .returning();
  return claimed.length > 0;
}

export async function makeDue({ db, clock }: ServerContext, name: string): Promise<void> {
  await db
    .update(jobs)
    .set({ dueAt: instantFrom(clock) })
    .where(eq(jobs.name, name));
}

async function runAndRecord(context: ServerContext, job: Job): Promise<void> {
  const record = (failed: boolean): Promise<unknown> =>
    context.db
      .update(jobs)
      .set({ finishedAt: instantFrom(context.clock), failed })
      .where(eq(jobs.name, job.name));
  try {
    await job.run(context);
  } catch (error) {
    // The job's own error is the one to log.
    await Promise.allSettled([record(true)]);
    throw error;
  }
  await record(false);
}

/** A job that fails is logged, stops no other, and runs again at its next turn. */
async function runIfDue(context: ServerContext, job: Job): Promise<void> {
  try {
    if (await claim(context, job)) await runAndRecord(context, job);
  } catch (err) {
    context.log.error({ err, job: job.name }, 'job failed');
  }
}

export async function runDueJobs(context: ServerContext, all: readonly Job[]): Promise<void> {
  for (const job of all) await runIfDue(context, job);
}

/** Jobs take turns, but one that runs long goes on beside the others and holds none of them up. */
export function startScheduler(
  context: ServerContext,
  all: readonly Job[],
): { stop(): Promise<void> } {
  const running = new Map<Job, Promise<void>>();
  let round: Promise<void> | undefined;
  let isStopped = false;

  async function runRound(): Promise<void> {
    for (const job of all) {
      if (isStopped || running.has(job)) continue;
      const turn = runIfDue(context, job).finally(() => void running.delete(job));
      running.set(job, turn);
      await Promise.race([turn, sleep(PATIENCE_MS, undefined, { ref: false })]);
    }
  }
  const tick = (): void => void (round ??= runRound().finally(() => (round = undefined)));
  const timer = setInterval(tick, TICK_MS);
  tick();

  async function stop(): Promise<void> {
    isStopped = true;
    clearInterval(timer);
    await Promise.all(running.values());
  }
  return { stop };
}

/** Deletes the rows whose instant in this column has passed. */
export const expiryJob = (name: string, everyMs: number, expiresAt: PgColumn): Job => ({
  name,
  everyMs,
  async run({ db, clock }) {
    await db.delete(expiresAt.table).where(lte(expiresAt, instantFrom(clock)));
  },
});

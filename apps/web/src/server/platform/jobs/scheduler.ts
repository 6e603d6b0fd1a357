import { lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext, Job } from '../context';
import { jobs } from '../db/tables/core';
import { instantFrom } from '../services/clock';

const TICK_MS = 15_000;

/** Moving the due time is one statement, so of several servers exactly one gets each turn. */
async function claim({ db, clock }: ServerContext, job: Job): Promise<boolean> {
  const dueAt = instantFrom(clock, job.everyMs);
  const claimed = await db
    .insert(jobs)
    .values({ name: job.name, dueAt })
    .onConflictDoUpdate({
      target: jobs.name,
      set: { dueAt },
      setWhere: lte(jobs.dueAt, instantFrom(clock)),
    })
    .returning();
  return claimed.length > 0;
}

/** A job that fails is logged, stops no other, and runs again at its next turn. */
export async function runDueJobs(context: ServerContext, all: readonly Job[]): Promise<void> {
  for (const job of all) {
    try {
      if (await claim(context, job)) await job.run(context);
    } catch (err) {
      context.log.error({ err, job: job.name }, 'job failed');
    }
  }
}

export function startScheduler(
  context: ServerContext,
  all: readonly Job[],
): { stop(): Promise<void> } {
  let running: Promise<void> | undefined;
  const tick = (): void => {
    running ??= runDueJobs(context, all).finally(() => (running = undefined));
  };
  const timer = setInterval(tick, TICK_MS);
  tick();

  async function stop(): Promise<void> {
    clearInterval(timer);
    await running;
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

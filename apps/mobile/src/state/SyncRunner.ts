import { LIFTED_BY_PRO } from '@rafta/logic/plans';
import type { LibraryReplica } from '@rafta/logic/sync';
import { ForeignReplyError, synchronize } from '@rafta/sync';
import { pullRecords, pushChanges } from '@rafta/types/endpoints/sync';
import { ApiError, call } from '@/api/client';
import { createRetryQueue } from '@/lib/retryQueue';
import { currentEntitlement } from './plan';
import { useSession } from './session';

const POLL_MS = 30_000;
const TIMEOUT_MS = 120_000;
/** These lift unannounced, when the server is updated or the reader has room again. */
const PASSING_REFUSALS = ['server_too_old', 'storage_full', 'book_full', 'library_full'];
/** A few changes are offered again with every sync, and a whole import only now and then. */
const RETRY_WAIT_MS_PER_CHANGE = 500;

export interface SyncProgress {
  phase: 'syncing' | 'synced' | 'offline' | 'failed';
  failure?: { code: string };
  /** When this device last had everything, in epoch milliseconds. */
  syncedAt?: number;
}

function failureCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  return error instanceof ForeignReplyError ? 'offline' : 'save_failed';
}

/** Decides when one account's replica syncs: one run at a time, until stopped. */
export class SyncRunner {
  private readonly stopping = new AbortController();
  private readonly queue = createRetryQueue((_, failures) => this.job(failures), {
    signal: this.stopping.signal,
    maxDelayMs: POLL_MS,
  });
  /** The callers of `run` that wait for the next sync. */
  private readonly callers: (() => void)[] = [];
  private running: Promise<void> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retriedForPlanEnding: number | undefined;
  private retriedPassingAt = -Infinity;
  private hasMadeRoom = false;

  constructor(
    private readonly userId: string,
    private readonly replica: LibraryReplica,
    private readonly report: (progress: SyncProgress) => void,
  ) {}

  /** Resolves after a sync that began after this call. Never fails. */
  run(): Promise<void> {
    this.queue.add('sync');
    return new Promise((resolve) => this.callers.push(resolve));
  }

  runIn(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    clearTimeout(this.timer);
    for (const resolve of this.callers) resolve();
    await Promise.allSettled([this.running]);
  }

  private job(failures: number): Promise<void> {
    const callers = this.callers.splice(0);
    this.running = this.attempt(failures).finally(() => {
      for (const resolve of callers) resolve();
    });
    return this.running;
  }

  private async attempt(failures: number): Promise<void> {
    const { signal } = this.stopping;
    if (useSession.getState().user?.id !== this.userId) return;
    // While the network is down, each retry would only make the badge flicker.
    if (failures === 0) this.report({ phase: 'syncing' });
    const progress = await this.pushAndPull().then(
      (): SyncProgress => ({ phase: 'synced', syncedAt: Date.now() }),
      (error: unknown): SyncProgress => {
        const code = failureCode(error);
        return { phase: code === 'offline' ? 'offline' : 'failed', failure: { code } };
      },
    );
    if (signal.aborted) return;
    this.report(progress);
    clearTimeout(this.timer);
    if (progress.failure) throw new Error(`Sync failed: ${progress.failure.code}`);
    this.runIn(POLL_MS);
  }

  private async pushAndPull(): Promise<void> {
    await this.retryWhatProAllows();
    await this.retryPassingRefusals();
    await this.exchange();
    if (this.hasMadeRoom && (await this.retryPassingRefusals())) await this.exchange();
  }

  private async exchange(): Promise<void> {
    const options = { signal: this.stopping.signal, timeoutMs: TIMEOUT_MS };
    await synchronize(this.replica, {
      push: async (changes, cursor, deleted) => {
        const reply = await call(pushChanges, { body: { changes, cursor, deleted } }, options);
        const applied = changes.filter((_, index) => reply.results[index]?.outcome === 'applied');
        this.hasMadeRoom ||= applied.some((change) => change.delete || change.set?.trashedAt);
        return reply;
      },
      pull: (cursor, page) => call(pullRecords, { query: { cursor, ...page } }, options),
    });
  }

  /** Says whether it queued any. */
  private async retryPassingRefusals(): Promise<boolean> {
    const { length } = this.replica.queue
      .refused()
      .filter(({ refused }) => PASSING_REFUSALS.includes(refused));
    const waited = this.hasMadeRoom ? Infinity : performance.now() - this.retriedPassingAt;
    this.hasMadeRoom = false;
    if (length === 0 || waited < length * RETRY_WAIT_MS_PER_CHANGE) return false;
    await this.replica.updateQueue((queue) => queue.retryRefused(PASSING_REFUSALS));
    this.retriedPassingAt = performance.now();
    return true;
  }

  private async retryWhatProAllows(): Promise<void> {
    const { plan, endsAt } = currentEntitlement();
    if (plan === 'free' || endsAt === this.retriedForPlanEnding) return;
    await this.replica.updateQueue((queue) => queue.retryRefused(LIFTED_BY_PRO));
    this.retriedForPlanEnding = endsAt;
  }
}

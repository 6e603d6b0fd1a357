import { LIFTED_BY_PRO } from '@rafta/logic/plans';
import type { LibraryReplica } from '@rafta/logic/sync';
import { synchronize } from '@rafta/sync';
import { pullRecords, pushChanges } from '@rafta/types/endpoints/sync';
import { ApiError, call } from '@/api/client';
import { currentEntitlement } from './plan';
import { useSession } from './session';

const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const TIMEOUT_MS = 120_000;

export interface SyncProgress {
  phase: 'syncing' | 'synced' | 'offline' | 'failed';
  failure?: { code: string };
  /** When this device last had everything, in epoch milliseconds. */
  syncedAt?: number;
}

/** Decides when one account's replica syncs: one run at a time, until stopped. */
export class SyncRunner {
  private readonly stopping = new AbortController();
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private retriedForPlanEnding: number | undefined;

  constructor(
    private readonly userId: string,
    private readonly replica: LibraryReplica,
    private readonly report: (progress: SyncProgress) => void,
  ) {}

  /** Resolves after a sync that began after this call. Never fails. */
  run(): Promise<void> {
    this.next ??= this.running.then(() => {
      this.next = undefined;
      return (this.running = this.attempt());
    });
    return this.next;
  }

  runIn(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    clearTimeout(this.timer);
    await this.running;
  }

  private async attempt(): Promise<void> {
    const { signal } = this.stopping;
    if (signal.aborted || useSession.getState().user?.id !== this.userId) return;
    // While the network is down, each retry would only make the badge flicker.
    if (this.failures === 0) this.report({ phase: 'syncing' });
    const progress = await this.pushAndPull().then(
      (): SyncProgress => ({ phase: 'synced', syncedAt: Date.now() }),
      (error: unknown): SyncProgress => {
        const code = error instanceof ApiError ? error.code : 'save_failed';
        return { phase: code === 'offline' ? 'offline' : 'failed', failure: { code } };
      },
    );
    if (signal.aborted) return;
    this.failures = progress.failure ? this.failures + 1 : 0;
    this.report(progress);
    const retryMs = FIRST_RETRY_MS * 2 ** (this.failures - 1);
    this.runIn(progress.failure ? Math.min(retryMs, POLL_MS) : POLL_MS);
  }

  private async pushAndPull(): Promise<void> {
    await this.retryWhatProAllows();
    const options = { signal: this.stopping.signal, timeoutMs: TIMEOUT_MS };
    await synchronize(this.replica, {
      push: (changes, cursor) => call(pushChanges, { body: { changes, cursor } }, options),
      pull: (cursor) => call(pullRecords, { query: { cursor } }, options),
    });
  }

  private async retryWhatProAllows(): Promise<void> {
    const { plan, endsAt } = currentEntitlement();
    if (plan === 'free' || endsAt === this.retriedForPlanEnding) return;
    await this.replica.updateQueue((queue) => queue.retryRefused(LIFTED_BY_PRO));
    this.retriedForPlanEnding = endsAt;
  }
}

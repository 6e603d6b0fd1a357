import { AsyncResource } from 'node:async_hooks';
import { setImmediate as afterPendingInput } from 'node:timers/promises';
import type { RemoteCallback } from 'drizzle-orm/pg-proxy';
import type { LimitFunction } from 'p-limit';
import type { Engine } from './database';
import { markFault } from './faults';

// After this long a group takes no more work, so that a quick write never waits for many slow ones.
const MAX_GROUP_MS = 50;

interface Writer {
  handle: { readonly inTransaction: boolean };
  run: RemoteCallback;
}

interface PendingWork {
  /** Does the work, and returns the callback that resolves its caller after the commit. */
  perform(): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * SQLite transactions that arrive together share one sync to disk. Each runs alone in a savepoint,
 * so one that fails undoes only itself, and none is answered before the commit.
 */
export function groupCommit(writer: Writer, writeLock: LimitFunction): Engine['transaction'] {
  const queue: PendingWork[] = [];

  // SQLite rolls back by itself on a full disk; what follows must not commit alone.
  const run: RemoteCallback = (...query) =>
    writer.handle.inTransaction
      ? writer.run(...query)
      : Promise.reject(markFault(undefined, 'unavailable'));
  const command = (sql: string): Promise<unknown> => run(sql, [], 'execute');

  async function attempt({ perform, reject }: PendingWork): Promise<() => void> {
    await command('savepoint work');
    const settle = await perform().catch(async (error: unknown) => {
      if (!writer.handle.inTransaction) throw error;
      await command('rollback to work');
      return () => reject(error);
    });
    await command('release work');
    return settle;
  }

  async function commitGroup(): Promise<void> {
    const group = queue.splice(0, 1);
    if (group.length === 0) return;
    await afterPendingInput();
    const closesAt = performance.now() + MAX_GROUP_MS;
    try {
      await writer.run('begin immediate', [], 'execute');
      const settlers = [];
      for (const pending of group) {
        settlers.push(await attempt(pending));
        if (performance.now() < closesAt) group.push(...queue.splice(0, 1));
      }
      await command('commit');
      for (const settle of settlers) settle();
    } catch (error) {
      for (const { reject } of group) reject(error);
      // It fails only where SQLite has already rolled back.
      await Promise.allSettled([command('rollback')]);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      const caller = new AsyncResource('transaction');
      const perform = (): Promise<() => void> =>
        caller.runInAsyncScope(work, null, run).then((result) => () => resolve(result));
      queue.push({ perform, reject });
      void writeLock(commitGroup);
    });
}

import { AsyncResource } from 'node:async_hooks';
import { setImmediate as afterPendingInput } from 'node:timers/promises';
import type { RemoteCallback } from 'drizzle-orm/pg-proxy';
import type { LimitFunction } from 'p-limit';
import type { Engine } from './engine';
import { markFault } from './faults';

// After this long a group takes no more work, so that a quick write never waits for many slow ones.
const GROUP_MS = 50;

interface Writer {
  handle: { readonly inTransaction: boolean };
  run: RemoteCallback;
}

interface Waiting {
  /** Does the work, and gives what tells its caller once it is on disk. */
  perform(): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * SQLite transactions that arrive together share one sync to disk. Each runs alone in a savepoint,
 * so one that fails undoes only itself, and none is answered before the commit.
 */
export function groupCommit(writer: Writer, inTurn: LimitFunction): Engine['transaction'] {
  const queue: Waiting[] = [];

  // SQLite rolls back by itself on a full disk; what follows must not commit alone.
  const run: RemoteCallback = (...query) =>
    writer.handle.inTransaction
      ? writer.run(...query)
      : Promise.reject(markFault(undefined, 'unavailable'));
  const command = (sql: string): Promise<unknown> => run(sql, [], 'execute');

  async function attempt({ perform, reject }: Waiting): Promise<() => void> {
    await command('savepoint work');
    const answer = await perform().catch(async (error: unknown) => {
      if (!writer.handle.inTransaction) throw error;
      await command('rollback to work');
      return () => reject(error);
    });
    await command('release work');
    return answer;
  }

  async function commitGroup(): Promise<void> {
    const group = queue.splice(0, 1);
    if (group.length === 0) return;
    await afterPendingInput();
    const closesAt = performance.now() + GROUP_MS;
    try {
      await writer.run('begin immediate', [], 'execute');
      const answers = [];
      for (const waiting of group) {
        answers.push(await attempt(waiting));
        if (performance.now() < closesAt) group.push(...queue.splice(0, 1));
      }
      await command('commit');
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
      // It fails only where SQLite has already rolled back.
      await Promise.allSettled([command('rollback')]);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      const perform = AsyncResource.bind(async () => {
        const result = await work(run);
        return () => resolve(result);
      });
      queue.push({ perform, reject });
      void inTurn(commitGroup);
    });
}

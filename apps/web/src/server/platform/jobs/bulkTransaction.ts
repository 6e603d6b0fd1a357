import pLimit from 'p-limit';
import type { Database, Queries } from '../db/database';
import type { Pace } from './Pace';
import { lastRequestAt, yieldToRequests } from './yieldToRequests';

/** SQLite has one writer. PostgreSQL keeps most of its pool for short requests. */
const queues = { sqlite: pLimit(1), postgres: pLimit(3) };

/** For how long a request that arrived during a step suggests that more will. */
const CONTENDED_MS = 1000;
let contendedAt = -Infinity;

/**
 * One short step of a long piece of work. All such work takes turns and gives way to requests, so
 * an ordinary write waits for about one step, however many imports or deletions are under way.
 */
export const bulkTransaction = <T>(
  db: Database,
  step: (tx: Queries) => Promise<T>,
  pace?: Pace,
): Promise<T> =>
  queues[db.engine](async () => {
    const queuedAt = performance.now();
    await yieldToRequests();
    const startedAt = performance.now();
    const result = await db.transaction(step);
    const endedAt = performance.now();
    if (lastRequestAt() > queuedAt) contendedAt = endedAt;
    // On PostgreSQL, others do not wait for a step.
    const isContended = db.engine === 'sqlite' && endedAt - contendedAt < CONTENDED_MS;
    pace?.record(endedAt - startedAt, isContended);
    return result;
  });

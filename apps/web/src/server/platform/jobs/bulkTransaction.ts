import pLimit from 'p-limit';
import type { Database, Queries } from '../db/database';
import { yieldToRequests } from './yieldToRequests';

/** SQLite has one writer. PostgreSQL keeps most of its pool for short requests. */
const queues = { sqlite: pLimit(1), postgres: pLimit(3) };

/**
 * One short step of a long piece of work. All such work takes turns and gives way to requests, so
 * an ordinary write waits for about one step, however many imports or deletions are under way.
 */
export const bulkTransaction = <T>(db: Database, step: (tx: Queries) => Promise<T>): Promise<T> =>
  queues[db.engine](async () => {
    await yieldToRequests();
    return db.transaction(step);
  });

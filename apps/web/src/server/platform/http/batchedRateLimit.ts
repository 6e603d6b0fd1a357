import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { limitRate, type RateLimit } from './rateLimit';

const USES_PER_BATCH = 50;
const MAX_CACHED_SUBJECTS = 10_000;

/** For frequent reads: takes uses from the database a batch at a time, so few wait for the disk. */
export function batchedRateLimit(
  limit: RateLimit,
): (context: ServerContext, subject: string) => Promise<void> {
  const ofBatches = { ...limit, max: Math.floor(limit.max / USES_PER_BATCH) };
  const batches = new LRUCache<string, { left: number; granted: Promise<void> }>({
    max: MAX_CACHED_SUBJECTS,
  });
  return async (context, subject) => {
    let batch = batches.get(subject);
    if (!batch?.left) {
      const take = (): Promise<void> => limitRate(context, ofBatches, subject);
      // In turn: asked at once, the database may grant a later batch and refuse an earlier one.
      batch = { left: USES_PER_BATCH, granted: batch ? batch.granted.then(take, take) : take() };
      batches.set(subject, batch);
    }
    batch.left -= 1;
    try {
      await batch.granted;
    } catch (error) {
      batch.left = 0;
      throw error;
    }
  };
}

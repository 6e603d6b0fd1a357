import { MAX_WATCH_SECONDS, watchChanges, type ChangeTopic } from '@rafta/types/endpoints/changes';
import { delay } from 'es-toolkit';
import { createRetryQueue } from '@/lib/retryQueue';
import { call } from './client';

const TIMEOUT_MS = (MAX_WATCH_SECONDS + 10) * 1000;
const MAX_RETRY_DELAY_MS = 15_000;
/** Lets a burst of changes, such as an import on another device, arrive in batches. */
const PAUSE_MS = 1000;

/**
 * Long-polls the server until the signal aborts. At first and after every failure it names all
 * topics, since any of them may have changed meanwhile.
 */
export function watchServer(signal: AbortSignal, onChange: (topic: ChangeTopic) => void): void {
  async function watch(): Promise<void> {
    const query = { cursor };
    cursor = undefined;
    const reply = await call(watchChanges, { query }, { signal, timeoutMs: TIMEOUT_MS });
    cursor = reply.cursor;
    for (const topic of reply.changed) onChange(topic);
    await delay(PAUSE_MS);
    queue.add('watch');
  }

  let cursor: string | undefined;
  const queue = createRetryQueue(watch, { signal, maxDelayMs: MAX_RETRY_DELAY_MS });
  queue.add('watch');
}

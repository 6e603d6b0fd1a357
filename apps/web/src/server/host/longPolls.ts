import type { IncomingMessage, ServerResponse } from 'node:http';
import { MAX_WATCH_SECONDS, watchChanges } from '@rafta/types/endpoints/changes';
import { chunk } from 'es-toolkit';
import { currentCursors } from '../modules/changes/cursors';
import type { ServerContext } from '../platform/context';
import { MAX_ROWS_PER_STATEMENT } from '../platform/db/database';
import { digest } from '../platform/digest';
import { bearerToken } from '../platform/http/access';
import { yieldToRequests } from '../platform/jobs/yieldToRequests';

const CHECK_EVERY_MS = 1000;
const WITH_QUERY = `${watchChanges.path}?`;

interface Poll {
  tokenHash: string;
  cursor: string;
  release: () => void;
}

/**
 * Holds requests for changes until there is something to tell. They wait in front of Next, where
 * each costs little more than its socket. Changes are found in the database, so it does not matter
 * which server or command made them.
 */
export class LongPolls {
  private readonly waiting = new Set<Poll>();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly context: ServerContext) {}

  /** Resolves when the request should be answered. Undefined for one that need not wait. */
  hold(
    { method, url = '', headers }: IncomingMessage,
    response: ServerResponse,
    closing: AbortSignal,
  ): Promise<void> | undefined {
    if (method !== watchChanges.method || !url.startsWith(WITH_QUERY)) return undefined;
    const cursor = new URLSearchParams(url.slice(WITH_QUERY.length)).get('cursor');
    const token = bearerToken(headers.authorization);
    if (!cursor || !token || closing.aborted) return undefined;

    // A signal keeps a listener once, however often it is added.
    closing.addEventListener('abort', this.releaseAll);
    return new Promise((resolve) => {
      const release = (): void => {
        clearTimeout(deadline);
        this.waiting.delete(poll);
        resolve();
      };
      const poll = { tokenHash: digest(token), cursor, release };
      const deadline = setTimeout(release, MAX_WATCH_SECONDS * 1000);
      response.once('close', release);
      this.waiting.add(poll);
      this.scheduleCheck();
    });
  }

  private readonly releaseAll = (): void => {
    for (const { release } of this.waiting) release();
  };

  private scheduleCheck(): void {
    if (this.waiting.size === 0) return;
    this.timer ??= setTimeout(() => void this.releaseChanged(), CHECK_EVERY_MS).unref();
  }

  private async releaseChanged(): Promise<void> {
    try {
      for (const polls of chunk([...this.waiting], MAX_ROWS_PER_STATEMENT)) {
        const tokenHashes = polls.map(({ tokenHash }) => tokenHash);
        const cursors = await currentCursors(this.context, tokenHashes);
        for (const { tokenHash, cursor, release } of polls) {
          if (cursors.get(tokenHash) !== cursor) release();
        }
        await yieldToRequests();
      }
    } catch (err) {
      this.context.log.warn({ err }, 'changes not checked');
    }
    this.timer = undefined;
    this.scheduleCheck();
  }
}

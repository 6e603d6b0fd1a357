import { setTimeout as after } from 'node:timers/promises';
import type { Setup } from '../../../platform/context';
import { download } from '../../../platform/outbound/download';
import type { Source } from '../../../platform/settings/catalogue';
import type { Listing, Query } from '../listing';
import type { Get } from './get';
import { searchOpds } from './opds';
import { searchSru } from './sru';

const MAX_FAILURES = 3;
const RETRY_AFTER_MS = 15_000;
const MAX_RETRY_WAIT_MS = 300;
const MAX_LISTINGS = 100;

const health = new WeakMap<Source, { failures: number; triedAt: number }>();

export async function searchSource(
  context: Setup,
  source: Source,
  query: Query,
): Promise<Listing[]> {
  const signal = AbortSignal.timeout(Math.ceil(source.timeoutSeconds * 1000));
  const get: Get = (url, accept) => download(context, url, { accept, signal, trusted: source });
  const listings = await (source.kind === 'sru'
    ? searchSru(source, query, get)
    : searchOpds(source, query, get));
  // Asked for one number, a source may offer other editions, or other books.
  return listings
    .filter(({ isbns }) => !('isbn' in query) || isbns.includes(query.isbn))
    .slice(0, MAX_LISTINGS);
}

/**
 * A source's answer, or null if it failed. One that keeps failing is tried only now and then, and
 * no search waits long for that try.
 */
export async function askSource(
  context: Setup,
  source: Source,
  query: Query,
): Promise<Listing[] | null> {
  const state = health.get(source) ?? { failures: 0, triedAt: 0 };
  health.set(source, state);
  const isFailing = state.failures >= MAX_FAILURES;
  if (isFailing && Math.abs(context.clock.now() - state.triedAt) < RETRY_AFTER_MS) return null;

  state.triedAt = context.clock.now();
  const answer = searchSource(context, source, query).then(
    (listings) => {
      state.failures = 0;
      return listings;
    },
    (error: Error) => {
      state.failures += 1;
      // A syntax error quotes the reply, which may quote the reader's query.
      const reason = error instanceof SyntaxError ? 'The reply is malformed.' : error.message;
      context.log.warn({ source: source.name, reason }, 'catalogue source failed');
      return null;
    },
  );
  return isFailing ? Promise.race([answer, after(MAX_RETRY_WAIT_MS, null)]) : answer;
}

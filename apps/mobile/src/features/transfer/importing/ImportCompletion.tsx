import { fillFromEdition, isPartialAnswer } from '@rafta/logic/catalogue';
import { compareKeys } from '@rafta/logic/text';
import type { ReplyOf } from '@rafta/types';
import { searchCatalogue, type Edition } from '@rafta/types/endpoints/catalogue';
import { chunk } from 'es-toolkit';
import { useEffect } from 'react';
import { ApiError, call } from '@/api/client';
import { withAbortSignal } from '@/lib/abort';
import { currentLocks } from '@/state/plan';
import { currentLibrary, useLoaded } from '@/state/records';
import { startRequestQueue } from '@/state/requestQueue';
import { save } from '@/state/save';
import { useImportJob } from './job/importJob';
import { updateImport, useRecentImports, type RecentImport } from './job/recentImports';

const LOOKUPS_PER_SAVE = 10;

const FILLED_FIELDS = ['coverUrl', 'pageCount'] as const;

async function lookUp(isbn: string, signal: AbortSignal): Promise<ReplyOf<typeof searchCatalogue>> {
  try {
    return await call(searchCatalogue, { query: { isbn } }, { signal });
  } catch (error) {
    // A number that the catalogue will never accept must not hold up the books after it.
    if (error instanceof ApiError && error.code === 'invalid_request')
      return { results: [], failedSources: [] };
    throw error;
  }
}

/**
 * Asks the catalogue, by ISBN alone, for the covers and page counts that an import's books lack.
 * It throws when the catalogue cannot answer, and the next call goes on from the same book.
 * The first pass takes what the working sources know. The second waits for those that were down.
 */
async function completeBooks(
  run: RecentImport,
  cursor: 'lookedUpTo' | 'askAgainAfter',
  signal: AbortSignal,
): Promise<void> {
  const start = run[cursor];
  if (start === undefined) return;
  let { askAgainAfter } = run;
  let lastId = start;
  const isLocked = currentLocks();
  const incomplete = currentLibrary()
    .rows('book')
    .filter(({ id }) => id > start && id.startsWith(run.idPrefix) && !isLocked(id))
    .filter(({ isbn, coverUrl, pageCount }) => isbn && !(coverUrl && pageCount))
    .sort((a, b) => compareKeys(a.id, b.id));

  for (const books of chunk(incomplete, LOOKUPS_PER_SAVE)) {
    const answers: [bookId: string, edition: Edition | undefined][] = [];
    try {
      for (const { id, isbn } of books) {
        const answer = await lookUp(isbn ?? '', signal);
        if (isPartialAnswer(answer)) {
          if (cursor === 'askAgainAfter') throw new Error('A source is still down.');
          askAgainAfter ??= lastId;
        }
        answers.push([id, answer.results[0]]);
        lastId = id;
      }
    } finally {
      if (answers.length > 0 && !signal.aborted) {
        await save((library) =>
          answers.flatMap(([id, found]) =>
            found ? fillFromEdition(library, id, found, FILLED_FIELDS) : [],
          ),
        );
        updateImport(run, { askAgainAfter, [cursor]: lastId });
      }
    }
  }
  if (cursor === 'askAgainAfter' && incomplete.length > 0 && !signal.aborted)
    updateImport(run, { askAgainAfter: undefined });
}

function completeImports(signal: AbortSignal): void {
  const complete = startRequestQueue(signal, async () => {
    await useRecentImports.loaded;
    for (const cursor of ['lookedUpTo', 'askAgainAfter'] as const) {
      for (const run of useRecentImports.getState().runs) await completeBooks(run, cursor, signal);
    }
  });
  complete('imports');
}

/** Fills in imported books from the catalogue, across restarts, outages and rate limits. */
export function ImportCompletion(): null {
  const isIdle = useImportJob(({ work }) => work === null);
  const isReady = useLoaded() && isIdle;
  useEffect(() => (isReady ? withAbortSignal(completeImports) : undefined), [isReady]);
  return null;
}

import { fillFromEdition } from '@rafta/logic/catalogue';
import { compareKeys } from '@rafta/logic/text';
import { searchCatalogue, type Edition } from '@rafta/types/endpoints/catalogue';
import { chunk } from 'es-toolkit';
import { useEffect } from 'react';
import { ApiError, call } from '@/api/client';
import { withAbortSignal } from '@/lib/abort';
import { currentLocks } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { startRequestQueue } from '@/state/requestQueue';
import { save } from '@/state/save';
import { useImportJob } from './job/importJob';
import { updateImport, useRecentImports, type RecentImport } from './job/recentImports';

const LOOKUPS_PER_SAVE = 10;

const FILLED_FIELDS = ['coverUrl', 'pageCount'] as const;

async function lookUp(isbn: string, signal: AbortSignal): Promise<Edition | undefined> {
  try {
    return (await call(searchCatalogue, { query: { isbn } }, { signal })).results[0];
  } catch (error) {
    // A number that the catalogue will never accept must not hold up the books after it.
    if (error instanceof ApiError && error.code === 'invalid_request') return undefined;
    throw error;
  }
}

/**
 * Asks the catalogue, by ISBN alone, for the covers and page counts that an import's books lack.
 * It throws when the catalogue cannot answer, and the next call goes on from the same book.
 */
async function completeBooks(run: RecentImport, signal: AbortSignal): Promise<void> {
  const isLocked = currentLocks();
  const incomplete = currentLibrary()
    .rows('book')
    .filter(({ id }) => id > run.lookedUpTo && id.startsWith(run.idPrefix) && !isLocked(id))
    .filter(({ isbn, coverUrl, pageCount }) => isbn && !(coverUrl && pageCount))
    .sort((a, b) => compareKeys(a.id, b.id));

  for (const books of chunk(incomplete, LOOKUPS_PER_SAVE)) {
    const answers: [bookId: string, edition: Edition | undefined][] = [];
    try {
      for (const { id, isbn } of books) answers.push([id, await lookUp(isbn ?? '', signal)]);
    } finally {
      const lookedUpTo = answers.at(-1)?.[0];
      if (lookedUpTo && !signal.aborted) {
        await save((library) =>
          answers.flatMap(([id, found]) =>
            found ? fillFromEdition(library, id, found, FILLED_FIELDS) : [],
          ),
        );
        updateImport(run, { lookedUpTo });
      }
    }
  }
}

function completeImports(signal: AbortSignal): void {
  const complete = startRequestQueue(signal, async () => {
    await useRecentImports.loaded;
    for (const run of useRecentImports.getState().runs) await completeBooks(run, signal);
  });
  complete('imports');
}

/** Fills in imported books from the catalogue, across restarts, outages and rate limits. */
export function ImportCompletion(): null {
  const isIdle = useImportJob(({ work }) => work === null);
  useEffect(() => (isIdle ? withAbortSignal(completeImports) : undefined), [isIdle]);
  return null;
}

import { useEffect } from 'react';
import { withAbortSignal } from '@/lib/abort';
import { startRequestQueue } from '@/state/requestQueue';
import { completeBooks } from './completeBooks';
import { useImportJob } from './job/importJob';
import { useRecentImports } from './recentImports';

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

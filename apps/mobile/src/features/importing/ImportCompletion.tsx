import { useEffect } from 'react';
import { ApiError } from '../../api/client';
import { onReconnect } from '../../device/network';
import { completeBooks } from './completeBooks';
import { useImportJob } from './job/importJob';
import { useRecentImports } from './recentImports';

const RETRY_MS = 60_000;
const SHORTEST_WAIT_MS = 2000;

function waitAfter(error: unknown): number {
  const resetsAt = error instanceof ApiError && error.resetsAt;
  return resetsAt ? Math.max(SHORTEST_WAIT_MS, Date.parse(resetsAt) - Date.now()) : RETRY_MS;
}

function keepCompleting(): () => void {
  let attempt = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function halt(): void {
    attempt.abort();
    clearTimeout(timer);
  }

  async function resume(): Promise<void> {
    halt();
    const { signal } = (attempt = new AbortController());
    try {
      await useRecentImports.loaded;
      for (const run of useRecentImports.getState().runs) await completeBooks(run, signal);
    } catch (error) {
      if (!signal.aborted) timer = setTimeout(resume, waitAfter(error));
    }
  }

  // The first screen comes first.
  timer = setTimeout(resume, SHORTEST_WAIT_MS);
  const stopListening = onReconnect(() => void resume());
  return () => {
    stopListening();
    halt();
  };
}

/** Fills in imported books from the catalogue, across restarts, outages and rate limits. */
export function ImportCompletion(): null {
  const isIdle = useImportJob(({ work }) => work === null);
  useEffect(() => (isIdle ? keepCompleting() : undefined), [isIdle]);
  return null;
}

import { useEffect, useState } from 'react';

/** Has the browser ask before the tab is closed or reloaded. Returns a cleanup function. */
export function confirmBeforeUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** The part of the Navigation API that is used here. Older browsers lack it. */
interface Navigation {
  entries(): { key: string; sameDocument: boolean }[];
  traverseTo(key: string): { finished: Promise<unknown> };
}

async function returnToFirstEntry(): Promise<void> {
  const { navigation } = window as { navigation?: Navigation };
  const first = navigation?.entries().find(({ sameDocument }) => sameDocument);
  if (first) await navigation?.traverseTo(first.key).finished;
}

/**
 * Rewinds the history when `stage` changes, as at sign-out, since Back could no longer open the
 * earlier screens. False until that is done.
 */
export function useHistoryReset(stage: string): boolean {
  const [current, setCurrent] = useState(stage);
  useEffect(() => {
    const begin = (): void => setCurrent(stage);
    if (stage !== current) returnToFirstEntry().then(begin, begin);
  }, [stage, current]);
  return stage === current;
}

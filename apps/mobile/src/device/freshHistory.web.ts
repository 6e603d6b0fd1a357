import { useEffect, useState } from 'react';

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
 * When the stage changes, steps back over the last one's screens, which Back could no longer open.
 * False until that is done.
 */
export function useFreshHistory(stage: string): boolean {
  const [current, setCurrent] = useState(stage);
  useEffect(() => {
    const begin = (): void => setCurrent(stage);
    if (stage !== current) returnToFirstEntry().then(begin, begin);
  }, [stage, current]);
  return stage === current;
}

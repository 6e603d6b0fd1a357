import type { Invocation } from './command';

const REPORT_INTERVAL_MS = 2000;

/**
 * Gives a function to call as often as the work advances, with a text such as "Loading: 40%". The
 * first text is shown, and then one every two seconds. It uses no timer, which busy work would starve.
 */
export function progressReporter({ printProgress }: Invocation): (text: string) => void {
  let shownAt = -Infinity;
  return (text) => {
    if (performance.now() - shownAt < REPORT_INTERVAL_MS) return;
    shownAt = performance.now();
    printProgress?.(text);
  };
}

export const percentOf = (done: number, total: number): string =>
  `${Math.floor((100 * done) / Math.max(total, 1))}%`;

import { useEffect, useRef } from 'react';

/** One task at a time: starting another, cancelling or leaving the screen aborts its signal. */
export function useLatestTask(): { start: () => AbortSignal; cancel: () => void } {
  const latest = useRef<AbortController>(null);
  useEffect(() => () => latest.current?.abort(), []);
  return {
    start() {
      latest.current?.abort();
      latest.current = new AbortController();
      return latest.current.signal;
    },
    cancel: () => latest.current?.abort(),
  };
}

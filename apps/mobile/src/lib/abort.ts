import { useEffect, useRef } from 'react';

/** For an effect: starts work, and returns the cleanup that aborts its signal. */
export function withAbortSignal(start: (signal: AbortSignal) => unknown): () => void {
  const controller = new AbortController();
  start(controller.signal);
  return () => controller.abort();
}

export function onAbort(signal: AbortSignal, ...cleanups: (() => void)[]): void {
  for (const cleanup of cleanups) signal.addEventListener('abort', cleanup);
}

/** One job at a time: starting another, cancelling or unmounting aborts its signal. */
export function useAbortable(): { start: () => AbortSignal; cancel: () => void } {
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

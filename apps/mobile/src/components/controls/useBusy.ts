import { useRef, useState } from 'react';

/** Runs a task once at a time, so that a double tap can't save twice. */
export function useBusy(task: () => unknown): [busy: boolean, run: () => Promise<void>] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await task();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [busy, run];
}

import { useRef, useState } from 'react';

/** Ignores calls while the task is running, so that a double tap cannot save twice. */
export function useBusy(task: () => unknown): [busy: boolean, run: () => Promise<void>] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await new Promise((resolve) => resolve(task())).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return [busy, run];
}

import { onNextTurn } from '@/device/nextTurn';

const SLICE_MS = 8;

/**
 * Runs long work half a frame at a time, so that touches and drawing go on. The first slice runs
 * at once. Gives a function that abandons the work.
 */
export function runInSlices<Result>(
  steps: Iterator<void, Result>,
  onDone: (result: Result) => void,
): () => void {
  let cancel: (() => void) | undefined;
  function runSlice(): void {
    const end = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < end) step = steps.next();
    if (step.done) onDone(step.value);
    else cancel = onNextTurn(runSlice);
  }
  runSlice();
  return () => cancel?.();
}

const SLICE_MS = 8;

/**
 * Runs long work half a frame at a time, so that touches and drawing go on. The first slice runs
 * at once. Gives a function that abandons the work.
 */
export function runInSlices<Result>(
  steps: Iterator<void, Result>,
  onDone: (result: Result) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function runSlice(): void {
    const end = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < end) step = steps.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(runSlice, 0);
  }
  runSlice();
  return () => clearTimeout(timer);
}

import type { Steps } from '@rafta/formats/files';
import { runInSlices } from '@/lib/runInSlices';

/** Runs long work between frames. Once `signal` aborts, the work stops and the promise rejects. */
export function inSlices<Result>(steps: Steps<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    function* settling(): Steps<void> {
      try {
        resolve(yield* steps);
      } catch (error) {
        reject(error);
      }
    }
    const cancel = (): void => reject(new Error('The work was cancelled.'));
    if (signal?.aborted) return cancel();
    signal?.addEventListener('abort', cancel);
    const abandon = runInSlices(settling(), () => undefined);
    signal?.addEventListener('abort', abandon);
  });
}

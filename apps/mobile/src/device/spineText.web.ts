import type { TextLine } from '@rafta/logic/spines';
import type { WorkerReport } from './browserOcr/shelfWorker';
import { readPixels } from './photoPixels.web';
import type { Photo, ReadingOptions } from './photoTypes';

/** Each photo gets a worker of its own: only ending one gives its WebAssembly memory back. */
export async function readSpineText(
  photo: Photo,
  { signal, onProgress }: ReadingOptions,
): Promise<TextLine[]> {
  const pixels = await readPixels(photo, Infinity);
  signal?.throwIfAborted();
  const worker = new Worker(new URL('./browserOcr/shelfWorker.ts', import.meta.url), {
    type: 'module',
  });
  return new Promise<TextLine[]>((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
    worker.onerror = (): void => reject(new Error('The recognition engine did not start.'));
    worker.onmessage = ({ data }: MessageEvent<WorkerReport>): void => {
      if ('done' in data) onProgress?.(data.done);
      else if ('lines' in data) resolve(data.lines);
      else reject(new Error(data.error));
    };
    worker.postMessage(pixels, [pixels.data.buffer]);
  }).finally(() => worker.terminate());
}

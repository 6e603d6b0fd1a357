import type { Pixels } from '@rafta/logic/pictures';
import type { TextLine } from '@rafta/logic/spines';
import wasm from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { env } from 'onnxruntime-web/wasm';
import { openEngine } from './openEngine';

export type WorkerReport = { done: number } | { lines: TextLine[] } | { error: string };

/** Filled by browser/build/engines.mts. */
const MODELS_URL = '/engines/ppocr';

env.wasm.wasmPaths = { wasm };

const report = (message: WorkerReport): void => postMessage(message);

async function load(file: string): Promise<Uint8Array> {
  const response = await fetch(`${MODELS_URL}/${file}`);
  if (!response.ok) throw new Error(`${file} could not be loaded.`);
  return new Uint8Array(await response.arrayBuffer());
}

addEventListener('message', ({ data: photo }: MessageEvent<Pixels>) => {
  openEngine(load)
    .then((read) => read(photo, (done) => report({ done })))
    .then(
      (lines) => report({ lines }),
      (error: unknown) => report({ error: String(error) }),
    );
});

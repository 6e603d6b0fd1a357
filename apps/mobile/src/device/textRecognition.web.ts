import type { FoundLine } from '@rafta/logic/writing';
import type { ReadingOptions } from './photoTypes';

/** Filled by browser/build/engines.mts. Without these paths the library would go to a CDN. */
const ENGINE_URL = '/engines/tesseract';
const PATHS = {
  workerPath: `${ENGINE_URL}/worker.min.js`,
  corePath: `${ENGINE_URL}/tesseract-core-simd-lstm.wasm.js`,
  langPath: ENGINE_URL,
  workerBlobURL: false,
};

export async function recogniseLines(uri: string, options?: ReadingOptions): Promise<FoundLine[]> {
  const { readWithTesseract } = await import('./browserOcr/tesseract');
  return readWithTesseract(uri, PATHS, options);
}

import type { FoundLine } from '@rafta/logic/writing';
import {
  createWorker,
  OEM,
  PSM,
  type ImageLike,
  type Worker,
  type WorkerOptions,
} from 'tesseract.js';
import type { ReadingOptions } from '../photoTypes';

export const TESSERACT_LANGUAGES = ['tur', 'eng'];

/** Adaptive thresholding, so that words in the shadow by the spine are not lost. */
const SAUVOLA = '2';
/** The engine reports no progress until it has loaded and found the lines. */
const SHARE_BEFORE_READING = 0.25;

async function readLines(worker: Worker, picture: ImageLike): Promise<FoundLine[]> {
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: '300',
    thresholding_method: SAUVOLA,
  });
  const { data } = await worker.recognize(
    picture,
    { rotateAuto: true },
    { blocks: true, debug: true },
  );
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .map(({ text, baseline: { x0, y0, x1, y1 }, rowAttributes, confidence }) => ({
      text,
      start: { x: x0, y: y0 },
      end: { x: x1, y: y1 },
      height: rowAttributes.rowHeight,
      confidence: confidence / 100,
    }));
}

/** `paths` says where the engine's files are. Rejects when `signal` aborts. */
export async function readWithTesseract(
  picture: ImageLike,
  paths: Partial<WorkerOptions>,
  { signal, onProgress }: ReadingOptions = {},
): Promise<FoundLine[]> {
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(TESSERACT_LANGUAGES, OEM.LSTM_ONLY, {
      ...paths,
      cacheMethod: 'none',
      // Language data that fails to load is reported only here.
      errorHandler: reject,
      logger({ status, progress }) {
        const read = status === 'recognizing text' ? progress : 0;
        onProgress?.(SHARE_BEFORE_READING + (1 - SHARE_BEFORE_READING) * read);
      },
    }).then(resolve, reject);
  });
  return new Promise<FoundLine[]>((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason));
    readLines(worker, picture).then(resolve, reject);
  }).finally(() => worker.terminate());
}

import type { FoundLine } from '@rafta/logic/writing';
import type { Worker } from 'tesseract.js';

/** Filled by browser/build/engines.mts. Without these paths the library would go to a CDN. */
const ENGINE_URL = '/engines/tesseract';

/** Adaptive thresholding, so that words in the shadow by the spine are not lost. */
const SAUVOLA = '2';

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return new Promise((resolve, reject) => {
    createWorker('tur+eng', OEM.LSTM_ONLY, {
      workerPath: `${ENGINE_URL}/worker.min.js`,
      corePath: `${ENGINE_URL}/tesseract-core-simd-lstm.wasm.js`,
      langPath: ENGINE_URL,
      workerBlobURL: false,
      cacheMethod: 'none',
      // Language data that fails to load is reported only here.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

export async function recogniseLines(uri: string): Promise<FoundLine[]> {
  const { PSM } = await import('tesseract.js');
  const worker = await startWorker();
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.AUTO,
      user_defined_dpi: '300',
      thresholding_method: SAUVOLA,
    });
    const { data } = await worker.recognize(
      uri,
      { rotateAuto: true },
      { blocks: true, debug: true },
    );
    return (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
      .map(({ text, baseline: { x0, y0, x1, y1 }, rowAttributes }) => ({
        text,
        start: { x: x0, y: y0 },
        end: { x: x1, y: y1 },
        height: rowAttributes.rowHeight,
      }));
  } finally {
    await worker.terminate();
  }
}

import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { recognisePage, type ImprintLine } from '@rafta/logic/imprint';
import type { FoundLine } from '@rafta/logic/writing';
import { readWithTesseract, TESSERACT_LANGUAGES } from '@rafta/mobile/device/browserOcr/tesseract';
import { PHOTO_QUALITY } from '@rafta/mobile/device/photoTypes';
import sharp from 'sharp';
import { fromRoot } from '../paths';
import { decodePhoto, engine } from './readPhoto';

/** Tesseract wants its languages in one folder, and each is a package of its own. */
async function readPrint(picture: Buffer): Promise<FoundLine[]> {
  const langPath = await mkdtemp(join(tmpdir(), 'rafta-tesseract-'));
  for (const language of TESSERACT_LANGUAGES) {
    const file = `${language}.traineddata.gz`;
    const folder = fromRoot(
      'apps/mobile/node_modules/@tesseract.js-data',
      language,
      '4.0.0_best_int',
    );
    await copyFile(join(folder, file), join(langPath, file));
  }
  return readWithTesseract(picture, { langPath }).finally(() => rm(langPath, { recursive: true }));
}

/** Reads a page as the scanner does in the browser: the same code, models and WebAssembly, run by Node. */
export async function readPagePhoto(bytes: Uint8Array): Promise<ImprintLine[]> {
  // Started here, so that its failure is an error and not a poorer reading.
  const readText = await engine();
  const { data, width, height } = await decodePhoto(bytes);
  const turned = (turns: number): Promise<Buffer> =>
    sharp(data, { raw: { width, height, channels: 4 } })
      .rotate(90 * turns)
      .jpeg({ quality: 100 * PHOTO_QUALITY })
      .toBuffer();
  const resized = (side: number): Promise<Buffer> =>
    sharp(bytes).autoOrient().resize(side, side, { fit: 'inside' }).jpeg().toBuffer();
  return recognisePage(
    {
      readPrint: async (turns) => readPrint(await turned(turns)),
      readScattered: async (onProgress, side) =>
        readText(await decodePhoto(side ? await resized(side) : bytes), onProgress),
    },
    { seeksIsbn: true },
  );
}

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fonts } from '@rafta/tokens';
import { fromRoot } from '../paths';
import { findProgram, installPackage } from '../systemPackages';

/** The regular and the strong font, as plain arrays that can travel to Hermes. */
export const printFontFiles = (): number[][] =>
  [fonts.text, fonts.display].map((name) => [
    ...readFileSync(fromRoot(`apps/mobile/assets/fonts/${name}.ttf`)),
  ]);

function runPoppler(program: string, args: string[], pdf: Uint8Array): Buffer {
  if (!findProgram([program])) installPackage('poppler-utils');
  return execFileSync(program, args, { input: pdf, maxBuffer: Infinity });
}

/** A PNG of one page, drawn by Poppler. `crop` keeps that many pixels from its top left corner. */
export function renderPdfPage(
  pdf: Uint8Array,
  page: number,
  crop = { width: 0, height: 0 },
): Buffer {
  const options = `-png -r 150 -singlefile -f ${page} -W ${crop.width} -H ${crop.height} -`;
  return runPoppler('pdftoppm', options.split(' '), pdf);
}

export const pdfText = (pdf: Uint8Array): string =>
  runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString();

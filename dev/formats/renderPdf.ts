import { execFileSync } from 'node:child_process';
import { findProgram, installPackage } from '../systemPackages';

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

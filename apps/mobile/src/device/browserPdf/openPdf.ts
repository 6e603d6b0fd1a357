import {
  getDocument,
  GlobalWorkerOptions,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerAddress from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

/** Filled by browser/build/engines.mts. */
const HOME = `${location.origin}/engines/pdfjs/`;

GlobalWorkerOptions.workerSrc = workerAddress;

export const openPdf = (url: string, password?: string): PDFDocumentLoadingTask =>
  getDocument({
    url,
    password,
    cMapUrl: `${HOME}cmaps/`,
    iccUrl: HOME,
    standardFontDataUrl: HOME,
    wasmUrl: HOME,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });

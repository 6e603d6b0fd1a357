import {
  getDocument,
  GlobalWorkerOptions,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerAddress from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

/** Filled by browser/build/engines.mts. */
const ENGINE_URL = `${location.origin}/engines/pdfjs/`;

GlobalWorkerOptions.workerSrc = workerAddress;

export const openPdf = (url: string, password?: string): PDFDocumentLoadingTask =>
  getDocument({
    url,
    password,
    cMapUrl: `${ENGINE_URL}cmaps/`,
    iccUrl: ENGINE_URL,
    standardFontDataUrl: ENGINE_URL,
    wasmUrl: ENGINE_URL,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });

import { relative, sep } from 'node:path';
import { ROOT } from '../../paths';

const NOT_FOR_A_PHONE = [
  /^(dev|adapters|apps\/web|apps\/mobile\/(browser|tests))\//,
  /^apps\/mobile\/src\/.*\.web\.tsx?$/,
  /node_modules\/(react-dom|react-native-web(-linear-gradient)?|workbox-[\w-]+|idb-keyval)\//,
  /node_modules\/(html2canvas(-pro)?|onnxruntime-web|pdfjs-dist|@?tesseract\.js[\w-]*|zxing-wasm)\//,
];

/** Those of a bundle's files that must never reach a phone. */
export const straysAmong = (files: string[]): string[] =>
  files
    .map((file) => relative(ROOT, file).replaceAll(sep, '/'))
    .filter((file) => NOT_FOR_A_PHONE.some((pattern) => pattern.test(file)));

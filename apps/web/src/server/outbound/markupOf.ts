import { decodeBuffer } from 'encoding-sniffer';
import type { Download } from './download';

/** HTML or XML, in the encoding that it or its server names. */
export const markupOf = ({ bytes, charset }: Omit<Download, 'url'>): string =>
  decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });

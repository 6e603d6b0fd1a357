import { decodeBuffer } from 'encoding-sniffer';
import type { Download } from './download';

/** In the encoding that it or its server names. */
export const replyText = ({ bytes, charset }: Omit<Download, 'url'>): string =>
  decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });

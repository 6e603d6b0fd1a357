import {
  getBOMEncoding,
  legacyHookDecode,
  TextDecoder,
  TextEncoder,
} from '@exodus/bytes/encoding-lite.js';
import type { Steps } from './steps';

const BYTES_PER_STEP = 128 * 1024;

export const decodeText = (bytes: Uint8Array): string => legacyHookDecode(bytes, 'utf-8');

/** A byte order mark overrides `encoding`. */
export function* readText(bytes: Uint8Array, encoding?: string): Steps<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  let text = '';
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    text += decoder.decode(bytes.subarray(start, start + BYTES_PER_STEP), { stream: true });
    yield;
  }
  return text + decoder.decode();
}

export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

import {
  getBOMEncoding,
  legacyHookDecode,
  TextDecoder,
  TextEncoder,
} from '@exodus/bytes/encoding-lite.js';
import type { Steps } from './steps';

const BYTES_PER_STEP = 32 * 1024;

export const decodeText = (bytes: Uint8Array): string => legacyHookDecode(bytes, 'utf-8');

/** A byte order mark overrides `encoding`. */
export function* textChunks(bytes: Uint8Array, encoding?: string): Generator<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    const end = start + BYTES_PER_STEP;
    yield decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
  }
}

export function* readText(bytes: Uint8Array, encoding?: string): Steps<string> {
  let text = '';
  for (const chunk of textChunks(bytes, encoding)) {
    text += chunk;
    yield;
  }
  return text;
}

export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

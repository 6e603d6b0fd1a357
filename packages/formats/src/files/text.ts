import {
  getBOMEncoding,
  legacyHookDecode,
  TextDecoder,
  TextEncoder,
} from '@exodus/bytes/encoding-lite.js';
import { piecesOf } from './bytes';
import type { Steps } from './steps';

const BYTES_A_STEP = 128 * 1024;

export const decodeText = (bytes: Uint8Array): string => legacyHookDecode(bytes, 'utf-8');

/** For UTF-8 that comes in pieces, which may end in the middle of a character. */
export function pieceDecoder(): (piece: Uint8Array) => string {
  const decoder = new TextDecoder();
  return (piece) => decoder.decode(piece, { stream: true });
}

/** A byte order mark outranks `encoding`. */
export function* readText(bytes: Uint8Array, encoding?: string): Steps<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  let text = '';
  for (const piece of piecesOf(bytes, BYTES_A_STEP)) {
    text += decoder.decode(piece, { stream: true });
    yield;
  }
  return text + decoder.decode();
}

export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

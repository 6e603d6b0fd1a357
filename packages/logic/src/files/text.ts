import { legacyHookDecode, TextEncoder } from '@exodus/bytes/encoding-lite.js';

/** A byte order mark outranks `encoding`. */
export const decodeText = (bytes: Uint8Array, encoding = 'utf-8'): string =>
  legacyHookDecode(bytes, encoding);

export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

import { HttpError } from './HttpError';

// More than any valid request can hold.
const MOST_VALUES = 500_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, OPEN_OBJECT] = Buffer.from('"\\,[{');

/** Millions of tiny values take thirty times their bytes once parsed, so they are counted first. */
export function refuseCrowdedJson(bytes: Uint8Array): void {
  let [values, inText] = [0, false];
  for (let at = 0; at < bytes.length && values <= MOST_VALUES; at++) {
    const byte = bytes[at];
    if (byte === BACKSLASH) at++;
    else if (byte === QUOTE) inText = !inText;
    else if (!inText && (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT)) values++;
  }
  if (values > MOST_VALUES) {
    throw new HttpError('invalid_request', 'The body holds too many values.');
  }
}

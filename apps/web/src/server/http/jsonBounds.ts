import { LIMITS } from '@rafta/types';
import { HttpError } from './HttpError';

// Both lie above anything that a valid request can hold.
const LONGEST_LIST = 2 * LIMITS.changesPerPush;
const MOST_VALUES = 500_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/**
 * Five megabytes can spell millions of tiny values. Parsing them, and describing what is wrong with
 * each, would take a gigabyte, so they are counted first.
 */
export function refuseCrowdedJson(bytes: Uint8Array): void {
  const outerLengths: number[] = [];
  let [length, values, inText] = [0, 0, false];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === BACKSLASH) at++;
    else if (byte === QUOTE) inText = !inText;
    if (inText) continue;

    if (byte === COMMA) {
      length++;
      values++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      outerLengths.push(length);
      length = 1;
      values++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      length = outerLengths.pop() ?? 0;
    }
    if (length > LONGEST_LIST || values > MOST_VALUES) {
      throw new HttpError('invalid_request', 'The body holds too many values.');
    }
  }
}

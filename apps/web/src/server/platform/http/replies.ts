import { ERROR_STATUS, type ErrorReply } from '@rafta/types';
import { faultOf } from '../db/faults';
import type { Clock } from '../services/clock';
import { HttpError } from './HttpError';
import type { ContentEncoding } from './scope';

const MIN_COMPRESSED_LENGTH = 1400;

// Next streams a reply without its length, so a short one has to say "don't compress" itself.
const headersFor = (json: string | Buffer): Headers =>
  new Headers({
    'content-type': 'application/json',
    'cache-control': json.length < MIN_COMPRESSED_LENGTH ? 'no-store, no-transform' : 'no-store',
  });

/** A reply of JSON that is already text. A `Response` takes bytes much quicker than a long string. */
export function jsonReply(request: Request, json: Buffer): Response {
  return new Response(request.method === 'HEAD' ? null : (json as Buffer<ArrayBuffer>), {
    headers: headersFor(json),
  });
}

/** For JSON that `encoding` has already compressed. */
export function encodedJsonReply(
  request: Request,
  bytes: Buffer,
  encoding: ContentEncoding,
): Response {
  encoding.declare();
  return jsonReply(request, bytes);
}

function asHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  return faultOf(error) === 'unavailable'
    ? new HttpError('storage_unavailable', 'The database is unavailable. Try again later.')
    : new HttpError('internal', 'Something went wrong on the server.');
}

export function errorReply(error: unknown, clock: Clock): Response {
  const { code, message, resetsAt } = asHttpError(error);
  const json = JSON.stringify({ error: { code, message, resetsAt } } satisfies ErrorReply);
  const headers = headersFor(json);
  if (code === 'unauthorized') headers.set('www-authenticate', 'Bearer');
  if (resetsAt) {
    headers.set('retry-after', String(Math.ceil((Date.parse(resetsAt) - clock.now()) / 1000)));
  }
  return new Response(json, { status: ERROR_STATUS[code], headers });
}

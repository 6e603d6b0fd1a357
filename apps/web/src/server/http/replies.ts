import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ERROR_STATUS, type ErrorReply } from '@rafta/types';
import { faultOf } from '../db/faults';
import type { Clock } from '../services/clock';
import { HttpError } from './HttpError';
import { acceptedCompressions, type Compression } from './negotiate';

const WORTH_COMPRESSING = 1400;
const JSON_HEADERS = { 'content-type': 'application/json', 'cache-control': 'no-store' };

// Light settings: past these, compressing takes longer than sending what it saves.
const COMPRESS: Record<Compression, (json: string) => Promise<Buffer>> = {
  br: (json) =>
    promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } }),
  gzip: (json) => promisify(gzip)(json, { level: 3 }),
};

/** A reply of JSON that is already text, compressed where that helps. */
export async function jsonReply(request: Request, json: string): Promise<Response> {
  const [compression] = json.length < WORTH_COMPRESSING ? [] : acceptedCompressions(request);
  if (!compression) return new Response(json, { headers: JSON_HEADERS });
  return new Response(new Uint8Array(await COMPRESS[compression](json)), {
    headers: { ...JSON_HEADERS, 'content-encoding': compression },
  });
}

function asHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  return faultOf(error) === 'unavailable'
    ? new HttpError('storage_unavailable', 'The database is unavailable. Try again later.')
    : new HttpError('internal', 'Something went wrong on the server.');
}

export function errorReply(error: unknown, clock: Clock): Response {
  const { code, message, resetsAt } = asHttpError(error);
  const headers = new Headers(JSON_HEADERS);
  if (code === 'unauthorized') headers.set('www-authenticate', 'Bearer');
  // The rest of the body is never read, so the connection cannot carry another request.
  if (code === 'too_large') headers.set('connection', 'close');
  if (resetsAt) {
    headers.set('retry-after', String(Math.ceil((Date.parse(resetsAt) - clock.now()) / 1000)));
  }
  const reply: ErrorReply = { error: { code, message, resetsAt } };
  return new Response(JSON.stringify(reply), { status: ERROR_STATUS[code], headers });
}

import { EventEmitter } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import compression from 'compression';
import Negotiator from 'negotiator';
import type { ContentEncoding } from '../platform/http/scope';

const chunkSize = 64 * 1024;

// Past these levels, compressing takes longer than a phone's link needs for what it saves.
const GZIP = { chunkSize, level: 6 };
const BROTLI = { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 3 } };

/** Compression sits in front of Next, which drops a handler's own Content-Encoding. */
const middleware = compression({ ...GZIP, brotli: BROTLI }) as typeof compress;

// Output comes back to this thread a chunk at a time, so one large chunk waits for it least.
const WHOLE = { chunkSize: 4 * chunkSize };
const ENCODERS: Record<string, ContentEncoding['encode']> = {
  br: (bytes) => promisify(brotliCompress)(bytes, { ...BROTLI, ...WHOLE }),
  gzip: (bytes) => promisify(gzip)(bytes, { ...GZIP, ...WHOLE }),
};

export function encodingFor(
  request: IncomingMessage,
  response: ServerResponse,
): ContentEncoding | undefined {
  const accepted = new Negotiator(request).encodings(Object.keys(ENCODERS));
  const [name, encode] = Object.entries(ENCODERS).find(([each]) => accepted.includes(each)) ?? [];
  if (!name || !encode) return undefined;
  return { name, encode, declare: () => void response.setHeader('content-encoding', name) };
}

/**
 * The middleware moves "drain" listeners to its own stream, where `once` cannot take them off
 * again, so a long reply would gather one for each chunk.
 */
function relayDrains(response: ServerResponse): void {
  const drains = new EventEmitter();
  const once = response.once.bind(response);
  response.on('drain', () => drains.emit('drain'));
  response.once = (event: string, listener: Parameters<EventEmitter['once']>[1]) => {
    if (event !== 'drain') return once(event, listener);
    drains.once(event, listener);
    return response;
  };
}

export function compress(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  middleware(request, response, () => {
    relayDrains(response);
    next();
  });
}

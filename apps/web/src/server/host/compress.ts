import { EventEmitter } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { constants } from 'node:zlib';
import compression from 'compression';

const chunkSize = 64 * 1024;

/**
 * Compression sits in front of Next, which drops a handler's own Content-Encoding. Past these
 * levels, compressing takes longer than a phone's link needs for what it saves.
 */
const middleware = compression({
  level: 6,
  chunkSize,
  brotli: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 3 } },
}) as typeof compress;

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

import type { IncomingMessage, ServerResponse } from 'node:http';
import { constants } from 'node:zlib';
import compression from 'compression';

const chunkSize = 64 * 1024;

/**
 * Compression sits in front of Next, which drops a handler's own Content-Encoding. The levels are
 * light: past them, compressing takes longer than sending what it saves.
 */
export const compress = compression({
  level: 3,
  chunkSize,
  brotli: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 3 } },
}) as (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { gzipSync } from 'node:zlib';
import { listen } from '@rafta/web/server/host/listen';
import { LOOPBACK } from '../../paths';
import type { Teardown } from '../../teardown';

const MEGABYTE = Buffer.alloc(1024 * 1024, ' ');

/** More megabytes than the capped server could hold. */
export const flood = (piece: Buffer = MEGABYTE): Readable => Readable.from(Array(600).fill(piece));

export const UNRULY_PATHS = { huge: '/huge', packed: '/packed', stalled: '/stalled' };

/** A shop or catalogue whose replies are huge, huge once unpacked, or never finished. */
export async function startUnrulySite(teardown: Teardown): Promise<string> {
  const site = await listen(LOOPBACK, 0, async ({ url = '' }, response) => {
    response.setHeader('content-type', 'text/html').setHeader('cache-control', 'no-transform');
    if (url.startsWith(UNRULY_PATHS.stalled)) return response.write('<html>');
    if (url.startsWith(UNRULY_PATHS.huge)) return pipeline(flood(), response);
    return pipeline(flood(gzipSync(MEGABYTE)), response.setHeader('content-encoding', 'gzip'));
  });
  teardown.add(() => site.close(0));
  return site.url;
}

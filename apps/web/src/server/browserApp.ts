import { createReadStream, type Stats } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname, join, resolve, sep } from 'node:path';
import { unescape } from 'node:querystring';
import { Readable } from 'node:stream';
import { lookup } from 'mrmime';
import { acceptedCompressions } from './http/negotiate';
import { currentScope } from './http/scope';

const SUFFIXES = { br: '.br', gzip: '.gz', identity: '' } as const;
const HASHED_ASSETS = '/assets/';

const fileStats = (file: string): Promise<Stats | undefined> =>
  stat(file).then(
    (stats) => (stats.isFile() ? stats : undefined),
    () => undefined,
  );

/** Sends the file, or the copy of it that the build compressed. */
async function send(
  request: Request,
  file: string,
  caching: string,
): Promise<Response | undefined> {
  for (const encoding of [...acceptedCompressions(request), 'identity'] as const) {
    const stored = file + SUFFIXES[encoding];
    const stats = await fileStats(stored);
    if (!stats) continue;

    const headers = new Headers({
      'content-type': lookup(file) ?? 'application/octet-stream',
      'content-length': String(stats.size),
      'cache-control': caching,
      vary: 'accept-encoding',
    });
    if (encoding !== 'identity') headers.set('content-encoding', encoding);
    if (request.method === 'HEAD') return new Response(null, { headers });
    return new Response(Readable.toWeb(createReadStream(stored)) as ReadableStream, { headers });
  }
  return undefined;
}

async function find(request: Request, root: string): Promise<Response | undefined> {
  const path = unescape(new URL(request.url).pathname);
  const file = join(root, path);
  if (!file.startsWith(root + sep)) return undefined;
  if (path.startsWith(HASHED_ASSETS)) {
    return send(request, file, 'public, max-age=31536000, immutable');
  }
  // A path that names no file is one of the app's screens.
  return send(request, extname(path) ? file : join(root, 'index.html'), 'no-cache');
}

/** The app's browser build, at every path that no page or endpoint has taken. */
export async function serveBrowserApp(request: Request): Promise<Response> {
  const { RAFTA_APP_DIR: dir } = currentScope().context.settings;
  const found = dir ? await find(request, resolve(dir)) : undefined;
  return found ?? new Response('Not found', { status: 404 });
}

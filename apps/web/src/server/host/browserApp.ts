import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname, join, resolve, sep } from 'node:path';
import { unescape } from 'node:querystring';
import { Readable } from 'node:stream';
import { lookup } from 'mrmime';
import { currentScope } from '../platform/http/scope';

const HASHED_ASSETS = '/assets/';
const BYTES_PER_READ = 512 * 1024;

async function send(file: string, caching: string): Promise<Response | undefined> {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) return undefined;
  const content = Readable.toWeb(createReadStream(file, { highWaterMark: BYTES_PER_READ }), {
    // Without this, a slow client would have the whole file read into memory.
    strategy: { highWaterMark: 1 },
  });
  const type = lookup(file) ?? 'application/octet-stream';
  return new Response(content as ReadableStream, {
    headers: { 'content-type': type, 'cache-control': caching },
  });
}

async function find(root: string, path: string): Promise<Response | undefined> {
  const file = join(root, path);
  if (!file.startsWith(root + sep)) return undefined;
  if (path.startsWith(HASHED_ASSETS)) return send(file, 'public, max-age=31536000, immutable');
  // A path that names no file is one of the app's screens.
  return send(extname(path) ? file : join(root, 'index.html'), 'no-cache');
}

/** The app's browser build, at every path that no page or endpoint has taken. */
export async function serveBrowserApp(request: Request): Promise<Response> {
  const { RAFTA_APP_DIR: dir } = currentScope().context.settings;
  const path = unescape(new URL(request.url).pathname);
  const found = dir ? await find(resolve(dir), path) : undefined;
  return found ?? new Response('Not found', { status: 404 });
}

import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { afterAll, expect, vi } from 'vitest';

/**
 * Stands between the app's own request code and a server of the test's. Import that code only after
 * this. `target` is the server, and `fate` says what becomes of the next reply.
 */
export async function appProxy(target) {
  const proxy = { target, url: '', replies: [], fate: undefined as 'dropped' | 504 | undefined };
  const listener = createServer((request, response) => {
    const { method, headers, url } = request;
    const onward = forward(proxy.target.url + url, { method, headers }, async (reply) => {
      const body = Buffer.concat(await reply.toArray());
      const { fate } = proxy;
      proxy.fate = undefined;
      proxy.replies.push({
        status: reply.statusCode,
        cookie: reply.headers['set-cookie'],
        body: String(body),
      });
      if (fate === 'dropped') response.destroy();
      else if (fate) response.writeHead(fate).end('<h1>Gateway timeout</h1>');
      else response.writeHead(reply.statusCode, reply.headers).end(body);
    });
    request.pipe(onward).on('error', () => response.destroy());
    response.on('close', () => response.writableEnded || onward.destroy());
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void listener.close());

  proxy.url = `http://127.0.0.1:${listener.address().port}`;
  vi.stubEnv('RAFTA_SERVER_URL', proxy.url).stubEnv('no_proxy', '127.0.0.1');
  expect((await import('@/device/serverAddress')).serverAddress).toBe(proxy.url);
  return Object.assign(proxy, { cutConnections: () => listener.closeAllConnections() });
}

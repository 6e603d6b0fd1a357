import { once } from 'node:events';
import { createServer } from 'node:http';
import { ForeignReplyError } from '@rafta/sync';
import { afterAll, expect, test, vi } from 'vitest';
import { findEndpoints } from '../../../../dev/openapi/endpoints';
import { serverForFile } from '../support/useServer';
import { books, Devices } from './support';

const FOREIGN_REPLIES = [
  ['text/html', '<html>Sign in to this Wi-Fi network</html>'],
  ...['', 'null', '[]', '{}', '"ok"', '{"success":true,"results":"none"}'].map((body) => [
    'application/json',
    body,
  ]),
];

const server = await serverForFile();
let foreignReply;
const proxy = createServer(async (request, response) => {
  const { method, headers } = request;
  const body = method === 'GET' ? undefined : Buffer.concat(await request.toArray());
  if (foreignReply)
    return response.writeHead(200, { 'content-type': foreignReply[0] }).end(foreignReply[1]);
  const reply = await fetch(server.url + request.url, {
    method,
    body,
    headers: { authorization: headers.authorization },
  });
  response.writeHead(reply.status).end(await reply.text());
});
await once(proxy.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void proxy.close());

const proxyUrl = `http://127.0.0.1:${proxy.address().port}`;
vi.stubEnv('RAFTA_SERVER_URL', proxyUrl).stubEnv('no_proxy', '127.0.0.1');
expect((await import('@/device/serverAddress')).serverAddress).toBe(proxyUrl);
const { call } = await import('@/api/client');

test.each(FOREIGN_REPLIES)(
  'to the app, 200 with %s %s is no reply, at any endpoint',
  async (...reply) => {
    foreignReply = reply;
    for (const { endpoint } of await findEndpoints()) {
      await expect(call(endpoint, {}), endpoint.path).rejects.toMatchObject({ code: 'offline' });
    }
  },
);

test('such replies leave a device’s store as it was, and it syncs once they stop', async () => {
  const devices = new Devices(server);
  const phone = await devices.add();
  const { token } = await server.signIn(devices.email);
  phone.call = (endpoint, request) => call(endpoint, request, { token });

  for (const edits of [[], books(2)]) {
    await phone.save(edits);
    const stored = new Map(phone.storage.values);
    for (foreignReply of FOREIGN_REPLIES) {
      await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
    }
    foreignReply = ['application/json', '{"results":[],"records":[1],"cursor":"a","more":false}'];
    await expect(phone.sync()).rejects.toThrow(ForeignReplyError);
    expect(phone.storage.values).toEqual(stored);
  }
  foreignReply = undefined;
  expect((await devices.converge()).library.count('book')).toBe(2);
});

// What Next itself could change. Under `npm test` this runs against the production build.
import { LIMITS } from '@rafta/types';
import { demoLibrary } from '../demo/demoLibrary';
import { expect, test } from './support/fixtures';

test('the served API compresses, and refuses in one shape', async ({ server, reader }) => {
  const headers = { authorization: `Bearer ${reader.token}`, 'accept-encoding': 'gzip' };
  const ask = (method: string, path: string, body?: BodyInit) =>
    fetch(server.url + path, { method, headers, body, duplex: 'half' } as RequestInit);
  const refusal = async (...request: Parameters<typeof ask>) => {
    const response = await ask(...request);
    return [response.status, (await response.json()).error.code];
  };

  await reader.seed(demoLibrary());
  const pulled = await ask('GET', '/api/sync');
  expect(pulled.headers.get('content-encoding')).toBe('gzip');
  expect((await pulled.json()).records).toHaveLength(demoLibrary().length);

  expect(await refusal('GET', '/api/nothing')).toEqual([404, 'not_found']);
  expect(await refusal('PUT', '/api/me')).toEqual([405, 'method_not_allowed']);
  const tooMuch = new Blob([new Uint8Array(2 * LIMITS.bytesPerPush)]);
  expect(await refusal('POST', '/api/sync', tooMuch)).toEqual([413, 'too_large']);
  expect(await refusal('POST', '/api/sync', tooMuch.stream())).toEqual([413, 'too_large']);

  const screen = await ask('GET', '/books/unknown');
  expect([screen.status, screen.headers.get('content-type')]).toEqual([200, 'text/html']);
});

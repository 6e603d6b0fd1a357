import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { expect, it } from 'vitest';
import { codeOf } from '../people/support';
import { serverForTest } from '../support/useServer';

it('refuses an endless address and broken HTTP in the one error shape', async () => {
  const { url, call } = await serverForTest();
  const query = { q: 'a'.repeat(20_000) };
  expect(await codeOf(call(searchCatalogue, { query }))).toBe('too_large');

  const { port, hostname } = new URL(url);
  const reply = await text(
    connect(Number(port), hostname).end('GET / HTTP/1.1\r\nno colon\r\n\r\n'),
  );
  expect(reply).toMatch(/^HTTP\/1.1 400 .*\{"error":\{"code":"invalid_request"/s);
});

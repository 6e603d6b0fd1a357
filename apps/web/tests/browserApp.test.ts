import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { temporaryDir } from '../../../dev/paths';
import { Teardown } from '../../../dev/teardown';
import { serverForFile } from './support/useServer';

const teardown = new Teardown();
afterAll(teardown.close);
const dir = await temporaryDir(teardown);
mkdirSync(join(dir, 'app/assets'), { recursive: true });
writeFileSync(join(dir, 'app-private.txt'), 'private');
writeFileSync(join(dir, 'app/index.html'), 'the app');
const script = 'shelve();\n'.repeat(200_000);
writeFileSync(join(dir, 'app/assets/main-1a2b.js'), script);

const { url } = await serverForFile({ settings: { RAFTA_APP_DIR: join(dir, 'app') } });

it.each(['/', '/index.html', '/books/42?tab=notes'])(
  'serves the app at %s, never stale',
  async (path) => {
    const response = await fetch(url + path);
    expect(await response.text()).toBe('the app');
    expect(response.headers.get('content-type')).toBe('text/html');
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

it.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('serves a hashed asset for good to a client that accepts %s', async (accepted, encoding) => {
  const headers = { 'accept-encoding': accepted };
  const response = await fetch(`${url}/assets/main-1a2b.js`, { headers });
  expect(await response.text()).toBe(script);
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('cache-control')).toContain('immutable');
});

it('compresses a large asset without piling up listeners', async () => {
  writeFileSync(join(dir, 'app/assets/engine-3c4d.js'), script.repeat(6));
  const warned = vi.spyOn(process, 'emitWarning');
  onTestFinished(() => warned.mockRestore());
  const headers = { 'accept-encoding': 'br' };
  const response = await fetch(`${url}/assets/engine-3c4d.js`, { headers });
  expect((await response.text()).length).toBe(script.length * 6);
  expect(warned).not.toHaveBeenCalled();
});

it.each([
  '/assets/gone.js',
  '/assets/..%2f..%2fapp-private.txt',
  '/..%2fapp-private.txt',
  '/%00.js',
])('has nothing at %s', async (path) => {
  expect((await fetch(url + path)).status).toBe(404);
});

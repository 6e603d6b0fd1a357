import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { describeApi, OPENAPI_FILE } from '../openapi/document';
import { findEndpoints } from '../openapi/endpoints';
import { loadRouteFiles } from '../server/routes';

const routes = (await loadRouteFiles()).filter(({ path }) => path.startsWith('/api/'));

it('is what `npm run openapi` writes', async () => {
  expect(readFileSync(OPENAPI_FILE, 'utf8')).toBe(await describeApi());
});

it('has each endpoint served at its own method and path, and no other', async () => {
  const served = routes.flatMap(({ path, handlers }) =>
    Object.entries(handlers)
      .filter(([, handler]) => handler.endpoint)
      .map(
        ([method, { endpoint }]) =>
          `${method} ${path.replace(/\[(\w+)\]/g, '{$1}')}: ${endpoint.summary}`,
      ),
  );
  const declared = (await findEndpoints()).map(
    ({ endpoint }) => `${endpoint.method} ${endpoint.path}: ${endpoint.summary}`,
  );
  expect(served.sort()).toEqual(declared.sort());
});

it.each(routes)(
  '$path re-exports http/otherMethods, to refuse in the error shape',
  ({ handlers }) => {
    expect(Object.keys(handlers)).toEqual(
      expect.arrayContaining(['DELETE', 'GET', 'PATCH', 'POST', 'PUT']),
    );
  },
);

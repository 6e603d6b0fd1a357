import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { onTestFinished } from 'vitest';
import { LOOPBACK } from '../../../../dev/paths';
import { listen } from '../../src/server/host/listen';
import { loadCatalogue } from '../../src/server/modules/catalogue/load/loadCatalogue';
import { newEmail, serverForTest } from '../support/useServer';

/** A listener of the test's own. `respond` gives the body, or nothing if it answers by itself. */
export async function site(respond) {
  const requests = [];
  const { url, close } = await listen(LOOPBACK, 0, async (request, response) => {
    requests.push(request);
    const body = await respond(new URL(request.url, url), response, request);
    if (typeof body === 'string' || Buffer.isBuffer(body)) response.end(body);
  });
  onTestFinished(() => close(0));
  return { url, port: Number(new URL(url).port), requests };
}

/** A signed-in reader on a server with just these sources. */
export async function readerWithSources(sources = [], options = {}) {
  const server = await serverForTest({
    settings: { RAFTA_CATALOGUE_SOURCES: JSON.stringify(sources), RAFTA_LOG_LEVEL: 'silent' },
    ...options,
  });
  const reader = await server.signIn(newEmail());
  const search = (query) => reader.call(searchCatalogue, { query });
  const titles = async (q) => (await search({ q })).results.map(({ title }) => title);
  return { server, reader, search, titles };
}

/** A server whose operator loads files into its catalogue. */
export async function operator() {
  const rafta = await readerWithSources();
  const { db, settings } = rafta.server.context;
  const reports = [];
  function write(name, content) {
    const file = join(settings.RAFTA_DATA_DIR, name);
    writeFileSync(file, content);
    return file;
  }
  const loadFiles = (files, options?) =>
    loadCatalogue(db, files, (progress) => reports.push(progress), options);
  const load = (name, content, options?) => loadFiles([write(name, content)], options);
  return { ...rafta, write, load, loadFiles, reports };
}

export const sru = (name, { url }, more = {}) => ({ name, kind: 'sru', url, ...more });
export const opds = (name, { url }, more = {}) => ({ name, kind: 'opds', url, ...more });

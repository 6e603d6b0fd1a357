import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as shared from '@rafta/mobile/i18n/strings/index';
import * as areas from '@rafta/mobile/startup/namespaces';
import { escapeRegExp, flattenObject, mapValues } from 'es-toolkit';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { parseAllDocuments } from 'yaml';
import { fromRoot } from '../../paths';
import { leadsToScreen } from './sources';

const FLOWS = fromRoot('dev/maestro');

/** Each English text, with anything in its blanks. One that is all blanks would match every label. */
const TEXTS = [
  'Rafta',
  ...Object.values(flattenObject(mapValues({ ...shared, ...areas }, ({ en }) => en))),
]
  .map((text) =>
    String(text)
      .replace(/[.?]$/, '')
      .split(/\{\{.*?\}\}/),
  )
  .filter((pieces) => /\w\w/.test(pieces.join()))
  .map((pieces) => new RegExp(`^${pieces.map(escapeRegExp).join('.*')}$`));

// The flows need a phone to run. This keeps them from drifting away from the app meanwhile.
test.each(globSync('**/*.yaml', { cwd: FLOWS }))('%s names what the app has', (flow) => {
  const documents = parseAllDocuments(readFileSync(join(FLOWS, flow), 'utf8'));
  expect(documents.flatMap(({ errors }) => errors)).toEqual([]);
  const [settings, commands] = documents.map((document) => document.toJS());
  expect(settings.appId).toBe('app.rafta');

  const valuesAt = (place) =>
    Object.entries(flattenObject(commands)).flatMap(([key, value]) =>
      place.test(key) ? value : [],
    );
  const labels = valuesAt(/(tapOn|Visible|text|element|above)$/)
    .filter((label) => !label.includes('${'))
    .map((label) => label.replaceAll('.*', ''));
  const files = valuesAt(/(runFlow|runScript|file|addMedia\.\d)$/);
  expect([
    ...labels.filter((label) => !TEXTS.some((text) => text.test(label))),
    ...files.filter((file) => !existsSync(join(FLOWS, dirname(flow), file))),
    ...valuesAt(/openLink$/).filter((link) => !leadsToScreen(link)),
  ]).toEqual([]);
});

import { beforeEach, expect, test } from 'vitest';
import { workbookOf } from '../../bench/tools/workbookOf';
import { generateLibrary } from '../../demo/generateLibrary';
import { goodreadsExport, goodreadsRows } from '../../e2e/support/goodreadsExport';
import { HERMES_MISSING, runOnHermes } from '../../hermes/runOnHermes';
import mainRules from './mainRules';

const BOOKS = 120;
/** The first run compiles every library with Babel. */
const TIMEOUT_MS = 300_000;

beforeEach(({ skip }) => skip(HERMES_MISSING !== null, HERMES_MISSING));

test(
  'the main rules give the same results on Hermes as on Node',
  { timeout: TIMEOUT_MS },
  async () => {
    const edits = generateLibrary({ books: BOOKS, otherRecords: 400, seed: 3 });
    const book = edits.find(({ entity }) => entity === 'book');
    const input = {
      edits,
      queries: [book.set.title, 'İ', 'ış', 'SEHIR', '978'],
      csv: [...Buffer.from(goodreadsExport(BOOKS, 3))],
      workbook: [...workbookOf(goodreadsRows(BOOKS, 3))],
    };
    const onHermes = await runOnHermes(new URL('mainRules.ts', import.meta.url), input);
    expect(onHermes).toEqual(JSON.parse(JSON.stringify(await mainRules(input))));
    for (const part of ['books', 'csv', 'workbook']) expect(onHermes[part]).toHaveLength(BOOKS);
    expect(onHermes.found[0].hits[0].id).toBe(book.entityId);
    expect(onHermes.shelved).not.toHaveLength(0);
  },
);

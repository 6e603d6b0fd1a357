import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import * as dates from '../../../src/dates';
import * as reading from '../../../src/reading';
import { libraryOf } from '../../../src/sync';
import { ISTANBUL, on } from '../support';
import { figuresOf } from './figures';

const histories = readFileSync(new URL('0.1.1.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

// Release 0.1.1 took the sessions of an undated read for part of the next read, and so lost their
// pages. These two histories have such a read, with 2 and 84 + 99 pages, before a finish in February.
for (const [index, lostPages] of [
  [11, 2],
  [54, 183],
]) {
  for (const total of histories[index].figures.totals) {
    if (['2026', '2026-02'].includes(total[0])) total[2] += lostPages;
  }
}

it.each(histories)(
  'history %# of release 0.1.1 gives the figures that it gave there',
  ({ records, figures }) => {
    const library = libraryOf();
    library.merge(records.map((record) => ({ entity: record.entity, id: record.id, record })));
    expect(reading.reconcilePages(library, ISTANBUL)).toEqual([]);
    expect(figuresOf(library, { ...reading, ...dates })).toEqual(figures);

    const [{ id, status }] = library.rows('book');
    if (status !== 'reading') return;
    for (const next of ['finished', 'reading'] as const) {
      const answer = next === 'reading' ? 'correction' : 'newRead';
      library.edit(reading.changeStatus(library, id, next, on('2027-01-08'), answer));
    }
    expect(figuresOf(library, { ...reading, ...dates })).toEqual(figures);
  },
);

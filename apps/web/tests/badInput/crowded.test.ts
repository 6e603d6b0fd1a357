import { randomUUID } from 'node:crypto';
import { LIMITS } from '@rafta/types';
import { pushChanges } from '@rafta/types/endpoints/sync';
import { expect, it } from 'vitest';
import { parseXml } from '../../src/server/modules/catalogue/xml';
import { limitJsonValues } from '../../src/server/platform/http/body';
import { parsePage } from '../../src/server/modules/shops/parsePage';
import { newReader, record } from '../people/support';
import { serverForTest } from '../support/useServer';

it('refuses a body of countless values before it parses them', async () => {
  const { call } = await newReader(await serverForTest());
  const zeros = Array(1000).fill(0);
  for (const changes of [Array(2_000_000).fill(0), zeros.map(() => ({ id: '', zeros }))]) {
    await expect(call(pushChanges, { body: { changes } })).rejects.toThrow(/too many values/);
  }
});

it('admits the fullest books, and counts nothing inside a text', () => {
  const names = (count) => Array(count).fill('a');
  const lists = { authors: names(50), translators: names(50), topics: names(30), tags: names(100) };
  const changes = Array(LIMITS.changesPerPush).fill({ id: randomUUID(), ...record('book', lists) });
  for (const body of [{ changes }, ['\\', '",[{'.repeat(600_000)]]) {
    expect(() => limitJsonValues(Buffer.from(JSON.stringify(body)))).not.toThrow();
  }
});

it('gives up on a catalogue’s reply of countless elements', () => {
  expect(() => parseXml(`<a>${'<b/>'.repeat(1_000_000)}</a>`)).toThrow(/too many elements/);
});

it('gives a page of loose tags one root, so that searching it stays linear', async () => {
  const $ = await parsePage('<br></html><p>Huzur</p><br>');
  expect([$.root().children().length, $('p').text()]).toEqual([1, 'Huzur']);
});

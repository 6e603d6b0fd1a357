import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { marcOf } from '../../../../dev/catalogue/formats';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { csvRecords } from '../../src/server/modules/catalogue/load/csvRecords';
import { learnEditions } from '../../src/server/modules/catalogue/own/learnEditions';
import { newEmail } from '../support/useServer';
import { readerWithSources, operator } from './support';

it('loads a spreadsheet’s CSV, and searches it as Turkish is typed', async () => {
  const { load, search, titles } = await operator();
  const csv = `\ufeffKatalog 2027;;;;\r\n\r\nKitap adı;Yazar;ISBN;Sayfa sayısı;Dil\r
Efrâsiyâb’ın Hikâyeleri;"Anar, İhsan Oktay";975-418-008-3;1.024;Türkçe\r
Işık Bahçeleri;Amin Maalouf;9,78975E+12;;\r\n;;;;\r\n;Adsız;;;\r\nİnce Memed;Yaşar Kemal;;;tur\r\n`;
  await load('a.csv', csv);
  expect(await load('a.csv', csv.replace('1.024', '245'))).toMatchObject({
    loaded: 3,
    skipped: 1,
    warnings: [{ record: 5, message: expect.stringContaining('9,78975E+12') }, { record: 7 }],
  });
  expect((await search({ isbn: '9789754180084' })).results).toMatchObject([
    { authors: ['İhsan Oktay Anar'], pageCount: 245, language: 'tr' },
  ]);
  for (const q of ['efrasiyabin hikayeleri', "EFRÂSİYÂB'IN", 'anar efrasiyab', 'hikaye ihs']) {
    expect(await titles(q)).toEqual(['Efrâsiyâb’ın Hikâyeleri']);
  }
  expect(await titles('bahçıvan')).toEqual([]);
  expect(await titles('IŞIK')).toEqual(['Işık Bahçeleri']);
  expect(await titles('"ince" (m*')).toEqual(['İnce Memed']);
  expect(await titles("' & !")).toEqual([]);
});

it('repairs what it can be sure of, and takes no sum or fence for a book', async () => {
  const { load, search } = await operator();
  const csv = '```\nTitle,ISBN,Language,Pages\nHuzur,9.789753638029E+12,tr.,416\nTotal,,,416\n```';
  expect(await load('a.csv', csv)).toMatchObject({ loaded: 1, skipped: 2 });
  expect((await search({ q: 'huzur' })).results).toMatchObject([
    { isbn: '9789753638029', language: 'tr' },
  ]);
});

it('reads the same rows wherever the chunks of a CSV end', async () => {
  const csv =
    'Author,Title\r\nA, "Ev, Bahçe"\r\n\r\nB,"Huzur" Üzerine\rC,"İki\r\n""satır"""\nD,12" Plak';
  async function* chunks(size) {
    for (let at = 0; at < csv.length; at += size) yield csv.slice(at, at + size);
  }
  for (let size = 1; size <= csv.length; size++) {
    const rows = [];
    for await (const { record, listing } of csvRecords(chunks(size)))
      rows.push(`${record} ${listing.title}`);
    expect(rows).toEqual(['2 Ev, Bahçe', '4 "Huzur" Üzerine', '5 İki "satır"', '6 12" Plak']);
  }
});

it('streams MARCXML with progress, and finds the exact and the Turkish among many', async () => {
  const { load, reports, titles } = await operator();
  const records = [
    ...Array.from({ length: 1100 }, (_, n) =>
      marcOf({ title: `Emma goes to town ${n}`, language: 'en' }),
    ),
    marcOf({ title: 'Emma', language: 'en' }),
    marcOf({ title: 'Emma ve Kedisi', language: 'tr' }),
  ];
  const { loaded } = await load('a.xml', `<collection>${records.join('\n')}</collection>`);
  const percents = reports.map(({ percent }) => percent);
  expect([loaded, percents.length > 2, percents.at(-1)]).toEqual([1102, true, 100]);
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect((await titles('emma')).slice(0, 2)).toEqual(['Emma ve Kedisi', 'Emma']);
});

it('names the cause when a file cannot be read', async () => {
  const { load, titles } = await operator();
  const turkishWindows = Buffer.from('Title,Author\nI\xfe\xfdk,Ada\n', 'latin1');
  await expect(load('a.csv', turkishWindows)).rejects.toThrow('windows-1254');
  await expect(load('a.csv', 'x,y\n1,2\n')).rejects.toThrow('"Title"');
  await expect(load('a.csv', 'Title,Author\n"Huzur,Tanpınar\n')).rejects.toThrow(/quote/i);
  await expect(load('a.xml', '<collection><record>')).rejects.toThrow('stops inside');
  await expect(load('a.xml', '<html/>')).rejects.toThrow('no books');
  await load('a.csv', turkishWindows, { encoding: 'windows-1254' });
  expect(await titles('isik')).toEqual(['Işık']);
});

it('learns an edition from five readers who agree, with nothing that only one wrote', async () => {
  const { server, search } = await readerWithSources();
  const isbn = '9786053755111';
  async function own(...copies) {
    const reader = await server.signIn(newEmail());
    const edits = copies.map((set) => ({
      entity: 'book' as const,
      entityId: randomUUID(),
      set: { isbn, ...set },
    }));
    await pushEdits(reader, edits);
    await learnEditions.run(server.context);
    return () =>
      pushEdits(
        reader,
        edits.map(({ entity, entityId }) => ({ entity, entityId, delete: true })),
      );
  }
  const copy = { title: 'Işıklı Oda', authors: ['Ada Er'] };
  await own(copy, copy, copy, copy, copy);
  await own({ title: 'Annemin hediyesi' });
  await own({ ...copy, publisher: 'Dedemden kalma', coverUrl: '/api/media/covers/mine' });
  await own({ title: 'ISIKLI ODA' });
  const giveAway = await own(copy);
  await giveAway();
  await learnEditions.run(server.context);
  await own(copy);
  expect((await search({ isbn })).results).toEqual([]);

  await own(copy);
  expect((await search({ q: 'isikli' })).results).toMatchObject([
    { ...copy, isbn, publisher: null, coverUrl: null },
  ]);
});

import { DAY } from '@rafta/web/server/platform/services/clock';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { uploadCover } from '@rafta/types/endpoints/media';
import sharp from 'sharp';
import { goodreadsExport } from './support/goodreadsExport';
import { fromRoot } from '../paths';
import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';
import { chooseFile, download } from './support/transfer';
import { onServer } from './support/writings';

const fixture = (name) => readFileSync(fromRoot(`packages/formats/tests/fixtures/${name}`));

async function give(page, content) {
  const file = { name: 'kitaplar.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooseFile(page)).setFiles(file);
}

test('a sheet from Turkish Excel is asked about, shelved, recognised again and undone', async ({
  page,
  reader,
}) => {
  const sheet = Buffer.from(
    'Listem\r\n\r\nNe;Yazar;Okuma Tarihi;Oda;Raf\r\n\xc7al\xfdku\xfeu;G\xfcntekin;03/04/2024;Salon;2\r\n' +
      ';Kemal Tahir;;;\r\nYaban;Yakup Kadri;;;\r\nHuzur;Tanp\xfdnar;;;\r\n',
    'latin1',
  );
  await page.goto('/me');
  await button(page, 'Import books').tap();
  await give(page, fixture('goodreads.csv').subarray(0, -20));
  await expect(page.getByText('Row 6: This file is cut short')).toBeVisible();

  await give(page, sheet);
  await page.getByRole('radio', { name: 'Turkish (Windows)' }).tap();
  await page.getByRole('button', { name: /^Ne Çalıkuşu/ }).tap();
  await page.getByRole('radio', { name: 'Title', exact: true }).tap();
  await button(page, 'Continue').tap();
  await expect(button(page, 'Import 3 books')).toBeDisabled();
  await page.getByRole('radio', { name: '3 April 2024' }).tap();
  await page.getByRole('radio', { name: 'Not on a shelf' }).tap();
  await expect(page.getByText('This row has no title: “Kemal Tahir”.')).toBeVisible();
  await page.getByRole('checkbox', { name: /Yaban/ }).tap();
  expect(await onServer(reader, 'book')).toEqual([]);
  await button(page, 'Import 2 books').tap();
  await button(page, 'See your books').tap();
  await page.getByRole('button', { name: /Çalıkuşu/ }).tap();
  await expect(page.getByText('Salon › Bookcase › Shelf 2')).toBeVisible();
  await expect.poll(() => onServer(reader, 'read')).toMatchObject([{ finishedOn: '2024-04-03' }]);

  await page.goto('/import');
  await give(page, 'Kitap;Yazar\nÇALIKUŞU;Güntekin');
  await expect(button(page, 'Nothing to import')).toBeDisabled();
  await button(page, 'Back').tap();
  await page.getByRole('button', { name: /^Undo this import/ }).tap();
  await expect(page.getByText('Remove 2 books?')).toBeVisible();
  await button(page, 'Undo import').tap();
  await expect.poll(() => onServer(reader, 'room')).toEqual([]);
  expect(await onServer(reader, 'book')).toEqual([]);
});

test('cancelling takes back what was saved, and returns to the preview', async ({ page }) => {
  await page.goto('/import');
  await give(page, goodreadsExport(1500));
  // Pressed from inside the page, since the import could end before a tap from outside arrives.
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])'))
        return;
      observer.disconnect();
      [...document.querySelectorAll('button')].find((one) => one.textContent === 'Cancel').click();
    }).observe(document, { subtree: true, attributes: true, childList: true }),
  );
  await button(page, 'Import 1,500 books').tap();
  await expect(page.getByText('The import was taken back')).toBeVisible();
  await expect(button(page, 'Import 1,500 books')).toBeEnabled();
  await page.goto('/export');
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
});

test('page counts fill in by ISBN, and a rate limit only delays them', async ({
  page,
  context,
  reader,
}) => {
  const asked = [];
  await context.route('**/api/catalogue/search?*', (route) => {
    const isbn = new URL(route.request().url()).searchParams.get('isbn');
    const error = { code: 'rate_limited', message: '', resetsAt: new Date().toISOString() };
    if (asked.push(isbn) === 2) return route.fulfill({ status: 429, json: { error } });
    const results = [{ title: 'Başka', isbn, pageCount: 300, coverUrl: null }];
    return route.fulfill({ json: { results, failedSources: [] } });
  });
  await page.goto('/import');
  await give(page, 'Title,ISBN,Pages\nA,9789754180084,120\nB,9786053755111,\nC,,');
  await button(page, 'Import 3 books').tap();
  const pages = async () =>
    (await onServer(reader, 'book')).map(({ title, pageCount }) => `${title} ${pageCount}`).sort();
  await expect.poll(pages, { timeout: 60_000 }).toEqual(['A 120', 'B 300', 'C null']);
  expect(asked).toEqual(['9789754180084', '9786053755111', '9786053755111']);
});

test.describe('after the trial', () => {
  test.use({ ownServer: true });

  test('everything is exported and restores elsewhere, while importing is capped', async ({
    page,
    reader,
    server,
    newReader,
    newDevice,
  }) => {
    const create = { width: 200, height: 300, channels: 3, background: 'teal' };
    const cover = await reader.call(uploadCover, {
      body: await sharp({ create }).jpeg().toBuffer(),
    });
    const books = ['Çalıkuşu', 'Kar', 'Yaban', 'Eylül', 'Amat', 'Huzur'].map((title, index) => ({
      entity: 'book',
      entityId: randomUUID(),
      set: { title, ...(index === 0 && cover) },
    }));
    const set = { bookId: books[5].entityId, text: 'Kilitli kitaptan bir cümle' };
    await reader.seed([...books, { entity: 'quote', entityId: randomUUID(), set }]);
    await server.clock.advance(8 * DAY);

    await page.goto('/export');
    expect(String((await download(page, /^Book list/)).buffer)).toMatch(
      /^\ufeffTitle,[^]*Çalıkuşu/,
    );
    expect(String((await download(page, /^Quotes and notes/)).buffer)).toContain(`> ${set.text}`);
    const archive = await download(page, /^Complete archive/);

    await reader.seed(
      books.slice(3).map(({ entity, entityId }) => ({ entity, entityId, delete: true })),
    );
    await page.goto('/import');
    await give(page, fixture('storygraph.csv'));
    await expect(page.getByText('2 of these books don’t fit.')).toBeVisible();
    await button(page, 'Import 2 books').tap();
    await expect.poll(() => onServer(reader, 'book')).toHaveLength(5);

    const heir = await newReader();
    const other = (await newDevice({ reader: heir, language: 'tr' })).page;
    await other.goto('/import');
    await (await chooseFile(other)).setFiles(archive);
    await expect(other.getByText('Pro olmadan ilk 5 kitabın açık kalır')).toBeVisible();
    await button(other, 'Geri yükle').tap();
    await expect(other.getByText('Arşivin geri yüklendi')).toBeVisible();
    const covered = async () => (await onServer(heir, 'book')).filter(({ coverUrl }) => coverUrl);
    await expect.poll(covered).toMatchObject([{ title: 'Çalıkuşu' }]);
    expect(await onServer(heir, 'book')).toHaveLength(6);
    expect(await onServer(heir, 'quote')).toMatchObject([set]);

    await button(other, 'Yüklemeyi geri al').tap();
    await expect(button(other, 'Dosya seç')).toBeVisible();
    await expect.poll(() => onServer(heir, 'book')).toEqual([]);
  });
});

import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';
import { chooseFile } from './support/transfer';
import { onServer } from './support/writings';

const READING_LIST = `Title,Author,Number of Pages,My Rating,Date Read,Exclusive Shelf
Huzur,Ahmet Hamdi Tanpınar,413,4,2020/03/05,read
"Dune Mesihi (Dune, #2)",Frank Herbert,304,0,,to-read`;

const SHELF_LIST = `Kitap;Yazar;Yayınevi;Sayfa;Puan;Oda;Kitaplık;Raf;Kimde;Hediye eden;Demirbaş
Huzur;Ahmet Hamdi Tanpınar;Dergâh;420;5;Salon;Ceviz;2, arka sıra;Komşu Deniz;Dedem;A-1
Dune Mesihi;Frank Herbert;İthaki;312;;;;;;;A-2
Yaban;Yakup Kadri;;;;Depo;Koli 1;;;;A-3`;

async function give(page, content) {
  await page.goto('/import');
  const file = { name: 'kitaplar.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooseFile(page)).setFiles(file);
}

test('a second file completes the first, and is undone after a restart', async ({
  page,
  reader,
}) => {
  const books = async () =>
    (await onServer(reader, 'book'))
      .map(({ title, publisher, pageCount, shelfId }) => [
        title,
        publisher,
        pageCount,
        Boolean(shelfId),
      ])
      .sort();
  await give(page, READING_LIST);
  await button(page, 'Import 2 books').tap();
  await expect.poll(books).toHaveLength(2);
  const before = await books();

  await give(page, SHELF_LIST);
  const confirm = button(page, 'Import 1 book, complete 2');
  await expect(confirm).toBeDisabled();
  await page.getByRole('radio', { name: 'With the book above' }).tap();
  await expect(page.getByText('Not imported: Hediye eden, Demirbaş')).toBeVisible();
  await button(page, 'Keep them in a note').tap();
  await page.getByRole('checkbox', { name: /^Hediye eden/ }).tap();
  await button(page, 'Done').tap();
  await page.getByRole('button', { name: /Differs in 2 books/ }).tap();
  await page.getByRole('radio', { name: 'Use the file’s' }).tap();
  await page.getByRole('radio', { name: /413$/ }).tap();
  await expect(page.getByText('Gains: Publisher, Location, Note, Lent to')).toBeVisible();
  await confirm.tap();
  await expect.poll(books).toEqual([
    ['Dune Mesihi', 'İthaki', 312, true],
    ['Huzur', 'Dergâh', 413, true],
    ['Yaban', null, null, true],
  ]);
  expect(await onServer(reader, 'note')).toMatchObject([{ text: 'Hediye eden: Dedem' }]);
  expect(await onServer(reader, 'review')).toMatchObject([{ stars: 4 }]);
  expect(await onServer(reader, 'loan')).toMatchObject([{ borrowerName: 'Komşu Deniz' }]);

  await page.goto('/import');
  await page.getByRole('button', { name: /^Undo this import/ }).tap();
  await expect(page.getByText('2 books that were already here lose')).toBeVisible();
  await button(page, 'Undo import').tap();
  await expect.poll(books).toEqual(before);
  for (const kind of ['room', 'note', 'loan']) expect(await onServer(reader, kind)).toEqual([]);
});

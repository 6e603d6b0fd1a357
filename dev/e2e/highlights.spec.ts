import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';
import { chooseFile } from './support/transfer';
import { onServer, ownBook } from './support/writings';

const clipping = (name, details, text = '') =>
  `\ufeff${name}\r\n- Your ${details} | Added on Tuesday, 5 March 2024 21:15:00\r\n\r\n${text}\r\n==========\r\n`;

const MADONNA = 'sabahattin_ali-kurk_mantolu_madonna';
const CLIPPINGS = [
  clipping(MADONNA, 'Highlight on page 12 | location 180-181', 'Vapur iskeleden ayrıldı'),
  clipping(MADONNA, 'Note on page 12 | location 181', 'Yeniden oku'),
  clipping(MADONNA, 'Bookmark at location 300'),
  clipping(
    'A Mind at Peace (Tanpinar, Ahmet Hamdi)',
    'Highlight at location 90-91',
    'The ferry left.',
  ),
  clipping('Walden (Thoreau, Henry David)', 'Highlight at location 40-41', 'The pond froze.'),
  clipping('User’s Guide', 'Highlight at location 1-1', 'Welcome'),
].join('');

async function give(page, content) {
  await page.goto('/import');
  const file = { name: 'My Clippings.txt', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await chooseFile(page)).setFiles(file);
}

test('highlights go where the reader says, and the grown file adds only what is new', async ({
  page,
  reader,
  newDevice,
}) => {
  await ownBook(reader, { title: 'Kürk Mantolu Madonna', authors: ['Sabahattin Ali'] });
  await ownBook(reader, { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'] });
  const quotes = async () =>
    (await onServer(reader, 'quote')).map(({ text, page }) => [text, page]).sort();

  await give(page, CLIPPINGS);
  await expect(page.getByText('1 bookmark is skipped.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /: Kürk Mantolu Madonna, Sabahattin Ali/ }),
  ).toBeVisible();
  await button(page, 'A Mind at Peace: New e-book. Change').tap();
  await button(page, 'Choose one of my books').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Huzur/ })
    .tap();
  await expect(page.getByRole('button', { name: /^A Mind at Peace: Huzur/ })).toBeVisible();
  await page.getByRole('checkbox', { name: /^User’s Guide/ }).tap();
  await button(page, 'Import 4 highlights').tap();
  await expect(page.getByText('3 quotes, 1 note. 1 e-book was added.')).toBeVisible();
  const first = [
    ['The ferry left.', null],
    ['The pond froze.', null],
    ['Vapur iskeleden ayrıldı', 12],
  ];
  await expect.poll(quotes).toEqual(first);

  const extended = 'Vapur iskeleden ayrıldı, deniz durgundu.';
  const other = (await newDevice({ language: 'tr', scheme: 'light' })).page;
  await give(
    other,
    CLIPPINGS +
      clipping(MADONNA, 'Highlight on page 12 | location 180-182', extended) +
      clipping(MADONNA, 'Highlight on page 30 | location 450-451', 'Yağmur dindi.'),
  );
  await expect(
    other.getByText('1 alıntı, 1 güncelleme, 1 tanesi önceden aktarılmış'),
  ).toBeVisible();
  await button(other, '2 vurguyu aktar').tap();
  await expect.poll(quotes).toEqual([...first.slice(0, 2), [extended, 12], ['Yağmur dindi.', 30]]);
  expect(await onServer(reader, 'book')).toHaveLength(3);

  await button(other, 'Bu aktarmayı geri al').tap();
  await button(other, 'Aktarmayı geri al').tap();
  await expect.poll(quotes).toEqual(first);
  expect(await onServer(reader, 'note')).toMatchObject([{ text: 'Yeniden oku' }]);
});

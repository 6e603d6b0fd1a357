import { DAY_MS } from '@rafta/logic/dates';
import { newId } from '@rafta/logic/ids';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { furnish, numbered } from './support/furnish';
import { button, press, seen, shown } from './support/onScreen';
import { giveFile, samplePdf } from './support/samplePdf';
import { onServer } from './support/writings';

const make = (entity, set, entityId = newId()) => ({ entity, entityId, set });
const sheet = (page) => page.getByRole('dialog');
const box = (page, name) => page.getByRole('checkbox', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

const stored = async (reader, entity, name) =>
  (await onServer(reader, entity)).map((fields) => fields[name]).sort();

test('correcting the publisher of 20 books takes at most 8 taps, and one undo', async ({
  page,
  reader,
}) => {
  const typos = [...Array(14).fill('Iletisim Yay.'), ...Array(6).fill('iletişim')];
  await reader.seed(
    ['Can', ...typos].map((publisher, nth) => make('book', { title: `Deneme ${nth}`, publisher })),
  );
  await page.goto('/');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await press(page, 'Search your library');
  await expect(page.locator('input:focus')).toBeVisible();
  await page.keyboard.type('iletisim');
  await seen(page, '20 results');
  await press(page, 'Select books', 'Select all');
  await seen(page, '20 selected');
  await press(page, 'Edit');
  await press(page, 'Publisher Mixed');
  await expect(field(page, 'Publisher')).toBeFocused();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.keyboard.type('İletişim Yayınları');
  await expectAccessible(page);
  await press(page, 'Save');
  await seen(page, '20 books changed');
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(8);
  const publishers = () => stored(reader, 'book', 'publisher');
  await expect.poll(publishers).toEqual(['Can', ...Array(20).fill('İletişim Yayınları')]);

  await press(page, 'Undo');
  await expect.poll(publishers).toEqual(['Can', ...typos]);
});

test('the same actions serve a bookcase, a series and All books', async ({ page, reader }) => {
  const home = furnish([['Kum', 'Rüzgâr'], ['Deniz']], ['Dışarıda']);
  await reader.seed([...home.edits, make('book', { tags: ['eski'] }, home.idOf('Kum'))]);
  await page.goto(home.path);

  await test.step('a bookcase is numbered in the order of its shelves', async () => {
    await press(page, 'Select books', 'Select all', 'More');
    await press(page, 'Number as a series');
    await field(page, 'Series').fill('Kıyı');
    await expect(page.getByTestId('numbering')).toHaveText('1Kum2Rüzgâr3Deniz');
    await press(page, 'Save');
    await seen(page, '3 books changed');
  });

  await test.step('its series is tagged, finished and lent', async () => {
    await page.goto('/names/page?field=series&name=Kıyı');
    await press(page, 'Select books', 'Select all', 'Tags');
    await field(page, 'Tags to add').fill('deniz, yaz');
    await box(sheet(page), /eski/).tap();
    await press(page, 'Save', 'More', 'Reading status', /^Finished some time ago/, 'More', 'Lend');
    await sheet(page).getByRole('textbox').first().fill('Ayşe');
    await press(page, 'Lend');
    await seen(page, '3 books lent');
    await expect(shown(page, /Lent to Ayşe/)).toHaveCount(3);
    await expect.poll(() => stored(reader, 'read', 'finishedOn')).toEqual([null, null, null]);
    expect(await stored(reader, 'book', 'tags')).toEqual([[], ...Array(3).fill(['deniz', 'yaz'])]);
  });

  await test.step('a book that is filtered out or deleted elsewhere leaves the selection', async () => {
    await page.goto('/books');
    await press(page, 'Select books', 'Select all');
    await seen(page, '4 selected');
    await page.getByRole('radio', { name: /^Finished/ }).tap();
    await seen(page, '3 selected');
    await page.getByRole('radio', { name: /^All/ }).tap();
    await expect(box(page, /Dışarıda/)).not.toBeChecked();
    await reader.seed([{ entity: 'book', entityId: home.idOf('Deniz'), delete: true }]);
    await seen(page, '2 selected');
    await press(page, 'More', 'Delete');
    await seen(page, 'This also deletes 2 loan records.');
    await press(page, 'Delete 2 books');
    await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
    await press(page, 'Undo');
    await expect(page.getByRole('radio', { name: 'All 3' })).toBeVisible();
  });
});

test('a lent book is given away and taken back, and a borrowed one is given back', async ({
  page,
  reader,
}) => {
  const home = furnish([['Huzur', 'Tutunamayanlar']]);
  const [bookId, borrowedId] = [home.idOf('Huzur'), home.idOf('Tutunamayanlar')];
  await reader.seed([
    ...home.edits,
    make('loan', { bookId, borrowerName: 'Ayşe', lentAt: '2026-05-01' }),
    make('review', { bookId, text: 'Bir İstanbul romanı' }),
    make('book', { status: 'reading' }, borrowedId),
  ]);
  await page.goto(`/books/${bookId}`);
  await press(page, 'Book actions', /^Part with this book/);
  await expect(field(page, 'Went to')).toHaveValue('Ayşe');
  await seen(page, 'This also ends the loan to Ayşe.');
  await expectAccessible(page);
  await press(page, 'Mark as given away');
  await expect.poll(() => stored(reader, 'loan', 'state')).toEqual(['returned']);

  await page.goto(`/books/${borrowedId}`);
  await press(page, 'Book actions', 'I borrowed this book');
  await field(page, 'From whom, or which library').fill('Atatürk Kitaplığı');
  await press(page, 'Save');
  await press(page, 'Give it back');
  await box(page, /I finished it/).tap();
  await press(page, 'Mark as given back');
  await expect.poll(() => stored(reader, 'read', 'finished')).toEqual([true]);

  await page.goto('/books');
  await expect(page.getByRole('radio', { name: 'All 0' })).toBeVisible();
  await press(page, /^No longer here/);
  await seen(page, /Given back.*Atatürk Kitaplığı/i);
  await press(page, /^Huzur/);
  await seen(page, 'Bir İstanbul romanı');
  await press(page, 'I have it again');
  await seen(page, /Shelf 1, 1st from the left/);
});

test('duplicates merge with their PDF, their timer and a note from an offline device', async ({
  page,
  reader,
}) => {
  const home = furnish([['Huzur']]);
  const [keptId, bookId] = [home.idOf('Huzur'), newId()];
  const authors = ['Ahmet Hamdi Tanpınar'];
  await reader.seed([
    ...home.edits,
    make('book', { authors, year: 1949 }, keptId),
    make('book', { title: 'Huzur (Ciltli)', authors, year: 2004, publisher: 'Dergâh' }, bookId),
    make('quote', { bookId, text: 'Mümtaz, sabaha karşı uyandı.' }),
    ...[1, 2].map(() => make('book', { title: 'Nutuk', isbn: '9789754180084' })),
  ]);
  await page.goto(`/books/${bookId}`);
  await giveFile(button(page, 'Add a PDF'), 'Huzur.pdf', await samplePdf(3));
  const firstLeaf = page.locator('canvas', { hasText: 'Leaf 1.' });
  await expect(firstLeaf).toBeVisible();
  await page.goto(`/books/${bookId}`);
  await press(page, 'Start timer');
  await expect(button(page, 'Pause').first()).toBeVisible();

  await page.goto('/duplicates');
  const cards = page.getByTestId('duplicates');
  await expect(cards).toHaveCount(2);
  await press(cards.filter({ hasText: 'Nutuk' }), 'These are separate copies');
  await expect(cards).toHaveCount(1);
  await press(page, 'Merge…');
  await seen(page, /From a merged copy:\s+Title: Huzur \(Ciltli\)\s+Year: 2004/);
  await expectAccessible(page);
  await press(page, 'Merge');
  await seen(page, '2 entries merged');
  await press(page, 'Undo', 'Merge…', 'Merge');
  await seen(page, 'No duplicates found');
  await expect.poll(() => stored(reader, 'quote', 'bookId')).toEqual([keptId]);

  await reader.seed([make('note', { bookId, text: 'Vapurda yazıldı' })]);
  await expect.poll(() => stored(reader, 'note', 'bookId')).toEqual([keptId, keptId]);
  await page.goto(`/books/${keptId}`);
  await expect(button(page, 'Open timer').first()).toBeVisible();
  await press(page, /^Open the PDF/);
  await expect(firstLeaf).toBeVisible();
});

test('two copies that each have a PDF are not merged', async ({ page, reader }) => {
  const ids = [newId(), newId()];
  await reader.seed(ids.map((id) => make('book', { title: 'Nutuk', isbn: '9789754180084' }, id)));
  for (const id of ids) {
    await page.goto(`/books/${id}`);
    await giveFile(button(page, 'Add a PDF'), 'Nutuk.pdf', await samplePdf(1));
    await expect(page.locator('canvas', { hasText: 'Leaf 1.' })).toBeVisible();
  }

  await page.goto('/duplicates');
  await press(page, 'Merge…');
  await seen(page, /a book holds only one/);
  await expect(button(page.getByRole('dialog'), 'Merge')).toBeDisabled();
});

test.describe('after the trial', () => {
  test.use({ ownServer: true, language: 'tr', scheme: 'light' });

  test('Select all leaves out locked books, and says so', async ({ page, reader, server }) => {
    await reader.seed(furnish([], numbered('Cilt', 7)).edits);
    await server.clock.advance(8 * DAY_MS);
    await page.goto('/unplaced');
    await press(page, 'Kitap seç', 'Tümünü seç');
    await seen(page, '2 kilitli kitap seçilmedi.');
    await press(page, 'Düzenle', 'İmzalı');
    await page.getByRole('radio', { name: 'Evet' }).tap();
    await press(page, 'Kaydet');
    await seen(page, '5 kitap değişti');
  });
});

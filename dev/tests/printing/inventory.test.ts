import { inventoryPdf } from '@rafta/formats/printing';
import { takeInventory } from '@rafta/logic/collection';
import { derivedId } from '@rafta/logic/ids';
import { libraryOf } from '@rafta/logic/sync';
import { expect, test } from 'vitest';
import { uncheckedLibrary } from '../../bench/tools/uncheckedLibrary';
import { withPurchases } from '../../bench/tools/withPurchases';
import { PLAIN_WORDS } from '../../bench/work/inventoryWork';
import { generateLibrary } from '../../demo/generateLibrary';
import { pdfText, printFontFiles } from '../../formats/renderPdf';

/** The first reading may install Poppler. */
const LIMITS = { timeout: 120_000 };

const [regular, strong] = printFontFiles().map((bytes) => new Uint8Array(bytes));
const options = { title: 'Envanter', language: 'tr', fontFiles: { regular, strong } };
const print = (library, onStep?) =>
  inventoryPdf(takeInventory(library), PLAIN_WORDS, options, onStep);
const pagesOf = (pdf) =>
  pdfText(pdf)
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' ').trim());

const create = (entity, key, set) => ({ entity, entityId: derivedId(key), set });
const book = (title, shelf?, shelfOrder = 0, more = {}) =>
  create('book', title, { title, shelfId: shelf ? derivedId(shelf) : null, shelfOrder, ...more });
const lira = (price) => ({ price, currency: 'TRY' });

test('lists owned books as they stand, with totals by currency', LIMITS, async () => {
  const library = libraryOf([
    create('room', 'attic', { name: 'Çatı', order: 2 }),
    create('room', 'empty', { name: 'Kiler', order: 1 }),
    create('room', 'hall', { name: 'Salon', order: 0 }),
    create('bookcase', 'case', { roomId: derivedId('hall'), name: 'Köşe' }),
    create('bookcase', 'pile', { roomId: derivedId('attic'), name: 'Yığın', kind: 'pile' }),
    create('shelf', 'lower', { bookcaseId: derivedId('case'), order: 1 }),
    create('shelf', 'upper', { bookcaseId: derivedId('case'), order: 0 }),
    create('shelf', 'heap', { bookcaseId: derivedId('pile') }),
    book('Şiirler', 'lower', 1, { price: 12.5, currency: 'EUR' }),
    book('Ağrıdağı', 'upper', 3, { ...lira(0.2), signed: true, copyNote: 'Sırtı\nyıpranmış' }),
    book('Emanet', 'upper', 2, { ...lira(900), ownership: 'borrowed' }),
    book('İnce Memed', 'upper', 1, { ...lira(0.1), authors: ['Yaşar Kemal'], year: 1955 }),
    book('Altta', 'heap', 1, lira(1249.9)),
    book('Üstte', 'heap', 2),
    book('Bekleyen'),
    book('Satılan', null, 0, { ...lira(500), ownership: 'sold' }),
    book('Ekranda', null, 0, { price: 4, currency: 'USD', format: 'ebook' }),
    create('loan', 'loan', {
      bookId: derivedId('Üstte'),
      borrowerName: 'Ayşe',
      lentAt: '2027-01-02',
    }),
  ]);
  expect(pagesOf(await print(library))).toEqual([
    [
      'Envanter 2027-01-08 Room Books Unpriced Paid',
      'Salon 3 0 ₺0.30 EUR12.50',
      'Çatı 2 1 ₺1249.90',
      'Unplaced 1 1 –',
      'Digital 1 0 USD4.00',
      'Total 7 2 ₺1250.20 EUR12.50 USD4.00 Prices paid.',
      'Salon Salon › Köşe › 1 Copy Paid',
      '1 İnce Memed Yaşar Kemal · 1955 ₺0.10',
      '3 Ağrıdağı Signed Sırtı yıpranmış ₺0.20',
      'Salon › Köşe › 2 Copy Paid 1 Şiirler EUR12.50',
      'Salon: 3 in all ₺0.30 EUR12.50',
      'Çatı Çatı › Yığın › 1 Copy Paid 1 Üstte Lent to Ayşe 2 Altta ₺1249.90',
      'Çatı: 2 in all ₺1249.90',
      'Unplaced Unplaced Copy Paid 1 Bekleyen Unplaced: 1 in all –',
      'Digital Digital Copy Paid 1 Ekranda ebook USD4.00 Digital: 1 in all USD4.00',
      'Inventory Page 1 of 1',
    ].join(' '),
  ]);
});

test('keeps long titles whole, and says where the fonts lack letters', LIMITS, async () => {
  const long = 'Çok uzun ve bitmeyen bir başlık '.repeat(15).trim();
  const titles = [long, 'Ğ'.repeat(300), 'Война и мир', 'Muḥammed ʿAlī ḧ', 'كتاب 📚'];
  const [page] = pagesOf(await print(libraryOf(titles.map((title, at) => book(title, null, at)))));
  expect(page).toContain(long);
  expect(page.match(/Ğ/g)).toHaveLength(300);
  expect(page).toContain('3 Война и мир 4 Muḥammed ʿAlī h 5 ???? ? ');
  expect(page).toContain(PLAIN_WORDS.missingLetters);
});

const numbered = generateLibrary({ books: 1000, seed: 1 }).map((edit, at) =>
  edit.entity === 'book' ? { ...edit, set: { ...edit.set, title: `Kitap${at}` } } : edit,
);
const large = uncheckedLibrary(withPurchases(numbered, 1));

test('numbers its pages, heads each with its place, and loses no book', LIMITS, async () => {
  const progress = [];
  const pages = pagesOf(await print(large, async (share) => void progress.push(share)));
  expect(pages.join(' ').match(/Kitap\d+/g)).toEqual(
    numbered.flatMap(({ set }) => set.title ?? []),
  );
  expect(pages.length).toBeGreaterThan(20);
  pages.forEach((page, at) => {
    expect(page).toMatch(at === 0 ? /^Envanter/ : /^\D+ › \D+ › \d Copy Paid \d+ Kitap/);
    expect(page.endsWith(`Inventory Page ${at + 1} of ${pages.length}`)).toBe(true);
  });
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.length).toBeGreaterThan(1000);
});

test('stops at the step that is cancelled', async () => {
  let steps = 0;
  const cancelTenth = async () => {
    if (++steps === 10) throw new Error('cancelled');
  };
  await expect(print(large, cancelTenth)).rejects.toThrow('cancelled');
  expect(steps).toBe(10);
});

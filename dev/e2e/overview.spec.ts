import { DAY_MS } from '@rafta/logic/dates';
import { pdfText } from '../formats/renderPdf';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { button, press, seen } from './support/onScreen';
import { download } from './support/transfer';

const lira = (price, acquiredOn) => ({ price, currency: 'TRY', acquiredOn });
const BOOKS = {
  Huzur: {
    language: 'tr',
    publisher: 'Dergâh',
    year: 1982,
    status: 'finished',
    ...lira(1249.9, '2024-05'),
  },
  'İnce Memed': { language: 'tr', publisher: 'YKY', year: 2004, signed: true, ...lira(80, '2026') },
  Tutunamayanlar: { language: 'tr', publisher: 'İletişim', year: 1984, status: 'reading' },
  Emma: { language: 'en', year: 2003, price: 7.99, currency: 'GBP', condition: 'veryGood' },
  Defter: {},
  Emanet: { language: 'tr', year: 1985, ownership: 'borrowed' },
};
const chart = (page, name) => page.getByRole('img', { name });
const tile = (page, title) => page.getByRole('button', { name: new RegExp(title) });

test.beforeEach(async ({ reader }) => {
  const home = furnish([Object.keys(BOOKS)]);
  await reader.seed([
    ...home.edits,
    ...Object.entries(BOOKS).map(([title, set]) => ({
      entity: 'book',
      entityId: home.idOf(title),
      set,
    })),
  ]);
});

test('the charts read aloud, and lead to the books that they count', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.goto('/');
  await expect(button(page, 'At a glance')).not.toBeInViewport();
  await expect(button(page, 'Scroll right')).toBeVisible();
  await expect(async () => {
    if (await button(page, 'Scroll right').isVisible()) await press(page, /^Scroll /);
    await expect(button(page, 'At a glance')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await press(page, 'At a glance');

  for (const spoken of [
    '20% read',
    'Not recorded: 2 books, 40%',
    '1980–1989: 2 books, 1990–1999: 0 books, 2000–2009: 2 books',
    '2024: 1 book, 2025: 1 book',
    '2024: ₺1,249.90, 2025: ₺0.00, 2026: ₺80.00',
  ]) {
    await expect(chart(page, spoken)).toBeVisible();
  }
  for (const text of ['₺1,329.90', '£7.99', '2 books have no price.', 'Not counted: 1 book']) {
    await seen(page, text);
  }
  await page.getByRole('radio', { name: 'GBP' }).tap();
  await expect(chart(page, 'No date: £7.99')).toBeVisible();
  await expectAccessible(page);

  await press(page, '1980–1989: 2 books');
  await expect(tile(page, '(Huzur|Tutunamayanlar)')).toHaveCount(2);
  await expect(tile(page, '(Emanet|Emma)')).toHaveCount(0);
  await press(page, /1980–1989/);
  await expect(tile(page, 'Emma')).toBeVisible();

  await test.step('a chart’s filter does not stay on All books', async () => {
    await press(page, 'Back', 'English: 1, 20%');
    await expect(tile(page, '(Emma|Huzur)')).toHaveCount(1);
    await press(page, 'Back', 'Back', 'All books');
    await expect(tile(page, '(Emanet|Emma|Huzur)')).toHaveCount(3);
  });
});

test.describe('on the free plan', () => {
  test.use({ ownServer: true, language: 'tr' });

  test('the inventory can be cancelled, and then lists every owned book', async ({
    page,
    server,
  }) => {
    await server.clock.advance(8 * DAY_MS);
    await page.goto('/overview');
    await press(page, /^Envanter yazdır/);
    const files = [];
    page.on('download', (file) => files.push(file));

    // The fonts are held back, so that the work is still going on when it is cancelled.
    await page.evaluate(() => {
      const { fetch } = window;
      const released = new Promise((resolve) => (window.releaseFonts = resolve));
      window.fetch = async (...request) => {
        if (String(request[0]).endsWith('.ttf')) await released;
        return fetch(...request);
      };
    });
    await press(page, /^Yazdırılabilir envanter/);
    await expect(page.getByRole('progressbar', { name: 'Dosyan hazırlanıyor…' })).toBeVisible();
    await press(page, 'Vazgeç');
    await page.evaluate(() => window.releaseFonts());

    const { name, buffer } = await download(page, /^Yazdırılabilir envanter/);
    expect(name).toMatch(/^rafta-envanter-[\d-]+\.pdf$/);
    const text = pdfText(buffer).replace(/\s+/g, ' ');
    expect(text).toContain('Toplam 5 2 ₺1.329,90 £7,99');
    expect(text).toContain('1 Huzur Dergâh · 1982 Mayıs 2024 ₺1.249,90');
    expect(text).toContain('2 İnce Memed YKY · 2004 İmzalı · 2026 ₺80,00');
    expect(text).toContain('Senin olmayan 1 kitap listeye alınmadı.');
    expect(text).toContain('Sayfa 1 / 1');
    expect(files).toHaveLength(1);
  });
});

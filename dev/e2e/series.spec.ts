import { SAMPLE_EDITIONS } from '../catalogue/editions';
import { attachCamera } from './support/camera';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { press, seen } from './support/onScreen';

const isbnOf = (wanted) => SAMPLE_EDITIONS.find(({ title }) => title === wanted).isbn;
const kemal = { authors: ['Yaşar Kemal'], publisher: 'Yapı Kredi Yayınları' };
const BOOKS = {
  'İnce Memed': { ...kemal, status: 'finished' },
  'İnce Memed, Cilt IV': kemal,
  Hobbit: { authors: ['J.R.R. Tolkien'], translators: ['Gamze Sarı'], publisher: 'İthaki' },
  Silmarillion: { authors: ['JRR Tolkien'], publisher: 'İthaki Yayınları' },
  'Kürk Mantolu Madonna': { authors: ['Sabahattin Ali'], isbn: isbnOf('Kürk Mantolu Madonna') },
  'Jane Eyre': { authors: ['Charlotte Bronte'], language: 'tr' },
};

async function seedBooks(reader) {
  const home = furnish([Object.keys(BOOKS)]);
  const details = Object.entries(BOOKS).map(([title, set]) => ({
    entity: 'book',
    entityId: home.idOf(title),
    set,
  }));
  await reader.seed([...home.edits, ...details]);
  return home;
}

const suggestions = (page) => page.getByTestId('suggestion').filter({ visible: true });
const gap = (page, title) => page.getByRole('checkbox', { name: `Wish for ${title}` });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('titles become a series, whose gap is wished for, scanned and bought', async ({
  page,
  reader,
}) => {
  await seedBooks(reader);
  const holdUp = await attachCamera(page);
  await page.goto('/');
  await press(page, 'Series and authors', /^Suggestions/);
  await expect(suggestions(page)).toHaveText([/İnce Memed/, /Tolkien/, /İthaki/]);
  await expectAccessible(page);
  await press(suggestions(page).last(), 'Keep apart');
  await press(page, 'Add to the series');
  await expect(suggestions(page)).toHaveText([/Tolkien/]);

  await page.goto('/names');
  await seen(page, /1 to look at/i);
  await expectAccessible(page);
  await press(page, /^İnce Memed/);
  await seen(page, 'Shelf 1, 2nd from the left');
  await gap(page, 'İnce Memed 2').tap();
  await expect(gap(page, 'İnce Memed 2')).toBeChecked();
  await expectAccessible(page);

  await page.goto('/');
  await press(page, 'Do I own it?');
  const verdict = page.getByTestId('verdict');
  await holdUp(isbnOf('İnce Memed 2'));
  await expect(verdict).toContainText('On your wish list');
  await expectAccessible(page);
  await press(page, 'I’m buying it');
  await expect(verdict).toContainText(/You own it.*Unplaced/);
  await holdUp(isbnOf('İnce Memed 3'));
  await expect(verdict).toContainText('A volume you’re missing');
  await press(page, 'İnce Memed, volume 3');
  await expect(gap(page, 'İnce Memed 3')).not.toBeChecked();
  await expect(gap(page, 'İnce Memed 2')).toHaveCount(0);
  await press(page, /^İnce Memed 2/);
  await expect(page.getByRole('link', { name: /İnce Memed\s#2/ })).toBeVisible();
  await expectAccessible(page);
  await page.goto('/wishes');
  await seen(page, 'Nothing wished for yet');
});

test('adding by search or scan knows the gaps and wishes too', async ({ page, reader }) => {
  const home = await seedBooks(reader);
  const series = [{ name: 'İnce Memed', number: '4' }];
  await reader.seed([
    { entity: 'book', entityId: home.idOf('İnce Memed, Cilt IV'), set: { series } },
  ]);
  const holdUp = await attachCamera(page);
  await page.goto('/names/page?field=series&name=ince+memed');
  await gap(page, 'İnce Memed 3').tap();
  await expect(gap(page, 'İnce Memed 3')).toBeChecked();

  await page.goto('/add?query=ince+memed');
  for (const hasText of [/Memed 1.*Owned/i, /Memed 2.*Missing volume/i, /Memed 3.*Wished for/i]) {
    await expect(page.getByTestId('edition').filter({ hasText })).toBeVisible();
  }
  await press(page, /^İnce Memed 1/);
  await expect(page.getByRole('dialog')).toContainText(/You own it.*1st from the left/);

  await page.goto('/add');
  await press(page, 'Scan a whole shelf');
  await holdUp(isbnOf('İnce Memed 3'));
  await press(page, 'Take it off the list');
  await seen(page, 'off your wish list');
  await page.goto('/names/page?field=series&name=ince+memed');
  await expect(gap(page, 'İnce Memed 2')).toBeVisible();
  await expect(gap(page, 'İnce Memed 3')).toHaveCount(0);
});

test('a name on a book leads to its page, where spellings are merged and unmerged', async ({
  page,
  reader,
}) => {
  const home = await seedBooks(reader);
  await page.goto(`/books/${home.idOf('Silmarillion')}`);
  await page.getByRole('link', { name: 'JRR Tolkien' }).tap();
  await press(page, 'Merge');
  await expect(heading(page, 'J.R.R. Tolkien')).toBeVisible();
  await seen(page, '3rd from the left');
  await press(page, 'Undo');
  await expect(heading(page, 'JRR Tolkien')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('J.R.R. Tolkien');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, /^Hobbit/);
  await page.getByRole('link', { name: 'Gamze Sarı' }).tap();
  await expect(heading(page, 'Gamze Sarı')).toBeVisible();
  await press(page, /^Pencere yanı/);
  await expect(page).toHaveURL(/bookcases.*query=Gamze/);
});

test.describe('on the free plan', () => {
  test.use({ ownServer: true, scheme: 'light', size: 'small' });

  test('a shop’s book gets a verdict, and offline only what the device knows', async ({
    page,
    device,
    reader,
    server,
  }) => {
    await seedBooks(reader);
    await server.clock.advance(8 * 24 * 3_600_000);
    const holdUp = await attachCamera(page);
    const verdict = page.getByTestId('verdict');
    await page.goto('/');
    await press(page, 'Do I own it?');
    await holdUp(isbnOf('Jane Eyre'));
    await expect(verdict).toContainText(/another translation.*6th from the left/);
    await expect(verdict.getByRole('status')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);

    await device.goOffline();
    await holdUp(isbnOf('Kürk Mantolu Madonna'));
    await expect(verdict).toContainText(/This very edition.*5th from the left/);
    await holdUp(isbnOf('Frankenstein'));
    await expect(verdict).toContainText(/No book of yours has this ISBN.*another edition/);
    await press(page, 'Search by title');
    await page.getByLabel('Title, author or ISBN').fill('silma');
    await seen(page, 'only what your device knows');
    await expect(verdict).toHaveCount(0);
    await press(page, /^Silmarillion/);
    await expect(verdict).toContainText(/You own it.*4th from the left/);
    await page.getByLabel('Title, author or ISBN').fill('tolkien hobbit');
    await expect(verdict).toContainText(/You own it.*3rd from the left/);
    await expectAccessible(page);
  });
});

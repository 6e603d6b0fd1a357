import { pullRecords } from '@rafta/types/endpoints/sync';
import { barcodePng, coverPng } from '../catalogue/pictures';
import { spinesOn } from './support/bookcase';
import { attachCamera, choosePicture } from './support/camera';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { press, shown } from './support/onScreen';
import { chooseFile } from './support/transfer';

const MADONNA = '9789753638029';
const JANE_EYRE = '9780141441146';
const FRANKENSTEIN = '9780141439471';
const UNKNOWN = '9786053755111';

const words = (page, text) => shown(page, text).first();
const showsPicture = (page, source) =>
  expect(page.locator(`img[src*="${source}"]:visible`).first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

test('a search lists the Turkish edition first, and marks it once owned', async ({
  page,
  device,
  reader,
}) => {
  await reader.seed(furnish([[]]).edits);
  await page.goto('/add');
  await page.getByLabel('Title, author or ISBN').fill('crime and punishment');
  await expect(page.getByTestId('edition')).toHaveText([
    /Suç ve Ceza.*Turkish/,
    /Crime and Punishment.*English/,
  ]);
  await showsPicture(page, '/api/media/covers/');

  await press(page, /^Add to/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Shelf 1/ })
    .tap();
  await press(page, 'Add Suç ve Ceza');
  await expect(page.getByTestId('edition').first()).toContainText(/Owned/i);
  await press(page, /^Suç ve Ceza/);
  await expect(page.getByRole('dialog')).toContainText('Shelf 1, 1st from the left');
  await press(page, 'Add another copy');
  await expect(page.getByRole('dialog')).toBeHidden();

  await device.goOffline();
  await page.getByLabel('Title, author or ISBN').fill('huzur');
  await expect(words(page, 'You’re offline')).toBeVisible();
});

test('a shelf is scanned in order with no tap between books, offline too', async ({
  page,
  device,
  reader,
}) => {
  const home = furnish([[]]);
  await reader.seed(home.edits);
  const holdUp = await attachCamera(page);
  const scanned = page.getByTestId('scanned');
  await page.goto(home.path);
  await press(page, 'Add a book to Shelf 1');
  await press(page, 'Scan a whole shelf');

  for (const [place, isbn] of [MADONNA, UNKNOWN, JANE_EYRE].entries()) {
    await holdUp(isbn);
    await expect(scanned).toHaveCount(place + 1);
  }
  for (const hasText of [/Madonna.*1st/i, /Not found.*2nd/i, /Jane Eyre.*3rd/i]) {
    await expect(scanned.filter({ hasText })).toBeVisible();
  }
  await holdUp('8690000000012');
  await expect(words(page, 'That barcode is not an ISBN')).toBeVisible();
  await press(page, 'Undo Jane Eyre');
  await expect(scanned).toHaveCount(2);

  await device.goOffline();
  await holdUp(FRANKENSTEIN);
  await expect(words(page, 'when you’re online')).toBeVisible();
  await press(page, 'Done');
  await expect(page).toHaveURL(/bookcases/);
  await page.reload();
  await expect(spinesOn(page, 'Shelf 1')).toHaveText([/Madonna/, /978-605/, /978-0-14/]);
  await device.goOnline();
  await expect(spinesOn(page, 'Shelf 1')).toHaveText([/Madonna/, /978-605/, /Frankenstein/]);

  await press(page, 'Add a book to Shelf 1');
  await press(page, 'Scan a whole shelf');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(/1 earlier scan has no title/i);
  await words(page, 'Tap to give it a title').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Köy Günlüğü');
  await press(page, 'Save');
  await expect(words(page, 'Show the books one after another')).toBeVisible();
  await expect(scanned).toHaveCount(0);
});

test('without a camera, a picture or a typed number tells what is owned', async ({
  page,
  reader,
}) => {
  const home = furnish([['Huzur', 'Eski Kitap']]);
  await reader.seed([
    ...home.edits,
    { entity: 'book', entityId: home.idOf('Eski Kitap'), set: { isbn: '9758364030' } },
  ]);
  await page.goto('/add?tab=scan');
  await expect(words(page, 'or type its number')).toBeVisible();
  await choosePicture(page, 'Choose a photo', await barcodePng('9799758364038'));
  await expect(page.getByTestId('verdict')).toContainText(/You own it.*Eski Kitap/);
  await expect(words(page, 'Shelf 1, 2nd from the left')).toBeVisible();

  await press(page, 'Type the ISBN');
  await page.getByRole('textbox', { name: 'ISBN' }).fill(`${UNKNOWN} 90000`);
  await press(page, 'Continue');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Manual' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'ISBN' })).toHaveValue(UNKNOWN);
});

test('a cover photographed offline shows at once, and reaches another device', async ({
  page,
  device,
  reader,
  newDevice,
}) => {
  const home = furnish([['Huzur']]);
  const book = `/books/${home.idOf('Huzur')}`;
  await reader.seed(home.edits);
  await page.goto(`${book}/edit`);
  await press(page, 'Add a cover photo');
  await device.goOffline();
  await choosePicture(page, 'Choose from photos', await coverPng({ title: 'Huzur', authors: [] }));
  await showsPicture(page, 'blob:');
  await press(page, 'Save');
  await expect(page).not.toHaveURL(/edit/);
  await page.goto(book);
  await showsPicture(page, 'blob:');

  await device.goOnline();
  await showsPicture(page, '/api/media/covers/');
  const other = await newDevice();
  await expect(async () => {
    await other.page.goto(book);
    await showsPicture(other.page, '/api/media/covers/');
  }).toPass();
});

test('a shared page becomes a wish, which opens, is edited and is bought', async ({
  page,
  device,
  server,
}) => {
  const link = `${server.mailboxUrl}/s/${MADONNA}`;
  const share = () => page.goto(`/share?${new URLSearchParams({ text: `Şuna bak: ${link}.` })}`);
  const wish = page.getByTestId('wish');
  await page.goto('/wishes');
  await expect(words(page, 'Nothing wished for yet')).toBeVisible();
  await device.goOffline();
  await share();
  await expect(wish).toHaveText([/Şuna bak/]);
  await page.reload();
  await device.goOnline();
  await expect(wish).toHaveText([/Kürk Mantolu Madonna.*Sabahattin Ali.*Örnek Kitapçı.*₺159.50/]);
  await showsPicture(page, '/api/media/covers/');

  const opening = device.context.waitForEvent('page');
  await wish.getByRole('link').tap();
  const shop = await opening;
  await expect(shop.getByRole('heading')).toHaveText('Kürk Mantolu Madonna');
  await shop.close();
  const faults = device.faults.splice(0);
  expect(faults.filter((fault) => !fault.includes(server.mailboxUrl))).toEqual([]);

  await press(page, /^Options for/);
  await press(page, 'Edit');
  await page.getByRole('textbox', { name: 'Price' }).fill('çok');
  await press(page, 'Save');
  await expect(words(page, 'Enter a price')).toBeVisible();
  await page.getByRole('textbox', { name: 'Price' }).fill('$12.99');
  await press(page, 'Save');
  await expect(wish).toHaveText([/\$12.99/]);

  await press(page, 'Add a wish');
  await page.getByRole('textbox', { name: 'Link or title' }).fill(link.replace('/s/', '/shop/'));
  await press(page, 'Save');
  await expect(wish).toHaveText([/₺159.50/]);

  await press(page, /^Options for/);
  await press(page, 'Delete');
  await expect(wish).toHaveCount(0);
  await share();
  await press(page, 'Options for Kürk Mantolu Madonna');
  await press(page, /^I bought it/);
  await expect(words(page, /Sabahattin Ali/i)).toBeVisible();
  await page.goto('/wishes');
  await expect(words(page, 'Nothing wished for yet')).toBeVisible();
});

test('details come later: after a source was down, and for a wish bought offline', async ({
  page,
  device,
  reader,
  server,
}) => {
  async function stored(isbn) {
    const { records } = await reader.call(pullRecords, { query: { cursor: '0' } });
    return (
      records.find(({ entity, fields }) => entity === 'book' && fields.isbn === isbn)?.fields ?? {}
    );
  }
  const isEventually = (isbn, fields) =>
    expect.poll(() => stored(isbn), { timeout: 30_000 }).toMatchObject(fields);
  const withCover = { coverUrl: expect.stringContaining('/api/media/covers/') };
  let isCoverSourceDown = true;
  await device.context.route('**/api/catalogue/search*', async (route) => {
    if (!isCoverSourceDown) return route.fallback();
    const { results } = await (await route.fetch()).json();
    const uncovered = results.map((edition) => ({ ...edition, coverUrl: null }));
    await route.fulfill({ json: { results: uncovered, failedSources: ['Covers'] } });
  });

  const create = (entity, set) => ({ entity, entityId: crypto.randomUUID(), set });
  const link = `${server.mailboxUrl}/s/${MADONNA}`;
  await reader.seed([create('book', { title: 'ISBN 978-0-14-144114-6', isbn: JANE_EYRE })]);
  await page.goto('/import');
  const buffer = Buffer.from(`Title,ISBN\nFrankenstein,${FRANKENSTEIN}`);
  await (await chooseFile(page)).setFiles({ name: 'books.csv', mimeType: 'text/csv', buffer });
  await press(page, /^Import 1 book/);
  await isEventually(FRANKENSTEIN, { pageCount: 352, coverUrl: null });
  await isEventually(JANE_EYRE, { title: 'Jane Eyre', coverUrl: null });

  await page.goto('/wishes');
  await press(page, 'Add a wish');
  await device.goOffline();
  await page.getByRole('textbox', { name: 'Link or title' }).fill(link);
  await press(page, 'Save');
  await press(page, /^Options for/);
  await press(page, /^I bought it/);
  await expect(page).toHaveURL(/books/);
  isCoverSourceDown = false;
  await page.goto('/wishes');
  await device.goOnline();
  await isEventually(MADONNA, { title: 'Kürk Mantolu Madonna', copyNote: link, ...withCover });
  await isEventually(FRANKENSTEIN, withCover);
  await isEventually(JANE_EYRE, withCover);

  // As two other devices would leave them.
  await reader.seed(
    [link, link.replace('/s/', '/shop/')].map((url) => create('wishItem', { url, unread: true })),
  );
  await expect(page.getByTestId('wish')).toHaveText([/Kürk Mantolu Madonna/]);
});

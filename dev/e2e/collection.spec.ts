import { coverPng } from '../catalogue/pictures';
import { choosePicture } from './support/camera';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { button, press, seen } from './support/onScreen';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).tap();
const picture = (page, source) => page.locator(`img[src*="${source}"]:visible`);

test('a set is described once, and its next volume takes two taps', async ({ page, reader }) => {
  const home = furnish([['Kısas-ı Enbiya']]);
  const known = { authors: ['Ahmed Cevdet Paşa'], publisher: 'Matbaa-i Osmaniye' };
  await reader.seed([
    ...home.edits,
    { entity: 'book', entityId: home.idOf('Kısas-ı Enbiya'), set: known },
  ]);
  await page.goto('/add?tab=manual');

  await field(page, 'Title').fill('Tarih-i Cevdet 1');
  await expect(field(page, 'Series')).toHaveCount(0);
  await field(page, 'Authors').fill('cevdet pasa');
  await press(page, 'Ahmed Cevdet Paşa');
  await field(page, 'Publisher').fill('osm');
  await press(page, 'Matbaa-i Osmaniye');
  await field(page, 'Year').fill('19');
  await seen(page, 'Is the year 19 right?');
  await field(page, 'Year').fill('1309 H.');
  await field(page, 'Pages').fill('xvi+374');
  await press(page, /^Series and edition/);
  await field(page, 'Series').fill('Tarih-i Cevdet');
  await field(page, 'Series: Number').fill('1');
  await press(page, /^This copy/);
  await choose(page, 'Leather');
  await press(page, /^How you got it/);
  await choose(page, 'Year');
  await field(page, 'Acquired: Year').fill('2019');
  await field(page, 'Price').fill('dear');

  await test.step('an error opens the part that holds it', async () => {
    await press(page, /^How you got it/, 'Save and add another');
    await seen(page, 'Enter a price');
    await field(page, 'Price').fill('1.249,90 TL');
    await seen(page, 'Saved as 1,249.90 TRY.');
  });
  await expectAccessible(page);

  await press(page, 'Save and add another');
  await expect(field(page, 'Title')).toHaveValue('Tarih-i Cevdet 2');
  await press(page, 'Save');
  for (const text of [
    /Tarih-i Cevdet\s#2/,
    'Ahmed Cevdet Paşa',
    'Matbaa-i Osmaniye',
    'Leather',
    '2019',
  ]) {
    await seen(page, text);
  }

  await page.goto('/books');
  await press(page, /Tarih-i Cevdet 1/);
  for (const text of ['1309 H.', '1892', 'xvi+374', '₺1,249.90']) await seen(page, text);
});

test('a copy is photographed offline, and leaves its shelf when sold', async ({
  page,
  device,
  reader,
  newDevice,
}) => {
  const home = furnish([['Huzur', 'Kar']]);
  const book = `/books/${home.idOf('Huzur')}`;
  await reader.seed(home.edits);
  await page.goto(book);
  await press(page, 'Add a photo of this copy');
  await device.goOffline();
  await choosePicture(
    page,
    'Choose from photos',
    await coverPng({ title: 'Sevgiyle', authors: [] }),
  );
  await expect(picture(page, 'blob:')).toBeVisible();
  await press(page, 'Photo 1', 'Zoom in');
  await expectAccessible(page);
  await press(page, 'Delete photo');
  await expect(button(page, 'Photo 1')).toHaveCount(0);
  await press(page, 'Undo');

  await press(page, 'Describe');
  await choose(page, 'Sold');
  await press(page, 'Save');
  await seen(page, /Takes no place on a shelf/i);
  await expect(button(page, /^Lend/)).toHaveCount(0);
  await device.goOnline();
  await expect(picture(page, '/api/media/covers/')).toBeVisible();

  const tablet = await newDevice({ size: 'tablet', language: 'tr', scheme: 'light' });
  await expect(async () => {
    await tablet.page.goto(book);
    await expect(picture(tablet.page, '/api/media/covers/')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }).toPass();
  await seen(tablet.page, 'Satıldı');
  await tablet.page.goto(`/books/${home.idOf('Kar')}`);
  await seen(tablet.page, /soldan 1/);
});

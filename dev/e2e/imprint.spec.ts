import { pullRecords } from '@rafta/types/endpoints/sync';
import { drawPage } from '../camera/drawPage';
import { choosePicture } from './support/camera';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { button, press, shown } from './support/onScreen';

const UNKNOWN = '9786053755111';
const IMPRINT = `Kumru Yayınları - 412
  Dünya Edebiyatı - 37

  Beyaz Geceler / Fyodor Dostoyevski
  Çeviren: Nihal Yalaza Taluy
  Belye Noçi

  1. Baskı: İstanbul, Mart 2004
  12. Baskı: İstanbul, Ocak 2019
  Baskı ve Cilt: Deniz Matbaacılık
  ISBN 978-605-375-511-1`;
const WHILE_READING = { timeout: 60_000 };

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test.slow();

test('a printed ISBN that no catalogue knows fills the form from its page', async ({
  page,
  reader,
}) => {
  const set = { title: 'Kumarbaz', authors: ['Fyodor Dostoevsky'] };
  await reader.seed([{ entity: 'book', entityId: crypto.randomUUID(), set }]);
  await page.goto('/add?tab=scan');
  await choosePicture(page, 'Photograph a printed ISBN', await drawPage(IMPRINT));
  await expect(field(page, 'Title')).toHaveValue('Beyaz Geceler', WHILE_READING);
  await expect(shown(page, 'Check against the book')).toHaveCount(1);
  await expectAccessible(page);
  await field(page, 'Series').fill('Dünya Klasikleri');
  await expect(shown(page, 'Check against the book')).toHaveCount(0);

  await press(page, 'Pick lines', 'Belye Noçi');
  await expectAccessible(page);
  await press(page, 'Original title', 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Save');
  await expect
    .poll(async () => {
      const { records } = await reader.call(pullRecords, { query: { cursor: '0' } });
      return records.find(({ fields }) => fields.isbn === UNKNOWN)?.fields;
    })
    .toMatchObject({
      authors: ['Fyodor Dostoevsky'],
      translators: ['Nihal Yalaza Taluy'],
      originalTitle: 'Belye Noçi',
      publisher: 'Kumru Yayınları',
      year: 2019,
      edition: '12. Baskı',
      series: [{ name: 'Dünya Klasikleri', number: '37' }],
    });
});

test('reading a page can be cancelled or cleared, and a dark one gets advice', async ({ page }) => {
  const photograph = async (picture) => {
    await press(page, /^Fill in from a photo/);
    await choosePicture(page, 'Choose from photos', picture);
  };
  await page.goto('/add?tab=manual');
  await field(page, 'Publisher').fill('My own');
  await photograph(await drawPage(IMPRINT, { degrees: 180 }));
  await expect(page.getByRole('progressbar', { name: 'Reading the page…' })).toBeVisible();
  await press(page, 'Cancel');

  await photograph(await drawPage('#Sabahattin Ali\n\n##Kuyucaklı Yusuf\n\nKumru Kitabevi'));
  await expect(field(page, 'Title')).toHaveValue('Kuyucaklı Yusuf', WHILE_READING);
  await expect(field(page, 'ISBN')).toHaveValue('');
  await press(page, 'Clear what the photo filled in');
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(field(page, 'Publisher')).toHaveValue('My own');

  await photograph(await drawPage('', { dark: true }));
  await expect(shown(page, 'The photo is too dark to read')).toBeVisible(WHILE_READING);
  await expect(button(page, /^Fill in from a photo/)).toBeVisible();
});

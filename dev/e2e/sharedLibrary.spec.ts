import { newId } from '@rafta/logic/ids';
import { moveIn } from '../harness/household';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { button, press, seen, shown, tap } from './support/onScreen';
import { onServer } from './support/writings';

const HUZUR = { authors: ['Ahmet Hamdi Tanpınar'], pageCount: 400, status: 'reading' };

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const stored = async (reader, entity, name) =>
  (await onServer(reader, entity)).map((fields) => fields[name]).sort();

/** A Salon with Huzur, which the reader has a note in, beside these titles. */
async function settle(reader, note, titles) {
  const home = furnish([['Huzur', ...titles]]);
  const bookId = home.idOf('Huzur');
  await reader.seed([
    ...home.edits,
    { entity: 'book', entityId: bookId, set: HUZUR },
    { entity: 'note', entityId: newId(), set: { bookId, text: note } },
  ]);
  return home;
}

async function turnTo(page, number) {
  await tap(page, 'Update page');
  await field(page, 'Page you’re on').fill(String(number));
  await press(page, 'Save');
  await seen(page, `Page ${number} of 400`);
}

test('two members combine their libraries, read one copy apart and hand books over', async ({
  page,
  reader,
  newReader,
  newDevice,
}) => {
  test.slow();
  const partner = await newReader();
  const [myName, herName] = [reader, partner].map(({ email }) => email.split('@')[0]);
  const mine = await settle(reader, 'Mümtaz', ['Momo', 'Günlük']);
  await settle(partner, 'Nuran', ['Dune']);
  await partner.seed([
    { entity: 'wishItem', entityId: newId(), set: { title: 'Solaris', url: '' } },
  ]);
  await moveIn(reader, partner);
  const herPhone = await newDevice({ reader: partner });
  const her = herPhone.page;

  await test.step('the two Salons become one, and so do the two Huzurs', async () => {
    await page.goto('/household/combine');
    await seen(page, 'These become one, shelf by shelf: Pencere yanı.');
    await expectAccessible(page);
    await press(page, 'It’s one room', 'It’s mine');
    await seen(page, 'waits for your housemate to agree');
    await her.goto('/household/combine');
    await seen(her, `${myName} says this is one copy`);
    await press(her, `It’s ${myName}’s`);
    await seen(her, 'Nothing to combine');
    await expect
      .poll(() => stored(reader, 'book', 'title'))
      .toEqual(['Dune', 'Günlük', 'Huzur', 'Momo']);
    expect(await stored(partner, 'room', 'name')).toEqual(['Salon']);
    expect(await onServer(partner, 'note')).toMatchObject([
      { text: 'Nuran', bookId: mine.idOf('Huzur') },
    ]);
    expect(await stored(reader, 'note', 'text')).toEqual(['Mümtaz']);
  });

  await test.step('each is on their own page, and her offline correction arrives', async () => {
    for (const each of [page, her]) await each.goto(`/books/${mine.idOf('Huzur')}`);
    await turnTo(page, 100);
    await seen(her, myName);
    await herPhone.goOffline();
    await turnTo(her, 300);
    await her.getByRole('switch', { name: 'Show that I’m reading it' }).tap();
    await press(her, 'Book actions');
    await expect(button(her, 'Edit details')).toBeVisible();
    await expect(button(her, 'Delete book')).toHaveCount(0);
    await press(her, 'Edit details');
    await field(her, 'Publisher').fill('Dergâh');
    await press(her, 'Save');
    await herPhone.goOnline();
    await seen(page, 'Dergâh');
    await seen(page, `${herName} is reading it`);
    await seen(page, 'Page 100 of 400');
    await seen(her, 'Page 300 of 400');
  });

  await test.step('a book marked Only me leaves her phone', async () => {
    await her.goto(`/books?owner=${reader.user.id}`);
    await seen(her, 'Günlük');
    await expect(shown(her, 'Dune')).toHaveCount(0);
    await page.goto(`/books/${mine.idOf('Günlük')}`);
    await page.getByRole('switch', { name: 'Only me' }).tap();
    await expect(shown(her, 'Günlük')).toHaveCount(0);
  });

  await test.step('a selection is handed over, and its owner alone could delete it', async () => {
    await page.goto('/books');
    await press(page, 'Select books');
    for (const name of ['Momo', 'Dune']) await page.getByRole('checkbox', { name }).tap();
    await press(page, 'More', 'Delete');
    await seen(page, 'Delete 1 book?');
    await seen(page, '1 book is left out. It is a housemate’s');
    await tap(page, 'Cancel');
    await press(page, 'More', 'Hand to a housemate', herName);
    await press(page, 'Hand over');
    await seen(page, '1 book handed over');
    await expect(shown(her, 'Momo')).toHaveCount(0);
    await her.goto('/books?owner=me');
    await seen(her, 'Momo');
  });

  await test.step('“Do I own it?” says whose it is, and a shown wish is listed', async () => {
    await page.goto('/do-i-own-it');
    await page.getByRole('radio', { name: 'Search' }).tap();
    await page.keyboard.type('Momo');
    await seen(page, `${herName} owns it`);
    await her.goto('/wishes');
    await press(her, 'Options for Solaris');
    await tap(her, 'Show to my household');
    await page.goto('/wishes');
    await seen(page, `${herName} wishes for it`);
  });

  await test.step('a book is added in her name', async () => {
    await page.goto('/add?tab=manual');
    await tap(page, /^Owner/);
    await page.getByRole('radio', { name: herName }).tap();
    await field(page, 'Title').fill('Solaris');
    await press(page, 'Save');
    await her.goto('/books?owner=me');
    await seen(her, 'Solaris');
  });
});

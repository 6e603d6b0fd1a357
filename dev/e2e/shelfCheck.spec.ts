import type { Page } from '@playwright/test';
import { drawShelf } from '../camera/drawShelf';
import { spineOf, spinesOn } from './support/bookcase';
import { choosePicture } from './support/camera';
import { expectAccessible } from './support/expectAccessible';
import { pointIn, putFinger } from './support/finger';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { button, press, seen, tap } from './support/onScreen';
import { onServer } from './support/writings';

const READING = { timeout: 90_000 };

async function photograph(page: Page, way: string, titles: string[]) {
  await press(page, way);
  await choosePicture(
    page,
    'Choose from photos',
    await drawShelf(titles.map((title) => ({ title }))),
  );
}

test('a photo puts a shelf in order, adds a book in its place and gives real spines', async ({
  page,
  reader,
  device,
  newDevice,
}) => {
  const home = furnish(
    [['Middlemarch', 'Persuasion', 'Frankenstein', 'Kidnapped', 'Dubliners'], ['Tutunamayanlar']],
    ['Siddhartha'],
  );
  const loan = { bookId: home.idOf('Kidnapped'), borrowerName: 'Komşu', lentAt: '2026-03-01' };
  await reader.seed([...home.edits, { entity: 'loan', entityId: crypto.randomUUID(), set: loan }]);
  const standing = [
    'Dubliners',
    'Middlemarch',
    'Tutunamayanlar',
    'Neuromancer',
    'Persuasion',
    'Siddhartha',
  ];
  await page.goto(home.path);
  await press(page, 'Options for Shelf 1', /^Check the shelf/);

  await test.step('reading can be cancelled, and goes on while the reader is away', async () => {
    await photograph(page, 'Use a photo', standing);
    await seen(page, 'Reading the spines…');
    await tap(page, 'Cancel');
    await photograph(page, 'Use a photo', standing);
    await seen(page, 'Reading the spines…');
    await press(page, 'Back', 'Options for Shelf 1', /^Check the shelf/);
    await expect(page.getByTestId('spine-mark')).toHaveCount(6, READING);
  });

  for (const name of [
    'Dubliners: Moved',
    'Middlemarch: In place',
    'Tutunamayanlar: From another shelf',
    'Siddhartha: From Unplaced',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await seen(page, 'Lent to Komşu');
  await expect(button(page, 'It’s here: Frankenstein')).toBeVisible();
  await expectAccessible(page);

  await test.step('the unknown spine is added', async () => {
    await tap(page, /^Add: Neuromancer/i);
    await page.getByRole('radio', { name: 'Manual' }).tap();
    await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Neuromancer');
    await press(page, 'Save');
    await expect(button(page, 'Neuromancer: In place')).toBeVisible();
  });

  await test.step('a corner is dragged', async () => {
    await press(page, 'Persuasion: In place', 'Adjust the edges');
    const corner = page.getByTestId('spine-corner').first();
    await corner.tap({ trial: true });
    const from = await pointIn(corner);
    const finger = await putFinger(page, from);
    await finger.moveTo({ x: from.x, y: from.y + 30 });
    await finger.release();
    await expect.poll(async () => (await pointIn(corner)).y).toBeCloseTo(from.y + 30, -1);
    await expectAccessible(page);
    await press(page, 'Done');
  });

  await device.goOffline();
  await press(page, 'Apply 3 moves');
  await expect(spinesOn(page, 'Shelf 1')).toHaveText([...standing, 'Frankenstein', 'Kidnapped']);
  await expect(spinesOn(page, 'Shelf 1').locator('img')).toHaveCount(6);
  await expect(button(page, /^Last checked on/)).toBeVisible();

  await device.goOnline();
  const sent = async () => (await onServer(reader, 'book')).filter(({ spineUrl }) => spineUrl);
  await expect.poll(sent).toHaveLength(6);
  const other = (await newDevice()).page;
  await other.goto(home.path);
  await expect(spineOf(other, 'Dubliners').locator('img')).toHaveAttribute('src', /api\/media/);
  await press(other, 'Options for Shelf 1', 'Show drawn spines');
  await expect(spinesOn(other, 'Shelf 1').locator('img')).toHaveCount(0);
});

test('barcodes along a shelf place Unplaced books, and one undo takes that back', async ({
  page,
  reader,
}) => {
  const isbns = { Huzur: '9789754180084', Emma: '9780141439587', Kar: '9786053755111' };
  const home = furnish([['Emma']], ['Kar', 'Huzur']);
  await reader.seed([
    ...home.edits,
    ...Object.entries(isbns).map(([title, isbn]) => ({
      entity: 'book' as const,
      entityId: home.idOf(title),
      set: { isbn },
    })),
  ]);
  await page.goto('/unplaced');
  await tap(page, /^Place them from a photo/);
  await tap(page, /Shelf 1/);
  await press(page, 'Scan barcodes');
  for (const isbn of [...Object.values(isbns), isbns.Huzur]) {
    await press(page, 'Type the ISBN');
    await page.getByRole('textbox', { name: 'ISBN' }).fill(isbn);
    await press(page, 'Continue');
  }
  await seen(page, 'Already counted');
  await press(page, 'Apply 2 moves');
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Huzur', 'Emma', 'Kar']);
  await press(page, 'Undo');
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Emma']);
  await expect(button(page, /^Last checked on/)).toHaveCount(0);
});

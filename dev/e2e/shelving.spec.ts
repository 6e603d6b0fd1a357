import type { Page } from '@playwright/test';
import { dragSpine, liftSpine, shelfOn, spineOf, spinesOn } from './support/bookcase';
import { pointIn } from './support/finger';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { press } from './support/onScreen';

async function saveBook(page: Page, title: string) {
  await page.getByRole('radio', { name: 'Manual' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await press(page, 'Save');
}

test('a book dragged to shelf 2 of a new bookcase is still there after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'Create your first room');
  await page.getByLabel('Room name').fill('Salon');
  await page.getByLabel('Bookcase name').fill(' ');
  await press(page, 'Decrease: Shelves', 'Decrease: Shelves', 'Create');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByLabel('Bookcase name').fill('Pencere yanı');
  await press(page, 'Create');
  await expect(page.getByRole('group', { name: /^Shelf/ })).toHaveCount(3);

  await press(page, 'Add a book');
  await saveBook(page, 'Huzur');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Unplaced/ })
    .tap();
  await press(page, 'Back');
  await expect(spinesOn(page, 'Unplaced')).toHaveText(['Huzur']);

  const transform = () =>
    page.getByTestId('lifted-book').evaluate((element) => {
      const { a, e, f } = new DOMMatrix(getComputedStyle(element).transform);
      return { scale: a, x: e, y: f };
    });
  const hand = await liftSpine(spineOf(page, 'Huzur'));
  await expect.poll(transform).toMatchObject({ scale: 1.05 });
  const [lifted, from, to] = [await transform(), hand.at, await pointIn(shelfOn(page, 'Shelf 2'))];
  await hand.moveTo(to);
  await expect.poll(transform).toEqual({
    scale: 1.05,
    x: expect.closeTo(lifted.x + to.x - from.x, 0),
    y: expect.closeTo(lifted.y + to.y - from.y, 0),
  });
  await expect(shelfOn(page, 'Shelf 2').getByTestId('gap')).toBeVisible();
  await hand.letGo();
  await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Huzur']);

  await spineOf(page, 'Huzur').tap();
  const location = page.getByText('Salon › Pencere yanı › Shelf 2, 1st from the left');
  await expect(location).toBeVisible();
  await page.reload();
  await expect(location).toBeVisible();
});

test('offline work survives a restart and reaches a second device', async ({
  page,
  device,
  reader,
  newDevice,
}) => {
  const home = furnish([['Huzur', 'Emma', 'Kar'], ['Dune']]);
  await reader.seed(home.edits);
  await page.goto(home.path);
  await expect(spinesOn(page, 'Shelf 1')).toHaveCount(3);
  await device.goOffline();

  await press(page, 'Add a book to Shelf 1');
  await saveBook(page, 'İnce Memed');
  await dragSpine(spineOf(page, 'Huzur'), shelfOn(page, 'Shelf 2'));
  await spineOf(page, 'Emma').tap();
  await press(page, 'Book actions', 'Delete book');
  await expect(page.getByText('Delete “Emma”?')).toBeVisible();
  await press(page, 'Delete book');

  async function expectArranged(screen: Page) {
    await expect(spinesOn(screen, 'Shelf 1')).toHaveText(['Kar', 'İnce Memed']);
    await expect(spinesOn(screen, 'Shelf 2')).toHaveText(['Dune', 'Huzur']);
  }
  await expectArranged(page);
  await page.reload();
  await expectArranged(page);

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sync: Offline' })).toBeVisible();
  await device.goOnline();
  await expect(page.getByRole('button', { name: 'Sync: Up to date' })).toBeVisible();

  const second = await newDevice();
  await second.page.goto(home.path);
  await expectArranged(second.page);
});

test('furniture is renamed, reordered and deleted, and its books are kept', async ({
  page,
  reader,
}) => {
  await reader.seed(furnish([['Huzur', 'Emma'], ['Dune']]).edits);
  await page.goto('/');
  await press(page, /^Salon/, /^Pencere yanı/, 'Options for Shelf 2', 'Rename');
  await page.getByLabel('Shelf name').fill('Bilimkurgu');
  await press(page, 'Save', 'Options for Bilimkurgu', 'Move up');
  await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Huzur', 'Emma']);

  await press(page, 'Options for Shelf 2', 'Delete shelf');
  await expect(page.getByText('2 books will go to Unplaced.')).toBeVisible();
  await press(page, 'Delete');
  await expect(spinesOn(page, 'Unplaced')).toHaveText(['Huzur', 'Emma']);

  await press(page, 'Back', 'Options for Salon', 'Delete room');
  await expect(page.getByText('1 book will go to Unplaced.')).toBeVisible();
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Unplaced 3' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create your first room' })).toBeVisible();
});

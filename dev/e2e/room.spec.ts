import type { Locator, Page } from '@playwright/test';
import { DAY } from '@rafta/web/server/platform/services/clock';
import { dragSpine, pressSpine as press, shelfOn, spineOf } from './support/bookcase';
import { expect, test } from './support/fixtures';
import { furnish, numbered } from './support/furnish';
import { button } from './support/onScreen';
import type { Reader } from './support/reader';
import { framesDrawnIn, liveContexts, watchGraphics } from './support/room';

/** WebGL may be drawn in software, a few frames a second. */
const WALK = { timeout: 60_000 };

test.use({ size: 'small' });

const widthOf = async (target: Locator) => (await target.boundingBox())!.width;
const runningAnimations = (page: Page) =>
  page.getByTestId('depth-view').evaluate((view) => view.getAnimations({ subtree: true }).length);

async function moveIn(reader: Reader, shelves = [['Huzur', 'Çalıkuşu', 'İnce Memed'], ['Yaban']]) {
  const home = furnish(shelves);
  await reader.seed(home.edits);
  return { ...home, room: `/rooms/${home.edits[0].entityId}` };
}

test('an armchair dragged back is there after a restart, and on a second device', async ({
  page,
  reader,
  newDevice,
}) => {
  const home = await moveIn(reader);
  await page.goto(home.room);
  await button(page, 'Step into the room').tap();
  await page.getByRole('checkbox', { name: 'Armchair' }).tap();
  const armchair = button(page, /^Armchair:/);
  const bookcase = button(page, 'Open Pencere yanı, 4 books');

  const forward = await press(armchair);
  await forward.moveTo({ x: forward.at.x, y: forward.at.y + 120 });
  await forward.letGo();
  await expect(armchair).toHaveAccessibleName(/ 0% of the way back/);

  const hand = await press(armchair);
  const [near, wall] = [await widthOf(armchair), await bookcase.boundingBox()];
  await hand.moveTo({ x: hand.at.x + 150, y: hand.at.y - 180 });
  await expect.poll(() => widthOf(armchair)).toBeLessThan(0.8 * near);
  await hand.letGo();
  await expect(armchair).toHaveAccessibleName(/100% of the way back/);
  expect(await bookcase.boundingBox()).toEqual(wall);
  const place = (await armchair.getAttribute('aria-label'))!;

  await page.reload();
  await expect(armchair).toHaveAccessibleName(place);
  const tablet = await newDevice({ size: 'tablet' });
  await expect(async () => {
    await tablet.page.goto(`${home.room}/view`);
    await expect(button(tablet.page, place)).toBeVisible();
  }).toPass();

  await bookcase.tap();
  await expect(page).toHaveURL(home.path);
});

test('objects are added, moved and removed by keyboard, and keep still if asked', async ({
  page,
  reader,
}) => {
  const home = await moveIn(reader);
  await page.goto(`${home.room}/view`);
  await page.getByRole('checkbox', { name: 'Cat' }).press('Space');
  await expect.poll(() => runningAnimations(page)).toBe(1);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  const cat = button(page, /^Cat:/);
  await cat.press('Enter');
  await button(page, 'Move forward').press('Enter');
  await button(page, 'Move forward').press('Enter');
  await expect(cat).toHaveAccessibleName(/ 0% of the way back/);
  expect(await runningAnimations(page)).toBe(0);
  await button(page, 'Take out of the room').press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Cat' })).not.toBeChecked();
  await expect(cat).toHaveCount(0);
});

test('a long room pans, by itself too when an object is held at its edge', async ({
  page,
  reader,
}) => {
  const home = await moveIn(reader, [numbered('Cilt', 110), [], [], []]);
  await page.goto(`${home.room}/view`);
  await page.getByRole('checkbox', { name: 'Plant' }).tap();
  const plant = button(page, /^Plant:/);
  const hand = await press(plant);
  await hand.moveTo({ x: 355, y: hand.at.y });
  await expect(button(page, 'Look further right')).toBeDisabled(WALK);
  await hand.letGo();
  await expect(plant).toHaveAccessibleName(/100% from the left/);

  await button(page, 'Look further left').tap();
  await expect(plant).not.toBeInViewport();
  await page.mouse.move(40, 250);
  await page.mouse.down();
  await page.mouse.move(300, 250, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('checkbox', { name: 'Plant' })).toBeChecked();
  await expect(page).toHaveURL(/\/view$/);
});

test('a moved book is walked up to in its new place, and opens with a tap', async ({
  page,
  reader,
}) => {
  const home = await moveIn(reader);
  await watchGraphics(page);
  await page.goto(home.path);
  await dragSpine(spineOf(page, 'Çalıkuşu'), shelfOn(page, 'Shelf 2'));
  await spineOf(page, 'Çalıkuşu').tap();
  await button(page, 'Show in the room').tap();
  await expect(page.getByTestId('shown-book')).toContainText('Çalıkuşu', WALK);
  await expect(page.getByRole('heading', { name: 'Salon › Pencere yanı › Shelf 2' })).toBeVisible();
  await expect.poll(() => framesDrawnIn(page, 10), WALK).toBe(0);

  await page.getByRole('img', { name: 'Salon in 3D' }).tap();
  await expect(page).toHaveURL(`/books/${home.idOf('Çalıkuşu')}`, WALK);
  await button(page, 'Back').tap();
  await button(page, 'Leave the 3D room').tap();
  await expect.poll(() => liveContexts(page)).toBe(0);
});

test('search leads to a book, and the keys and the stick walk on from there', async ({
  page,
  reader,
}) => {
  await moveIn(reader, [['Huzur'], ['Çalıkuşu'], [], []]);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/search');
  await page.getByRole('searchbox').fill('calikusu');
  await button(page, 'Show in the room: Çalıkuşu').tap();
  const atShelf = page.getByRole('heading', { name: /Shelf 2$/ });
  await expect(atShelf).toBeVisible(WALK);

  await page.keyboard.down('KeyS');
  await expect(atShelf).toBeHidden(WALK);
  await page.keyboard.up('KeyS');
  await expect(page.getByTestId('shown-book')).toHaveCount(0);

  const thumb = await press(page.getByRole('img', { name: 'Thumb stick for walking' }));
  await thumb.moveTo({ x: thumb.at.x, y: thumb.at.y - 60 });
  await expect(atShelf).toBeVisible(WALK);
  await thumb.letGo();
});

test('without WebGL2 the depth view stays and says why, and no 3D code runs', async ({
  page,
  reader,
}) => {
  const home = await moveIn(reader);
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await page.goto(`${home.room}/view`);
  await button(page, 'Walk in 3D').tap();
  await expect(page.getByText('This device can’t draw the 3D room')).toBeVisible();
  await expect(page.getByTestId('depth-view')).toBeVisible();
  expect(await page.evaluate(() => '__THREE__' in window)).toBe(false);

  await page.goto(`${home.room}/walk`);
  await expect(page.getByTestId('depth-view')).toBeVisible();
});

test.describe('after the trial', () => {
  test.use({ ownServer: true });

  test('every way into the 3D room leads to the paywall', async ({ page, reader, server }) => {
    const home = await moveIn(reader);
    await server.clock.advance(8 * DAY);
    await page.goto(`${home.room}/walk`);
    await expect(page).toHaveURL(/\/pro$/, WALK);
    for (const [path, name] of [
      [`${home.room}/view`, 'Walk in 3D'],
      [`/books/${home.idOf('Huzur')}`, 'Show in the room'],
    ]) {
      await page.goto(path);
      await button(page, name).tap();
      await expect(page).toHaveURL(/\/pro$/);
    }
  });
});

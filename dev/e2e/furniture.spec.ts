import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { dragSpine, liftSpine, shelfOn, spineOf, spinesOn } from './support/bookcase';
import { pinch, pointIn } from './support/finger';
import { expect, test } from './support/fixtures';
import { furnish, numbered } from './support/furnish';
import { button, press, seen } from './support/onScreen';

const record = (entity, set) => ({ entity, entityId: randomUUID(), set });
const sheetsClosed = (page: Page) => expect(page.getByRole('dialog')).toHaveCount(0);

async function select(page: Page, ...titles: string[]) {
  await sheetsClosed(page);
  await press(page, 'Select books');
  for (const name of titles) await page.getByRole('checkbox', { name }).tap();
}

test('offline, a bookcase moves in three taps, and shelves move and swap', async ({
  page,
  device,
  reader,
}) => {
  const home = furnish([['Huzur', 'Emma'], ['Dune'], ['Kar']]);
  const study = record('room', { name: 'Çalışma odası', order: 9999 });
  const corner = record('bookcase', { name: 'Köşe', roomId: study.entityId });
  await reader.seed([...home.edits, study, corner]);
  await page.goto(home.path);
  await expect(spineOf(page, 'Huzur')).toBeVisible();
  await device.goOffline();

  await press(page, 'Options for Pencere yanı', 'Move to another room', 'Çalışma odası');
  await seen(page, '4 BOOKS · Çalışma odası');
  await sheetsClosed(page);
  await press(page, 'Undo');
  await seen(page, '4 BOOKS · Salon');

  await press(page, 'Options for Shelf 1', 'Swap with another shelf', /^Shelf 3/);
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Kar']);
  await expect(spinesOn(page, 'Shelf 3')).toHaveText(['Huzur', 'Emma']);

  await press(page, 'Options for Shelf 2', 'Move to another bookcase', /^Köşe/);
  await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Huzur', 'Emma']);
  await device.goOnline();
  await page.goto(`/books/${home.idOf('Dune')}`);
  await seen(page, 'Çalışma odası › Köşe › Shelf 1, 1st from the left');
});

test('a selection is dragged into a back row, and books go into a pile and a box', async ({
  page,
  reader,
}) => {
  const home = furnish(
    [['Huzur', 'Emma', 'Kar', 'Dune']],
    ['Amat', 'Yaban', 'Eylül', 'Momo', 'Sis'],
  );
  await reader.seed(home.edits);
  await page.goto(home.path);

  await press(page, 'Options for Shelf 1', 'Add a back row');
  await select(page, 'Huzur', 'Kar');
  const hand = await liftSpine(spineOf(page, 'Kar'));
  await expect(page.getByTestId('lifted-book')).toContainText('2');
  await hand.moveTo(await pointIn(shelfOn(page, 'Shelf 1, back row')));
  await hand.letGo();
  await expect(spinesOn(page, 'Shelf 1, back row')).toHaveText(['Huzur', 'Kar']);
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Emma', 'Dune']);

  const create = async (kind: string) => {
    await page.goto(`/rooms/${home.roomId}`);
    await press(page, 'New bookcase, pile or box');
    await page.getByRole('radio', { name: kind }).tap();
    await press(page, 'Create');
    await expect(shelfOn(page, `${kind} 1`)).toBeVisible();
    await sheetsClosed(page);
  };

  await test.step('a pile grows upwards, and is reordered by dragging', async () => {
    await create('Pile');
    for (const title of ['Amat', 'Yaban', 'Eylül']) {
      await dragSpine(spineOf(page, title), shelfOn(page, 'Pile 1'));
    }
    await expect(spinesOn(page, 'Pile 1')).toHaveText(['Eylül', 'Yaban', 'Amat']);
    await dragSpine(spineOf(page, 'Eylül'), spineOf(page, 'Amat'));
    await expect(spinesOn(page, 'Pile 1')).toHaveText(['Yaban', 'Amat', 'Eylül']);
  });

  await test.step('"Move to…" offers the last destination first, also after a restart', async () => {
    await create('Box');
    await select(page, 'Momo');
    await press(page, 'Move to…', /^Box 1/);
    await expect(spinesOn(page, 'Box 1')).toHaveText(['Momo']);
    await page.reload();
    await select(page, 'Sis');
    await press(page, 'Move to…', /^Salon › Box 1.*LAST USED/);
    await sheetsClosed(page);
    await dragSpine(spineOf(page, 'Sis'), spineOf(page, 'Momo'));
    await expect(spinesOn(page, 'Box 1')).toHaveText(['Sis', 'Momo']);
  });

  await page.goto('/search');
  for (const [title, place] of Object.entries({
    Kar: 'Salon › Pencere yanı › Shelf 1, back row, 2nd from the left',
    Eylül: 'Salon › Pile 1, 3rd from the top',
    Momo: 'Salon, in Box 1',
  })) {
    await page.getByRole('searchbox').fill(title);
    await seen(page, place);
  }
});

test('a bookcase zooms by button, pinch and tap, and lights what is looked for', async ({
  page,
  reader,
}) => {
  const home = furnish([['Huzur', 'Emma', 'Mahur Beste'], numbered('Cilt', 60)]);
  const authored = ['Huzur', 'Mahur Beste'].map((title) => ({
    entity: 'book' as const,
    entityId: home.idOf(title),
    set: { authors: ['Tanpınar'] },
  }));
  await reader.seed([...home.edits, ...authored]);
  await page.goto(`${home.path}?author=${encodeURIComponent('Tanpınar')}`);
  const whole = page.getByTestId('whole-bookcase');

  await expect(whole).toHaveAccessibleName(
    'Shelf 1, 3 books, 2 matches. Shelf 2, 60 books, 0 matches',
  );
  await press(page, 'Read spines');
  await expect(whole).toHaveCount(0);
  await expect(button(page, 'Huzur, matches')).toHaveCSS('opacity', '1');
  await expect(button(page, 'Emma')).not.toHaveCSS('opacity', '1');
  await press(page, /^Remove filter: .*Tanpınar/);
  await expect(button(page, 'Emma')).toHaveCSS('opacity', '1');

  const middle = await pointIn(shelfOn(page, 'Shelf 2'));
  await pinch(page, middle, 240, 60);
  await expect(button(page, 'Read spines')).toBeVisible();
  await pinch(page, middle, 60, 240);
  await expect(whole).toHaveCount(0);
  await expect(spineOf(page, 'Cilt 30')).toBeInViewport();
  await expect(page).toHaveURL(/bookcases/);

  await page.getByRole('checkbox', { name: 'Find' }).tap();
  await page.getByRole('searchbox').fill('cilt 58');
  await expect(whole).toHaveAccessibleName(/0 matches. Shelf 2, 60 books, 1 match$/);
  await whole.tap({ position: { x: 2 * middle.x - 35, y: 200 } });
  await expect(whole).toHaveCount(0);
  await expect(button(page, 'Cilt 58, matches')).toBeInViewport({ ratio: 0.9 });
});

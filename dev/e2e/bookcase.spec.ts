import { SPINE_HEIGHT } from '@rafta/logic/shelving';
import { DAY } from '@rafta/web/server/platform/services/clock';
import { randomUUID } from 'node:crypto';
import { dragSpine, liftSpine, pressSpine, shelfOn, spineOf, spinesOn } from './support/bookcase';
import { pointIn } from './support/finger';
import { expect, test } from './support/fixtures';
import { furnish, numbered } from './support/furnish';

test('books are dragged along a shelf, between shelves and to the tray', async ({
  page,
  reader,
}) => {
  const home = furnish([['Huzur', 'Emma', 'Kar'], ['Dune']]);
  await reader.seed(home.edits);
  await page.goto(home.path);

  await dragSpine(spineOf(page, 'Huzur'), spineOf(page, 'Emma'));
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Emma', 'Huzur', 'Kar']);

  await dragSpine(spineOf(page, 'Kar'), spineOf(page, 'Dune'));
  await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Kar', 'Dune']);

  await dragSpine(spineOf(page, 'Dune'), page.getByRole('button', { name: 'Open Unplaced' }));
  await expect(spinesOn(page, 'Unplaced')).toHaveText(['Dune']);

  await test.step('a miss puts the book back', async () => {
    await dragSpine(spineOf(page, 'Emma'), page.getByRole('heading', { name: 'Pencere yanı' }));
    await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Emma', 'Huzur']);
  });

  await test.step('a mouse drags too, without opening the book', async () => {
    await spineOf(page, 'Emma').hover();
    await page.mouse.down();
    await expect(page.getByTestId('lifted-book')).toBeVisible();
    const { x, y } = await pointIn(shelfOn(page, 'Shelf 1'));
    await page.mouse.move(x, y, { steps: 6 });
    await page.mouse.up();
    await expect(page.getByTestId('lifted-book')).toHaveCount(0);
    await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Huzur', 'Emma']);
    await expect(page).toHaveURL(home.path);
  });
});

test('a long bookcase draws what is in view, and scrolls under a held book', async ({
  page,
  reader,
}) => {
  const home = furnish([['Huzur'], [], [], [], [], [], [], numbered('Cilt', 400)]);
  const loan = { bookId: home.idOf('Cilt 301'), borrowerName: 'Komşu', lentAt: '2027-01-05' };
  await reader.seed([...home.edits, { entity: 'loan', entityId: randomUUID(), set: loan }]);
  await page.goto(`${home.path}?bookId=${home.idOf('Cilt 300')}`);

  const marked = page.getByTestId('marked-spine');
  await expect(marked).toHaveText('Cilt 300');
  await expect(marked).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Cilt 301, lent' })).toBeVisible();
  expect(await spinesOn(page, 'Shelf 8').count()).toBeLessThan(40);

  const hand = await liftSpine(marked);
  await hand.moveTo(await pointIn(shelfOn(page, 'Shelf 8'), 0.01));
  await expect(spineOf(page, 'Cilt 290')).toHaveCount(0);
  const title = await pointIn(page.getByRole('heading', { name: 'Pencere yanı' }));
  await hand.moveTo(title);
  await expect(spineOf(page, 'Huzur')).toBeInViewport({ ratio: 0.99 });
  await hand.moveTo(await pointIn(shelfOn(page, 'Shelf 1')));
  await hand.letGo();
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(['Huzur', 'Cilt 300']);
});

test('wherever a found book stands, all that is in view around it is drawn', async ({
  page,
  reader,
}) => {
  const rows = ['A', 'B', 'C', 'D'];
  const home = furnish(rows.map((row) => numbered(row, 40)));
  await reader.seed(home.edits);

  for (const [title, inView] of [
    ['A 2', ['A 1', 'A 8', 'B 1', 'C 8']],
    ['B 12', ['A 1', 'B 9', 'B 15', 'C 1']],
    ['D 25', ['B 1', 'C 8', 'D 22', 'D 28']],
    ['D 40', ['B 1', 'D 34']],
  ]) {
    await page.goto(`${home.path}?bookId=${home.idOf(title)}`);
    await expect(page.getByTestId('marked-spine')).toBeInViewport({ ratio: 0.9 });
    for (const name of inView)
      await expect(page.getByRole('button', { name, exact: true })).toBeInViewport();
  }
});

test.describe('on a tablet', () => {
  test.use({ size: 'tablet' });

  test('larger books are found and dragged just as exactly', async ({ page, reader }) => {
    const home = furnish([[], [], [], numbered('Cilt', 60), ['Huzur', 'Emma', 'Kar', 'Dune']]);
    await reader.seed(home.edits);
    await page.goto(`${home.path}?bookId=${home.idOf('Cilt 40')}`);

    const marked = page.getByTestId('marked-spine');
    await expect(marked).toBeInViewport({ ratio: 0.9 });
    expect((await marked.boundingBox())?.height).toBeGreaterThan(SPINE_HEIGHT.max);
    await dragSpine(marked, spineOf(page, 'Dune'));
    await expect(spinesOn(page, 'Shelf 5')).toHaveText(['Huzur', 'Emma', 'Kar', 'Cilt 40', 'Dune']);
  });
});

test('selected books move to a shelf and along it without a drag', async ({ page, reader }) => {
  const home = furnish([['Huzur', 'Emma'], ['Dune']], ['Kar']);
  await reader.seed(home.edits);
  await page.goto(home.path);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await button('Select books').tap();
  await page.getByRole('checkbox', { name: 'Kar' }).tap();
  await page.getByRole('checkbox', { name: 'Huzur' }).tap();
  await button('Move to…').tap();
  await button(/^Shelf 2/).tap();
  await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Dune', 'Kar', 'Huzur']);

  await button('Open Shelf 2, 3 books').tap();
  await button('Select books').tap();
  await page.getByRole('checkbox', { name: 'Huzur' }).tap();
  await button('Position…').tap();
  await page.getByLabel('Counting from the left').fill('4');
  await button('Move').tap();
  await expect(page.getByRole('alert').filter({ hasText: 'from 1 to 3' })).toBeVisible();
  await page.getByLabel('Counting from the left').fill('1');
  await button('Move').tap();
  await button('Back').tap();
  await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Huzur', 'Dune', 'Kar']);
});

test.describe('after the trial', () => {
  test.use({ ownServer: true });

  test('the sixth book cannot be lifted, and the first five can', async ({
    page,
    reader,
    server,
  }) => {
    const home = furnish([numbered('Cilt', 6), []]);
    await reader.seed(home.edits);
    await server.clock.advance(8 * DAY);
    await page.goto(home.path);

    const hand = await pressSpine(page.getByRole('button', { name: 'Cilt 6, locked' }));
    await expect(page.getByText('This book is locked.')).toBeVisible();
    await hand.moveTo(await pointIn(shelfOn(page, 'Shelf 2')));
    await hand.letGo();

    await dragSpine(spineOf(page, 'Cilt 5'), shelfOn(page, 'Shelf 2'));
    await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Cilt 5']);
  });
});

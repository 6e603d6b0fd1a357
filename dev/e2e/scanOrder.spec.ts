import { spinesOn } from './support/bookcase';
import { attachCamera } from './support/camera';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { press } from './support/onScreen';

const ISBNS = {
  Madonna: '9789753638029',
  'Jane Eyre': '9780141441146',
  Frankenstein: '9780141439471',
};
const IN_ORDER = Object.keys(ISBNS).map((title) => new RegExp(title));

async function startScanning(page, path) {
  const holdUp = await attachCamera(page);
  await page.goto(path);
  await press(page, 'Scan a whole shelf');
  return async (...titles) => {
    for (const hasText of titles) {
      await holdUp(ISBNS[hasText]);
      await expect(page.getByTestId('scanned').filter({ hasText })).toBeVisible();
    }
  };
}

async function chooseShelf(page) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Shelf 1/ })
    .tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an Unplaced book scanned with no shelf chosen is shelved with the rest', async ({
  page,
  reader,
}) => {
  const set = { title: 'Jane Eyre, my own', isbn: ISBNS['Jane Eyre'] };
  await reader.seed([
    ...furnish([[]]).edits,
    { entity: 'book', entityId: crypto.randomUUID(), set },
  ]);
  const scan = await startScanning(page, '/add');
  await scan('Madonna', 'Jane Eyre', 'Frankenstein');
  await press(page, 'Done');
  await chooseShelf(page);
  await expect(spinesOn(page, 'Shelf 1')).toHaveText([/Madonna/, /my own/, /Frankenstein/]);
});

test('books scanned before a shelf is chosen go onto it too', async ({ page, reader }) => {
  await reader.seed(furnish([[]]).edits);
  const scan = await startScanning(page, '/add');
  await scan('Madonna', 'Jane Eyre');
  await press(page, /^Add to/);
  await chooseShelf(page);
  await scan('Frankenstein');
  await press(page, 'Done');
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(IN_ORDER);
});

test('a book that the shelf holds keeps its place among the scanned ones', async ({
  page,
  reader,
}) => {
  const { edits, idOf } = furnish([['Jane Eyre']]);
  await reader.seed([
    ...edits,
    { entity: 'book', entityId: idOf('Jane Eyre'), set: { isbn: ISBNS['Jane Eyre'] } },
  ]);
  const shelf = edits.find(({ entity }) => entity === 'shelf');
  const scan = await startScanning(page, `/add?shelfId=${shelf.entityId}`);
  await scan('Madonna', 'Jane Eyre', 'Frankenstein');
  await press(page, 'Done');
  await expect(spinesOn(page, 'Shelf 1')).toHaveText(IN_ORDER);
});

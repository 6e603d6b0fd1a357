import { expect, test } from './support/fixtures';
import { button, press, seen, shown } from './support/onScreen';
import { onServer } from './support/writings';

const record = (entity, set) => ({ entity, entityId: crypto.randomUUID(), set });
const trashing = ({ entity, entityId }) => ({
  entity,
  entityId,
  set: { trashedAt: new Date().toISOString() },
});

const room = record('room', { name: 'Salon' });
const bookcase = record('bookcase', { roomId: room.entityId, name: 'Pencere yanı' });
const shelf = record('shelf', { bookcaseId: bookcase.entityId });
const [huzur, emma] = ['Huzur', 'Emma'].map((title, shelfOrder) =>
  record('book', { title, shelfId: shelf.entityId, shelfOrder }),
);
const note = record('note', { bookId: huzur.entityId, text: 'Ada vapurunda okudum.' });
const quote = record('quote', { bookId: huzur.entityId, text: 'Ne içindeyim zamanın' });
const home = [room, bookcase, shelf, huzur, emma, note, quote];

test('what is deleted is undone, restored in its place, or deleted for good', async ({
  page,
  reader,
}) => {
  const wishes = [1, 2, 3, 4, 5].map((nth) =>
    record('wishItem', { title: `Cilt ${nth}`, url: '' }),
  );
  await reader.seed([...home, ...wishes, ...wishes.map(trashing), trashing(quote)]);
  const dialog = page.getByRole('dialog');

  await page.goto(`/bookcases/${bookcase.entityId}`);
  await press(page, 'Options for Shelf 1', 'Delete shelf', 'Delete', 'Undo');
  await press(page, /^Huzur/, 'Book actions', 'Delete book');
  await seen(page, /30 days, along with 1 note\. If it has a PDF, that file is removed at once/);
  await press(page, 'Delete book', 'Options for Shelf 1', 'Delete shelf', 'Delete');
  await seen(page, '“Shelf 1” deleted');

  await page.goto('/me');
  await press(page, /^Recently deleted/);
  await seen(page, '8 ITEMS');
  await expect(button(page, /^Shelf 1/)).toHaveText(
    /Salon › Pencere yanı.*With 1 book.*30 DAYS LEFT/,
  );

  await test.step('a quote brings back its book, and the shelf takes both books back', async () => {
    await page.getByRole('searchbox').fill('ZAMANIN');
    await expect(button(page, /^Shelf 1/)).toBeHidden();
    await press(page, /^Ne içindeyim/);
    await seen(page, '“Huzur” is deleted too');
    await press(dialog, 'Restore');
    await seen(page, 'Nothing found');
    await press(page, 'Clear');
    await press(page, 'Restore Shelf 1');
    await seen(page, '5 ITEMS');
  });

  await test.step('one wish is deleted now, and the rest by emptying', async () => {
    await press(page, /^Cilt 1/, 'Delete now', 'Delete for good');
    await seen(page, '4 ITEMS');
    await press(page, 'Empty');
    await seen(page, 'This deletes 4 wishes');
    await press(page, 'Delete for good');
    await seen(page, 'Nothing deleted lately');
    await expect(dialog).toBeHidden();
  });

  await expect.poll(() => onServer(reader, 'quote')).toHaveLength(1);
  await page.goto(`/books/${emma.entityId}`);
  await seen(page, /Salon › Pencere yanı › Shelf 1/);
  await seen(page, /2nd from the left/i);
});

test('a note written offline in a book deleted elsewhere is pointed out, and restored', async ({
  page,
  device,
  reader,
}) => {
  await reader.seed(home);
  await page.goto(`/books/${emma.entityId}`);
  await expect(button(page, 'Start reading')).toBeVisible();
  await device.goOffline();
  await page.goto(`/books/${emma.entityId}/write/note`);
  await page.getByRole('textbox', { name: 'Note' }).fill('Kaybolmasın');
  await press(page, 'Save');
  await seen(page, 'Note saved');

  await reader.seed([trashing(emma)]);
  await page.goto('/');
  await device.goOnline();
  await press(page, 'Sync: Needs a look');
  await seen(page, 'Kaybolmasın');
  await press(page, 'Restore');
  await seen(page, 'Everything on this device is also in your account.');
  await expect(shown(page, 'Kaybolmasın')).toHaveCount(0);
  await expect.poll(() => onServer(reader, 'book')).toHaveLength(2);
});

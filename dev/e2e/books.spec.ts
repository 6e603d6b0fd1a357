import { DAY } from '@rafta/web/server/platform/services/clock';
import { randomUUID } from 'node:crypto';
import { demoLibrary } from '../demo/demoLibrary';
import { spineOf } from './support/bookcase';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/onScreen';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

function smallHome(titles = ['Huzur', 'İnce Memed']) {
  const [roomId, bookcaseId, shelfId, ...bookIds] = Array.from({ length: 3 + titles.length }, () =>
    randomUUID(),
  );
  const edits = [
    { entity: 'room', entityId: roomId, set: { name: 'Salon' } },
    { entity: 'bookcase', entityId: bookcaseId, set: { roomId, name: 'Köşe' } },
    { entity: 'shelf', entityId: shelfId, set: { bookcaseId } },
    { entity: 'shelf', entityId: randomUUID(), set: { bookcaseId, order: 1 } },
    ...titles.map((title, at) => ({
      entity: 'book',
      entityId: bookIds[at],
      set: { title, shelfId, shelfOrder: at },
    })),
    { entity: 'book', entityId: bookIds[1], set: { isbn: '9754180083' } },
    {
      entity: 'note',
      entityId: randomUUID(),
      set: { bookId: bookIds[0], text: 'Ada vapurunda tanışıyorlar.' },
    },
  ];
  return { edits, bookIds };
}

test('a reader adds a second copy, finds its spine, edits it and deletes a book', async ({
  page,
  reader,
}) => {
  await reader.seed(smallHome().edits);
  await page.goto('/books');
  await expect(shown(page, '2 BOOKS')).toBeVisible();

  await test.step('add, with errors and warnings', async () => {
    await button(page, 'Add a book').tap();
    await page.getByRole('radio', { name: 'Manual' }).tap();
    await field(page, 'ISBN').fill('978-975-418-008-5');
    await expect(shown(page, 'This ISBN doesn’t check out')).toBeVisible();
    await button(page, 'Save').tap();
    await expect(shown(page, 'Enter the book’s title.')).toBeVisible();
    await field(page, 'Title').fill('Çalıkuşu');
    await button(page, 'Save and add another').tap();
    await expect(field(page, 'Title')).toHaveValue('');
    await expect(field(page, 'Title')).toBeFocused();

    await field(page, 'Title').fill('İnce Memed (ciltli)');
    await field(page, 'Authors').fill('Yaşar Kemal');
    await field(page, 'ISBN').fill('978-975-418-008-4');
    await expect(
      shown(page, 'İnce Memed: Salon › Köşe › Shelf 1, 2nd from the left'),
    ).toBeVisible();
    await button(page, 'Save').tap();
    await page.getByRole('dialog').getByText('Shelf 2').tap();
    await expect(shown(page, 'Salon › Köşe › Shelf 2, 1st from the left')).toBeVisible();
    await expect(shown(page, /^—\s*PROGRESS$/)).toBeVisible();
    await button(page, 'Back').tap();
  });

  await test.step('search leads to the spine', async () => {
    await button(page, 'Search your library').tap();
    await page.getByRole('searchbox').fill('yasar ince');
    await page.getByRole('button', { name: /Shelf 2, 1st from the left/ }).tap();
    await expect(spineOf(page, 'ciltli')).toBeInViewport();
    await spineOf(page, 'ciltli').tap();
  });

  await test.step('edit, and note progress', async () => {
    await button(page, 'Book actions').tap();
    await button(page, 'Edit details').tap();
    await field(page, 'Pages').fill('100');
    await button(page, 'Save').tap();
    await button(page, 'Start reading').tap();
    await button(page, 'Update page').tap();
    await field(page, 'Page you’re on').fill('109');
    await button(page, 'Save').tap();
    await field(page, 'Pages in the book').fill('436');
    await button(page, 'Save').tap();
    await expect(shown(page, '25%')).toBeVisible();
    await button(page, 'Back').tap();
    await button(page, 'Back').tap();
  });

  await test.step('a note leads to its book, whose deletion counts it', async () => {
    await page.getByRole('searchbox').fill('vapur');
    await page.getByRole('button', { name: /Ada vapurunda/ }).tap();
    await button(page, 'Book actions').tap();
    await button(page, 'Delete book').tap();
    await expect(shown(page, 'along with 1 note')).toBeVisible();
    await button(page, 'Delete book').tap();
    await expect(shown(page, 'Nothing found')).toBeVisible();
  });
});

test('all books are filtered, sorted and moved, and the view is remembered', async ({
  page,
  reader,
}) => {
  await reader.seed(demoLibrary());
  await page.goto('/books');
  await button(page, 'Layout').tap();
  await page.getByRole('radio', { name: 'List' }).tap();
  await button(page, 'Sort by: Recently added').tap();
  await page.getByRole('radio', { name: 'Title' }).tap();
  await button(page, 'Filters').tap();
  await page.getByRole('radio', { name: 'Unplaced' }).tap();
  await button(page, 'Show 6 books').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await button(page, 'Select books').tap();
  const books = page.getByRole('checkbox');
  await expect(books).toHaveText([/Küçük Kara/, /Küçük Prens/, /Momo/, /Pal/, /Şeker/, /Şimdiki/]);
  await books.filter({ hasText: 'Momo' }).tap();
  await books.filter({ hasText: 'Şeker' }).tap();
  await button(page, 'Move to…').tap();
  await page.getByRole('dialog').getByText('Shelf 1').tap();
  await expect(page.getByRole('radio', { name: 'All 4' })).toBeVisible();
  await button(page, 'Remove filter: Unplaced').tap();
  await expect(page.getByRole('button', { name: /^Acımak/ })).toBeVisible();
});

test.describe('after the trial', () => {
  test.use({ ownServer: true });

  test('a locked book is read-only and can still be deleted', async ({ page, reader, server }) => {
    const { edits, bookIds } = smallHome(['Huzur', 'İnce Memed', 'Kar', 'Yaban', 'Eylül', 'Amat']);
    await reader.seed(edits);
    await server.clock.advance(8 * DAY);
    await page.goto(`/books/${bookIds[5]}`);
    await expect(shown(page, 'This book is read-only')).toBeVisible();
    await button(page, 'Unlock with Pro').tap();
    await expect(page).toHaveURL(/\/pro$/);
    await button(page, 'Close').tap();
    await button(page, 'Book actions').tap();
    await expect(button(page, 'Delete book')).toBeVisible();
    await expect(button(page, 'Edit details')).toHaveCount(0);
    await button(page, 'Delete book').tap();
    await expect(shown(page, 'Delete “Amat”?')).toBeVisible();
    await button(page, 'Delete book').tap();
    await expect(shown(page, 'Book deleted')).toBeVisible();

    await page.goto('/add');
    await expect(page).toHaveURL(/\/pro$/);
  });
});

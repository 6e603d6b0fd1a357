import { expect, test } from './support/fixtures';
import { button, seen } from './support/onScreen';
import { ownBook } from './support/writings';

test('a browser asks to keep its store, and mends a damaged one once a proxy lets it', async ({
  page,
  reader,
}) => {
  await ownBook(reader, { title: 'Huzur' });
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await page.goto('/');
  await expect(button(page, 'Sync: Up to date')).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  await page.evaluate(async (userId) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find((each) => each.name.includes(userId));
    const database = await result(indexedDB.open(name));
    const [table] = database.objectStoreNames;
    const transaction = database.transaction(table, 'readwrite');
    transaction.objectStore(table).put('[{"entity":"bo', 'records/book/0');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, reader.user.id);
  await page.route('**/api/sync*', (route) => route.fulfill({ json: { success: true } }));
  await page.goto('/sync');
  await seen(page, 'You’re offline');

  await page.unroute('**/api/sync*');
  await page.goto('/books');
  await seen(page, 'Huzur');
});

import { generateLibrary } from '../demo/generateLibrary';
import { expect, test } from './support/fixtures';

/** Keeps the app from learning of any stored page of records until `releaseRecords` is called. */
function holdBackRecords() {
  const released = new Promise((resolve) => (window.releaseRecords = resolve));
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (key) {
    const request = get.call(this, key);
    if (!String(key).startsWith('records/')) return request;
    const listen = request.addEventListener.bind(request);
    request.addEventListener = (type, listener) => listen(type, () => released.then(listener));
    return request;
  };
}

function watchForSnapshot() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    this.transaction.addEventListener('complete', () => {
      if (key === 'head' || key === 'header') window.hasSnapshot = key === 'head' && value !== '';
    });
    return put.call(this, value, key);
  };
}

test('a large library finds a book and its shelf before its records have loaded', async ({
  page,
  reader,
}) => {
  const button = (name) => page.getByRole('button', { name }).first();
  const edits = generateLibrary({ books: 600, otherRecords: 100, seed: 3 });
  const sought = edits.filter(({ entity }) => entity === 'book')[2];
  sought.set.title = 'Saatleri Ayarlama Enstitüsü';
  const quote = { bookId: sought.entityId, text: 'Bu enstitü hiç durmadı.' };
  await reader.seed([...edits, { entity: 'quote', entityId: crypto.randomUUID(), set: quote }]);
  await page.addInitScript(watchForSnapshot);
  await page.goto('/');
  await page.waitForFunction(() => window.hasSnapshot);

  await page.addInitScript(holdBackRecords);
  await page.reload();
  await expect(button(/^Salon/)).toContainText('600 books', { ignoreCase: true });
  await page.getByRole('tab', { name: 'Reading', exact: true }).tap();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.getByRole('tab', { name: 'Library', exact: true }).tap();

  await button('All books').tap();
  await expect(page.getByTestId('long-list').getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('radio', { name: /^All/ })).toContainText('600');
  await button('Select books').tap();
  await page.getByTestId('long-list').getByRole('checkbox').first().tap();
  await expect(page.getByText('1 selected')).toBeVisible();
  await button('Close').tap();
  await button('Search your library').tap();
  const field = page.getByRole('searchbox').or(page.getByRole('textbox'));
  await field.fill('ayarlma');
  await expect(page.getByRole('heading', { name: 'Close matches' })).toBeVisible();
  await expect(button(/^Saatleri/)).toBeVisible();
  await field.fill('enstitu');
  await expect(page.getByRole('heading', { name: 'Close matches' })).toBeHidden();
  await expect(button(/^Saatleri/)).toContainText(
    'Salon › Pencere yanı › Shelf 1, 3rd from the left',
  );
  await expect(button(/hiç durmadı/)).toBeVisible();
  await button(/^Saatleri/).tap();
  await expect(page.getByTestId('marked-spine').filter({ hasText: 'Saatleri' })).toBeVisible();
  await button('Back').tap();
  await button(/hiç durmadı/).tap();
  await expect(page.getByRole('heading', { name: sought.set.title, level: 1 })).toBeVisible();
  await expect(button(/3rd from the left/)).toBeVisible();
  await expect(page.getByRole('tab', { name: /Quotes/ })).toBeHidden();

  await page.evaluate(() => window.releaseRecords());
  await expect(page.getByRole('tab', { name: /Quotes/ })).toBeVisible();
});

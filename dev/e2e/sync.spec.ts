import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';
import { onServer, ownBook } from './support/writings';

const bookId = randomUUID();
const book = { entity: 'book', entityId: bookId, set: { title: 'Huzur' } };

test('a change that the server refuses is listed until it is discarded', async ({
  page,
  device,
  reader,
}) => {
  await reader.seed([book]);
  await page.goto(`/books/${bookId}`);
  await expect(button(page, 'Start reading')).toBeVisible();
  await device.goOffline();
  await button(page, 'Start reading').tap();
  await expect(button(page, 'Start reading')).toBeHidden();
  await page.goto('/sync');
  await expect(page.getByText('saved on this device and waiting to be sent')).toBeVisible();

  await reader.seed([{ entity: 'book', entityId: bookId, delete: true }]);
  await device.goOnline();
  await expect(page.getByText('has already been deleted.').first()).toBeVisible();
  await page.reload();
  await button(page, 'Discard all').tap();
  await button(page.getByRole('dialog'), 'Discard').tap();
  await expect(page.getByText('Everything on this device is also in your account.')).toBeVisible();
});

test('a quote whose book was deleted elsewhere is kept as a note of another', async ({
  page,
  device,
  reader,
}) => {
  const text = 'Ne içindeyim zamanın';
  await reader.seed([book]);
  const otherId = await ownBook(reader, { title: 'Beş Şehir' });
  await page.goto(`/books/${bookId}`);
  await expect(button(page, 'Start reading')).toBeVisible();
  await device.goOffline();
  await page.goto(`/books/${bookId}/write/quote`);
  await page.getByRole('textbox', { name: 'Quote' }).fill(text);
  await button(page, 'Save').tap();
  await expect(page.getByText('Quote saved')).toBeVisible();
  await page.goto('/sync');
  await expect(page.getByText('saved on this device and waiting to be sent')).toBeVisible();

  await reader.seed([{ entity: 'book', entityId: bookId, delete: true }]);
  await device.goOnline();
  await button(page, 'Keep as a note').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Beş Şehir' }).tap();
  await expect.poll(() => onServer(reader, 'note')).toMatchObject([{ bookId: otherId, text }]);
  await expect(page.getByText('Everything on this device is also in your account.')).toBeVisible();
});

test('a write that the device cannot store is shown, and the form keeps its text', async ({
  page,
  reader,
}) => {
  await reader.seed([book]);
  await page.goto(`/books/${bookId}/edit`);
  const title = page.getByRole('textbox', { name: 'Title', exact: true });
  await title.fill('Mahur Beste');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').tap();
  await expect(page.getByText('This device couldn’t save your change.')).toBeVisible();
  await expect(title).toHaveValue('Mahur Beste');
});

test('a second tab is turned away until the first closes', async ({ page, context, reader }) => {
  await reader.seed([book]);
  await page.goto('/');
  await expect(page.getByText('All books')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Rafta is already open in another tab.')).toBeVisible();
  await page.close();
  await button(second, 'Try again').tap();
  await expect(second.getByText('All books')).toBeVisible();
});

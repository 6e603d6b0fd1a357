import { randomUUID } from 'node:crypto';
import { uploadCover } from '@rafta/types/endpoints/media';
import { getStorage } from '@rafta/types/endpoints/storage';
import { noisyPicture } from '../catalogue/pictures';
import { choosePicture } from './support/camera';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { press, shown } from './support/onScreen';
import { onServer, ownBook, returnToApp } from './support/writings';

const settings = { RAFTA_READER_RECORDS_MB: '1', RAFTA_READER_PICTURES_MB: '1' };
test.use({ ownServer: { settings } });

test('a note and a photo that do not fit wait on the device until there is room', async ({
  page,
  reader,
}) => {
  const cover = async () => reader.call(uploadCover, { body: await noisyPicture() });
  const bulkyId = await ownBook(reader, { title: 'Ansiklopedi', ...(await cover()) });
  const bookId = await ownBook(reader, { title: 'Huzur', ...(await cover()) });
  const set = { bookId: bulkyId, text: 'uzun '.repeat(4000) };
  await reader.seed(
    Array.from({ length: 51 }, () => ({ entity: 'note', entityId: randomUUID(), set })),
  );

  await page.goto(`/books/${bookId}/write/note`);
  await page.getByRole('textbox', { name: 'Note' }).fill('Ne içindeyim zamanın. '.repeat(850));
  await press(page, 'Save');
  await expect(shown(page, 'Note saved')).toBeVisible();
  await page.goto(`/books/${bookId}`);
  await press(page, 'Add a photo of this copy');
  await choosePicture(page, 'Choose from photos', await noisyPicture());
  await expect(shown(page, /Your space for pictures is full/)).toBeVisible();

  await page.goto('/sync');
  await expect(shown(page, /Your storage is full/)).toBeVisible();
  await press(page, 'See your storage');
  await expect(shown(page, /^1\sMB of 1\sMB$/)).toBeVisible();
  await expect(shown(page, '1 picture is waiting on this device')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/books/${bulkyId}`);
  await press(page, 'Book actions', 'Delete book', 'Delete book');
  // All that counts now is one book and its note of about 20 KB.
  await expect
    .poll(async () => (await reader.call(getStorage)).records.bytes)
    .toBeCloseTo(20_000, -4);
  await reader.seed([{ entity: 'book', entityId: bulkyId, delete: true }]);
  expect(await onServer(reader, 'note')).toMatchObject([{ bookId }]);
  await returnToApp(page);
  await expect
    .poll(async () => JSON.stringify(await onServer(reader, 'bookPhoto')))
    .toContain(uploadCover.path);
});

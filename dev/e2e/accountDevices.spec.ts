import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { deleteMe } from '@rafta/types/endpoints/account';
import {
  createCircle,
  joinCircle,
  listCircles,
  updateCircle,
} from '@rafta/types/endpoints/circles';
import { pointIn, putFinger } from './support/finger';
import { expect, test } from './support/fixtures';
import { loseNextReply } from './support/loseReply';
import { button, seen, shown, tap } from './support/onScreen';
import { ownBook } from './support/writings';

const holdsBook = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true })).includes('Huzur');

test('a deletion whose reply is lost is confirmed, and another device can export first', async ({
  page,
  reader,
  newDevice,
}) => {
  await ownBook(reader, { title: 'Huzur' });
  const { page: other } = await newDevice({ size: 'small' });
  await other.goto('/books');
  await seen(other, 'Huzur');

  await page.goto('/account/delete');
  await loseNextReply(page, deleteMe);
  await tap(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText(/1\s*BOOK\s*0\s*QUOTES/);
  await tap(page, 'Delete everything');
  await seen(page, 'Your account has been deleted');
  await seen(page, 'Continue with e-mail');
  expect(await holdsBook(page)).toBe(false);

  await seen(other, 'Account deleted');
  await other.reload();
  const download = other.waitForEvent('download');
  await tap(other, /CSV/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Huzur');
  await tap(other, 'Erase from this device');
  await tap(other, 'Erase everything');
  await seen(other, 'Continue with e-mail');
  await expect.poll(() => holdsBook(other)).toBe(false);
});

test('removing the library names the timer and drafts that would be lost', async ({
  page,
  reader,
}) => {
  const bookId = await ownBook(reader, { title: 'Huzur', status: 'reading' });
  await page.goto(`/books/${bookId}`);
  await tap(page, 'Start timer');
  await expect(page.getByRole('button', { name: 'Pause' }).last()).toBeVisible();
  await page.goto(`/books/${bookId}/write/quote`);
  await page.getByRole('textbox', { name: 'Quote' }).fill('Ne içindeyim zamanın');
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain('zamanın');

  await page.goto('/me');
  await tap(page, 'Remove from this device');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/timer for “Huzur” hasn’t been saved.*1 draft hasn’t/);
  await expect(sheet).not.toContainText('All your changes have synced');
});

test('a double tap does not fall through the sheet that it closes', async ({ page }) => {
  await page.clock.install();
  await page.goto('/me');
  await tap(page, 'Remove from this device');
  const cancel = button(page, 'Cancel');
  await cancel.tap({ trial: true });
  const { x, y } = await pointIn(cancel);
  await page.clock.pauseAt(Date.now() + 3_600_000);

  await page.touchscreen.tap(x, y);
  await expect(cancel).toBeHidden();
  await page.clock.runFor(400);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
  await expect(page).toHaveURL(/\/me$/);

  await page.clock.resume();
  await page.touchscreen.tap(x, y);
  await expect(page).toHaveURL(/\/librarian$/);
});

test('changes arrive by themselves, and a list can be pulled when they cannot', async ({
  page,
  reader,
  newReader,
}) => {
  const waiting = () => page.waitForRequest('**/api/changes?cursor=*');
  await Promise.all([waiting(), page.goto('/books')]);
  await ownBook(reader, { title: 'Huzur' });
  await seen(page, 'Huzur');

  const friend = await newReader();
  const circle = await friend.call(createCircle, { body: { name: 'Komşular' } });
  const rename = (name) =>
    friend.call(updateCircle, { params: { circleId: circle.id }, body: { name } });
  await reader.call(joinCircle, { body: { code: circle.inviteCode } });
  await Promise.all([waiting(), page.goto('/circles')]);
  await rename('Kitap kulübü');
  await seen(page, 'Kitap kulübü');

  await page.route('**/api/changes*', (route) => route.abort());
  await Promise.all([page.waitForResponse(`**${listCircles.path}`), page.reload()]);
  await rename('Salı okumaları');
  const { x, y } = await pointIn(shown(page, 'Kitap kulübü'));
  const finger = await putFinger(page, { x, y });
  await finger.moveTo({ x, y: y + 200 });
  await finger.release();
  await seen(page, 'Salı okumaları');
});

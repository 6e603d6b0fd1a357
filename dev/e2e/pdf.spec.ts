import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';
import { giveFile, samplePdf } from './support/samplePdf';
import { onServer, ownBook, returnToApp } from './support/writings';

const showsLeaf = (page: Page, number: number) =>
  expect(page.locator('[role=document] [aria-hidden=false] canvas')).toContainText(
    `Leaf ${number}.`,
  );

async function jumpTo(page: Page, number: number) {
  await button(page, /^\d+ \/ \d+$/).click();
  await page.getByRole('textbox', { name: 'Page' }).fill(String(number));
  await button(page, 'Go').click();
  await showsLeaf(page, number);
}

const keptFiles = (page: Page, userId: string) =>
  page.evaluate(
    (name) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(name);
        opening.onsuccess = () => {
          const listing = opening.result.transaction('files').objectStore('files').getAllKeys();
          listing.onsuccess = () => resolve(listing.result);
        };
      }),
    `files-${userId}`,
  );

test('a PDF resumes offline, and its page and bookmarks outlive the file', async ({
  page,
  device,
  reader,
  newDevice,
}) => {
  const bookId = await ownBook(reader, { pageCount: 120, currentPage: 5, status: 'reading' });
  const file = await samplePdf(120);
  await page.goto(`/books/${bookId}`);
  await expect(button(page, 'Add a PDF')).toBeVisible();
  await device.goOffline();
  await giveFile(button(page, 'Add a PDF'), '%100 Huzur.pdf', file);
  await showsLeaf(page, 1);
  for (const number of [12, 40, 87]) {
    await jumpTo(page, number);
    await button(page, 'Bookmark this page').click();
  }
  await page.locator('[role=document]').evaluate((strip) => strip.scrollBy(strip.clientWidth, 0));
  await showsLeaf(page, 88);
  await button(page, 'Reading options').click();
  await button(page, 'Add a note on this page').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('The gulls again');
  await button(page, 'Save').click();
  await expect(button(page, '88 / 120')).toBeVisible();
  await expect(page.locator('canvas', { hasText: 'Leaf 88.' })).toBeInViewport({ ratio: 0.9 });
  await device.goOnline();
  await expect.poll(() => onServer(reader, 'note')).toMatchObject([{ page: 88 }]);
  await expect.poll(() => onServer(reader, 'pdfPosition')).toMatchObject([{ page: 88 }]);
  expect(await onServer(reader, 'book')).toMatchObject([{ currentPage: 5 }]);
  await page.reload();
  await showsLeaf(page, 88);

  const { page: other } = await newDevice();
  await other.goto(`/books/${bookId}/pdf`);
  await expect(other.getByText('The PDF is not on this device')).toBeVisible();
  await giveFile(button(other, 'Choose a PDF'), 'moved.pdf', file);
  await showsLeaf(other, 88);
  await button(other, 'Bookmarks').click();
  await expect(button(other, /^Page \d+$/)).toHaveText(['Page 12', 'Page 40', 'Page 87']);
  await button(other, 'Page 40').click();
  await showsLeaf(other, 40);
  await button(other, /^Start/).click();
  await button(other, /^Stop/).click();
  await expect(other.getByRole('textbox').first()).toHaveValue('40');

  expect(await keptFiles(page, reader.user.id)).toEqual([`${bookId}.pdf`]);
  await reader.seed([{ entity: 'book', entityId: bookId, delete: true }]);
  await returnToApp(page);
  await expect.poll(() => keptFiles(page, reader.user.id)).toEqual([]);
});

test('a damaged or locked PDF says so and offers a way on', async ({ page, reader }) => {
  await page.goto(`/books/${await ownBook(reader)}/pdf`);
  await giveFile(button(page, 'Choose a PDF'), 'cut.pdf', (await samplePdf(3)).subarray(0, 500));
  await expect(page.getByText('This file will not open')).toBeVisible();
  await giveFile(button(page, 'Choose another file'), 'locked.pdf', await samplePdf(2, 'vapur'));
  await page.getByLabel('Password').fill('tramvay');
  await button(page, 'Unlock').click();
  await expect(page.getByText('That password did not open it.')).toBeVisible();
  await page.getByLabel('Password').fill('vapur');
  await button(page, 'Unlock').click();
  await showsLeaf(page, 1);

  await page.getByRole('slider').click({ position: { x: 250, y: 22 } });
  await button(page, 'Finish the book').click();
  await expect.poll(() => onServer(reader, 'book')).toMatchObject([{ status: 'finished' }]);
});

test('a good PDF stays when its replacement will not open', async ({ page, reader }) => {
  const bookId = await ownBook(reader);
  await page.goto(`/books/${bookId}/pdf`);
  await giveFile(button(page, 'Choose a PDF'), 'book.pdf', await samplePdf(3));
  await showsLeaf(page, 1);
  await button(page, 'Reading options').click();
  await giveFile(
    button(page, 'Choose another file'),
    'cut.pdf',
    (await samplePdf(5)).subarray(0, 500),
  );
  await expect(page.getByText('your earlier PDF stays').first()).toBeVisible();
  await expect(button(page, '1 / 3')).toBeVisible();

  await button(page, 'Reading options').click();
  await giveFile(button(page, 'Choose another file'), 'whole.pdf', await samplePdf(5));
  await expect(button(page, '1 / 5')).toBeVisible();
  await expect.poll(() => keptFiles(page, reader.user.id)).toEqual([`${bookId}.pdf`]);
});

test('no player exists until Settings turns sound on', async ({ page, reader }) => {
  await page.addInitScript(`
    window.players = [];
    window.Audio = class extends Audio { constructor(src) { super(src); players.push(this); } };
  `);
  const playing = () =>
    page.evaluate(
      'players.filter((p) => p.loop && !p.paused && p.currentTime > 0).map((p) => p.title)',
    );
  const bookId = await ownBook(reader);
  await page.goto(`/books/${bookId}/pdf`);
  await giveFile(button(page, 'Choose a PDF'), 'book.pdf', await samplePdf(2));
  await showsLeaf(page, 1);
  await button(page, 'Reading options').click();
  await page.getByRole('radio', { name: 'Sepia' }).check();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  expect(await page.evaluate('players.length')).toBe(0);

  await page.goto('/settings');
  const switches = [/Room sounds/, /Soft music/].map((name) => page.getByRole('switch', { name }));
  for (const control of switches) await expect(control).not.toBeChecked();
  await expect(async () => {
    for (const control of switches) await control.check();
    await page.reload();
    for (const control of switches) await expect(control).toBeChecked();
  }).toPass();
  await page.goto(`/books/${bookId}/pdf`);
  await button(page, 'Reading options').click();
  await page.getByRole('checkbox', { name: 'Cat' }).check();
  await expect.poll(playing).toEqual(['Music · Cat · Fireplace']);
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect.poll(playing).toEqual([]);
});

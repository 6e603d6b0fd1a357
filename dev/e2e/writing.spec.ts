import type { Browser } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';
import { giveFile } from './support/samplePdf';
import { onServer, ownBook, returnToApp } from './support/writings';

const PRINTED = `Akşam olunca rıhtımdaki ışıklar birer birer yandı.
Çocukluğumun geçtiği sokakta, ıhlamur ağaç-
larının gölgesinde oturup İstanbul’u düşün-
düm; içimde eski bir şarkı çalıyordu.
Sonra yağmur başladı ve eve doğru yürüdüm.`;

/** A page on yellowed paper, shadowed by the spine and held a little askew. */
async function photoOf(browser: Browser, text: string) {
  const page = await browser.newPage({ viewport: { width: 1200, height: 600 } });
  await page.setContent(
    `<body style="background: linear-gradient(90deg, #8f8672, #ece3cf 50%); color: #222;
      font: 40px/1.6 serif; white-space: pre; margin: 100px 70px; rotate: 2deg">${text}</body>`,
  );
  return page.screenshot({ type: 'jpeg' }).finally(() => page.close());
}

test('a Turkish page becomes a quote offline, and its picture goes nowhere', async ({
  browser,
  context,
  device,
  page,
  reader,
}) => {
  await page.goto(`/books/${await ownBook(reader)}`);
  await expect(button(page, 'Add a quote')).toBeVisible();
  await device.goOffline();
  const sent: string[] = [];
  context.on('request', (request) => {
    if (request.method() !== 'GET')
      sent.push(`${new URL(request.url()).pathname} ${request.postData()}`);
  });

  await button(page, 'Add a quote').click();
  for (const text of ['', PRINTED]) {
    const photo = await photoOf(browser, text);
    await giveFile(button(page, 'Choose from photos'), 'page.jpg', photo, 'image/jpeg');
    await expect(page.getByText(text ? 'Select all' : 'No text found')).toBeVisible({
      timeout: 90_000,
    });
  }
  const lines = page.getByRole('checkbox');
  await expect(lines).toHaveCount(5);
  await lines.nth(1).click();
  await lines.nth(3).click();
  await button(page, 'Use 3 lines').click();
  await expect(page.getByRole('textbox', { name: 'Quote' })).toHaveValue(
    /^Çocukluğumun geçtiği .* ağaçlarının gölgesinde .* düşündüm; içimde .* çalıyordu\.$/,
  );
  await page.getByRole('textbox', { name: 'Page' }).fill('42');
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: /Quotes/ }).click();
  await expect(page.getByTestId('passage')).toContainText('PAGE 42');

  await device.goOnline();
  await expect.poll(() => onServer(reader, 'quote')).toMatchObject([{ page: 42 }]);
  expect(sent).not.toEqual([]);
  for (const request of sent) expect(request).toMatch(/^\/api\/sync .{0,600}$/);
});

test('half-written words survive a killed app and the deletion of their book', async ({
  context,
  page,
  reader,
}) => {
  const [bookId, otherId] = [await ownBook(reader), await ownBook(reader, { title: 'Emma' })];
  const words = 'Yarım kalan bir düşünce';
  await page.goto(`/books/${bookId}/write/note`);
  await page.getByRole('textbox', { name: 'Note' }).fill(words);
  await reader.seed([{ entity: 'book', entityId: bookId, delete: true }]);
  await returnToApp(page);
  await expect(page.getByText(/no longer in your library/)).toBeVisible();
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/');
  await button(restarted, 'Continue').click();
  await expect(restarted.getByRole('textbox', { name: 'Note' })).toHaveValue(words);
  await button(restarted, 'Choose a book').click();
  await button(restarted, /Emma/).click();
  await expect
    .poll(() => onServer(reader, 'note'))
    .toMatchObject([{ bookId: otherId, text: words }]);
});

test('quotes are searched, shared, edited against another device and deleted', async ({
  page,
  reader,
}) => {
  const bookId = await ownBook(reader, { authors: ['Ahmet Hamdi Tanpınar'] });
  const entityId = crypto.randomUUID();
  await reader.seed([
    { entity: 'quote', entityId, set: { bookId, text: 'Işık suya düştü.' } },
    { entity: 'quote', entityId: crypto.randomUUID(), set: { bookId, text: 'Vapur kalktı.' } },
  ]);
  await page.goto('/quotes');
  await page.getByRole('searchbox').fill('tanpinar');
  await expect(page.getByTestId('passage')).toHaveCount(2);
  await page.getByRole('searchbox').fill('isik');
  await expect(page.getByTestId('passage')).toHaveText([/Işık/]);
  await page.getByTestId('passage').click();

  await button(page, 'Share as a picture').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share').click();
  expect((await download).suggestedFilename()).toBe('rafta-quote.png');
  await button(page, 'Close').click();

  await button(page, 'Edit quote').click();
  const field = page.getByRole('textbox', { name: 'Quote' });
  await field.fill('a'.repeat(2001));
  await button(page, 'Save').click();
  await expect(page.getByText(/Too long/)).toBeVisible();
  await expect(page.getByText('2001/2000')).toBeVisible();
  await reader.seed([
    { entity: 'quote', entityId, set: { text: 'From the tablet' } },
    { entity: 'book', entityId: bookId, set: { title: 'Synced' } },
  ]);
  await returnToApp(page);
  await expect(page.getByText('Synced').filter({ visible: true })).toBeVisible();
  await field.fill('From the phone');
  await button(page, 'Save').click();
  await expect.poll(() => onServer(reader, 'note')).toMatchObject([{ text: 'From the tablet' }]);

  await button(page, 'Delete quote').click();
  await expect.poll(() => onServer(reader, 'quote')).toMatchObject([{ text: 'Vapur kalktı.' }]);
});

test('a review is discarded, written, deleted and written again', async ({ page, reader }) => {
  await page.goto(`/books/${await ownBook(reader)}`);
  await page.getByRole('tab', { name: 'Review' }).click();
  await button(page, 'Write a review').click();
  await page.getByRole('textbox').fill('Never mind');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await button(page, 'Write a review').click();
  await expect(page.getByRole('textbox')).toHaveValue('');
  await page.getByRole('radio', { name: 'Moved' }).check();
  await page.getByRole('radio', { name: '4 of 5 stars' }).check();
  await page.getByRole('textbox').fill('It stayed with me.');
  await button(page, 'Save').click();
  const reviews = () => onServer(reader, 'review');
  await expect
    .poll(reviews)
    .toMatchObject([{ feeling: 'moved', stars: 4, text: 'It stayed with me.' }]);

  await button(page, 'Delete review').click();
  await button(page, 'Write a review').click();
  await page.getByRole('radio', { name: 'Something else' }).check();
  await page.getByRole('textbox', { name: 'In your own words' }).fill('Homesick');
  await button(page, 'Save').click();
  await expect.poll(reviews).toMatchObject([{ feeling: 'Homesick', stars: null, text: '' }]);
});

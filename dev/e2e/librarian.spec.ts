import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { askLibrarian, getLibrarian } from '@rafta/types/endpoints/librarian';
import { pullRecords } from '@rafta/types/endpoints/sync';
import { shelfPicture } from '../../apps/web/tests/support/shelfPicture';
import type { Client } from '../harness/client';
import type { ModelLog } from '../standIns/model';
import { choosePicture } from './support/camera';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { loseNextReply } from './support/loseReply';
import { seen, tap } from './support/onScreen';

// Each test counts and scripts the calls of a model of its own.
test.use({ ownServer: true });

const modelOf = (server: Client) => server.control<ModelLog>('/model');
const materialSent = async (server: Client) =>
  JSON.parse((await modelOf(server)).last.messages[1].content);

async function agree(page: Page) {
  await tap(page, 'Agree and send');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The paths to which the page has sent anything for the librarian. */
function watchUploads(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() === 'POST' && /librarian|media/.test(pathname)) paths.push(pathname);
  });
  return paths;
}

const home = () => furnish([['Huzur', 'Saatleri Ayarlama Enstitüsü', 'Tutunamayanlar'], []]);

test('a summary is sent only after consent, and only an answer costs a use', async ({
  page,
  device,
  reader,
  server,
}) => {
  const { edits, idOf } = home();
  await reader.seed([
    ...edits,
    { entity: 'book', entityId: idOf('Huzur'), set: { status: 'reading', currentPage: 80 } },
  ]);
  const uploads = watchUploads(page);
  await page.goto(`/books/${idOf('Tutunamayanlar')}`);
  await expect(page.getByRole('button', { name: 'Summary so far' })).toBeDisabled();

  await page.goto(`/books/${idOf('Huzur')}`);
  await tap(page, 'Summary so far');
  await tap(page, 'Review and send');
  await expect(page.getByRole('dialog')).toContainText(/canned-replies.*Huzur.*up to page 80/);
  await tap(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(uploads).toEqual([]);
  expect((await modelOf(server)).calls).toBe(0);

  await server.control('/model', [{ hold: true }, { finishReason: 'length' }]);
  await tap(page, 'Review and send');
  await agree(page);
  await expect.poll(() => modelOf(server)).toHaveProperty('waiting', 1);
  await seen(page, 'Leafing back');
  await tap(page, 'Cancel');
  await expect.poll(() => reader.call(getLibrarian)).toHaveProperty('remaining', 30);
  await tap(page, 'Review and send');
  await agree(page);
  await expect(page.getByRole('alert')).toContainText('No use was spent');

  await tap(page, 'Review and send');
  await agree(page);
  await seen(page, 'Huzur, up to page 80: you have met');
  await seen(page, 'Approximate');
  await seen(page, '29 uses left today');
  await tap(page, 'Report this answer');
  await page.getByRole('dialog').getByRole('radio').first().tap();
  const report = page.waitForResponse('**/api/reports');
  await tap(page, /^Send/);
  expect((await report).ok()).toBe(true);

  await device.goOffline();
  await page.goto('/librarian');
  await seen(page, 'You’re offline');
  await device.goOnline();
  await seen(page, '29 uses left today');
});

test('suggestions show what is owned, and an answer cites the notes that were sent', async ({
  page,
  reader,
  server,
}) => {
  const { edits, idOf } = home();
  const finished = (title) => ({
    entity: 'book',
    entityId: idOf(title),
    set: { status: 'finished' },
  });
  const note = (text) => ({
    entity: 'note',
    entityId: randomUUID(),
    set: { bookId: idOf('Huzur'), text, page: 12 },
  });
  const texts = [
    'Music holds the city together',
    'A private thought on music',
    'The ferry at dusk',
  ];
  await reader.seed([...edits, finished('Huzur'), finished('Tutunamayanlar'), ...texts.map(note)]);
  const sheet = page.getByRole('dialog');

  await page.goto('/librarian');
  await tap(page, 'Recommend');
  await tap(page, 'Tick the latest');
  await tap(page, 'Review and send');
  await sheet.getByRole('checkbox', { name: 'Tutunamayanlar' }).uncheck();
  await agree(page);
  await expect(page.getByRole('button', { name: 'Saatleri' })).toContainText(
    /Shelf 1, 2nd from the left.*After Huzur/,
  );
  expect(await materialSent(server)).toEqual({ books: [{ title: 'Huzur', authors: [] }] });
  await page.getByRole('button', { name: 'Find in the catalogue' }).first().tap();
  await expect(page.getByLabel('Title, author or ISBN')).toHaveValue('So Long, See You Tomorrow');
  await tap(page, 'Close');

  await tap(page, 'Back');
  await tap(page, 'Ask my notes');
  await page.getByLabel('Your question').fill('What did I note about music?');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'A private thought' }).uncheck();
  await tap(page, 'Add a note or quote');
  await tap(page, 'The ferry at dusk');
  await tap(page, 'Review and send');
  await expect(sheet.getByRole('checkbox')).toHaveText([/Huzur · page\s12Music holds/, /ferry/]);
  await server.control('/model', [{ content: '{"answer":"It travels by water [2][9]."}' }]);
  await agree(page);
  await seen(page, 'It travels by water [2].');
  expect(await materialSent(server)).toEqual({
    question: 'What did I note about music?',
    passages: [texts[0], texts[2]].map((text, at) => ({
      number: at + 1,
      kind: 'note',
      bookTitle: 'Huzur',
      page: 12,
      text,
    })),
  });
  await page.getByRole('link', { name: 'Open source 2' }).tap();
  await expect(page).toHaveURL(/passages\/note/);
  await seen(page, 'The ferry at dusk');
});

test('an unticked note stays out of a retry, and an added one out of the next question', async ({
  page,
  reader,
  server,
}) => {
  const { edits, idOf } = home();
  const notes = ['Music holds the city', 'A private thought on music', 'The ferry at dusk'].map(
    (text) => ({ entity: 'note', entityId: randomUUID(), set: { bookId: idOf('Huzur'), text } }),
  );
  await reader.seed([...edits, ...notes]);
  const textsSent = async () => (await materialSent(server)).passages.map(({ text }) => text);

  await page.goto('/librarian');
  await tap(page, 'Ask my notes');
  await page.getByLabel('Your question').fill('What did I note about music?');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await tap(page, 'Add a note or quote');
  await tap(page, 'The ferry at dusk');
  await tap(page, 'Review and send');
  await page.getByRole('dialog').getByRole('checkbox').filter({ hasText: 'private' }).uncheck();
  await server.control('/model', [{ finishReason: 'length' }]);
  await agree(page);
  await expect(page.getByRole('alert')).toContainText('No use was spent');
  await expect(page.getByRole('checkbox', { name: 'A private thought' })).not.toBeChecked();
  await tap(page, 'Review and send');
  await agree(page);
  await seen(page, '29 uses left today');
  expect(await textsSent()).toEqual(['Music holds the city', 'The ferry at dusk']);

  await tap(page, 'Ask another question');
  await page.getByLabel('Your question').fill('And what else on music?');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Music holds/]);
});

test('Recommend chooses among unread books, and a lost answer is not paid for twice', async ({
  page,
  reader,
  server,
}) => {
  const { edits, idOf } = furnish([['Huzur', 'Beş Şehir', 'Kambur', 'Tutunamayanlar']]);
  const finished = ['Huzur', 'Beş Şehir'].map((title) => ({
    entity: 'book',
    entityId: idOf(title),
    set: { status: 'finished' },
  }));
  await reader.seed([...edits, ...finished]);
  const sheet = page.getByRole('dialog');

  await page.goto('/librarian');
  await tap(page, 'Recommend');
  await page.getByRole('radio', { name: 'Unread at home' }).tap();
  await tap(page, 'Tick the latest');
  await tap(page, 'Tick all');
  await tap(page, 'Review and send');
  await expect(sheet.getByRole('checkbox')).toHaveCount(4);
  await sheet.getByRole('checkbox', { name: 'Beş Şehir' }).uncheck();
  await tap(page, 'Cancel');
  await expect(sheet).toHaveCount(0);
  await tap(page, 'Review and send');
  await sheet.getByRole('checkbox', { name: 'Kambur' }).uncheck();
  await loseNextReply(page, askLibrarian);
  await agree(page);
  await expect(page.getByRole('alert')).toContainText('may not have gone through');

  await tap(page, 'Review and send');
  await expect(sheet.getByRole('checkbox')).toHaveText([/Huzur/, /Tutunamayanlar.*Unread at home/]);
  await agree(page);
  await expect(page.getByRole('button', { name: 'Tutunamayanlar' })).toContainText(
    '4th from the left',
  );
  await seen(page, '29 uses left today');
  expect((await modelOf(server)).calls).toBe(1);
  expect(await materialSent(server)).toEqual({
    books: [{ title: 'Huzur', authors: [] }],
    unread: [{ title: 'Tutunamayanlar', authors: [] }],
  });
});

test('a shelf photo’s ticked books land on the chosen shelf, in order', async ({
  page,
  reader,
}) => {
  await reader.seed(home().edits);
  const uploads = watchUploads(page);
  await page.goto('/librarian/shelf');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from photos');
  await (
    await chooser
  ).setFiles({ name: 'raf.jpg', mimeType: 'image/jpeg', buffer: await shelfPicture() });
  await tap(page, 'Review and send');
  await expect(page.getByRole('dialog').getByRole('img')).toBeVisible();
  expect(uploads).toEqual([]);
  await agree(page);

  await expect(page.getByRole('checkbox')).toHaveCount(5);
  await expect(page.getByRole('checkbox', { checked: false })).toHaveText(
    /Tutunamayanlar.*3rd from the left/,
  );
  await page.getByRole('checkbox', { name: 'Kambur' }).uncheck();
  await expect(page.getByRole('checkbox', { name: 'Kürk Mantolu' })).toContainText(
    'IN THE CATALOGUE · 1998',
  );
  await tap(page, 'Edit Tante Rosa');
  await page.getByLabel('Title').fill('Şafak');
  await tap(page, 'Save');
  await tap(page, 'Unplaced');
  await tap(page, /^Shelf 2/);
  await tap(page, 'Add 3 books');

  await expect(page).toHaveURL(/bookcases/);
  const leftEdgeOf = async (name) => (await page.getByRole('button', { name }).boundingBox()).x;
  expect(await leftEdgeOf('Kürk Mantolu')).toBeLessThan(await leftEdgeOf('Gece Dersleri'));
  await tap(page, 'Şafak');
  await seen(page, 'Shelf 2, 3rd from the left');
});

async function reviewShelfPhoto(page: Page) {
  await page.goto('/librarian');
  await tap(page, /^Shelf photo/);
  await choosePicture(page, 'Choose from photos', await shelfPicture());
  await tap(page, 'Review and send');
  await agree(page);
}

test('the work on a shelf photo is kept after going back', async ({ page, reader }) => {
  await reader.seed(home().edits);
  await reviewShelfPhoto(page);
  await page.getByRole('checkbox', { name: 'Kambur' }).uncheck();
  await tap(page, 'Unplaced');
  await tap(page, /^Shelf 2/);
  await tap(page, 'Back');
  await tap(page, /^Shelf photo/);
  await expect(page.getByRole('checkbox', { name: 'Kambur' })).not.toBeChecked();
  await expect(page.getByRole('button', { name: /^Add to.*Shelf 2/ })).toBeVisible();
});

test('a spine’s catalogue edition can be declined, and its ISBN is not saved', async ({
  page,
  reader,
}) => {
  await reviewShelfPhoto(page);
  await tap(page, 'Not my edition: Kürk Mantolu Madonna');
  await tap(page, 'Add 5 books');
  await expect
    .poll(async () => {
      const { records } = await reader.call(pullRecords, { query: { cursor: '0' } });
      const saved = records.find(({ fields }) => fields.title === 'Kürk Mantolu Madonna');
      return saved && [saved.fields.authors, saved.fields.isbn ?? null];
    })
    .toEqual([['Sabahattin Ali'], null]);
});

test('a free reader’s eleventh call is refused with the reset date', async ({
  page,
  reader,
  server,
}) => {
  const year = new Date().getUTCFullYear() + 1;
  await reader.seed([
    { entity: 'book', entityId: randomUUID(), set: { title: 'Huzur', currentPage: 80 } },
  ]);
  await server.clock.set(`${year}-01-15T09:00:00Z`);
  const elsewhere = () =>
    reader.call(askLibrarian, {
      body: { kind: 'summary', consent: true, book: { title: 'Kar', page: 9 } },
    });
  await Promise.all(Array.from({ length: 9 }, elsewhere));

  await page.goto('/librarian/summary');
  await seen(page, '1 use left this month');
  await page.getByRole('checkbox', { name: 'Huzur' }).tap();
  await tap(page, 'Review and send');
  await elsewhere();
  await agree(page);
  await seen(page, 'No librarian uses left');
  await seen(page, `Your uses reset on 1 February ${year}.`);
  expect((await modelOf(server)).calls).toBe(10);
});

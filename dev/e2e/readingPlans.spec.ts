import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { button, seen, tap } from './support/onScreen';
import { onServer, returnToApp } from './support/writings';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const inSheet = (page, name) => page.getByRole('dialog').getByRole('button', { name });

function home() {
  const { edits, idOf } = furnish([['Dune', 'Dune Messiah', 'Kamus', 'Stoner']]);
  const edit = (title, set) => ({ entity: 'book', entityId: idOf(title), set });
  const details = [
    edit('Dune', { pageCount: 400, series: [{ name: 'Dune', number: '1' }] }),
    edit('Dune Messiah', { pageCount: 250, series: [{ name: 'Dune', number: '2' }] }),
    edit('Stoner', { pageCount: 180, topics: ['fiction'] }),
  ];
  return { edits: [...edits, ...details], idOf };
}

async function chooseStatus(page, name) {
  await button(page, /^Change status/).tap();
  await page.getByRole('radio', { name }).tap();
}

test('slips in a book’s page and status are taken back', async ({ page, reader }) => {
  const { edits, idOf } = home();
  await reader.seed(edits);
  await page.goto(`/books/${idOf('Dune')}`);

  await test.step('a timer stopped at once, and one stopped at 340 for 34', async () => {
    await tap(page, 'Start timer');
    await button(page, 'Stop').tap();
    await tap(page, 'Save session');
    await seen(page, 'nothing was saved');
    await expect(button(page, 'Change status: To read')).toBeVisible();
    await tap(page, 'Start timer');
    await button(page, 'Stop').tap();
    await field(page, 'Page you’re on').fill('340');
    await tap(page, 'Save session');
    await tap(page, 'Update page');
    await field(page, 'Page you’re on').fill('34');
    await button(page, 'Save').tap();
    await inSheet(page, 'Correct the session').tap();
    await expect.poll(() => onServer(reader, 'readingSession')).toMatchObject([{ toPage: 34 }]);
  });

  await test.step('a percentage, and a finish by mistake', async () => {
    await tap(page, 'Update page');
    await page.getByRole('radio', { name: 'Percent' }).tap();
    await field(page, 'Percent read').fill('30');
    await button(page, 'Save').tap();
    await chooseStatus(page, 'Finished');
    await button(page, 'Done').tap();
    await chooseStatus(page, 'Reading');
    await inSheet(page, /I haven’t finished.*page 120/).tap();
    await seen(page, 'PAGE 120 OF 400');
    await expect.poll(() => onServer(reader, 'read')).toMatchObject([{ finished: false }]);
  });

  await test.step('a session from elsewhere moves the page', async () => {
    const endedAt = new Date().toISOString();
    const set = {
      bookId: idOf('Dune'),
      startedAt: endedAt,
      endedAt,
      seconds: 60,
      fromPage: 120,
      toPage: 150,
    };
    await reader.seed([{ entity: 'readingSession', entityId: crypto.randomUUID(), set }]);
    await returnToApp(page);
    await seen(page, 'PAGE 150 OF 400');
  });

  await test.step('giving up, and a discarded timer on a finished book', async () => {
    await chooseStatus(page, 'Gave up');
    await button(page, 'Save').tap();
    await expect(button(page, 'Change status: Gave up')).toBeVisible();
    await chooseStatus(page, 'Finished');
    await expect(page.getByRole('dialog').filter({ hasText: 'You finished it' })).toContainText(
      /Dune Messiah.*2nd from the left/,
    );
    await inSheet(page, 'Start reading').tap();
    await seen(page, 'Status changed');

    await page.goto('/reading');
    await button(page, 'Start timer').tap();
    await inSheet(page, /Dune.*finished/i).tap();
    await inSheet(page, 'Read again').tap();
    await button(page, 'Stop').tap();
    await tap(page, 'Discard session');
    await page
      .getByRole('dialog', { name: /^Discard/ })
      .getByRole('button', { name: 'Discard' })
      .tap();
    await expect(page.getByRole('timer')).toHaveCount(0);
    await page.goto(`/books/${idOf('Dune')}`);
    await expect(button(page, 'Change status: Finished')).toBeVisible();
    await page.getByRole('tab', { name: 'History' }).tap();
    await expect(page.getByRole('button', { name: /^\d\w\w read/ })).toHaveCount(1);
  });
});

test('a year’s goal, Up next, a past day and a draft, all offline', async ({
  page,
  device,
  reader,
}) => {
  const { edits, idOf } = home();
  await reader.seed(edits);
  await page.goto(`/books/${idOf('Kamus')}`);
  await chooseStatus(page, 'Reference');
  await expect(button(page, 'Change status: Reference')).toBeVisible();
  await device.goOffline();
  await page.goto('/reading');

  await tap(page, /^Set a goal/);
  await field(page, 'Books this year').fill('40');
  await button(page, 'Save').tap();
  await seen(page, '0 of 40 books');

  await tap(page, 'Pick one from my shelves');
  await seen(page, 'ONE OF 3 UNREAD BOOKS');
  await page.getByRole('checkbox', { name: 'Under 200' }).tap();
  await expect(page.getByRole('dialog')).toContainText(/Stoner.*4th from the left/);
  await inSheet(page, 'Add to Up next').tap();
  await tap(page, 'Queue a book');
  await inSheet(page, 'Dune Messiah').tap();
  await tap(page, 'Options for Dune Messiah');
  await inSheet(page, 'Move up').tap();
  const queued = page.getByRole('button', { name: 'from the left' });
  await expect(queued).toHaveText([/Dune Messiah/, /Stoner/]);
  await tap(page, 'Options for Stoner');
  await inSheet(page, 'Start reading').tap();
  await expect(queued).toHaveText([/Dune Messiah/]);
  await expect(page.getByRole('timer')).toHaveCount(0);

  await button(page, 'Earlier: Reading days').tap();
  await button(page, /^15 \w+ \d{4}, 0\smin/).tap();
  await button(page, '30 min').tap();
  await button(page, 'Back').tap();
  await expect(button(page, /^15 .*30\smin, Goal met/)).toBeVisible();

  await page.goto(`/books/${idOf('Stoner')}/review`);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).startsWith('draft/')) {
        this.transaction.addEventListener('complete', () => (globalThis.isDraftStored = true));
      }
      return put.call(this, value, key);
    };
  });
  await page.locator('textarea').fill('Quiet and exact');
  await page.waitForFunction(() => globalThis.isDraftStored);
  await page.goto(`/books/${idOf('Stoner')}`);
  await seen(page, 'Quiet and exact');
  await tap(page, /^Unsaved review/);
  await button(page, 'Save').tap();
  await expect(button(page, /^Change status/)).toBeVisible();
  await expect(page.getByText('Unsaved review')).toHaveCount(0);
});

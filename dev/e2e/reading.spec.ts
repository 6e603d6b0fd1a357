import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/onScreen';
import { onServer } from './support/writings';

const [HUZUR, STONER] = [crypto.randomUUID(), crypto.randomUUID()];
const BOOKS = [
  {
    entity: 'book',
    entityId: HUZUR,
    set: { title: 'Huzur', authors: ['Tanpınar'], pageCount: 200 },
  },
  { entity: 'book', entityId: STONER, set: { title: 'Stoner' } },
];

const field = (scope, name) => scope.getByLabel(name, { exact: true });
const text = (page, words) => shown(page, words).first();
const sheet = (page, name) => page.getByRole('dialog', { name });
const digits = (page) => page.getByRole('timer');

/**
 * Moves the device's date forward within a past year, where the trial is still ahead of it.
 * `page.clock` would also take over animation frames, and a tap could then miss a sliding sheet.
 */
async function clockAt(page, time) {
  const standAt = (instant) => {
    globalThis.standingAt = Math.max(globalThis.standingAt ?? 0, instant);
    Date.now = () => globalThis.standingAt;
  };
  const instant = Date.parse(`2025-${time}+03:00`);
  await page.addInitScript(standAt, instant);
  await page.evaluate(standAt, instant);
}

test.beforeEach(({ reader }) => reader.seed(BOOKS));

test('a timer outlives the app, and stopping at page 40 makes a session', async ({
  page,
  device,
  reader,
}) => {
  await clockAt(page, '03-04T20:00');
  await page.goto(`/books/${HUZUR}`);
  await button(page, 'Start timer').tap();
  await expect(digits(page)).toHaveText('00:00');
  await device.goOffline();

  await test.step('pause, open another book, and restart', async () => {
    await clockAt(page, '03-04T20:10');
    await button(page, 'Pause').tap();
    await expect(button(page, 'Resume')).toBeVisible();
    await clockAt(page, '03-04T20:15');
    await button(page, 'Resume').tap();
    await expect(button(page, 'Pause')).toBeVisible();
    await clockAt(page, '03-04T20:40');
    await page.goto('/me');
    await expect(digits(page)).toHaveText('35:00');
    await page.goto(`/books/${STONER}`);
    await button(page, 'Start timer').tap();
    await field(sheet(page, 'Another timer is running'), 'Page you’re on').fill('40');
    await button(page, 'Save session').tap();
    await expect(button(page, 'Open timer')).toBeVisible();
  });

  await test.step('a forgotten timer asks for its length', async () => {
    await clockAt(page, '03-05T08:00');
    await page.goto('/timer?stop=1');
    await expect(text(page, 'The timer ran for 11 h 20 min')).toBeVisible();
    await field(page, 'Minutes read').fill('15');
    await button(page, 'Save session').tap();
    await expect(text(page, '20% · P. 40')).toBeVisible();
    await expect(button(page, '4 March 2025, 50 min, Goal met')).toBeVisible();
    await expect(text(page, '0 of 20 min today')).toBeVisible();
  });

  await device.goOnline();
  await expect.poll(() => onServer(reader, 'readingSession')).toHaveLength(2);
  expect(await onServer(reader, 'readingSession')).toContainEqual(
    expect.objectContaining({ bookId: HUZUR, seconds: 35 * 60, fromPage: 0, toPage: 40 }),
  );
});

test('dying between saving the session and clearing the timer doubles nothing', async ({
  page,
}) => {
  await page.goto(`/books/${HUZUR}`);
  await button(page, 'Start timer').tap();
  await button(page, 'Stop').tap();
  await field(page, 'Page you’re on').fill('12');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key === 'timer') throw new Error('The disk is gone.');
      return put.call(this, value, key);
    };
  });
  await button(page, 'Save session').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(digits(page)).toBeVisible();

  await page.goto('/reading');
  await expect(page.getByText('P. 0–12')).toHaveCount(1);
  await expect(digits(page)).toHaveCount(0);
});

test('a backdated session mends the streak, and can be edited and deleted', async ({
  page,
  reader,
}) => {
  const sunday = {
    startedAt: '2025-03-01T21:30:00Z',
    endedAt: '2025-03-01T22:00:00Z',
    seconds: 1800,
  };
  await reader.seed([
    { entity: 'readingSession', entityId: crypto.randomUUID(), set: { bookId: HUZUR, ...sunday } },
  ]);
  await clockAt(page, '03-04T10:00');
  await page.goto('/reading');
  await expect(button(page, '2 March 2025, 30 min, Goal met')).toBeVisible();
  await expect(text(page, 'No streak')).toBeVisible();

  await button(page, '3 March 2025, 0 min').tap();
  await button(page, 'Add a session').first().tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Huzur' }).tap();
  await button(page, 'Save').tap();
  await expect(text(page, 'Enter whole minutes')).toBeVisible();
  await field(page, 'Minutes read').fill('25');
  await field(page, 'To page').fill('18');
  await button(page, 'Save').tap();
  await button(page, 'Back').tap();
  await button(page, 'Change goal').tap();
  await page.getByRole('radio', { name: '45 min' }).tap();
  await button(page, 'Save').tap();
  await expect(text(page, '45 minutes to go')).toBeVisible();
  await expect(text(page, '2-day streak')).toBeVisible();
  await expect(page.getByRole('img', { name: /^3 Mar: 25 min/ })).toContainText('MON');

  await page.getByRole('button', { name: 'P. 0–18' }).tap();
  await field(page, 'Date').fill('2025-03-04');
  await field(page, 'Start time').fill('07:30');
  await button(page, 'Save').tap();
  await expect(text(page, '25 of 45 min today')).toBeVisible();
  await page.getByRole('button', { name: 'P. 0–18' }).tap();
  await button(page, 'Delete session').tap();
  await expect(text(page, '0 of 45 min today')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a book read twice is one book in the year’s cards', async ({ newDevice }) => {
  const { page } = await newDevice({ timezoneId: 'America/New_York' });
  await clockAt(page, '11-30T20:00');
  await page.goto(`/books/${HUZUR}`);
  await button(page, /^Change status/).tap();
  await page.getByRole('radio', { name: 'Finished' }).tap();
  for (const date of ['2025-01-01', null, null]) {
    await button(page, 'Change dates').tap();
    if (date) await field(page, 'Date').fill(date);
    await button(page, 'Save').tap();
    await expect(sheet(page, 'Change dates')).toHaveCount(0);
    await expect(text(page, 'Finished 1 January 2025')).toBeVisible();
  }
  await button(page, 'Done').tap();
  await button(page, 'Read again').tap();
  await button(page, 'Update page').tap();
  await field(page, 'Page you’re on').fill('200');
  await button(page, 'Save').tap();
  await button(sheet(page, 'That was the last page.'), 'Mark as finished').tap();
  await button(sheet(page, 'You finished it'), 'How did it make you feel?').tap();
  await expect(page).toHaveURL(/review/);

  await page.goto('/year');
  await expect(text(page, 'Its summary opens on 1 December')).toBeVisible();
  await clockAt(page, '12-01T20:00');
  await page.reload();
  await expect(page.getByRole('group', { name: 'Books' })).toContainText(
    '1book finishedPAGES400READS2',
  );
  const download = page.waitForEvent('download');
  await button(page, 'Share: Books').tap();
  expect((await readFile(await (await download).path())).toString('latin1', 1, 4)).toBe('PNG');
});

test('the reminder explains a refusal, and comes at its local time once allowed', async ({
  page,
  context,
  device,
}) => {
  await page.clock.install({ time: '2025-03-04T12:00+03:00' });
  await context.grantPermissions([]);
  await page.goto('/settings');
  await device.install();
  const reminder = page.getByRole('switch', { name: 'Daily reminder' });
  await reminder.tap();
  await expect(text(page, 'allow notifications for this site')).toBeVisible();
  await expect(reminder).not.toBeChecked();

  await context.grantPermissions(['notifications']);
  await reminder.tap();
  await field(page, 'Reminder time').fill('20:30');
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
    );
  await page.clock.fastForward('08:00:00');
  expect(await shown()).toEqual([]);
  await page.clock.fastForward('30:00');
  await expect.poll(shown).toEqual(['Time to read']);
});

import type { Page } from '@playwright/test';
import { getMe } from '@rafta/types/endpoints/account';
import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { DAY } from '@rafta/web/server/platform/services/clock';
import type { Client } from '../harness/client';
import { expect, test } from './support/fixtures';
import { furnish, numbered } from './support/furnish';
import { seen, tap } from './support/onScreen';
import { signInAs } from './support/signInAs';

test.use({ ownServer: true });

async function daysPass(page: Page, server: Client, days: number) {
  await server.clock.advance(days * DAY);
  await page.clock.setSystemTime((await server.control('/clock')).now);
}

test('a trial warns, ends without a charge, and leaves the first five books open', async ({
  page,
  reader,
  server,
}) => {
  const { edits, idOf } = furnish([numbered('Cilt', 6)]);
  await reader.seed(edits);
  await daysPass(page, server, 6);
  await page.goto('/me');
  await expect(page.getByRole('dialog')).toContainText(
    /ends within a day.*first 5 books.*1 of your books/,
  );
  await tap(page, 'See the plans');
  await expect(page).toHaveURL(/\/pro$/);

  await daysPass(page, server, 2);
  await page.goto('/me');
  await expect(page.getByRole('button', { name: /^Free/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await server.control('/store')).toEqual([]);
  await page.goto(`/books/${idOf('Cilt 5')}`);
  await seen(page, '5th from the left');
  await expect(page.getByText('This book is read-only')).toBeHidden();
  await page.goto(`/books/${idOf('Cilt 6')}`);
  await seen(page, 'This book is read-only');

  await reader.seed([{ entity: 'book', entityId: idOf('Cilt 6'), delete: true }]);
  await page.goto('/');
  await seen(page, '5 books');
  await tap(page, /^Add (a )?book/);
  await expect(page).toHaveURL(/\/pro$/);
  const { records } = await reader.call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  expect(records.filter(({ entity, deleted }) => entity === 'book' && !deleted)).toHaveLength(5);
});

test('a purchase can be cancelled, fail, wait, renew, run out and be refunded', async ({
  page,
  reader,
  server,
  newDevice,
}) => {
  async function subscribe(nextPurchase) {
    await page.evaluate(
      (next) => Object.assign(globalThis, { nextPurchase: next }) && null,
      nextPurchase,
    );
    await tap(page, 'Subscribe by the month');
  }
  async function atTheStore(event) {
    await server.control('/store', { id: (await server.control('/store')).at(-1).id, event });
  }
  async function planShows(name) {
    await page.goto('/me');
    await expect(page.getByRole('button', { name })).toBeVisible();
  }

  await daysPass(page, server, 8);
  await page.goto('/pro');
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly.*₺79,99/,
    /Yearly.*₺599,99/,
    /Lifetime.*₺1.499,99/,
  ]);
  await page.getByRole('radio', { name: 'Monthly' }).tap();
  await subscribe('cancelled');
  await seen(page, 'Nothing was charged');
  await subscribe('failed');
  await seen(page, 'The store couldn’t complete this');
  await subscribe('pending');
  await seen(page, 'waiting for payment or approval');
  await tap(page, 'Restore purchases');
  await seen(page, 'waiting for your payment');
  expect((await reader.call(getMe)).plan).toBe('free');

  await atTheStore('pay');
  await tap(page, 'Restore purchases');
  await seen(page, 'Active until');
  await atTheStore('renew');
  await daysPass(page, server, 31);
  await planShows(/^Pro Active until/);
  await daysPass(page, server, 30);
  await planShows(/^Free/);

  await tap(page, /^Free/);
  await page.getByRole('radio', { name: 'Lifetime' }).tap();
  await tap(page, 'Buy once');
  await seen(page, 'Yours for good');
  const { page: tablet } = await newDevice({ size: 'tablet' });
  await tablet.goto('/pro');
  await tap(tablet, 'Restore purchases');
  await seen(tablet, 'Your plan is unchanged');
  await seen(tablet, 'Yours for good');

  await atTheStore('refund');
  await planShows(/^Free/);
});

test('Pro bought on one device opens another, and is never sold twice', async ({
  page,
  reader,
  server,
  newDevice,
}) => {
  const { edits, idOf } = furnish([numbered('Cilt', 6)]);
  await reader.seed(edits);
  await server.clock.advance(8 * DAY);
  const [{ page: open }, { page: cutOff }] = [await newDevice(), await newDevice()];
  for (const each of [page, open, cutOff]) await daysPass(each, server, 0);
  await open.goto(`/books/${idOf('Cilt 6')}`);
  await seen(open, 'This book is read-only');
  await cutOff.route('**/api/changes*', (route) => route.abort());
  await cutOff.goto('/pro');
  await seen(cutOff, 'Subscribe by the year');

  await page.goto('/pro');
  await page.getByRole('button', { name: 'Subscribe by the year' }).dblclick({ delay: 60 });
  await expect(open.getByText('This book is read-only')).toBeHidden();
  await tap(cutOff, 'Subscribe by the year');
  await seen(cutOff, 'You already have Pro');
  expect(await server.control('/store')).toHaveLength(1);
});

for (const outcome of ['paid', 'pending']) {
  test(`a ${outcome} purchase that is not recorded waits for the account that paid`, async ({
    page,
    reader,
    server,
    newReader,
  }) => {
    async function signOut() {
      await page.goto('/me');
      await tap(page, /^Sign out$/);
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
      await seen(page, 'Continue with e-mail');
      await page.unrouteAll();
    }
    const failRecording = (options?) =>
      page.route(
        '**/api/purchases',
        (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback()),
        options,
      );

    await failRecording();
    await page.goto('/pro');
    if (outcome === 'pending')
      await page.evaluate(() => void (globalThis.nextPurchase = 'pending'));
    await tap(page, 'Subscribe by the year');
    await seen(page, outcome === 'paid' ? 'It is safe with the store' : 'waiting for payment');

    const next = await newReader();
    await signOut();
    await signInAs(page, server, next.email);
    for (const action of ['Restore purchases', 'Subscribe by the year']) {
      await page.goto('/pro');
      await tap(page, action);
      await seen(page, 'belongs to another Rafta account');
    }

    await signOut();
    await failRecording({ times: 1 });
    await signInAs(page, server, reader.email);
    await expect.poll(() => server.control('/store')).toHaveLength(1);
    const [{ id }] = await server.control('/store');
    await server.control('/store', { id, event: 'pay' });
    await expect.poll(() => reader.call(getMe)).toHaveProperty('plan', 'pro_sub');
    expect(await next.call(getMe)).toHaveProperty('plan', 'trial');
  });
}

test.describe('on a server without services', () => {
  test.use({
    ownServer: { next: false, services: { model: undefined, purchaseVerifier: undefined } },
  });

  test('the plans are shown but not sold, and the librarian says it is away', async ({ page }) => {
    await page.goto('/pro');
    await seen(page, 'Purchases are unavailable');
    await seen(page, 'One payment that never renews');
    await expect(page.getByRole('radio')).toHaveCount(0);
    await tap(page, 'Close');
    await page.getByRole('tab', { name: 'Librarian' }).tap();
    await seen(page, 'The librarian is unavailable');
  });
});

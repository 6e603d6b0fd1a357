import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getMe, signOut } from '@rafta/types/endpoints/account';
import { callerFor } from '../harness/call';
import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';
import { signInAs } from './support/signInAs';

const press = (page: Page, name: string) => button(page, name).last().click();

const savedToken = (page: Page): Promise<string> =>
  page.evaluate(() => JSON.parse(localStorage.getItem('rafta.session')!).current.token);

test.describe('a fresh install', () => {
  test.use({ signedIn: false });

  test('a new account has an empty library and seven days of trial', async ({
    page,
    server,
    newReader,
  }) => {
    const email = `${randomUUID()}@example.com`;
    const { user: neighbour } = await newReader();
    await page.goto('/');
    await press(page, 'Continue with e-mail');
    await page.getByLabel('E-mail address').fill('okur@');
    await press(page, 'Send code');
    await expect(page.getByRole('alert')).toContainText('Enter a whole address');
    await page.getByLabel('E-mail address').fill(` ${email.toUpperCase()} `);
    await press(page, 'Send code');
    await expect(page.getByText(`We sent a 6-digit code to ${email}`)).toBeVisible();

    const code = await server.mailbox.latestCode(email);
    const field = page.getByLabel('Sign-in code');
    await field.pressSequentially(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText('That code isn’t right');
    // The system may close the app while the reader is in their inbox.
    await page.reload();
    await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);

    await page.getByLabel('Nickname').fill('ab');
    await press(page, 'Open my library');
    await expect(page.getByRole('alert')).toHaveText([/3 to 20/, /Accept the rules/]);
    await press(page, 'Read the rules');
    await expect(page.getByText('Keep readers anonymous')).toBeVisible();
    await press(page, 'Done');
    await page.getByRole('checkbox', { name: 'I accept the community rules' }).check();
    await expect(page.getByText('the first 5 books that you added stay open')).toBeVisible();
    await page.getByLabel('Nickname').fill(neighbour.nickname!.toUpperCase());
    await press(page, 'Open my library');
    await expect(page.getByRole('alert')).toContainText('Another reader has this nickname');
    await page.getByLabel('Nickname').fill(`Işık ${code}`);
    await press(page, 'Open my library');

    await expect(page.getByText('Create your first room').first()).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL('about:blank');
    await page.goForward();
    await expect(page).toHaveURL('/');
    await page.getByRole('tab', { name: 'Me' }).click();
    await expect(page.getByText('Trial, 7 days left')).toBeVisible();
    await expect(page.getByText(`Işık ${code}`)).toBeVisible();
  });
});

test('a library outlasts a refused token and a sign-out, until it is removed', async ({
  page,
  device,
  server,
  reader,
  newReader,
}) => {
  const room = page.getByText('Çatı katı');
  await reader.seed([{ entity: 'room', entityId: randomUUID(), set: { name: 'Çatı katı' } }]);
  await page.goto('/');
  await expect(room).toBeVisible();
  // From here on, the room can only come from this device's own store.
  await page.route('**/api/sync*', (route) => route.abort());

  await callerFor(server.url, await savedToken(page))(signOut);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signInAs(page, server, reader.email);
  await expect(room).toBeVisible();

  const withOldToken = callerFor(server.url, await savedToken(page));
  await device.goOffline();
  await page.goto('/me');
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  await device.goOnline();
  await expect.poll(() => withOldToken(getMe).catch(({ code }) => code)).toBe('unauthorized');

  await signInAs(page, server, (await newReader()).email);
  await expect(room).toBeHidden();
  await page.getByRole('tab', { name: 'Me' }).click();
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInAs(page, server, reader.email);
  await expect(room).toBeVisible();

  await page.getByRole('tab', { name: 'Me' }).click();
  await press(page, 'Remove from this device');
  await press(page, 'Remove and sign out');
  await signInAs(page, server, reader.email);
  await expect(room).toBeHidden();
});

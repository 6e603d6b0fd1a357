import { randomUUID } from 'node:crypto';
import { getMe } from '@rafta/types/endpoints/account';
import { remove } from 'es-toolkit';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { seen, tap } from './support/onScreen';

test('Apple and Google lead to one account, Google after a mailed code', async ({
  newDevice,
  reader,
  server,
}) => {
  const { page, faults } = await newDevice({ reader: null });
  async function continueWith(provider) {
    const opened = page.waitForEvent('popup');
    await tap(page, `Continue with ${provider}`);
    const popup = await opened;
    await popup.getByLabel('Sign in as').fill(reader.email);
    await popup.getByRole('button').click({ noWaitAfter: true });
  }

  await page.goto('/');
  await continueWith('Apple');
  await page.getByRole('tab', { name: 'Me' }).tap();
  await seen(page, reader.user.nickname);
  await tap(page, /^Sign out$/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await continueWith('Google');
  await seen(page, `code to ${reader.email}`);
  await page.getByLabel('Sign-in code').fill(await server.mailbox.latestCode(reader.email));
  await page.getByRole('tab', { name: 'Me' }).tap();
  await seen(page, reader.user.nickname);
  remove(faults, (fault) => fault.startsWith(`Request to ${server.mailboxUrl}/`));
});

test('an account follows the device’s zone, signs out others, and is deleted', async ({
  newDevice,
  reader,
}) => {
  await reader.seed(furnish([['Huzur']]).edits);
  const { page } = await newDevice({ timezoneId: 'Europe/Berlin' });
  const storedBooks = () =>
    page
      .context()
      .storageState({ indexedDB: true })
      .then((state) => JSON.stringify(state).includes('Huzur'));
  await page.goto('/me');
  await expect.poll(() => reader.call(getMe)).toHaveProperty('timeZone', 'Europe/Berlin');
  await expect.poll(storedBooks).toBe(true);

  const nickname = `Gezgin ${randomUUID().slice(0, 6)}`;
  await tap(page, 'Change nickname');
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await tap(page, 'Save');
  await seen(page, nickname);
  await tap(page, 'Sign out other devices');
  await tap(page, 'Sign them out');
  await seen(page, '1 other device signed out');
  await expect(reader.call(getMe)).rejects.toThrow('unauthorized');

  await tap(page, 'Delete account');
  await tap(page, 'Export your library');
  await expect(page).toHaveURL(/export/);
  await tap(page, /^Back$/);
  await tap(page, 'Delete my account');
  await tap(page, 'Delete everything');
  await seen(page, 'Your account has been deleted');
  await seen(page, 'Continue with e-mail');
  expect(await storedBooks()).toBe(false);
});

test.describe('on the web', () => {
  test.use({ ownServer: { next: true }, signedIn: false });

  test('the policy names the model, and an account can be deleted without the app', async ({
    page,
    reader,
    server,
  }) => {
    await page.goto('/terms?lang=tr');
    await seen(page, 'ilk 5 kitap açık kalır');
    await page.getByRole('link', { name: 'English' }).click();
    await page.getByRole('link', { name: 'Privacy policy' }).click();
    await seen(page, 'canned-replies');
    await page.getByRole('link', { name: 'Child safety standards' }).click();
    await seen(page, 'How to report');

    await page.goto('/delete-account', { waitUntil: 'networkidle' });
    await page.getByLabel('E-mail address').fill(reader.email);
    await tap(page, 'Send code');
    await page.getByRole('checkbox').check();
    const code = await server.mailbox.latestCode(reader.email);
    await page.getByLabel('Code from').fill(code === '000000' ? '111111' : '000000');
    await tap(page, 'Delete my account');
    await seen(page, 'That code isn’t right');
    expect(await reader.call(getMe)).toEqual(reader.user);

    await page.getByLabel('Code from').fill(code);
    await tap(page, 'Delete my account');
    await expect(page.getByRole('status')).toContainText('Your account has been deleted');
    await expect(reader.call(getMe)).rejects.toThrow('unauthorized');

    await page.reload({ waitUntil: 'networkidle' });
    await page.getByLabel('E-mail address').fill(reader.email);
    await tap(page, 'Send code');
    await page.getByRole('checkbox').check();
    await page.getByLabel('Code from').fill(await server.mailbox.latestCode(reader.email));
    await tap(page, 'Delete my account');
    await expect(page.getByRole('status')).toContainText('had no Rafta account');
  });
});

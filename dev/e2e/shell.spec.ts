import { getMe } from '@rafta/types/endpoints/account';
import { SIZES } from './support/device';
import { pointIn, putFinger } from './support/finger';
import { expect, test } from './support/fixtures';
import { button, press } from './support/onScreen';

test('a link and the chosen settings survive a restart with no network', async ({
  page,
  device,
}) => {
  await page.goto('/settings');
  for (const name of ['Light', 'Teal', 'Türkçe']) await page.getByRole('radio', { name }).check();

  await device.goOffline();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Turkuaz' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  await page.getByRole('button', { name: 'Geri' }).click();
  await expect(page.getByText('Deneme, 7 gün kaldı')).toBeVisible();

  await device.goOnline();
  expect((await page.goto('/api/health'))?.fromServiceWorker()).toBe(false);
});

test('a control looks pressed with no delay', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  const tab = page.getByRole('tab', { name: 'Reading' });
  await tab.waitFor();
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await putFinger(page, await pointIn(tab));
  await expect(tab).not.toHaveCSS('opacity', '1');
});

test.describe('on a tablet', () => {
  test.use({ size: 'wide' });

  test('the sidebar stays in view on deeper screens and leads back out', async ({ page }) => {
    await page.goto('/me');
    await page.getByRole('button', { name: 'Trial, 7 days left' }).click();
    await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
    await expect(page).toHaveURL('/pro');
    await expect(page.getByRole('tab', { selected: true })).toHaveText('Me');

    await page.goBack();
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('tab', { name: 'Reading' }).click();
    await expect(page).toHaveURL('/reading');
    await expect(page.getByRole('button', { name: 'Back' })).toBeHidden();
  });

  test('an open sheet stays whole, with what was typed, when the tablet turns', async ({
    page,
  }) => {
    await page.setViewportSize(SIZES.tablet);
    await page.goto('/');
    await press(page, 'Create your first room');
    await page.getByLabel('Room name').fill('Attic');
    await button(page, 'Create').tap({ trial: true });

    await page.setViewportSize(SIZES.wide);
    await expect(button(page, 'Create')).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel('Room name')).toHaveValue('Attic');
  });
});

test('a store that will not open and a screen that crashes both offer a way on', async ({
  page,
  device,
  reader,
}) => {
  await page.addInitScript(() => {
    const { open } = IDBFactory.prototype;
    IDBFactory.prototype.open = function (name, version) {
      if (name.startsWith('account') && !sessionStorage.mended) throw new Error('Disk failure');
      return open.call(this, name, version);
    };
  });
  await page.goto('/me');
  await expect(page.getByText('Your library didn’t open')).toBeVisible();
  await page.evaluate(() => (sessionStorage.mended = 'yes'));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText(reader.email)).toBeVisible();

  // No screen can draw an object as a nickname.
  const json = { ...reader.user, nickname: {} };
  await page.route(`**${getMe.path}`, (route) => route.fulfill({ json }));
  await page.reload();
  await page.getByRole('button', { name: 'Restart Rafta' }).click();
  await expect(page.getByRole('tab', { name: 'Library', selected: true })).toBeVisible();
  expect(device.faults.splice(0).join()).toContain('React error');
});

import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { expect, test } from './support/fixtures';

test('an app too old for the server says so, keeps working, and syncs once updated', async ({
  newDevice,
  reader,
}) => {
  const { page } = await newDevice({ serviceWorkers: 'block' });
  await page.route('**/api/**', (route) => {
    const headers = route.request().headers();
    headers['x-rafta-version'] &&= '0.1.1';
    return route.continue({ headers });
  });
  await page.goto('/add?tab=manual');
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Huzur');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page).not.toHaveURL(/add/);
  await page.goto('/');
  const notice = page.getByText('Please update Rafta');
  await expect(notice).toBeVisible();
  await expect(page.getByText(/^1 book/i).first()).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(() => reader.call(pullRecords, { query: { cursor: FIRST_CURSOR } }))
    .toMatchObject({ records: [{ fields: { title: 'Huzur' } }] });
  await expect(notice).toBeHidden();
});

import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { expect, test } from './support/fixtures';
import { button, seen } from './support/onScreen';
import { onServer, ownBook, returnToApp } from './support/writings';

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

test('what an older server refuses is sent again by itself once the server is updated', async ({
  newDevice,
  reader,
}) => {
  const { page } = await newDevice({ serviceWorkers: 'block' });
  // To the server, this app now writes a status from a later version.
  await page.route('**/api/sync', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"reading"', '"skimming"') }),
  );
  await page.goto(`/books/${await ownBook(reader)}`);
  await button(page, 'Start reading').tap();
  await expect(button(page, 'Start reading')).toBeHidden();
  await page.goto('/sync');
  await seen(page, 'The server needs an update');

  await page.unrouteAll({ behavior: 'wait' });
  await expect
    .poll(() => returnToApp(page).then(() => onServer(reader, 'book')))
    .toMatchObject([{ status: 'reading' }]);
  await seen(page, 'Everything on this device is also in your account.');
});

test('a newer server’s unknown kind and status leave the rest on show', async ({
  newDevice,
  reader,
}) => {
  const { page } = await newDevice({ serviceWorkers: 'block' });
  await ownBook(reader);
  await page.route('**/api/sync?*', async (route) => {
    const json = await (await route.fetch()).json();
    json.records = json.records.flatMap((record) => [
      { ...record, entity: 'clipping' },
      { ...record, fields: { ...record.fields, status: 'skimming' } },
    ]);
    await route.fulfill({ json });
  });
  await page.goto('/books');
  await seen(page, 'Huzur');
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await seen(page, 'Huzur');
});

import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { press, shown } from './support/onScreen';

test('a book is shared, lent, accepted and returned between two members', async ({
  page,
  reader,
  newReader,
  newDevice,
}) => {
  const home = furnish([['Huzur'], ['Günlük']]);
  await reader.seed(home.edits);
  await page.goto('/circles');
  await press(page, 'Create a circle');
  await page.getByRole('textbox', { name: 'Name' }).fill('Perşembe');
  await press(page, 'Create');
  const code = await page.getByTestId('invite-code').innerText();
  await press(page, 'Share my books');
  const shared = page.waitForResponse('**/shares/shelf/*');
  await page.getByRole('switch', { name: 'Shelf 1' }).tap();
  await shared;

  const borrower = await newReader();
  const name = borrower.user.nickname;
  const { page: theirs } = await newDevice({ reader: borrower, language: 'tr' });
  await theirs.goto(`/circles?code=${code}`);
  await press(theirs, 'Katıl');
  await expect(theirs.getByRole('button', { name: 'Huzur' })).toBeVisible();
  await theirs.getByRole('searchbox').fill('gunluk');
  await expect(theirs.getByText('Eşleşen kitap yok')).toBeVisible();

  await page.goto(`/books/${home.idOf('Huzur')}`);
  await press(page, 'Lend');
  await page.getByRole('radio', { name }).tap();
  const lent = page.waitForResponse((reply) => reply.request().postData()?.includes(name) ?? false);
  await press(page.getByRole('dialog'), 'Lend');
  await expect(page.getByText('NOT ACCEPTED YET')).toBeVisible();
  await lent;

  await theirs.goto('/inbox');
  await theirs.getByRole('button', { name: 'sana “Huzur” kitabını ödünç verdi' }).tap();
  await press(theirs, 'Onayla');
  await press(theirs, 'Geri ver');
  await page.reload();
  await expect(page.getByText('ACCEPTED', { exact: true })).toBeVisible();

  await press(theirs, 'Geri verdim');
  await expect(theirs.getByText('Bütün kitaplar evde')).toBeVisible();
  await page.goto('/loans');
  await expect(page.getByRole('heading', { name: 'RETURNED' })).toBeVisible();
  await expect(page.getByText(`Lent to ${name}`)).toBeVisible();
});

test('a book lent offline to a neighbour keeps its place, falls due, and keeps its history', async ({
  page,
  context,
  device,
  reader,
}) => {
  const home = furnish([['Cemile', 'Huzur', 'Yaban']]);
  const place = 'Salon › Pencere yanı › Shelf 1, 2nd from the left';
  await reader.seed(home.edits);
  await context.grantPermissions(['notifications']);
  await page.clock.install({ time: '2027-01-05T12:00:00+03:00' });
  await page.goto(`/books/${home.idOf('Huzur')}`);
  await expect(shown(page, place)).toBeVisible();
  await device.goOffline();

  await press(page, 'Lend');
  const sheet = page.getByRole('dialog');
  await press(sheet, 'Lend');
  await expect(sheet.getByText('Enter a name')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Who is borrowing it?' }).fill('Komşu Deniz');
  await sheet.getByLabel('Due back', { exact: true }).fill('2027-01-19');
  await sheet.getByRole('switch', { name: 'Remind me' }).tap();
  await press(sheet, 'Lend');
  await expect(page.getByText('14 DAYS LEFT')).toBeVisible();

  await page.evaluate(() => {
    ServiceWorkerRegistration.prototype.showNotification = async (title, { body }) => {
      window.reminders = [...(window.reminders ?? []), `${title}: ${body}`];
    };
  });
  await page.clock.fastForward(15 * 86_400_000);
  await expect
    .poll(() => page.evaluate(() => window.reminders))
    .toContain('Huzur: Due back today from Komşu Deniz.');

  await page.goto('/search');
  await page.getByRole('searchbox').fill('huzur');
  await page.getByText(`Lent to Komşu Deniz · ${place}`).tap();
  await press(page, 'Huzur, lent');
  await expect(page.getByText('1 DAY LATE')).toBeVisible();
  await press(page, 'Mark as returned');
  await expect(shown(page, place)).toBeVisible();
  await page.getByRole('button', { name: 'Loan history' }).tap();
  await expect(page.getByText('5 January 2027 – 20 January 2027')).toBeVisible();
});

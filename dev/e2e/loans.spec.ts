import { randomUUID } from 'node:crypto';
import { createCircle, joinCircle } from '@rafta/types/endpoints/circles';
import { block } from '@rafta/types/endpoints/community';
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
  await theirs.goto('/circles');
  await press(theirs, 'Kodla katıl');
  await theirs
    .getByRole('textbox')
    .fill(`Join “Perşembe” on Rafta with the code ${code}.\nrafta://circles?code=${code}`);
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
  const accepted = page.getByText('ACCEPTED', { exact: true });
  await expect(accepted).toBeVisible();

  await press(page, 'More about this loan', 'Edit loan');
  await page.getByRole('textbox', { name: 'Who is borrowing it?' }).press('x');
  await page.keyboard.press('Backspace');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(accepted).toBeVisible();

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
  await context.grantPermissions(['notifications', 'clipboard-read', 'clipboard-write']);
  await page.clock.install({ time: '2027-01-05T12:00:00+03:00' });
  await page.goto(`/books/${home.idOf('Huzur')}`);
  await expect(shown(page, place)).toBeVisible();
  await device.goOffline();

  await press(page, 'Lend');
  const sheet = page.getByRole('dialog');
  await press(sheet, 'Lend');
  await expect(sheet.getByText('Enter a name')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Who is borrowing it?' }).fill('Komşu Deniz');
  await sheet.getByRole('radio', { name: '2 weeks' }).tap();
  await expect(sheet.getByLabel('Due back', { exact: true })).toHaveValue('2027-01-19');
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

  await page.goto('/');
  await press(page, '1 book lent out 1 OVERDUE');
  await expect(page.getByText('15 days, since 5 January 2027')).toBeVisible();
  await press(page, 'Send a reminder');
  await expect(page.getByText('Reminder copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Hi Komşu Deniz, I hope you enjoyed “Huzur”. We had said 19 January 2027;',
  );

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

test('a nickname typed offline reaches its member, who disputes the loan and is then blocked', async ({
  page,
  device,
  reader,
  newReader,
  newDevice,
}) => {
  const home = furnish([['Huzur']]);
  await reader.seed(home.edits);
  const borrower = await newReader();
  const { id: readerId, nickname: name } = borrower.user;
  const { inviteCode: code } = await reader.call(createCircle, { body: { name: 'Perşembe' } });
  await borrower.call(joinCircle, { body: { code } });
  const membersKnown = page.waitForResponse('**/api/circles');
  await page.goto(`/books/${home.idOf('Huzur')}`);
  await expect(shown(page, 'Pencere yanı')).toBeVisible();
  await membersKnown;
  await device.goOffline();
  await page.reload();

  await press(page, 'Lend');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'Who is borrowing it?' }).fill(name.toUpperCase());
  await expect(sheet.getByRole('radio', { name })).toBeChecked();
  await press(sheet, 'Lend');
  await expect(page.getByText('NOT ACCEPTED YET')).toBeVisible();
  await device.goOnline();

  const { page: theirs } = await newDevice({ reader: borrower, language: 'tr', scheme: 'light' });
  await theirs.goto('/loans');
  await press(theirs, 'Bende değil');
  await expect(theirs.getByText('“Huzur” sende değil mi?')).toBeVisible();
  await press(theirs.getByRole('dialog'), 'Bende değil');
  await expect(page.getByText('SAYS THEY DON’T HAVE IT')).toBeVisible();

  await reader.call(block, { params: { readerId } });
  await press(page, 'Mark as returned', 'Lend');
  await expect(sheet.getByRole('radio', { name: '1 week' })).toBeVisible();
  await expect(sheet.getByRole('radio', { name })).toBeHidden();
});

test('an invitation opened while signed out outlasts signing up and a restart', async ({
  server,
  reader,
  newDevice,
}) => {
  const { inviteCode } = await reader.call(createCircle, { body: { name: 'Perşembe' } });
  const name = randomUUID().slice(0, 8);
  const email = `${name}@example.com`;
  const { page } = await newDevice({ reader: null });
  await page.goto(`/circles?code=${inviteCode}`);
  await press(page, 'Continue with e-mail');
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.reload();
  await page.getByLabel('Sign-in code').fill(await server.mailbox.latestCode(email));
  await page.getByLabel('Nickname').fill(`okur-${name}`);
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).check();
  await press(page, 'Open my library');

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(inviteCode);
  await press(page, 'Join');
  await expect(page.getByRole('heading', { name: 'Perşembe' })).toBeVisible();
});

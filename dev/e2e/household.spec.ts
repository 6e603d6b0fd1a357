import { choosePicture } from './support/camera';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { press, seen, shown, tap } from './support/onScreen';

test('two readers move in together by a QR code, share their shelves, and part', async ({
  page,
  reader,
  newReader,
  newDevice,
}) => {
  const guest = await newReader();
  const [home, brought] = [furnish([['Huzur', 'Kar']]), furnish([['Momo']])];
  await reader.seed(home.edits);
  await guest.seed(brought.edits);

  await page.goto('/me');
  await press(page, 'Household', 'Invite someone');
  const code = await page.getByTestId('invite-code').innerText();
  const qrCode = await page.getByRole('img', { name: 'QR code' }).screenshot();
  await expectAccessible(page);

  const { page: theirs } = await newDevice({ reader: guest, language: 'tr' });
  await theirs.goto('/household');
  await press(theirs, 'Kodla katıl');
  await theirs.getByRole('textbox').fill('AAAA-BBBB-CCCC');
  await tap(theirs, 'Devam');
  await seen(theirs, 'Bu kod yanlış');
  await theirs.getByRole('textbox').fill(`Gel, Ben › Hane’de ${code} kodunu gir.`);
  await tap(theirs, 'Devam');
  await seen(theirs, `${reader.user.nickname} seni davet etti`);
  await press(theirs, 'Vazgeç', 'Kodla katıl', 'QR kodunu tara');
  await choosePicture(theirs, 'Fotoğraftan tara', qrCode);
  await expect(theirs.getByRole('dialog').getByText('Yazdıkların')).toBeVisible();
  await expectAccessible(theirs);
  await press(theirs, 'Haneye katıl');
  await expect(theirs).toHaveURL('/household/combine');
  await theirs.goto(home.path);
  await seen(theirs, 'Huzur');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, `Remove ${guest.user.nickname}`);
  await expect(page.getByRole('dialog')).toContainText('1BOOK GOES WITH THEM2BOOKS STAY HERE');
  await press(page.getByRole('dialog'), 'Cancel');

  await theirs.goto('/household');
  await press(theirs, 'Haneden ayrıl', 'Ayrıl');
  await seen(theirs, 'Haneden ayrıldın');
  await seen(page, 'One home, one library');
  await theirs.goto('/books');
  await seen(theirs, 'Momo');
  await expect(shown(theirs, 'Huzur')).toHaveCount(0);
});

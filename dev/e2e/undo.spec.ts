import { DAY } from '@rafta/web/server/platform/services/clock';
import { expect, test } from './support/fixtures';
import { furnish } from './support/furnish';
import { button, press, seen, tap } from './support/onScreen';
import { onServer, ownBook, returnToApp } from './support/writings';

test.use({ ownServer: true });

test('mistakes are undone, and what the free plan refused is sent with Pro', async ({
  page,
  device,
  reader,
  server,
}) => {
  const { edits, idOf } = furnish([['Kar', 'Yaban', 'Sis'], ['Eylül']]);
  const yaban = async () =>
    (await onServer(reader, 'book')).find(({ title }) => /^Yaban/.test(title));
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  await reader.seed(edits);

  await test.step('a move', async () => {
    await page.goto(`/books/${idOf('Yaban')}`);
    await press(page, 'Book actions');
    await page.getByRole('dialog').getByText('Move to…').tap();
    await page.getByRole('dialog').getByText('Shelf 2').tap();
    await seen(page, 'Shelf 2, 2nd from the left');
    await press(page, 'Undo');
    await seen(page, 'Shelf 1, 2nd from the left');
  });

  await test.step('an edit, part of which another device has changed since', async () => {
    await press(page, 'Book actions');
    await page.getByRole('dialog').getByText('Edit details').tap();
    await field('Title').fill('Yabancı');
    await field('Publisher').fill('Can');
    await press(page, 'Save');
    // The toast waits for as long as its button has the focus.
    await button(page, 'Undo').focus();
    await expect.poll(yaban).toMatchObject({ publisher: 'Can' });
    await reader.seed([
      { entity: 'book', entityId: idOf('Yaban'), set: { title: 'Yaban (1932)' } },
    ]);
    await returnToApp(page);
    await seen(page, 'Yaban (1932)');
    await press(page, 'Undo');
    await seen(page, 'Partly undone');
    await expect.poll(yaban).toMatchObject({ title: 'Yaban (1932)', publisher: null });
  });

  await test.step('a fifth book, added offline while another device adds one', async () => {
    await server.clock.advance(8 * DAY);
    await page.clock.setSystemTime((await server.control('/clock')).now);
    await page.goto('/sync');
    await seen(page, /Last synced/i);
    await device.goOffline();
    await page.goto('/add?tab=manual');
    await field('Title').fill('Huzur');
    await field('Publisher').fill('İletişim');
    await press(page, 'Save');
    await page.getByRole('dialog').getByText('Shelf 2').tap();
    await seen(page, 'Shelf 2, 2nd from the left');
    await press(page, 'Start reading');
    await seen(page, 'Status changed');
    await page.goto(`${new URL(page.url()).pathname}/write/note`);
    await field('Note').fill('Mümtaz ile Nuran');
    await press(page, 'Save');
    await seen(page, 'Note saved');
    await page.goto('/sync');
    await seen(page, 'waiting to be sent');
    await ownBook(reader, { title: 'Beşinci' });
    await device.goOnline();
    await expect(page.getByTestId('refusal')).toContainText(
      /5 changes.*Add Huzur.*Publisher: İletişim.*Move Huzur to Salon › Pencere yanı › Shelf 2.*Status: Reading.*Add a note on Huzur.*Mümtaz ile Nuran/,
    );
    await press(page, 'Discard: Add Huzur');
    await expect(page.getByRole('dialog')).toContainText(
      /Discard 5 changes\?.*Add a note on Huzur/,
    );
    await press(page, 'Cancel', 'See the plans');
    await page.getByRole('radio', { name: 'Lifetime' }).tap();
    await tap(page, 'Buy once');
    await expect.poll(() => onServer(reader, 'note')).toMatchObject([{ text: 'Mümtaz ile Nuran' }]);
    expect(await onServer(reader, 'book')).toContainEqual(
      expect.objectContaining({ title: 'Huzur', status: 'reading' }),
    );
  });
});

import { readFile } from 'node:fs/promises';
import { barcodePng } from '../catalogue/pictures';
import { pdfText, renderPdfPage } from '../formats/renderPdf';
import { expectAccessible } from './support/expectAccessible';
import { spinesOn } from './support/bookcase';
import { choosePicture } from './support/camera';
import { expect, test } from './support/fixtures';
import { furnish, numbered } from './support/furnish';
import { button, press, seen, tap } from './support/onScreen';
import { onServer, returnToApp } from './support/writings';

const JANE_EYRE = '9780141441146';

const choose = (page, text) => page.getByRole('dialog').getByText(text, { exact: true }).tap();

async function fromMenu(page, name, item) {
  await tap(page, `Options for ${name}`);
  await choose(page, item);
}

test('the guide sorts a bookcase offline, resumes, replans, and the order is kept', async ({
  page,
  device,
  reader,
  newDevice,
}) => {
  const { edits, path, idOf } = furnish(
    [
      ['Yaban', 'Aylak Adam', 'Çalıkuşu', 'Cemile'],
      ['Huzur', 'Sis', 'Mahur Beste', 'Kar'],
    ],
    ['Leyla'],
  );
  const loan = { bookId: idOf('Cemile'), borrowerName: 'Ece', lentAt: '2026-01-02' };
  await reader.seed([...edits, { entity: 'loan', entityId: crypto.randomUUID(), set: loan }]);
  const card = page.getByTestId('move');

  await test.step('accepted whole, and undone', async () => {
    await page.goto(path);
    await fromMenu(page, 'Pencere yanı', 'Sort…');
    await page.getByRole('radio', { name: 'Title' }).tap();
    await seen(page, '4 books have to move, out of 8.');
    await expectAccessible(page);
    await page.getByRole('switch', { name: 'Remember this order' }).tap();
    await press(page, 'Accept all');
    await choose(page, 'Accept all');
    await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Kar', 'Mahur Beste', 'Sis', 'Yaban']);
    await press(page, 'Undo');
    await expect(spinesOn(page, 'Shelf 1')).toHaveText([
      'Yaban',
      'Aylak Adam',
      'Çalıkuşu',
      'Cemile',
    ]);
    await expect(spinesOn(page, 'Shelf 2')).toHaveText(['Huzur', 'Sis', 'Mahur Beste', 'Kar']);
  });

  await test.step('a move made offline can be taken back after a restart', async () => {
    await fromMenu(page, 'Pencere yanı', 'Sort…');
    await press(page, 'Guide me');
    await expect(card).toHaveText(/Yaban.*Shelf 1, 1st from the left.*After Kar.*Shelf 2, 5th/);
    await expectAccessible(page);
    await device.goOffline();
    await press(page, 'Done');
    await expect(card).toHaveText(/Huzur.*Shelf 2, 1st.*After Çalıkuşu/);
    await device.goOnline();
    await page.goto('/');
    await seen(page, 'You were sorting');
    await press(page, 'Continue sorting');
    await seen(page, /Move 2 of 4/i);
    await press(page, 'Back');
    await expect(card).toHaveText(/Yaban.*Shelf 1, 1st.*After Kar/);
  });

  await test.step('another device makes a move, and one book is missing', async () => {
    const [{ shelfId }] = (await onServer(reader, 'book')).filter(({ title }) => title === 'Kar');
    const set = { shelfId, shelfOrder: 99_000 };
    await reader.seed([{ entity: 'book', entityId: idOf('Yaban'), set }]);
    await returnToApp(page);
    await seen(page, /Move 1 of 3/i);
    await press(page, 'Done');
    await seen(page, /Move 2 of 3/i);
    await press(page, 'I can’t find it');
    await expect(card).toHaveText(/^TAKESis.*After Kar/);
    await press(page, 'Done');
    await seen(page, '“Cemile” belongs on Shelf 1, between “Aylak Adam” and “Çalıkuşu”.');
    await seen(page, '“Mahur Beste” belongs on Shelf 2, between “Kar” and “Sis”.');
    await press(page, 'Finish');
    await seen(page, 'Salon');
    await expect(button(page, 'Continue sorting')).toHaveCount(0);
    await expect
      .poll(async () => (await onServer(reader, 'book')).find(({ title }) => title === 'Yaban'))
      .toMatchObject({ shelfOrder: 4096 });
  });

  await test.step('another device knows where a new book belongs', async () => {
    const { page: other } = await newDevice();
    await other.goto(`/books/${idOf('Leyla')}?ask=shelf`);
    await choose(other, 'Shelf 1');
    await seen(other, '“Leyla” belongs on Shelf 2, between “Kar” and “Mahur Beste”.');
    await press(other, 'Put it there');
    await seen(other, 'Shelf 2, 2nd from the left');
  });

  await test.step('so does adding by hand, and scanning once the title is known', async () => {
    const shelfId = edits.findLast(({ entity }) => entity === 'shelf').entityId;
    await page.goto(`/add?tab=manual&shelfId=${shelfId}`);
    await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Zeytindağı');
    await press(page, 'Save and add another');
    await seen(page, '“Zeytindağı” belongs on Shelf 2, after “Yaban”.');

    await page.goto(`/add?tab=scan&shelfId=${shelfId}`);
    await page.getByRole('switch', { name: 'Keep scanning onto this shelf' }).tap();
    await choosePicture(page, 'Choose a photo', await barcodePng(JANE_EYRE));
    await seen(page, '“Jane Eyre” belongs on Shelf 2, before “Kar”.');
  });
});

test('a bookcase is packed and labelled, and unpacked elsewhere onto a new one', async ({
  page,
  reader,
  newDevice,
  newReader,
}) => {
  const shelves = [numbered('Cilt', 4), numbered('Şiir', 3)];
  const { edits, path, idOf } = furnish(shelves, ['Huzur']);
  await reader.seed(edits);
  await page.goto(path);
  await fromMenu(page, 'Pencere yanı', 'Pack into boxes…');
  await press(page, ...Array(5).fill('Decrease: Books in a box'));
  await seen(page, 'Cilt 1 – Şiir 1');
  await expectAccessible(page);
  await press(page, 'Pack 7 books');

  const download = page.waitForEvent('download');
  await press(page, 'Make a PDF of 2 labels');
  const pdf = await readFile(await (await download).path());
  expect(pdfText(pdf).trim().split(/\s+/)).toEqual(['Box', '1', 'Box', '2']);
  const firstLabel = renderPdfPage(pdf, 1, { width: 600, height: 340 });

  await test.step('its label is a destination', async () => {
    await page.goto(`/books/${idOf('Huzur')}?ask=shelf`);
    await choose(page, 'Scan a label');
    await choosePicture(page, 'Scan from a photo', firstLabel);
    await seen(page, 'Salon, in Box 1');
    await page.goto('/add?tab=scan');
    await choosePicture(page, 'Choose a photo', firstLabel);
    await expect(page.getByRole('button', { name: 'Add to' })).toContainText('Salon › Box 1');
  });

  await test.step('and tells a stranger nothing', async () => {
    const { page: stranger } = await newDevice({ reader: await newReader() });
    await stranger.goto('/scan-label');
    await choosePicture(stranger, 'Scan from a photo', firstLabel);
    await seen(stranger, 'This label isn’t from your library');
  });

  const { page: other } = await newDevice();
  const oldBookcaseId = path.split('/').at(-1);
  await reader.seed([{ entity: 'bookcase', entityId: oldBookcaseId, delete: true }]);
  await other.goto('/scan-label');
  await choosePicture(other, 'Scan from a photo', firstLabel);
  await fromMenu(other, 'Box 1', 'Unpack…');
  await seen(other, 'From Pencere yanı');
  await tap(other, 'Onto another bookcase…');
  await choose(other, 'New bookcase');
  await press(other, 'Create');
  await seen(other, '1 book has no shelf yet');
  await expect(other.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(other);
  await tap(other, 'Other books');
  await choose(other, 'Shelf 1');
  await press(other, 'Unpack 6 books');
  await expect(spinesOn(other, 'Shelf 1')).toHaveText([...shelves[0], 'Huzur']);
  await expect(spinesOn(other, 'Shelf 2')).toHaveText(['Şiir 1']);

  await other.goto('/scan-label');
  await choosePicture(other, 'Scan from a photo', firstLabel);
  await seen(other, 'This box or shelf was deleted');
});

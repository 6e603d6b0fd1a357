import { randomUUID } from 'node:crypto';
import { demoLibrary } from '../demo/demoLibrary';
import { expect, test } from './support/fixtures';
import { button, press, seen } from './support/onScreen';

const radio = (page, name) => page.getByRole('radio', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const book = (title, set) => ({ entity: 'book', entityId: randomUUID(), set: { title, ...set } });

test('a long list is crossed by its letters, and a misspelt name is found', async ({
  page,
  reader,
}) => {
  await reader.seed([...demoLibrary(), book('The Zürau Aphorisms', { publisher: 'Schocken' })]);
  await page.goto('/');
  await expect(button(page, /^Salon/)).toBeInViewport();
  await press(page, 'All books', 'Sort by: Recently added');
  await radio(page, 'Title').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const rail = page.getByRole('slider', { name: 'Jump to a letter' });
  await test.step('by dragging', async () => {
    const { x, y, height } = await rail.boundingBox();
    await page.mouse.move(x + 20, y + height / 2);
    await expect(async () => {
      // A browser's mouse events are ignored for a second after a touch.
      await page.mouse.up();
      await page.mouse.down();
      await expect(rail).not.toHaveAttribute('aria-valuenow', '1', { timeout: 500 });
    }).toPass();
    await page.mouse.move(x + 20, y + height, { steps: 4 });
    await page.mouse.up();
    await expect(button(page, 'The Zürau Aphorisms')).toBeInViewport();
    await expect(rail).toHaveAttribute('aria-valuetext', 'Z');
  });

  await test.step('by stepping', async () => {
    await rail.press('ArrowUp');
    await expect(rail).toHaveAttribute('aria-valuetext', 'Y');
    await expect(heading(page, 'Y')).toBeInViewport();
  });

  await press(page, 'Sort by: Title', /^Reverse the order/);
  await expect(heading(page, 'Z')).toBeInViewport();
  await expect(rail).toHaveAttribute('aria-valuetext', 'Z');

  await press(page, 'Search your library');
  await page.getByRole('searchbox').fill('shocken');
  await seen(page, 'CLOSE MATCHES');
  await expect(button(page, /^The Zürau Aphorisms/)).toBeVisible();
});

test('a saved filter reaches another device, and goes with its tag', async ({
  page,
  reader,
  newDevice,
}) => {
  const signed = book('Huzur', { tags: ['imzalı'], publisher: 'Dergâh' });
  await reader.seed([signed, book('Beş Şehir', { publisher: 'Dergâh' }), book('Kar')]);
  await page.goto('/books');
  await press(page, 'Filters');
  await page.getByRole('searchbox').fill('imzali');
  await radio(page, 'imzalı').tap();
  await press(page, 'Show 1 book', 'Save filter');
  await page.getByRole('textbox', { name: 'Name' }).fill('İmzalılar');
  await press(page, 'Save');
  await expect(radio(page, 'İmzalılar')).toBeChecked();

  await press(page, 'Edit', 'Delete');
  await expect(radio(page, 'İmzalılar')).toHaveCount(0);
  await button(page, 'Undo').last().tap();
  await expect(radio(page, 'İmzalılar')).toBeChecked();

  const { page: tablet } = await newDevice({ size: 'tablet', language: 'tr' });
  await tablet.goto('/books');
  await radio(tablet, 'İmzalılar').tap();
  await expect(radio(tablet, 'Tümü 1')).toBeVisible();

  await reader.seed([{ ...signed, set: { tags: [] } }]);
  await tablet.reload();
  await expect(radio(tablet, 'Tümü 3')).toBeVisible();
  await expect(tablet.getByText(/mzalı/)).toHaveCount(0);
});

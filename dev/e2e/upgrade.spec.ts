import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { idOf } from '../formats/library';
import { loadProfile, PROFILES } from '../formats/profile';
import { startStack } from '../harness/startStack';
import { test as base, BUILD_TIMEOUT_MS, expect } from './support/fixtures';
import { button, seen } from './support/onScreen';
import { onServer } from './support/writings';

const bookPath = `/books/${idOf('book')}`;

for (const release of readdirSync(PROFILES)) {
  const read = (name) => gunzipSync(readFileSync(join(PROFILES, release, `${name}.gz`)));
  const profile = JSON.parse(read('browser.json').toString());
  const reopenedAt = profile.leftAt + 10 * 60_000;

  const test = base.extend({
    server: [
      async ({}, provide, { outputDir: dataDir }) => {
        await mkdir(dataDir, { recursive: true });
        await writeFile(join(dataDir, 'rafta.db'), read('rafta.db'));
        const stack = await startStack({ dataDir });
        await stack.clock.set(new Date(reopenedAt).toISOString());
        await provide(stack);
        await stack.close();
      },
      { timeout: BUILD_TIMEOUT_MS },
    ],
  });

  test(`unsent changes, a draft, a timer and a PDF that ${release} left open whole and sync`, async ({
    newDevice,
    server,
  }) => {
    const reader = await server.signIn('okur@example.org');
    const { context, page } = await newDevice({ reader: null });
    await loadProfile(context, profile);
    await context.addInitScript((offset) => {
      const { now } = Date;
      Date.now = () => now() + offset;
    }, reopenedAt - Date.now());
    expect(await onServer(reader, 'note')).toEqual([]);

    await page.goto('/');
    await seen(page, 'Salon');
    const sent = (kind) => expect.poll(() => onServer(reader, kind));
    await sent('note').toMatchObject([{ text: 'Çevrimdışı yazıldı.' }]);
    await sent('bookmark').toMatchObject([{ page: 1 }]);
    // In release 0.1, starting a timer already began the book.
    const status = release.startsWith('0.1.') ? 'reading' : 'want';
    await sent('book').toMatchObject([{ title: 'Huzur', status }]);

    await button(page, 'Continue').tap();
    const draft = 'Yarım kalan bir alıntı';
    await expect(page.getByRole('textbox', { name: 'Quote' })).toHaveValue(draft);
    await button(page, 'Save').tap();
    await sent('quote').toMatchObject([{ text: draft }]);

    await page.goto(`${bookPath}/pdf`);
    await expect(page.locator('canvas', { hasText: 'Leaf 1.' })).toBeVisible();

    await page.goto('/timer');
    await expect(page.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
    await page.goto('/timer?stop=1');
    await page.getByLabel('Page you’re on', { exact: true }).fill('40');
    await button(page, 'Save session').tap();
    await sent('readingSession').toMatchObject([{ toPage: 40 }]);
    await sent('book').toMatchObject([{ status: 'reading' }]);

    await page.goto('/sync');
    await seen(page, 'Everything on this device is also in your account.');
  });
}

// Uses a release's app in a browser, leaves work unfinished, and keeps what the browser and the
// server then hold. Takes the folder of that release's checkout, or uses this one.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';
import { chromium, expect, type Page } from '@playwright/test';
import { findChromium } from '../chromium';
import { createDevice } from '../e2e/support/device';
import { button } from '../e2e/support/onScreen';
import { giveFile, samplePdf } from '../e2e/support/samplePdf';
import { pushEdits } from '../harness/pushEdits';
import type * as stack from '../harness/startStack';
import { fromCaller, ROOT, temporaryDir } from '../paths';
import { Teardown } from '../teardown';
import { idOf } from './library';
import { PROFILES, readProfile } from './profile';

const email = 'okur@example.org';
const DRAFT = 'Yarım kalan bir alıntı';
const [roomId, bookId] = [idOf('room'), idOf('book')];
const patiently = expect.configure({ timeout: 60_000 });

async function leaveWorkUnfinished(page: Page): Promise<void> {
  const bookPath = `/books/${bookId}`;
  await page.goto(bookPath);
  await button(page, 'Add a PDF').waitFor();
  await page.route('**/api/**', (route) => route.abort());

  await giveFile(button(page, 'Add a PDF'), 'Huzur.pdf', await samplePdf(3));
  await button(page, 'Bookmark this page').click();
  await button(page, 'Bookmark this page').waitFor({ state: 'hidden' });

  await page.goto(`${bookPath}/write/note`);
  await page.getByRole('textbox', { name: 'Note' }).fill('Çevrimdışı yazıldı.');
  await button(page, 'Save').click();
  await page.getByText('Note saved').waitFor();

  await page.goto(bookPath);
  await button(page, 'Start timer').click();
  await page.getByRole('timer').first().waitFor();

  await page.goto(`${bookPath}/write/quote`);
  await page.getByRole('textbox', { name: 'Quote' }).fill(DRAFT);
  await patiently
    .poll(async () => JSON.stringify(await readProfile(page.context())))
    .toContain(DRAFT);
}

const checkout = fromCaller(process.argv[2] ?? ROOT);
const manifest = await readFile(join(checkout, 'package.json'), 'utf8');
const folder = join(PROFILES, (JSON.parse(manifest) as { version: string }).version);
const harness = pathToFileURL(join(checkout, 'dev/harness/startStack.ts'));
const { startStack } = (await import(harness.href)) as typeof stack;

const teardown = new Teardown();
try {
  const dataDir = await temporaryDir(teardown);
  const server = await startStack({ dataDir });
  teardown.add(() => server.close());
  await pushEdits(await server.signIn(email, 'okur'), [
    { entity: 'room', entityId: roomId, set: { name: 'Salon' } },
    { entity: 'roomObject', entityId: idOf('roomObject'), set: { roomId, type: 'cat' } },
    { entity: 'book', entityId: bookId, set: { title: 'Huzur', pageCount: 391 } },
  ]);

  const browser = await chromium.launch({ executablePath: findChromium() });
  teardown.add(() => browser.close());
  const device = await createDevice(browser, server, {
    reader: { email },
    serviceWorkers: 'block',
  });
  await leaveWorkUnfinished(device.page);
  await device.page.close();
  const profile = await readProfile(device.context);
  await server.close();

  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'browser.json.gz'), gzipSync(JSON.stringify(profile)));
  await writeFile(join(folder, 'rafta.db.gz'), gzipSync(await readFile(join(dataDir, 'rafta.db'))));
  console.log(`Wrote ${folder}`);
} finally {
  await teardown.close();
}

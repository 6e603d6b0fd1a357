import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { chromium, expect } from '@playwright/test';
import browserTests from '../../playwright.config';
import { createDevice } from '../e2e/support/device';
import { clientFor, type Client } from '../harness/client';
import { pushEdits } from '../harness/pushEdits';
import { spawnServer } from '../server/spawnServer';
import { startSurroundings } from '../server/surroundings';
import type { Teardown } from '../teardown';

const EMAIL = 'okur@example.org';
const patiently = expect.configure({ timeout: 60_000 });

async function shelveBook(server: Client): Promise<string> {
  const [roomId, bookcaseId, shelfId, bookId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  await pushEdits(await server.signIn(EMAIL, 'okur'), [
    { entity: 'room', entityId: roomId, set: { name: 'Salon' } },
    { entity: 'bookcase', entityId: bookcaseId, set: { roomId, name: 'Pencere yanı' } },
    { entity: 'shelf', entityId: shelfId, set: { bookcaseId } },
    { entity: 'book', entityId: bookId, set: { shelfId, title: 'Huzur' } },
  ]);
  return bookId;
}

async function visit(teardown: Teardown, server: Client, bookId: string): Promise<void> {
  const browser = await chromium.launch(browserTests.use?.launchOptions);
  teardown.add(() => browser.close());
  const { page, faults } = await createDevice(browser, server, { reader: { email: EMAIL } });

  await page.goto(`/books/${bookId}`);
  await patiently(page.getByText(/Salon › Pencere yanı/).first()).toBeVisible();

  await page.goto('/admin');
  await page.getByLabel('E-mail').fill(EMAIL);
  await page.keyboard.press('Enter');
  const code = page.getByLabel('Code');
  await patiently(code).toBeVisible();
  await code.fill(await server.mailbox.latestCode(EMAIL));
  await page.keyboard.press('Enter');
  await patiently(page.getByRole('heading', { name: 'Reports', exact: true })).toBeVisible();
  expect(faults).toEqual([]);
}

/** Runs an installed command with its own services, against a mail server and a model's. */
export async function operate(teardown: Teardown, bin: string, dataDir: string): Promise<void> {
  const { mailboxUrl, environment } = await startSurroundings(teardown, { dataDir });
  const env = { PATH: process.env.PATH, ...environment };
  const rafta = async (...args: string[]): Promise<string> =>
    (await promisify(execFile)(bin, args, { env, cwd: dataDir })).stdout.trim();

  expect(await rafta('check')).toMatch(/^ok +Model: provider/m);
  const { url, pid, ended } = await spawnServer(teardown, bin, environment, dataDir);
  const server = clientFor({ url, mailboxUrl });
  const bookId = await shelveBook(server);
  await rafta('moderator', 'add', EMAIL);
  const backup = await rafta('backup');
  await expect(rafta('restore', backup)).rejects.toThrow('is using this database');
  process.kill(Number(pid));
  await ended;
  expect(await rafta('restore', backup)).toContain('Restored');
  const restarted = await spawnServer(teardown, bin, environment, dataDir);
  await visit(teardown, clientFor({ url: restarted.url, mailboxUrl }), bookId);
}

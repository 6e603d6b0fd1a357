import { getStats } from '@rafta/types/endpoints/community';
import { fileReport } from '@rafta/types/endpoints/moderation';
import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';

test.use({ ownServer: { next: true } });

const MARKUP = '<img src=x onerror="console.error(1)"></script><b>kaba</b>';
const TOPIC = 'scienceFiction';
const MODERATOR = 'moderator@example.com';
const click = (within, name) => button(within, name).click();

test('a report goes from a profile to a suspension and into the audit trail', async ({
  page,
  reader,
  newReader,
  newDevice,
  server,
}) => {
  const { user: target } = await newReader('ucuz kitap');
  await page.goto(`/readers/${target.id}`);
  await click(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await page.getByRole('textbox', { name: 'Details' }).fill(MARKUP);
  await click(page, 'Send report');
  await expect(page.getByRole('dialog')).toBeHidden();
  await reader.call(fileReport, {
    body: { subject: { kind: 'answer', answer: 'Katil uşak.' }, reason: 'spoiler' },
  });
  const set = { title: 'Vakıf', topics: [TOPIC] };
  for (const each of [reader, ...(await Promise.all([1, 2, 3, 4].map(() => newReader())))]) {
    await each.seed([{ entity: 'book', entityId: crypto.randomUUID(), set }]);
  }
  await reader.call(getStats);
  await reader.call(fileReport, {
    body: { subject: { kind: 'topic', name: TOPIC }, reason: 'other' },
  });

  const { page: staff } = await newDevice({ reader: null, size: 'wide', isMobile: false });
  for (const path of ['', '/readers?q=ucuz', '/content', '/audit', '/status']) {
    const turnedAway = await staff.request.get(`/admin${path}`, { maxRedirects: 0 });
    expect(turnedAway.headers().location).toBe('/admin/sign-in');
    expect(await turnedAway.text()).not.toContain(target.nickname);
  }
  await server.control('/moderators', { email: MODERATOR });
  await staff.goto('/admin');
  await staff.getByLabel('E-mail').fill(MODERATOR);
  await click(staff, 'Send code');
  await expect(staff.getByLabel('Code')).toBeVisible();
  await staff.getByLabel('Code').fill(await server.mailbox.latestCode(MODERATOR));
  await click(staff, 'Sign in');

  await expect(staff.getByRole('row', { name: 'Katil uşak.' })).toContainText('Librarian');
  const row = staff.getByRole('row', { name: 'ucuz kitap Spam' });
  // A click that comes before the page's script does nothing.
  await expect(async () => {
    await row.getByRole('button', { expanded: false }).click();
    await expect(staff.getByText(MARKUP)).toBeVisible({ timeout: 5000 });
  }).toPass();
  await click(staff, 'Suspend');
  await staff.getByLabel('Note for the audit trail').fill('Advertising');
  await click(staff.getByRole('dialog'), 'Suspend');
  await expect(staff.getByRole('link', { name: 'Actioned 1' })).toBeVisible();
  await expect(row).toBeHidden();
  await staff.getByRole('link', { name: 'Audit trail' }).click();
  await expect(staff.getByRole('row', { name: 'Suspend ucuz kitap' })).toContainText(MODERATOR);
  await staff.getByRole('link', { name: 'Readers' }).click();
  await expect(staff.getByRole('row', { name: 'ucuz kitap' })).toContainText('Suspended');

  await staff.getByRole('link', { name: 'Status' }).click();
  const checks = staff.getByRole('listitem');
  await expect(checks.filter({ hasText: 'Last good backup' })).toContainText('UTC');
  await expect(checks.filter({ hasText: 'Librarian’s model' })).toContainText('OK');
  await expect(staff.getByRole('main')).not.toContainText(target.nickname);
  await staff.setViewportSize({ width: 360, height: 740 });
  for (const path of ['/status', '', '/audit', '/content', `/readers?q=${reader.user.nickname}`]) {
    await staff.goto(`/admin${path}`);
    const rightEdges = await staff
      .locator('body *:not(thead *)')
      .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().right));
    expect(Math.max(...rightEdges), path).toBeLessThanOrEqual(360);
    if (path === '')
      await expect(staff.getByRole('cell', { name: 'Science fiction' })).toBeVisible();
  }
  await expect(async () => {
    await click(staff, 'Hide name');
    await expect(staff.getByRole('dialog')).toBeVisible({ timeout: 5000 });
  }).toPass();
  await click(staff.getByRole('dialog'), 'Hide name');
  await expect(staff.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(page.getByText('This reader isn’t here')).toBeVisible();
  await page.goto('/inbox');
  await page.getByRole('button', { name: 'A moderator removed your nickname' }).tap();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('yeni okur');
  await click(page, 'Save');
  await expect(page.getByText('yeni okur')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  const { page: theirs } = await newDevice({ reader: target });
  await theirs.goto('/circles');
  await expect(theirs.getByRole('heading', { name: 'Your nickname is suspended' })).toBeVisible();
});

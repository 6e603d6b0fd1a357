import { randomUUID } from 'node:crypto';
import { follow } from '@rafta/types/endpoints/community';
import { expect, test } from './support/fixtures';
import { button } from './support/onScreen';

const tab = (page, name) => page.getByRole('tab', { name });

test('Follow is disabled while requests are off, and a blocked reader vanishes', async ({
  page,
  newReader,
}) => {
  const name = (await newReader()).user.nickname;
  const listed = page.getByRole('button', { name });
  await page.goto('/community');
  await tab(page, 'Readers').tap();
  await page.getByRole('searchbox').fill(name.toUpperCase());
  await expect(page.getByRole('button', { name: /^okur-/ })).toHaveCount(1);
  await listed.tap();
  await expect(button(page, 'Follow')).toBeDisabled();

  await button(page, 'Block').tap();
  await button(page.getByRole('dialog'), 'Block').tap();
  await expect(page.getByText('No such nickname')).toBeVisible();
  await expect(listed).toBeHidden();

  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await button(page, 'Blocked readers').tap();
  await button(page, `Unblock: ${name}`).tap();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test.describe('on a new server', () => {
  test.use({ ownServer: true });

  test('figures wait for five readers, a request is pushed, and offline is said', async ({
    page,
    device,
    reader,
    newReader,
    server,
  }) => {
    await page.goto('/settings');
    const saved = page.waitForResponse(
      (reply) => reply.request().postData()?.includes('acceptsRequests') ?? false,
    );
    await page.getByRole('switch', { name: 'Receive follow requests', checked: false }).tap();
    await saved;
    await page.goto('/community');
    await expect(page.getByText('at least 5 readers')).toBeVisible();

    const set = { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'], topics: ['classics'] };
    const five = await Promise.all([1, 2, 3, 4, 5].map(() => newReader()));
    for (const { seed } of five) await seed([{ entity: 'book', entityId: randomUUID(), set }]);
    const registered = page.waitForResponse('**/api/push');
    await page.reload();
    await expect(page.getByText('Ahmet Hamdi Tanpınar')).toBeVisible();
    await expect(page.getByText('Classics')).toBeVisible();

    await registered;
    await five[0].call(follow, { params: { readerId: reader.user.id } });
    await expect.poll(() => server.control('/pushes')).toHaveLength(1);
    const [pushed] = await server.control('/pushes');
    await page.evaluate((message) => raftaPush({ ...message, opened: false }), pushed);
    await button(page, 'Inbox, 1 new').tap();
    await button(page, `Accept: ${five[0].user.nickname}`).tap();
    await expect(page.getByText('Nothing new')).toBeVisible();
    await page.evaluate((message) => raftaPush({ ...message, opened: true }), pushed);
    await expect(page.getByText('FOLLOWS YOU')).toBeVisible();

    await device.goOffline();
    await page.goto('/community');
    await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
    await expect(button(page, 'Try again')).toBeVisible();
    await button(page, 'Community rules').tap();
    await expect(page.getByText('Be kind')).toBeVisible();
  });
});

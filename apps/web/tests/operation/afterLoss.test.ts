import { cp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteMe, getMe, signOut, signOutOthers, updateMe } from '@rafta/types/endpoints/account';
import * as circles from '@rafta/types/endpoints/circles';
import * as community from '@rafta/types/endpoints/community';
import { getHousehold, leaveHousehold } from '@rafta/types/endpoints/household';
import { expect, it } from 'vitest';
import { moveIn } from '../../../../dev/harness/household';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { WITHDRAWAL_RULES } from '../../src/server/modules/backup/withdrawalRules';
import { wasDeleted } from '../../src/server/platform/http/access';
import {
  about,
  circleOf,
  codeOf,
  newModerator,
  newReader,
  newReaders,
  record,
  removal,
} from '../people/support';
import { serverForTest } from '../support/useServer';
import {
  backUpToFolder,
  contentsOf,
  folderOf,
  logOf,
  on,
  rafta,
  restoreAfterLoss,
  scratchFolder,
} from './support';

/** A circle whose owner shares two books. */
async function sharedCircle(owner, ...members) {
  const circle = await circleOf(owner, ...members);
  const books = ['Günlük', 'Huzur'].map((title) => record('book', { title }));
  await owner.push(...books);
  const params = { circleId: circle.id };
  const items = books.map(({ entityId }) => ({
    params: { ...params, kind: 'book', itemId: entityId },
  }));
  for (const item of items) await owner.call(circles.share, item);
  return { params, diary: items[0], invitation: { body: { code: circle.inviteCode } } };
}

it('repeats every kind of withdrawal, made on either of two servers, and nothing else', async () => {
  const first = await serverForTest();
  const second = await serverForTest({ beside: first });
  const everyone = await newReaders(first, 9);
  const [owner, friend, removed, leaver, robbed, blocked, rude, follower, host] = everyone;
  const [moderator, dismissed] = [await newModerator(first), await newModerator(first)];
  const { params, diary, invitation } = await sharedCircle(owner, friend, removed);
  const handedOver = await sharedCircle(host, follower);
  await leaver.push(record('book', { title: 'Unutulacak' }));
  await friend.call(updateMe, { body: { acceptsRequests: true } });
  await follower.call(community.follow, about(friend));
  await friend.call(community.acceptFollower, about(follower));
  await moveIn(host, removed);
  await moveIn(owner, follower);
  // Undone before the backup, so it must not be repeated.
  await host.call(community.block, about(friend));
  await host.call(community.unblock, about(friend));
  const file = await backUpToFolder(first);

  const passerby = await newReader(first);
  await Promise.all([
    passerby.call(deleteMe),
    on(second, leaver)(deleteMe),
    second.signIn(robbed.email).then(({ call }) => call(signOutOthers)),
    on(second, friend)(community.block, about(blocked)),
  ]);
  await owner.call(circles.unshare, diary);
  await on(second, owner)(circles.removeMember, { params: { ...params, readerId: removed.id } });
  await host.call(circles.replaceInviteCode, { params: handedOver.params });
  await host.call(circles.updateCircle, {
    params: handedOver.params,
    body: { ownerId: follower.id },
  });
  await removed.call(leaveHousehold);
  await owner.push({ entity: 'book', entityId: diary.params.itemId, set: { onlyMe: true } });
  await friend.call(community.declineFollower, about(follower));
  await friend.call(updateMe, { body: { acceptsRequests: false } });
  await moderator.decide({ action: 'suspend', readerId: rude.id });
  await rafta(first, 'moderator', 'remove', dismissed.email);

  const log = await readFile(await logOf(first), 'utf8');
  for (const kind in WITHDRAWAL_RULES) expect(log).toContain(`"${kind}"`);
  for (const { id, email, nickname, token } of everyone)
    for (const secret of [id, email, nickname, token, params.circleId])
      expect(log).not.toContain(secret);

  const restored = await restoreAfterLoss(file);
  const as = (reader) => on(restored, reader);
  const everything = JSON.stringify(await contentsOf(restored.context.db));
  for (const trace of [leaver.id, leaver.email, 'Unutulacak'])
    expect(everything).not.toContain(trace);
  expect(await wasDeleted(restored.context.db, passerby.id)).toBe(true);
  expect(await codeOf(as(robbed)(getMe))).toBe('unauthorized');
  expect((await as(friend)(circles.listSharedBooks)).books).toMatchObject([{ title: 'Huzur' }]);
  expect((await as(removed)(circles.listCircles)).circles).toEqual([]);
  expect((await as(removed)(getHousehold)).members).toEqual([]);
  const housemate = await new SimulatedDevice(as(follower)).start();
  await housemate.sync();
  expect(housemate.library.rows('book').filter(({ ownerId }) => ownerId)).toMatchObject([
    { title: 'Huzur' },
  ]);
  for (const old of [invitation, handedOver.invitation])
    expect(await codeOf(as(removed)(circles.joinCircle, old))).toBe('invite_unknown');
  expect((await as(host)(circles.listCircles)).circles).toMatchObject([{ role: 'member' }]);
  expect(await codeOf(as(blocked)(community.getProfile, about(friend)))).toBe('not_found');
  expect(await codeOf(as(friend)(community.getProfile, about(rude)))).toBe('not_found');
  expect(await codeOf(as(friend)(community.getProfile, about(host)))).toBe('ok');
  expect(await codeOf(as(follower)(community.follow, about(friend)))).toBe('requests_off');
  expect((await rafta(restored, 'moderator', 'list')).lines).toEqual([moderator.email]);
});

const editLog = (edit) => async (log) => writeFile(log, edit(await readFile(log, 'utf8')));

it.each([
  ['is missing', /is missing/, (log) => rm(log)],
  ['is empty', /damaged/, editLog(() => '')],
  ['has lost its last line', /damaged/, editLog((text) => text.replace(/\n.*$/, ''))],
  ['has a damaged line', /damaged/, editLog((text) => text.replace('"share"', '"shore"'))],
])('gives no access back, and loses no write, if the log %s', async (_name, reason, damage) => {
  const server = await serverForTest();
  const [owner, removed] = await newReaders(server, 2);
  await newModerator(server);
  const { params, diary, invitation } = await sharedCircle(owner, removed);
  let call = owner.call;
  const device = await new SimulatedDevice((...request) => call(...request)).start();
  const file = await backUpToFolder(server);

  await device.save([record('book', { title: 'Sent' })]);
  await device.sync();
  await device.save([record('book', { title: 'Waiting' })]);
  await owner.call(circles.unshare, diary);
  await owner.call(circles.removeMember, { params: { ...params, readerId: removed.id } });
  await damage(await logOf(server));

  const restored = await restoreAfterLoss(file);
  expect(restored.output).toMatch(reason);
  call = on(restored, owner);
  expect(await codeOf(call(getMe))).toBe('unauthorized');
  const outsider = await restored.signIn(removed.email);
  expect((await outsider.call(circles.listCircles)).circles).toEqual([]);
  expect(await codeOf(outsider.call(circles.joinCircle, invitation))).toBe('invite_unknown');
  expect((await rafta(restored, 'moderator', 'list')).lines).toEqual([]);

  ({ call } = await restored.signIn(owner.email));
  expect((await call(circles.listCircles)).circles).toMatchObject([{ sharedByMe: { book: [] } }]);
  await device.sync();
  const other = await new SimulatedDevice(call).start();
  await other.sync();
  const titles = [...other.library.rows('book')].map(({ title }) => title);
  expect(titles.sort()).toEqual(['Günlük', 'Huzur', 'Sent', 'Waiting']);

  // The log that the restored database began does not vouch for the old backup.
  expect(await codeOf(on(await restoreAfterLoss(file), removed)(getMe))).toBe('unauthorized');
});

it('trusts a copy of the folder only on the operator’s word', async () => {
  const server = await serverForTest();
  const [early, late] = await newReaders(server, 2);
  const file = await backUpToFolder(server);
  await early.call(signOut);
  const copy = await scratchFolder();
  await cp(folderOf(server), copy, { recursive: true });
  await late.call(signOut);
  const copied = file.replace(folderOf(server), copy);

  const closed = await restoreAfterLoss(copied);
  expect(closed.output).toContain('is a copy');
  expect(await codeOf(on(closed, late)(getMe))).toBe('unauthorized');
  const kept = await restoreAfterLoss(copied, '--keep-access');
  expect(await codeOf(on(kept, late)(getMe))).toBe('ok');
  expect(await codeOf(on(kept, early)(getMe))).toBe('unauthorized');
});

it('is not misled by a database that a server began after the loss', async () => {
  const server = await serverForTest();
  const [stayer, robbed] = await newReaders(server, 2);
  const file = await backUpToFolder(server);
  await robbed.call(signOut);

  const afresh = await serverForTest({ settings: { RAFTA_BACKUP_DIR: folderOf(server) } });
  const [newcomer, visitor] = await newReaders(afresh, 2);
  await visitor.call(signOut);
  expect((await rafta(afresh, 'restore', file)).failure).toBeUndefined();
  const answers = [stayer, newcomer, robbed].map((reader) => codeOf(on(afresh, reader)(getMe)));
  expect(await Promise.all(answers)).toEqual(['ok', 'ok', 'unauthorized']);
});

it('signs a reader out when the log cannot be written, and no longer trusts it', async () => {
  const server = await serverForTest();
  const [robbed, later] = await newReaders(server, 2);
  const file = await backUpToFolder(server);
  const log = await logOf(server);
  await rm(log);
  await symlink(join(await scratchFolder(), 'unmounted/log'), log);

  await robbed.call(signOut);
  expect((await rafta(server, 'check')).lines[2]).toMatch(/^warning Backups: .*withdrawal log/);
  await later.call(signOut);
  expect(await codeOf(on(await restoreAfterLoss(file), robbed)(getMe))).toBe('unauthorized');
});

it('revives no share that ended with its book or shelf', async () => {
  const server = await serverForTest();
  const [owner, friend] = await newReaders(server, 2);
  const { params, diary } = await sharedCircle(owner, friend);
  const room = record('room', { name: 'Salon' });
  const bookcase = record('bookcase', { roomId: room.entityId, name: 'Pencere yanı' });
  const shelf = record('shelf', { bookcaseId: bookcase.entityId });
  await owner.push(
    room,
    bookcase,
    shelf,
    record('book', { title: 'Yaban', shelfId: shelf.entityId }),
  );
  await owner.call(circles.share, { params: { ...params, kind: 'shelf', itemId: shelf.entityId } });
  const file = await backUpToFolder(server);
  await owner.push(removal(shelf), removal({ entity: 'book', entityId: diary.params.itemId }));

  const { books } = await on(await restoreAfterLoss(file), friend)(circles.listSharedBooks);
  expect(books.map(({ title }) => title)).toEqual(['Huzur']);
});

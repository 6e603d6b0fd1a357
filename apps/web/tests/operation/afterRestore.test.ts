import { join } from 'node:path';
import {
  deleteMe,
  getMe,
  requestCode,
  signOutOthers,
  updateMe,
  verifyCode,
} from '@rafta/types/endpoints/account';
import {
  joinCircle,
  listCircles,
  listSharedBooks,
  removeMember,
  replaceInviteCode,
  share,
  unshare,
} from '@rafta/types/endpoints/circles';
import {
  block,
  follow,
  getProfile,
  getStats,
  listReaders,
  unfollow,
} from '@rafta/types/endpoints/community';
import { coverIdOf, getCover, uploadCover } from '@rafta/types/endpoints/media';
import { expect, it } from 'vitest';
import { setStaffRole } from '../../src/server/modules/people/moderation/staffRole';
import {
  about,
  circleOf,
  codeOf,
  edit,
  loanTo,
  newModerator,
  newReader,
  newReaders,
  record,
} from '../people/support';
import { shelfPicture } from '../support/shelfPicture';
import { newEmail, serverForFile, serverForTest } from '../support/useServer';
import { contentsOf, rafta, scratchFolder } from './support';

const server = await serverForFile();

async function backUp() {
  const file = join(await scratchFolder(), 'backup');
  await rafta(server, 'backup', file);
  return file;
}

it('keeps later accounts, sign-ins, covers and blocks, and revives no account or token', async () => {
  const [leaver, robbed, renamed] = await newReaders(server, 3);
  await leaver.push(record('book', { title: 'Unutulacak' }));
  await circleOf(leaver, renamed);
  const file = await backUp();

  await leaver.call(deleteMe);
  const newPhone = await server.signIn(robbed.email);
  await newPhone.call(signOutOthers);
  await newPhone.call(block, about(renamed));
  await renamed.call(updateMe, { body: { nickname: 'Mümtaz' } });
  const newcomer = await newReader(server, renamed.nickname);
  const { coverUrl } = await newcomer.call(uploadCover, { body: await shelfPicture() });
  expect((await rafta(server, 'restore', file)).failure).toBeUndefined();

  const everything = JSON.stringify(await contentsOf(server.context.db));
  for (const trace of [leaver.id, leaver.email, 'Unutulacak'])
    expect(everything).not.toContain(trace);
  expect((await renamed.call(listCircles)).circles).toHaveLength(1);
  expect(await codeOf(robbed.call(getMe))).toBe('unauthorized');
  expect(await newPhone.call(getMe)).toMatchObject({ id: robbed.id });
  expect(await codeOf(renamed.call(getProfile, about(robbed)))).toBe('not_found');
  expect(await newcomer.call(getMe)).toMatchObject(newcomer.person);
  const { readers } = await newcomer.call(listReaders, { query: { q: 'umta' } });
  expect(readers).toMatchObject([{ nickname: 'Mümtaz' }]);
  expect(await codeOf(server.call(getCover, { params: { id: coverIdOf(coverUrl) } }))).toBe('ok');
});

it('keeps circles and shares as they are now, and can be undone', async () => {
  const [owner, friend, removed, joiner] = await newReaders(server, 4);
  const circle = await circleOf(owner, friend, removed);
  const closed = await circleOf(removed);
  const [withdrawn, later] = ['Günlük', 'Huzur'].map((title) => record('book', { title }));
  const loan = loanTo(removed, circle, later);
  await owner.push(withdrawn, later, loan);
  const params = { circleId: circle.id };
  const item = (book) => ({ params: { ...params, kind: 'book', itemId: book.entityId } });
  await owner.call(share, item(withdrawn));
  const file = await backUp();

  const unsaved = record('book', { title: 'Tutunamayanlar' });
  await owner.push(unsaved);
  await owner.call(unshare, item(withdrawn));
  for (const book of [later, unsaved]) await owner.call(share, item(book));
  await joiner.call(joinCircle, { body: { code: circle.inviteCode } });
  await owner.call(removeMember, { params: { ...params, readerId: removed.id } });
  await owner.call(replaceInviteCode, { params });
  await removed.call(removeMember, { params: { circleId: closed.id, readerId: removed.id } });
  const undo = await backUp();
  const seenBy = async ({ call }) => (await call(listSharedBooks)).books.map(({ title }) => title);

  expect((await rafta(server, 'restore', file)).failure).toBeUndefined();
  expect(await seenBy(friend)).toEqual(['Huzur']);
  expect((await removed.call(listCircles)).circles).toEqual([]);
  expect(await owner.fieldsOf(loan)).not.toHaveProperty('borrowerUserId', removed.id);
  await expect(removed.call(joinCircle, { body: { code: circle.inviteCode } })).rejects.toThrow();
  await owner.push(edit(unsaved, unsaved.set));
  expect(await seenBy(joiner)).toEqual(['Huzur', 'Tutunamayanlar']);

  await server.clock.advance(1000);
  expect((await rafta(server, 'restore', undo)).failure).toBeUndefined();
  expect(await seenBy(joiner)).toEqual(['Huzur', 'Tutunamayanlar']);
});

it('keeps suspensions, staff roles and follows as they are now', async () => {
  const [rude, forgiven, followed, follower] = await newReaders(server, 6);
  const moderator = await newModerator(server);
  await followed.call(updateMe, { body: { acceptsRequests: true } });
  await follower.call(follow, about(followed));
  for (const reader of [rude, ...(await newReaders(server, 5))])
    await reader.push(
      record('book', { title: 'Huzur', authors: ['Tanpınar'], status: 'finished' }),
    );
  await moderator.decide({ action: 'suspend', readerId: forgiven.id });
  const before = await follower.call(getStats);
  const file = await backUp();

  await moderator.decide({ action: 'suspend', readerId: rude.id });
  await moderator.decide({ action: 'restore', readerId: forgiven.id });
  await setStaffRole(server.context, moderator.email, false);
  await follower.call(unfollow, about(followed));
  await followed.call(updateMe, { body: { acceptsRequests: false } });
  const seen = () =>
    Promise.all([follower.call(getStats), follower.call(getProfile, about(followed))]);
  const present = await seen();
  expect(present[0]).not.toEqual(before);

  expect((await rafta(server, 'restore', file)).failure).toBeUndefined();
  expect(await seen()).toEqual(present);
  expect(await codeOf(follower.call(getProfile, about(rude)))).toBe('not_found');
  expect(await codeOf(follower.call(getProfile, about(forgiven)))).toBe('ok');
  expect(await codeOf(moderator.decide({ action: 'restore', readerId: rude.id }))).toBe(
    'forbidden',
  );
});

it('gives an account that was lost with the database its id back, and no other id', async () => {
  const [stayer, leaver] = await newReaders(server, 2);
  await leaver.call(deleteMe);
  const file = await backUp();
  const lost = await newReader(server);
  const elsewhere = await serverForTest();
  await rafta(elsewhere, 'restore', file);

  async function idOnSigningIn(email, formerId) {
    await elsewhere.call(requestCode, { body: { email } });
    const code = await elsewhere.mailbox.latestCode(email);
    return (await elsewhere.call(verifyCode, { body: { email, code, formerId } })).user.id;
  }
  expect(await idOnSigningIn(lost.email, lost.id)).toBe(lost.id);
  expect(await idOnSigningIn(leaver.email, leaver.id)).not.toBe(leaver.id);
  expect(await idOnSigningIn(newEmail(), stayer.id)).not.toBe(stayer.id);
});

import { join } from 'node:path';
import {
  deleteMe,
  getMe,
  requestCode,
  signOutOthers,
  updateMe,
  verifyCode,
} from '@rafta/types/endpoints/account';
import { listCircles } from '@rafta/types/endpoints/circles';
import { block, getProfile } from '@rafta/types/endpoints/community';
import { coverIdOf, getCover, uploadCover } from '@rafta/types/endpoints/media';
import { expect, it } from 'vitest';
import { about, circleOf, codeOf, newReader, newReaders, record } from '../people/cast';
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
  expect(await newcomer.call(getMe)).toMatchObject({ id: newcomer.id, nickname: null });
  expect(await codeOf(server.call(getCover, { params: { id: coverIdOf(coverUrl) } }))).toBe('ok');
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

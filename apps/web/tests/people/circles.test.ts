import { PEOPLE_LIMITS } from '@rafta/types';
import * as circles from '@rafta/types/endpoints/circles';
import { block } from '@rafta/types/endpoints/community';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { refreshSharedBooks } from '../../src/server/modules/people/circles/sharedBookIndex';
import { sharedBooks } from '../../src/server/platform/db/tables/circles';
import { serverForFile, tally } from '../support/useServer';
import { about, circleOf, codeOf, edit, newReaders, record, removal } from './support';

const { createCircle, joinCircle, listCircles, updateCircle, removeMember } = circles;
const { replaceInviteCode, share, unshare, listSharedBooks } = circles;
const server = await serverForFile();

const seenBy = async ({ call }) => (await call(listCircles)).circles;
const join = ({ call }, code) => codeOf(call(joinCircle, { body: { code } }));
const member = (circle, { id }) => ({ params: { circleId: circle.id, readerId: id } });
const item = (circle, { entity, entityId }) => ({
  params: { circleId: circle.id, kind: entity, itemId: entityId },
});
const titles = async ({ call }, query = {}) =>
  (await call(listSharedBooks, { query })).books.map(({ title }) => title);

function shelving() {
  const room = record('room', { name: 'Salon' });
  const bookcase = record('bookcase', { roomId: room.entityId, name: 'Köşe' });
  return [room, bookcase, record('shelf', { bookcaseId: bookcase.entityId })];
}

it('takes a code as people type it, and only the current one', async () => {
  const [owner, friend, late] = await newReaders(server, 3);
  const circle = await circleOf(owner);
  const code = circle.inviteCode;
  expect(code).toMatch(/^[A-Z2-9]{8}$/);
  expect(await join(friend, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase())).toBe('ok');
  expect(await join(friend, code)).toBe('ok');
  expect(await seenBy(friend)).toMatchObject([
    { inviteCode: null, members: [owner.person, friend.person] },
  ]);

  await owner.call(replaceInviteCode, member(circle, owner));
  expect(await join(late, code)).toBe('invite_unknown');
  const [{ inviteCode }] = await seenBy(owner);
  expect(await join(late, inviteCode)).toBe('ok');
  await owner.call(removeMember, member(circle, late));
  expect(await seenBy(late)).toEqual([]);
  expect(await join(late, inviteCode)).toBe('invite_unknown');
});

it('stops guessing, even in parallel and even with the right code', async () => {
  const [owner, guesser] = await newReaders(server, 2);
  const guesses = Array.from({ length: 14 }, () =>
    guesser.call(joinCircle, { body: { code: '00000000' } }),
  );
  expect(await tally(guesses)).toEqual({ invite_unknown: 10, rate_limited: 4 });
  expect(await join(guesser, (await circleOf(owner)).inviteCode)).toBe('rate_limited');
});

it('holds its limits when readers race for the last places', async () => {
  const [owner, ...crowd] = await newReaders(server, PEOPLE_LIMITS.membersPerCircle + 2);
  const body = { code: (await circleOf(owner)).inviteCode };
  expect(await tally(crowd.map(({ call }) => call(joinCircle, { body })))).toEqual({
    ok: 49,
    circle_full: 2,
  });
  for (let made = 1; made < PEOPLE_LIMITS.circlesPerReader; made++) await circleOf(owner);
  expect(await codeOf(owner.call(createCircle, { body: { name: 'Fazla' } }))).toBe(
    'too_many_circles',
  );
});

it('is renamed, handed over, inherited, and closed by its last member', async () => {
  const [first, second, third, outsider] = await newReaders(server, 4);
  const circle = await circleOf(first, second, third);
  const update = (by, body) => codeOf(by.call(updateCircle, { ...member(circle, by), body }));
  expect(await update(first, { name: 'Siktir kulübü' })).toBe('name_refused');
  expect(await update(first, { ownerId: outsider.id })).toBe('not_found');
  expect(await update(first, { name: ' Pazar ', ownerId: third.id })).toBe('ok');
  expect(await update(first, { name: 'Benim' })).toBe('forbidden');

  await third.call(removeMember, member(circle, third));
  expect(await seenBy(first)).toMatchObject([{ name: 'Pazar', role: 'owner' }]);
  await first.call(removeMember, member(circle, first));
  const [{ inviteCode }] = await seenBy(second);
  await second.call(removeMember, member(circle, second));
  expect(await join(outsider, inviteCode)).toBe('invite_unknown');
});

it('shares what stands on a shared shelf now, and single books wherever they stand', async () => {
  const [owner, friend] = await newReaders(server, 2);
  const circle = await circleOf(owner, friend);
  const furniture = shelving();
  const shelf = furniture.at(-1);
  const onShelf = (title) => record('book', { title, shelfId: shelf.entityId });
  const [huzur, eylul, secret] = [
    onShelf('Huzur'),
    onShelf('Eylül'),
    record('book', { title: 'Yaban' }),
  ];
  await owner.push(...furniture, huzur, eylul, secret);
  expect(await titles(friend)).toEqual([]);
  expect(await codeOf(friend.call(share, item(circle, secret)))).toBe('not_found');

  await owner.call(share, item(circle, shelf));
  await owner.call(share, item(circle, eylul));
  expect(await titles(friend)).toEqual(['Eylül', 'Huzur']);
  await owner.push(
    edit(huzur, { shelfId: null }),
    edit(eylul, { title: 'Zeytindağı' }),
    onShelf('Cemile'),
  );
  expect(await titles(friend)).toEqual(['Cemile', 'Zeytindağı']);
  await owner.push(removal(furniture[0]));
  expect(await titles(friend)).toEqual(['Zeytindağı']);
  expect((await seenBy(owner))[0].sharedByMe).toEqual({ book: [eylul.entityId], shelf: [] });
  await owner.call(unshare, item(circle, eylul));
  expect(await titles(friend)).toEqual([]);

  await owner.call(share, item(circle, eylul));
  await owner.call(removeMember, member(circle, owner));
  expect(await titles(friend)).toEqual([]);
});

it('shares a back row, a pile and a box each by itself, and no book that has left', async () => {
  const [owner, friend] = await newReaders(server, 2);
  const circle = await circleOf(owner, friend);
  const [room, bookcase, front] = shelving();
  const back = record('shelf', { bookcaseId: bookcase.entityId, behindId: front.entityId });
  const pieces = ['pile', 'box'].map((kind) =>
    record('bookcase', { roomId: room.entityId, name: kind, kind }),
  );
  const [pile, box] = pieces.map(({ entityId }) => record('shelf', { bookcaseId: entityId }));
  const books = Object.entries({ front, back, pile, box }).map(([title, { entityId }]) =>
    record('book', { title, shelfId: entityId }),
  );
  const [inFront, behind] = books;
  await owner.push(room, bookcase, front, back, ...pieces, pile, box, ...books);

  await owner.call(share, item(circle, front));
  expect(await titles(friend)).toEqual(['front']);
  await owner.push(edit(inFront, { shelfId: box.entityId }));
  expect(await titles(friend)).toEqual([]);

  await owner.push(edit(behind, { ownership: 'sold' }));
  for (const row of [back, pile, box]) await owner.call(share, item(circle, row));
  expect(await titles(friend)).toEqual(['box', 'front', 'pile']);
  await owner.push(edit(behind, { ownership: 'owned' }), edit(inFront, { ownership: 'lost' }));
  expect(await titles(friend)).toEqual(['back', 'box', 'pile']);
  await owner.push(
    edit(pieces[1], { trashedAt: new Date(server.context.clock.now()).toISOString() }),
  );
  expect(await titles(friend)).toEqual(['back', 'pile']);
});

it('searches and pages friends’ books in Turkish order, once across circles', async () => {
  const [owner, friend] = await newReaders(server, 2);
  const furniture = shelving();
  const volumes = Array.from({ length: 45 }, (_, index) => `İnce Memed ${index + 1}`);
  const sorted = ['Cemile', 'Çalıkuşu', 'Işık', ...volumes];
  const set = {
    authors: ['Yaşar Kemal'],
    shelfId: furniture[2].entityId,
    coverUrl: 'https://example.org/seen.gif',
  };
  await owner.push(
    ...furniture,
    ...sorted.toReversed().map((title) => record('book', { title, ...set })),
  );
  for (const circle of [await circleOf(owner, friend), await circleOf(friend, owner)]) {
    await owner.call(share, item(circle, furniture[2]));
  }

  const { books, next } = await friend.call(listSharedBooks);
  expect([...books.map(({ title }) => title), ...(await titles(friend, { cursor: next }))]).toEqual(
    sorted,
  );
  expect(books[0]).toMatchObject({ owner: owner.person, coverUrl: null, lent: false });
  expect(await titles(friend, { q: 'yasar CALIKUSU' })).toEqual(['Çalıkuşu']);
  expect(await titles(owner)).toEqual([]);
});

async function friendWith(books) {
  const [owner, friend] = await newReaders(server, 2);
  const furniture = shelving();
  const shelfId = furniture[2].entityId;
  await owner.push(...furniture, ...books.map((set) => record('book', { ...set, shelfId })));
  await owner.call(share, item(await circleOf(owner, friend), furniture[2]));
  return { owner, friend };
}

it('forgives in friends’ books what the app does, and searches nothing private', async () => {
  const volumes = Array.from({ length: 230 }, (_, index) => `Günlük ${index + 1}`);
  const { friend } = await friendWith([
    { title: 'Aşk-ı Memnu', isbn: '9754180083', tags: ['gizli'] },
    { title: 'Çalıkuşu', publisher: 'İnkılâp', series: [{ name: 'Saklı', number: null }] },
    { title: 'The Idiot', authors: ['Fyodor Dostoyevsky'] },
    ...volumes.map((title) => ({ title, authors: ['Dostoyevski'] })),
  ]);
  for (const q of ['aski memnu', 'memnu 9789754180084', '975-418-008-3', 'mennu']) {
    expect(await titles(friend, { q })).toEqual(['Aşk-ı Memnu']);
  }
  for (const q of ['cali kusu', "inkilap'tan"])
    expect(await titles(friend, { q })).toEqual(['Çalıkuşu']);
  for (const q of ['gizli', 'sakli']) expect(await titles(friend, { q })).toEqual([]);
  expect(await titles(friend, { q: 'dostoyevsky' })).toEqual([
    'The Idiot',
    ...volumes.slice(0, 39),
  ]);
  expect(await titles(friend, { q: 'dostoyevsky', cursor: '200' })).toEqual(volumes.slice(199));
});

it('rewrites the listings that 0.1.1 stored, and finds their titles meanwhile', async () => {
  const { db } = server.context;
  const { owner, friend } = await friendWith([
    { title: 'Huzur', publisher: 'Dergâh', isbn: '9754180083' },
  ]);
  await db
    .update(sharedBooks)
    .set({ words: 'huzur 9754180083', isbn: null })
    .where(eq(sharedBooks.ownerId, owner.id));
  expect(await titles(friend, { q: 'huzur' })).toEqual(['Huzur']);
  await refreshSharedBooks.run(server.context);
  expect(await titles(friend, { q: 'dergah 9789754180084' })).toEqual(['Huzur']);
});

it('hides blocked members from each other, and lets nobody hide from the owner', async () => {
  const [owner, a, b] = await newReaders(server, 3);
  const circle = await circleOf(owner, a, b);
  await a.call(block, about(b));
  expect(await seenBy(b)).toMatchObject([{ members: [owner.person, b.person] }]);

  await b.call(block, about(owner));
  expect(await seenBy(b)).toEqual([]);
  expect(await join(b, circle.inviteCode)).toBe('invite_unknown');
});

it.each(['taken over', 'inherited'])(
  'removes nobody when %s by a member who has blocked another',
  async (how) => {
    const [owner, heir, blocked, witness, outsider] = await newReaders(server, 5);
    const circle = await circleOf(owner, heir, blocked, witness);
    await heir.call(block, about(blocked));
    if (how === 'inherited') await owner.call(removeMember, member(circle, owner));
    else await owner.call(updateCircle, { ...member(circle, owner), body: { ownerId: heir.id } });
    await heir.call(block, about(outsider));

    const idsSeenBy = async (reader) => (await seenBy(reader))[0].members.map(({ id }) => id);
    expect(await seenBy(heir)).toMatchObject([{ role: 'owner' }]);
    expect(await idsSeenBy(witness)).toContain(blocked.id);
    expect(await idsSeenBy(heir)).not.toContain(blocked.id);
    expect(await idsSeenBy(blocked)).not.toContain(heir.id);
  },
);

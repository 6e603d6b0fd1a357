import { deleteMe, getMe, updateMe } from '@rafta/types/endpoints/account';
import { listCircles, share, updateCircle } from '@rafta/types/endpoints/circles';
import { block, follow, getProfile, getStats } from '@rafta/types/endpoints/community';
import { fileReport } from '@rafta/types/endpoints/moderation';
import { listNotices, registerPush } from '@rafta/types/endpoints/notices';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  listAudit,
  listHiddenNames,
  listReports,
} from '../../src/server/modules/people/moderation/lists';
import { mailNewReports } from '../../src/server/modules/people/moderation/mails';
import { factsInDatabase } from '../support/schemaFacts';
import { serverForTest } from '../support/useServer';
import { about, circleOf, codeOf, loanTo, newModerator, newReaders, record } from './support';

async function staffed(readerCount = 2) {
  const server = await serverForTest();
  const { db } = server.context;
  return {
    server,
    db,
    moderator: await newModerator(server),
    readers: await newReaders(server, readerCount),
    queue: async (state = 'open') =>
      (await listReports(db, state, 1)).rows.map(({ report }) => report),
  };
}

const report = ({ call }, subject, text?) =>
  codeOf(call(fileReport, { body: { subject, reason: 'offensive', text } }));
const rename = ({ call }, nickname) => codeOf(call(updateMe, { body: { nickname } }));

it('takes a report from filing to suspension and back, mailing only plain text', async () => {
  const { server, db, moderator, readers, queue } = await staffed();
  const [reporter, target] = readers;
  const subject = { kind: 'reader', id: target.id };
  await target.call(block, about(reporter));
  await report(reporter, subject, '<b>kaba</b>\r\nBcc: x@example.org');
  await report(reporter, subject, '<b>kaba</b>\r\nBcc: x@example.org');
  expect(await queue()).toMatchObject([{ content: target.nickname, targetId: target.id }]);
  await mailNewReports.run(server.context);
  await mailNewReports.run(server.context);
  const toStaff = await server.mailbox.messages(moderator.email);
  expect(toStaff).toMatchObject([{ text: expect.stringContaining('waiting at /admin: 1') }]);
  expect(JSON.stringify(toStaff)).not.toMatch(/kaba|x@example/);

  await moderator.decide({ action: 'suspend', readerId: target.id }, 'Second time');
  expect([await queue(), await queue('actioned')]).toMatchObject([[], [{ subject: target.id }]]);
  expect(await codeOf(moderator.call(getProfile, about(target)))).toBe('not_found');
  expect(await target.call(listNotices)).toMatchObject({
    suspended: true,
    notices: [{ kind: 'suspended' }],
  });
  const [mail] = await server.mailbox.messages(target.email);
  expect(mail.text).toContain(`${target.nickname},`);
  expect(mail.subject).not.toContain(target.nickname);
  const book = record('book', { title: 'Huzur' });
  await target.push(book);
  expect(await target.fieldsOf(book)).toMatchObject({ title: 'Huzur' });

  await moderator.decide({ action: 'restore', readerId: target.id });
  expect(await moderator.call(getProfile, about(target))).toMatchObject(target.person);
  expect((await listAudit(db, 1)).rows).toMatchObject([
    { moderator: moderator.email, entry: { action: 'restore' } },
    { entry: { action: 'suspend', name: target.nickname, note: 'Second time' } },
    { moderator: null, entry: { action: 'grant' } },
  ]);
});

it('refuses offensive, staff-like and hidden nicknames', async () => {
  const { db, moderator, readers } = await staffed();
  const [reader, reformed] = readers;
  for (const name of ['Rafta Destek', 'm0derat0r', 'OROSPU çocuğu']) {
    expect(await rename(reader, name)).toBe('nickname_refused');
  }
  await rename(reformed, 'uslu okur');
  for (const { id, nickname: name } of readers) {
    await moderator.decide({ action: 'hide', content: { kind: 'reader', id, name } });
  }
  expect((await reformed.call(getMe)).nickname).toBe('uslu okur');
  expect((await reader.call(getMe)).nickname).not.toBe(reader.nickname);
  expect(await rename(reader, reader.nickname.toUpperCase())).toBe('nickname_refused');

  for (const { id } of (await listHiddenNames(db, 1)).rows) {
    await moderator.decide({ action: 'unhide', hiddenId: id });
  }
  expect(await rename(reader, reader.nickname)).toBe('ok');
});

it('hides a reported circle name, author and topic', async () => {
  const { moderator, readers, queue } = await staffed(5);
  const [owner, member] = readers;
  const { id, name } = await circleOf(owner, member);
  for (const { push } of readers) {
    await push(record('book', { title: 'İlan', authors: ['Ucuz Kitap'], topics: ['indirim'] }));
  }
  await owner.push(record('book', { title: 'Günlük', authors: ['Az Bilinen'] }));
  expect((await member.call(getStats)).topAuthors).toHaveLength(1);
  expect(await report(member, { kind: 'author', name: 'Az Bilinen' })).toBe('not_found');

  for (const content of [
    { kind: 'circle', id, name },
    { kind: 'author', name: 'UCUZ KİTAP' },
    { kind: 'topic', name: 'indirim' },
  ]) {
    expect(await report(member, content)).toBe('ok');
    await moderator.decide({ action: 'hide', content });
  }
  expect(await queue()).toEqual([]);
  expect(await member.call(getStats)).toMatchObject({ readers: 5, topAuthors: [], topTopics: [] });
  expect((await member.call(listCircles)).circles).toMatchObject([{ name: null }]);
  expect(await codeOf(owner.call(updateCircle, { params: { circleId: id }, body: { name } }))).toBe(
    'name_refused',
  );
});

it('queues a librarian’s answer, and settles each report once', async () => {
  const { moderator, readers, queue } = await staffed(1);
  await report(readers[0], { kind: 'answer', answer: 'Sonunda kahraman ölür.' });
  const [{ id: reportId, content }] = await queue();
  expect(content).toBe('Sonunda kahraman ölür.');
  await moderator.decide({ action: 'dismiss', reportId });
  expect(await codeOf(moderator.decide({ action: 'resolve', reportId }))).toBe('not_found');
  expect(await queue('dismissed')).toHaveLength(1);
});

it('leaves a deleted reader in no table, and others their circle and loans', async () => {
  const { db, moderator: leaver, readers } = await staffed(4);
  const [friend, foe] = readers;
  const book = record('book', { title: 'Huzur' });
  for (const { push } of [leaver, ...readers]) await push(book);
  const circle = await circleOf(leaver, friend);
  const loan = loanTo(leaver, circle, book);
  await friend.push(loanTo(leaver, circle, book, { state: 'returned' }), loan);
  await leaver.push(loanTo(friend, circle, book));
  await leaver.call(share, {
    params: { circleId: circle.id, kind: 'book', itemId: book.entityId },
  });
  await leaver.call(registerPush, { body: { token: 'phone', language: 'tr' } });
  await leaver.call(updateMe, { body: { acceptsRequests: true } });
  await friend.call(follow, about(leaver));
  await report(foe, { kind: 'reader', id: leaver.id });
  await report(leaver, { kind: 'reader', id: foe.id });
  await foe.call(block, about(leaver));
  await leaver.decide(
    { action: 'hide', content: { kind: 'reader', id: leaver.id, name: leaver.nickname } },
    leaver.email,
  );
  expect((await friend.call(getStats)).readers).toBe(5);

  await leaver.call(deleteMe);
  const tables = new Set((await factsInDatabase(db)).map((fact) => fact.split(' ')[0]));
  for (const table of tables) {
    const rows = JSON.stringify(await db.execute(sql.raw(`select * from ${table}`)));
    for (const trace of [leaver.id, leaver.email, leaver.nickname])
      expect(rows, table).not.toContain(trace);
  }
  expect((await listAudit(db, 1)).rows).toHaveLength(2);
  expect((await friend.call(getStats)).readers).toBeNull();
  expect((await friend.call(listCircles)).circles).toMatchObject([{ role: 'owner' }]);
  expect(await friend.fieldsOf(loan)).toMatchObject({
    borrowerName: expect.stringMatching(/^okur-/),
    state: 'out',
  });
});

import { getMe, updateMe } from '@rafta/types/endpoints/account';
import { listSharedBooks, removeMember, share } from '@rafta/types/endpoints/circles';
import { block } from '@rafta/types/endpoints/community';
import { answerLoan, listBorrowed, listCircleLoans } from '@rafta/types/endpoints/loans';
import { listNotices, registerPush } from '@rafta/types/endpoints/notices';
import { expect, it } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { DAY } from '../../src/server/platform/services/clock';
import { serverForFile } from '../support/useServer';
import {
  about,
  circleOf,
  codeOf,
  edit,
  loanTo,
  newModerator,
  newReaders,
  record,
  removal,
} from './support';

const server = await serverForFile();
const UNLINKED = { circleId: null, borrowerUserId: null, acceptedAt: null, state: 'out' };

async function lending() {
  const [lender, borrower, onlooker, stranger] = await newReaders(server, 4);
  const circle = await circleOf(onlooker, lender, borrower);
  const books = [1, 2, 3, 4, 5].map((number) => record('book', { title: `Cilt ${number}` }));
  const book = record('book', { title: 'Huzur' });
  await lender.push(...books, book);
  const loan = loanTo(borrower, circle, book);
  const params = { lenderId: lender.id, loanId: loan.entityId, circleId: circle.id };
  return {
    ...{ lender, borrower, onlooker, stranger, circle, book, loan, params },
    answer: (answer, by = borrower) => codeOf(by.call(answerLoan, { params, body: { answer } })),
    borrowed: async (by = borrower) => (await by.call(listBorrowed)).loans,
    leave: ({ id, call }) => call(removeMember, { params: { ...params, readerId: id } }),
  };
}

const newsOf = async ({ call }) => (await call(listNotices)).notices.map(({ kind }) => kind);

it('goes from lending through acceptance to return, even once the book is locked', async () => {
  const { lender, borrower, loan, answer, borrowed } = await lending();
  await borrower.call(registerPush, { body: { token: borrower.id, language: 'en' } });
  await lender.push(loan);
  expect(await borrowed()).toMatchObject([
    { book: { title: 'Huzur' }, lender: lender.person, acceptedAt: null },
  ]);
  await expect
    .poll(() => server.control('/pushes'), { timeout: 30_000 })
    .toEqual([
      { token: borrower.id, text: `${lender.nickname} lent you “Huzur”.`, link: 'rafta://loans' },
    ]);

  await server.clock.advance(8 * DAY);
  expect([await answer('accept'), await answer('accept'), await answer('decline')]).toEqual([
    'ok',
    'ok',
    'forbidden',
  ]);
  expect(await lender.fieldsOf(loan)).toMatchObject({
    acceptedAt: expect.any(String),
    state: 'out',
  });
  expect([await answer('return'), await answer('return')]).toEqual(['ok', 'loan_closed']);
  expect(await lender.fieldsOf(loan)).toMatchObject({
    returnedAt: expect.any(String),
    state: 'returned',
  });
  expect(await borrowed()).toEqual([]);
  expect(await newsOf(lender)).toEqual(['loan_returned', 'loan_accepted']);
  expect(await newsOf(borrower)).toEqual(['loan_offered']);
});

it('lets no lender accept for the borrower, or carry an acceptance to someone else', async () => {
  const { lender, onlooker, loan, answer, borrowed } = await lending();
  await lender.push(edit(loan, { ...loan.set, acceptedAt: '2020-01-05T10:00:00Z' }));
  expect((await lender.fieldsOf(loan)).acceptedAt).toBeNull();
  expect([await answer('accept', lender), await answer('accept', onlooker)]).toEqual([
    'not_found',
    'not_found',
  ]);

  await answer('accept');
  await lender.push(edit(loan, { acceptedAt: null, dueAt: '2020-02-01' }));
  expect(await borrowed()).toMatchObject([{ acceptedAt: expect.any(String), dueAt: '2020-02-01' }]);
  await lender.push(edit(loan, { borrowerUserId: onlooker.id }));
  expect(await borrowed()).toEqual([]);
  expect(await borrowed(onlooker)).toMatchObject([{ acceptedAt: null }]);
});

it('drops the link to a reader or circle that is not the lender’s, and tells nobody', async () => {
  const { lender, borrower, stranger, circle, book, borrowed } = await lending();
  const [outward, inward] = [loanTo(stranger, circle, book), loanTo(borrower, circle, book)];
  await lender.push(outward);
  await stranger.push(book, inward);
  expect(await lender.fieldsOf(outward)).toMatchObject(UNLINKED);
  expect(await stranger.fieldsOf(inward)).toMatchObject(UNLINKED);
  for (const named of [stranger, borrower]) {
    expect([await borrowed(named), await newsOf(named)]).toEqual([[], []]);
  }
});

const PARTINGS = {
  'the borrower left while the lender was offline': async ({ lender, borrower, loan, leave }) => {
    await leave(borrower);
    await lender.push(loan);
  },
  'the borrower leaves': ({ lender, borrower, loan, leave }) =>
    lender.push(loan).then(() => leave(borrower)),
  'the lender leaves': ({ lender, loan, leave }) => lender.push(loan).then(() => leave(lender)),
  'the borrower declines': ({ lender, loan, answer }) =>
    lender.push(loan).then(() => answer('decline')),
  'one blocks the other': ({ lender, borrower, loan }) =>
    lender.push(loan).then(() => borrower.call(block, about(lender))),
};

it.each(Object.entries(PARTINGS))('keeps the record by name when %s', async (_, part) => {
  const world = await lending();
  await part(world);
  const kept = { ...UNLINKED, borrowerName: world.borrower.nickname, lentAt: '2020-01-05' };
  expect(await world.lender.fieldsOf(world.loan)).toMatchObject(kept);
  expect(await world.borrowed()).toEqual([]);
});

it('shows a circle the loans of shared books only, and never an outside borrower', async () => {
  const { lender, borrower, onlooker, book, loan, params, borrowed } = await lending();
  const seen = async ({ call }) => (await call(listCircleLoans, { params })).loans;
  await lender.push(loan);
  expect(await seen(onlooker)).toEqual([]);
  expect(await seen(borrower)).toHaveLength(1);
  await lender.call(share, { params: { ...params, kind: 'book', itemId: book.entityId } });
  expect(await seen(onlooker)).toMatchObject([{ borrower: borrower.person, lentAt: '2020-01-05' }]);

  await lender.push(
    record('loan', { bookId: book.entityId, borrowerName: 'Komşu', lentAt: '2020-02-01' }),
  );
  expect([await seen(onlooker), await borrowed()]).toEqual([[], []]);
  expect(await newsOf(borrower)).toEqual(['loan_returned', 'loan_offered']);
  expect((await onlooker.call(listSharedBooks)).books).toMatchObject([{ lent: true }]);
  expect((await onlooker.call(listCircleLoans, { params })).elsewhere).toEqual([
    { book: expect.objectContaining({ title: 'Huzur' }), lender: lender.person },
  ]);
});

it('takes a deleted book off the borrower’s list', async () => {
  const { lender, book, loan, answer, borrowed } = await lending();
  await lender.push(loan);
  await lender.push(removal(book));
  expect([await borrowed(), await answer('return')]).toEqual([[], 'not_found']);
});

const TRASHED = { trashedAt: '2020-03-01T10:00:00Z' };
const rename = ({ call, id }, word) =>
  call(updateMe, { body: { nickname: `${word} ${id.slice(0, 8)}` } });
const sharing = ({ id }, book) => ({
  params: { circleId: id, kind: 'book', itemId: book.entityId },
});

it('finds a member by a nickname typed offline, and nobody outside the circle', async () => {
  const { lender, borrower, stranger, book, borrowed } = await lending();
  const { nickname } = await rename(borrower, 'Işık');
  const lendTo = (borrowerName, lentAt) =>
    record('loan', { bookId: book.entityId, borrowerName, lentAt });
  await lender.push(lendTo(stranger.nickname, '2020-01-01'));
  const typed = lendTo(nickname.replace('Işık', 'isik'), '2020-01-05');
  await lender.push(typed);
  expect(await lender.fieldsOf(typed)).toMatchObject({
    borrowerName: nickname,
    borrowerUserId: borrower.id,
  });
  expect(await borrowed()).toMatchObject([{ id: typed.entityId }]);
  expect([await newsOf(borrower), await newsOf(stranger)]).toEqual([['loan_offered'], []]);
});

it('gives no loan to a member who later takes an outsider’s name', async () => {
  const { lender, borrower, book, borrowed } = await lending();
  const borrowerName = `Komşu ${borrower.id.slice(0, 8)}`;
  const loan = record('loan', { bookId: book.entityId, borrowerName, lentAt: '2020-01-05' });
  await lender.push(loan);
  await rename(borrower, 'Komşu');
  await lender.push(edit(loan, { borrowerName, dueAt: '2020-02-01' }));
  expect([await borrowed(), await newsOf(borrower)]).toEqual([[], []]);
});

it('keeps the link and acceptance when the same name is sent again', async () => {
  const { lender, borrower, loan, answer } = await lending();
  await lender.push(loan);
  await answer('accept');
  const accepted = await lender.fieldsOf(loan);
  await lender.push(
    edit(loan, { borrowerName: borrower.nickname, borrowerUserId: null, circleId: null }),
  );
  expect(await lender.fieldsOf(loan)).toEqual(accepted);
  expect(await newsOf(borrower)).toEqual(['loan_offered']);
});

it('bears the borrower’s present nickname, whether lent under an older one, changed or hidden', async () => {
  const { lender, borrower, loan, answer } = await lending();
  const shown = async () => (await lender.fieldsOf(loan)).borrowerName;
  const first = await rename(borrower, 'Bir');
  await lender.push(loan);
  expect(await shown()).toBe(first.nickname);
  await answer('accept');
  const { nickname: name } = await rename(borrower, 'İki');
  expect(await shown()).toBe(name);

  const moderator = await newModerator(server);
  await moderator.decide({ action: 'hide', content: { kind: 'reader', id: borrower.id, name } });
  expect(await shown()).toMatch(/^okur-/);
  expect(await lender.fieldsOf(loan)).toMatchObject({
    borrowerName: (await borrower.call(getMe)).nickname,
    acceptedAt: expect.any(String),
  });
});

it('lets a borrower corrected offline stand against a later change of nickname', async () => {
  const { lender, borrower, loan, borrowed } = await lending();
  await lender.push(loan);
  const device = await new SimulatedDevice(lender.call).start();
  await device.sync();
  await device.save([edit(loan, { borrowerName: 'Komşu' })]);
  await rename(borrower, 'Yeni');
  await device.sync();
  expect(device.library.row('loan', loan.entityId)).toMatchObject({
    ...UNLINKED,
    borrowerName: 'Komşu',
    linkEnded: null,
  });
  expect([await borrowed(), await newsOf(borrower)]).toEqual([
    [],
    ['loan_removed', 'loan_offered'],
  ]);
});

it.each(['before', 'after'])(
  'shows in the circle where the book is shared %s lending, and outlives either circle',
  async (when) => {
    const {
      lender,
      borrower,
      stranger: host,
      book,
      loan,
      answer,
      borrowed,
      leave,
    } = await lending();
    const second = await circleOf(host, lender, borrower);
    const steps = [() => lender.call(share, sharing(second, book)), () => lender.push(loan)];
    for (const step of when === 'before' ? steps : steps.reverse()) await step();
    await answer('accept');
    const seen = () => host.call(listCircleLoans, { params: { circleId: second.id } });
    const accepted = [{ borrower: borrower.person, acceptedAt: expect.any(String) }];
    expect(await seen()).toMatchObject({ loans: accepted, elsewhere: [] });

    await leave(borrower);
    expect([await borrowed(), (await seen()).loans]).toMatchObject([accepted, accepted]);
    await circleOf(lender, borrower);
    await lender.call(removeMember, { params: { circleId: second.id, readerId: lender.id } });
    expect(await borrowed()).toMatchObject(accepted);
    expect(await newsOf(borrower)).toEqual(['loan_offered']);
  },
);

it('marks a declined loan for the lender until it is offered again', async () => {
  const { lender, loan, answer, borrowed } = await lending();
  await lender.push(loan);
  await answer('decline');
  await lender.push(edit(loan, { dueAt: '2020-02-01' }));
  expect(await lender.fieldsOf(loan)).toMatchObject({ ...UNLINKED, linkEnded: 'declined' });
  expect([await borrowed(), await newsOf(lender)]).toEqual([[], ['loan_declined']]);

  const device = await new SimulatedDevice(lender.call).start();
  await device.sync();
  await device.save([edit(loan, { borrowerUserId: loan.set.borrowerUserId })]);
  await device.sync();
  expect((await lender.fieldsOf(loan)).linkEnded).toBeNull();
  expect(await borrowed()).toMatchObject([{ acceptedAt: null }]);
});

it.each([
  ['a new due date', ({ loan }) => edit(loan, { dueAt: '2020-02-01' }), 'loan_changed'],
  ['a new day of lending', ({ loan }) => edit(loan, { lentAt: '2020-01-04' }), 'loan_changed'],
  ['a trashed book', ({ book }) => edit(book, TRASHED), 'loan_removed'],
  ['a book deleted for good', ({ book }) => removal(book), 'loan_removed'],
  ['a trashed loan', ({ loan }) => edit(loan, TRASHED), 'loan_removed'],
  ['a loan deleted for good', ({ loan }) => removal(loan), 'loan_removed'],
])('tells the borrower of %s', async (_, change, kind) => {
  const world = await lending();
  const { lender, borrower, loan } = world;
  await lender.push(loan);
  await lender.push(edit(loan, { remind: true }));
  await lender.push(change(world));
  expect((await borrower.call(listNotices)).notices).toMatchObject([
    { kind, bookTitle: 'Huzur', from: lender.person },
    { kind: 'loan_offered' },
  ]);
});

it.each(['lender', 'borrower'])(
  'stays between the two while the %s is suspended, though no new one begins',
  async (side) => {
    const world = await lending();
    const { lender, borrower, onlooker, circle, book, loan, params, answer, borrowed } = world;
    await lender.call(share, sharing(circle, book));
    await lender.push(loan);
    await (await newModerator(server)).decide({ action: 'suspend', readerId: world[side].id });
    await lender.push(edit(loan, { dueAt: '2020-02-01' }));
    expect(await borrowed()).toMatchObject([{ lender: lender.person, dueAt: '2020-02-01' }]);
    expect(JSON.stringify(await onlooker.call(listCircleLoans, { params }))).not.toContain(
      world[side].id,
    );

    expect(await answer('return')).toBe('ok');
    expect((await lender.fieldsOf(loan)).state).toBe('returned');
    expect(await newsOf(lender)).toContain('loan_returned');
    await lender.push(loanTo(borrower, circle, book));
    expect(await borrowed()).toEqual([]);
  },
);

it('follows a merged copy with its acceptance and its shares, and tells nobody', async () => {
  const { lender, borrower, onlooker, circle, book, loan, answer, borrowed } = await lending();
  const kept = record('book', { title: 'Huzur (ciltli)' });
  await lender.call(share, sharing(circle, book));
  await lender.push(kept, loan);
  await answer('accept');
  await lender.push(edit(book, { ...TRASHED, mergedInto: kept.entityId }));
  await lender.push(edit(loan, { bookId: kept.entityId }));
  expect(await borrowed()).toMatchObject([
    { book: { id: kept.entityId }, acceptedAt: expect.any(String) },
  ]);
  expect((await onlooker.call(listSharedBooks)).books).toMatchObject([
    { id: kept.entityId, lent: true },
  ]);
  expect(await newsOf(borrower)).toEqual(['loan_offered']);
});

import { listSharedBooks, removeMember, share } from '@rafta/types/endpoints/circles';
import { block } from '@rafta/types/endpoints/community';
import { answerLoan, listBorrowed, listCircleLoans } from '@rafta/types/endpoints/loans';
import { listNotices, registerPush } from '@rafta/types/endpoints/notices';
import { expect, it } from 'vitest';
import { DAY } from '../../src/server/platform/services/clock';
import { serverForFile } from '../support/useServer';
import { about, circleOf, codeOf, edit, loanTo, newReaders, record, removal } from './support';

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
});

it('takes a deleted book off the borrower’s list', async () => {
  const { lender, book, loan, answer, borrowed } = await lending();
  await lender.push(loan);
  await lender.push(removal(book));
  expect([await borrowed(), await answer('return')]).toEqual([[], 'not_found']);
});

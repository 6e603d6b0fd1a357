import { expect, it } from 'vitest';
import {
  amendLoan,
  borrowerNamed,
  daysOut,
  daysUntilDue,
  dueAfter,
  groupLoans,
  LOAN_PERIODS,
  loanFormSchema,
  reminderTime,
  returnedOn,
  suggestBorrowers,
} from '../src/people';

const form = {
  borrowerName: 'Komşu',
  circleId: null,
  borrowerUserId: null,
  lentAt: '2027-01-05',
  dueAt: null,
  remind: true,
};
const loan = (id, more = {}) => ({ ...form, id, state: 'out', returnedAt: null, ...more });

it('is overdue only after the due day, and lists the most pressing first', () => {
  const loans = [
    loan('open-ended'),
    loan('today', { dueAt: '2027-03-29' }),
    loan('late', { dueAt: '2027-03-27' }),
    loan('long back', { state: 'returned', dueAt: '2027-01-06', returnedAt: '2027-01-20' }),
    loan('just back', { state: 'returned', returnedAt: '2027-03-01' }),
  ];
  const groups = Object.values(groupLoans(loans, '2027-03-29'));
  expect(groups.map((group) => group.map(({ id }) => id))).toEqual([
    ['late'],
    ['today', 'open-ended'],
    ['just back', 'long back'],
  ]);
  expect(daysUntilDue(loans[2], '2027-03-29')).toBe(-2);
});

it('neither falls due nor comes back before it was lent', () => {
  const problems = (more) =>
    loanFormSchema.safeParse({ ...form, ...more }).error?.issues.map(({ path }) => path[0]);
  expect(problems({ dueAt: '2027-01-05' })).toBeUndefined();
  expect(problems({ dueAt: '2027-01-04', borrowerName: ' ' })).toEqual(['borrowerName', 'dueAt']);
  expect(returnedOn(form, '2027-01-04').returnedAt).toBe('2027-01-05');
});

it('reminds at ten where the lender is, and only while the book is out', () => {
  const due = loan('due', { dueAt: '2027-03-28' });
  expect(reminderTime(due, 'Europe/Berlin')).toBe(Date.parse('2027-03-28T08:00:00Z'));
  for (const change of [{ state: 'returned' }, { remind: false }, { dueAt: null }]) {
    expect(reminderTime({ ...due, ...change }, 'Europe/Berlin')).toBeNull();
  }
});

it('suggests members before earlier borrowers, each once', () => {
  const member = { borrowerName: 'Işık', borrowerUserId: 'reader', circleId: 'circle' };
  const past = [
    loan('a', { borrowerName: 'ışık' }),
    loan('b', { borrowerName: 'Işıl' }),
    loan('c'),
  ];
  expect(suggestBorrowers([member, member], past, ' isi')).toMatchObject([
    member,
    { borrowerName: 'Işıl' },
  ]);
});

it('suggests neither a former member nor a blocked reader', () => {
  const past = [
    loan('a', { borrowerName: 'Eski', linkEnded: 'parted' }),
    loan('b', { borrowerName: 'kaba' }),
    loan('c'),
  ];
  expect(suggestBorrowers([], past, '', ['Kaba'])).toMatchObject([{ borrowerName: 'Komşu' }]);
});

it('changes nothing when a letter is typed into the name and deleted', () => {
  const link = { borrowerName: 'Işık', borrowerUserId: 'reader', circleId: 'second' };
  const accepted = loan('a', { ...link, acceptedAt: '2027-01-06T10:00:00Z' });
  const known = [accepted, { ...link, circleId: 'first' }];
  expect(borrowerNamed('Işıkx', known)).toMatchObject({ borrowerUserId: null, circleId: null });
  expect(amendLoan(accepted, { ...form, ...borrowerNamed('Işık', known) })).toEqual([]);
  expect(borrowerNamed('isik ', known).borrowerUserId).toBe('reader');
});

it('counts days out, and ends a preset period within its month', () => {
  expect(['2027-01-04', '2027-01-20'].map((today) => daysOut(form, today))).toEqual([0, 15]);
  expect(LOAN_PERIODS.map((period) => dueAfter('2027-01-31', period))).toEqual([
    '2027-02-07',
    '2027-02-14',
    '2027-02-28',
    '2027-04-30',
  ]);
});

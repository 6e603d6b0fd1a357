import { expect, it } from 'vitest';
import {
  daysUntilDue,
  groupLoans,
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
